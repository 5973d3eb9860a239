import { useMemo } from 'react';
import { useRecords } from './useRecords';

/** Returns the records of `entityName` whose `workOrderId` is the given one. */
export function useWorkOrderRecords(entityName, workOrderId) {
  const records = useRecords(entityName);
  return useMemo(() => records.filter((record) => record.workOrderId === workOrderId), [records, workOrderId]);
}
