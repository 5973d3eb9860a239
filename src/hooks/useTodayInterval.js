import { getDayInterval } from '@truckside/domain/dates';
import { useMemo } from 'react';
import { useCompany } from './useMembership';
import { useToday } from './useToday';

/** Returns today's `{ start, end }` instants in the company's time zone. */
export function useTodayInterval() {
  const { timeZone } = useCompany();
  const today = useToday();
  return useMemo(() => getDayInterval(today, timeZone), [today, timeZone]);
}
