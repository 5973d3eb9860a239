import { useSyncExternalStore } from 'react';
import { useRecordSubscription } from '@context/RecordSubscriptionContext';
import { useWorkspace } from '@context/SessionContext';
import { memoizeByReference } from '@utils/collections';

const listValues = memoizeByReference((recordsById) => [...recordsById.values()]);

/** Re-renders only when `select(view)` changes, so it must return a primitive or an object that the view owns. */
export function useRecordSelector(select) {
  const { view } = useWorkspace();
  return useSyncExternalStore(useRecordSubscription(), () => select(view));
}

export function useRecord(entityName, id) {
  return useRecordSelector((view) => view.getRecord(entityName, id));
}

export function useRecordsById(entityName) {
  return useRecordSelector((view) => view.getRecords(entityName));
}

/** Returns the entity's records in no particular order. */
export function useRecords(entityName) {
  return listValues(useRecordsById(entityName));
}
