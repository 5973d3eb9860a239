import LoadState from '@components/molecules/LoadState';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSyncStatus } from '@hooks/useSyncStatus';

/** The placeholder of cached content until the first pull succeeds. */
export default function FirstPullState() {
  const { engine } = useWorkspace();
  const { errorCode } = useSyncStatus();
  const [retrySync, isRetrying] = useAsyncAction(engine.runSync);
  return <LoadState error={errorCode && !isRetrying ? { code: errorCode } : null} onRetry={retrySync} />;
}
