import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';

/** Returns `{ mediaId, fraction }` while a file of `ownerId` is being transferred, and null otherwise. */
export function useUploadProgress(ownerId) {
  const { subscribe, getValue } = useWorkspace().uploadEngine.progress;
  return useSyncExternalStore(subscribe, () => (getValue()?.ownerId === ownerId ? getValue() : null));
}
