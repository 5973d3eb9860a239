import { useMemo } from 'react';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { searchWorkOrders } from '@repositories/workOrders';
import { sortByText } from '@utils/search';

/** Returns the series that match `query`, in order of client name. */
export function useSeriesSearch(query) {
  const clientsById = useRecordsById('clients');
  const seriesList = useRecords('workOrderSeries');
  const sortedSeries = useMemo(
    () => sortByText(seriesList, (series) => `${clientsById.get(series.clientId)?.name} ${series.id}`),
    [seriesList, clientsById],
  );
  return searchWorkOrders(sortedSeries, query, clientsById);
}
