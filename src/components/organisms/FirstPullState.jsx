import LoadState from '@components/molecules/LoadState';
import { useWorkspace } from '@context/SessionContext';
import { useSyncStatus } from '@hooks/useSyncStatus';

/** The placeholder of cached content until the first pull succeeds. */
export default function FirstPullState() {
  const { engine } = useWorkspace();
  const { errorCode } = useSyncStatus();
  return <LoadState error={errorCode && { code: errorCode }} onRetry={engine.runSync} />;
}
