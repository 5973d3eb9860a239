import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { getBackoffMilliseconds } from '@network/backoff';

/** An expo-image that reloads after a failure, so that it appears when the signal returns. */
export default function RetryingImage({ onError, ...imageProps }) {
  const [failureCount, setFailureCount] = useState(0);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (failureCount === 0) return undefined;
    const timeoutId = setTimeout(() => setAttemptIndex(failureCount), getBackoffMilliseconds(failureCount));
    return () => clearTimeout(timeoutId);
  }, [failureCount]);

  function handleLoadError(event) {
    setFailureCount(failureCount + 1);
    onError?.(event);
  }

  return <Image key={attemptIndex} onError={handleLoadError} {...imageProps} />;
}
