import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addDaysToDate, countDaysBetween, getDateInZone, getInstantInZone, getTimeInZone } from './dates.js';
import { getIntervalMilliseconds } from './hours.js';

/** Returns `moveToDate(date)`, as in `moveIntervalToDate`. It converts `interval` once, for any number of dates. */
export function createIntervalMover(interval, timeZone) {
  const instants = [interval.start, interval.end];
  const [startDate, endDate] = instants.map((instant) => getDateInZone(instant, timeZone));
  const [startTime, endTime] = instants.map((instant) => getTimeInZone(instant, timeZone));
  const daySpan = countDaysBetween(startDate, endDate);

  return function moveToDate(date) {
    if (date === startDate) return { start: interval.start, end: interval.end };
    const start = getInstantInZone(date, startTime, timeZone);
    const end = getInstantInZone(addDaysToDate(date, daySpan), endTime, timeZone);
    // A start time that daylight saving skips moves forward, possibly past the end time.
    return { start, end: end > start ? end : addMilliseconds(start, getIntervalMilliseconds(interval)).toISOString() };
  };
}

/** Returns the `{ start, end }` that begins on `date` and has the wall-clock times of `interval` in `timeZone`. */
export function moveIntervalToDate(interval, date, timeZone) {
  return createIntervalMover(interval, timeZone)(date);
}
