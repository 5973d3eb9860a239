import { useCallback } from 'react';
import { useFormatter } from '@context/FormatterContext';
import { getWorkOrderHeading } from '@repositories/workOrders';
import { joinDetails } from '@utils/text';
import { useRecordsById } from './useRecords';

/** Returns a function that builds a work order's picker option. The client and date distinguish recurring visits. */
export function useWorkOrderOptionBuilder() {
  const { formatInstantDate } = useFormatter();
  const clientsById = useRecordsById('clients');
  return useCallback(
    (workOrder) => ({
      value: workOrder.id,
      label: getWorkOrderHeading(workOrder),
      description: joinDetails(clientsById.get(workOrder.clientId)?.name, formatInstantDate(workOrder.start)),
    }),
    [clientsById, formatInstantDate],
  );
}
