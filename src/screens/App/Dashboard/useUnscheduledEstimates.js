import { useRecords } from '@hooks/useRecords';

/** Returns the accepted estimates that have neither a work order nor an invoice. */
export function useUnscheduledEstimates() {
  return useRecords('financialDocs').filter(
    ({ status, workOrderIds, invoiceId }) => status === 'accepted' && workOrderIds.length === 0 && !invoiceId,
  );
}
