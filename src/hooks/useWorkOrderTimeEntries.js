import { sortTimeEntries } from '@repositories/timeEntries';
import { useWorkOrderChildren } from './useWorkOrderChildren';

/** Returns the work order's `timeEntries` in order. For an old work order, `olderRecords` is the state of their fetch. */
export function useWorkOrderTimeEntries(workOrder) {
  const { records, olderRecords } = useWorkOrderChildren('timeEntries', workOrder);
  return { timeEntries: sortTimeEntries(records), olderRecords };
}
