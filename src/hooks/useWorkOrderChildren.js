import { isOutsideWorkingSet } from '@repositories/workOrders';
import { useOlderRecords } from './useOlderRecords';
import { useWorkOrderRecords } from './useWorkOrderRecords';

const LIST_PATHS = {
  checklistItems: '/checklist-items',
  materials: '/materials',
  signatures: '/signatures',
  timeEntries: '/time-entries',
};

/** Returns the work order's `records` of `entityName`. An old work order's are fetched, with the state `olderRecords`. */
export function useWorkOrderChildren(entityName, workOrder) {
  const isOld = isOutsideWorkingSet(workOrder);
  const olderRecords = useOlderRecords({
    entityName,
    path: LIST_PATHS[entityName],
    params: { workOrderId: workOrder.id },
    loadsAutomatically: isOld,
    loadsAllPages: true,
  });
  return { records: useWorkOrderRecords(entityName, workOrder.id), olderRecords: isOld ? olderRecords : undefined };
}
