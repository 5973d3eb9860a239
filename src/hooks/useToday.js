import { getDateInZone } from '@truckside/domain/dates';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCompany } from './useMembership';

function subscribeToTime(listener) {
  const intervalId = setInterval(listener, millisecondsInMinute);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    appStateSubscription.remove();
  };
}

/** Returns today's date in the company's time zone, as YYYY-MM-DD, and re-renders only when it changes. */
export function useToday() {
  const { timeZone } = useCompany();
  return useSyncExternalStore(subscribeToTime, () => getDateInZone(new Date(), timeZone));
}
