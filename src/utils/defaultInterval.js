import { getDateInZone, getInstantInZone, getTimeInZone } from '@truckside/domain/dates';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

const DEFAULT_START_TIME = '09:00';

/** Returns a form's initial `{ start, end }`: the morning of `date`, or the next full hour if `date` is today or omitted. */
export function getDefaultInterval({ date, durationHours, timeZone }) {
  const now = new Date();
  const minuteOfHour = Number(getTimeInZone(now, timeZone).slice(3));
  const nextHour = addMinutes(startOfMinute(now), 60 - minuteOfHour).toISOString();
  const isOtherDay = date && date !== getDateInZone(now, timeZone);
  const start = isOtherDay ? getInstantInZone(date, DEFAULT_START_TIME, timeZone) : nextHour;
  return { start, end: addHours(start, durationHours).toISOString() };
}
