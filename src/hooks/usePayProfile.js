import { EMPTY_PAY_PROFILE, getRateOnDate } from '@truckside/domain/payProfiles';
import { useRecord } from './useRecords';
import { useToday } from './useToday';

/** Returns the member's pay profile, with `currentRate`, the rate in force today or null. */
export function usePayProfile(memberId) {
  const payProfile = useRecord('payProfiles', memberId) ?? EMPTY_PAY_PROFILE;
  return { ...payProfile, currentRate: getRateOnDate(payProfile.rates, useToday()) };
}
