import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState === 'active') callback();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleAppStateChange(appState));
    return () => subscription.remove();
  }, []);
}
