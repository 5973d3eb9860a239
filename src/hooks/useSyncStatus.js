import { useMemo, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { selectVisibleMutations } from '@repositories/failedMutations';

/** Returns the sync engine's status, and `hasPulled`, which is false until the cache is first filled. */
export function useSyncStatus() {
  const { engine, cache } = useWorkspace();
  const status = useSyncExternalStore(engine.status.subscribe, engine.status.getValue);
  const hasPulled = useSyncExternalStore(cache.subscribe, () => cache.getValue().cursor !== null);
  return { ...status, hasPulled, isOffline: status.errorCode === 'unreachable' };
}

/** @param {'pending' | 'failed'} status */
export function useMutations(status) {
  const { allMutations } = useWorkspace();
  const mutations = useSyncExternalStore(allMutations.subscribe, allMutations.getValue);
  return useMemo(() => selectVisibleMutations(mutations, status), [mutations, status]);
}
