import { getDateInZone } from '@truckside/domain/dates';
import { useCurrentTime } from './useCurrentTime';
import { useCompany } from './useMembership';

/** Returns today's date in the company's time zone, as YYYY-MM-DD. */
export function useToday() {
  return getDateInZone(useCurrentTime(), useCompany().timeZone);
}
