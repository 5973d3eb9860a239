import { sortTimeEntries } from '@repositories/timeEntries';
import { isOutsideWorkingSet } from '@repositories/workOrders';
import { useOlderRecords } from './useOlderRecords';
import { useWorkOrderRecords } from './useWorkOrderRecords';

/** Returns the work order's `timeEntries` in order. For an old work order, `olderRecords` is the state of their fetch. */
export function useWorkOrderTimeEntries(workOrder) {
  const isOld = isOutsideWorkingSet(workOrder);
  const olderRecords = useOlderRecords({
    entityName: 'timeEntries',
    path: '/time-entries',
    params: { workOrderId: workOrder.id },
    loadsAutomatically: isOld,
    loadsAllPages: true,
  });
  return {
    timeEntries: sortTimeEntries(useWorkOrderRecords('timeEntries', workOrder.id)),
    olderRecords: isOld ? olderRecords : undefined,
  };
}
