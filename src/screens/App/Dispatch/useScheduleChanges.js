import { useEffect, useMemo, useState } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { useRecordsById } from '@hooks/useRecords';
import { useSyncStatus } from '@hooks/useSyncStatus';
import {
  buildScheduleSnapshot,
  listScheduleChanges,
  loadScheduleSnapshot,
  saveScheduleSnapshot,
} from '@repositories/scheduleChanges';
import { isSameJson } from '@utils/collections';
import { showErrorToast } from '@utils/toasts';

/** Returns the `changes` to the member's schedule from `dayStart` on, since they last called `acknowledgeChanges`. */
export function useScheduleChanges(dayStart) {
  const workspace = useWorkspace();
  const { memberId } = workspace;
  const { hasPulled } = useSyncStatus();
  const workOrdersById = useRecordsById('workOrders');
  // Undefined until it is loaded, and null when none is stored.
  const [seenSnapshot, setSeenSnapshot] = useState();

  const currentSnapshot = useMemo(
    () => buildScheduleSnapshot(workOrdersById, memberId, dayStart),
    [workOrdersById, memberId, dayStart],
  );
  const changes = useMemo(
    () => (hasPulled && seenSnapshot ? listScheduleChanges(seenSnapshot, workOrdersById, memberId, dayStart) : []),
    [hasPulled, seenSnapshot, workOrdersById, memberId, dayStart],
  );

  const isLoaded = hasPulled && seenSnapshot !== undefined;
  // With no change to acknowledge, the snapshot follows the schedule, so that its `end` advances each day.
  if (isLoaded && changes.length === 0 && !isSameJson(seenSnapshot, currentSnapshot)) setSeenSnapshot(currentSnapshot);

  useEffect(() => {
    loadScheduleSnapshot(workspace).then(setSeenSnapshot, showErrorToast);
  }, [workspace]);

  useEffect(() => {
    if (seenSnapshot) saveScheduleSnapshot(workspace, seenSnapshot).catch(showErrorToast);
  }, [workspace, seenSnapshot]);

  return { changes, acknowledgeChanges: () => setSeenSnapshot(currentSnapshot) };
}
