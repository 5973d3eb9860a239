import { useEffect, useState, useSyncExternalStore } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { fetchPayrollPreview } from '@repositories/payroll';

/** Returns `{ preview, error, retry }` for `period`. It is fetched again after each pull that brings a change. */
export function usePayrollPreview(period) {
  const workspace = useWorkspace();
  const cursor = useSyncExternalStore(workspace.cache.subscribe, () => workspace.cache.getValue().cursor);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    const storeResult = (fields) => abortController.signal.aborted || setResult({ period, attemptCount, ...fields });
    fetchPayrollPreview(workspace, period, abortController.signal).then(
      (preview) => storeResult({ preview }),
      (error) => storeResult({ error }),
    );
    return () => abortController.abort();
  }, [workspace, period, cursor, attemptCount]);

  const { preview, error } = result?.period === period && result.attemptCount === attemptCount ? result : {};
  return { preview, error, retry: () => setAttemptCount(attemptCount + 1) };
}
