import { useWorkspace } from '@context/SessionContext';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import { useRecordSelector } from './useRecords';

/** Returns the running entry of `memberId`, who is the signed-in member by default. */
export function useOpenTimeEntry(memberId) {
  const workspace = useWorkspace();
  return useRecordSelector((view) => findOpenTimeEntry(view.getRecords('timeEntries'), memberId ?? workspace.memberId));
}
