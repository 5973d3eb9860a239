import { useMemo } from 'react';
import { useRecords, useRecordsById } from '@hooks/useRecords';
import { searchWorkOrders } from '@repositories/workOrders';
import { sortByKey } from '@utils/collections';

/** Returns the series that match `query`, in order of client name. */
export function useSeriesSearch(query) {
  const clientsById = useRecordsById('clients');
  const seriesList = useRecords('workOrderSeries');
  const sortedSeries = useMemo(
    () => sortByKey(seriesList, (series) => `${clientsById.get(series.clientId)?.name.toLowerCase()} ${series.id}`),
    [seriesList, clientsById],
  );
  return searchWorkOrders(sortedSeries, query, clientsById);
}
