import { useEffect, useState } from 'react';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns the present time, and re-renders its component every `intervalMilliseconds`. */
export function useCurrentTime(intervalMilliseconds = 60_000) {
  const [now, setNow] = useState(() => new Date());
  useForegroundEffect(() => setNow(new Date()));
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), intervalMilliseconds);
    return () => clearInterval(intervalId);
  }, [intervalMilliseconds]);
  return now;
}
