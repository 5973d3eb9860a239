import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';

/** Returns a Map from media id to the path of its file on the phone. */
export function useLocalMediaPaths() {
  const { subscribe, getValue } = useWorkspace().mediaFiles.localPaths;
  return useSyncExternalStore(subscribe, getValue);
}
