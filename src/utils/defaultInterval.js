import { convertToZonedTime, getDateInZone, getInstantInZone } from '@truckside/domain/dates';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

const DEFAULT_START_TIME = '09:00';

/** Returns a form's initial `{ start, end }`: the morning of `date`, or the next full hour if `date` is today or omitted. */
export function getDefaultInterval({ date, durationHours, timeZone }) {
  const now = new Date();
  const nextHour = addHours(startOfHour(convertToZonedTime(now, timeZone)).getTime(), 1).toISOString();
  const isOtherDay = date && date !== getDateInZone(now, timeZone);
  const start = isOtherDay ? getInstantInZone(date, DEFAULT_START_TIME, timeZone) : nextHour;
  return { start, end: addHours(start, durationHours).toISOString() };
}
