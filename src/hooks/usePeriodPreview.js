import { useEffect, useState, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';

/**
 * Returns `{ preview, error, retry }` from `fetchPreview(workspace, period, signal)`. It is fetched again after each
 * pull that brings a change.
 */
export function usePeriodPreview(fetchPreview, period) {
  const workspace = useWorkspace();
  const cursor = useSyncExternalStore(workspace.cache.subscribe, () => workspace.cache.getValue().cursor);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    const storeResult = (fields) => abortController.signal.aborted || setResult({ period, attemptCount, ...fields });
    fetchPreview(workspace, period, abortController.signal).then(
      (preview) => storeResult({ preview }),
      (error) => storeResult({ error }),
    );
    return () => abortController.abort();
  }, [fetchPreview, workspace, period, cursor, attemptCount]);

  const { preview, error } = result?.period === period && result.attemptCount === attemptCount ? result : {};
  return { preview, error, retry: () => setAttemptCount(attemptCount + 1) };
}
