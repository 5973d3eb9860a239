import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '@context/SessionContext';

/** Calls `callback` each time a sync succeeds after a failure. It is never called while no member is signed in. */
export function useReconnectEffect(callback) {
  const status = useWorkspace()?.engine.status;
  const handleReconnect = useEffectEvent(callback);

  useEffect(() => {
    if (!status) return undefined;
    let previousErrorCode = status.getValue().errorCode;
    return status.subscribe(() => {
      const { errorCode } = status.getValue();
      if (previousErrorCode && !errorCode) handleReconnect();
      previousErrorCode = errorCode;
    });
  }, [status]);
}
