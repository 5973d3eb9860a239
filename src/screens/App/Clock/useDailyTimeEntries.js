import { useWorkspace } from '@context/SessionContext';
import { useRecords } from '@hooks/useRecords';

/** Returns the member's `timeEntries` that began on `day`, and `isVisited(workOrder)`, which travel does not satisfy. */
export function useDailyTimeEntries(day) {
  const { memberId } = useWorkspace();
  const timeEntries = useRecords('timeEntries').filter(
    (timeEntry) => timeEntry.memberId === memberId && timeEntry.clockIn >= day.start && timeEntry.clockIn < day.end,
  );
  const isVisited = ({ id }) =>
    timeEntries.some(({ entryType, workOrderId }) => entryType === 'job' && workOrderId === id);
  return { timeEntries, isVisited };
}
