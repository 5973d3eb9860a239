import { useMemo } from 'react';
import { selectUnscheduledEstimates } from '@repositories/financialDocs';
import { useRecords } from './useRecords';

export function useUnscheduledEstimates() {
  const financialDocs = useRecords('financialDocs');
  const workOrders = useRecords('workOrders');
  return useMemo(() => selectUnscheduledEstimates(financialDocs, workOrders), [financialDocs, workOrders]);
}
