import { useEffect, useState } from 'react';
import { isUploadMutation } from '@sync/uploadEngine';
import { useMutations } from './useSyncStatus';

const SLOW_THRESHOLD_MILLISECONDS = 10_000;

/** Counts the pending uploads after SLOW_THRESHOLD_MILLISECONDS, so that a fast upload causes no layout shift. */
export function useSlowUploadCount() {
  const uploadCount = useMutations('pending').filter(isUploadMutation).length;
  const hasUploads = uploadCount > 0;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!hasUploads) return undefined;
    const timeoutId = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MILLISECONDS);
    return () => {
      clearTimeout(timeoutId);
      setIsSlow(false);
    };
  }, [hasUploads]);

  return isSlow ? uploadCount : 0;
}
