import { getSeriesStatus } from '@truckside/domain/workOrderSeries';
import { useMemo } from 'react';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { useToday } from '@hooks/useToday';
import { searchWorkOrders } from '@repositories/workOrders';
import { sortByKey } from '@utils/collections';
import { sortByText } from '@utils/search';

/** Returns the series that match `query`, in order of client name, with the ended ones last. */
export function useSeriesSearch(query) {
  const clientsById = useRecordsById('clients');
  const seriesList = useRecords('workOrderSeries');
  const today = useToday();
  const sortedSeries = useMemo(() => {
    const seriesInNameOrder = sortByText(
      seriesList,
      (series) => `${clientsById.get(series.clientId)?.name} ${series.id}`,
    );
    return sortByKey(seriesInNameOrder, (series) => Number(getSeriesStatus(series, today) === 'ended'));
  }, [seriesList, clientsById, today]);
  return searchWorkOrders(sortedSeries, query, clientsById);
}
