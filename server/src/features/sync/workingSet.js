import { WORKING_SET_DAYS } from '@truckside/domain/limits';
import { subDays } from 'date-fns/subDays';

/** Returns the instant before which closed records are outside the working set. */
export function getWorkingSetCutoff({ now }) {
  return subDays(now, WORKING_SET_DAYS).toISOString();
}
