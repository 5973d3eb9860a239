import { useRef, useState } from 'react';
import { showErrorToast } from '@utils/toasts';

/** Returns `[runAction, isRunning]`. Calls made while `action` runs are ignored, and a failure is shown in a toast. */
export function useAsyncAction(action, onError = showErrorToast) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
