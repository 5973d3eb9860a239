import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addDaysToDate, countDaysBetween, getDateInZone, getInstantInZone, getTimeInZone } from './dates.js';
import { getIntervalMilliseconds } from './hours.js';

/**
 * `startTime` and `endTime` (HH:mm) override the wall-clock times of the instants. A series needs them when its first
 * occurrence is in an hour that daylight saving skips.
 *
 * @typedef {{ start: string, end: string, startTime?: string | null, endTime?: string | null }} Interval
 */

/**
 * Returns the `{ startTime, endTime }` of `interval`, after its instants are replaced by those in `changes`.
 *
 * @param {Interval} interval
 */
export function getWallClockTimes(interval, timeZone, changes = {}) {
  const { start = interval.start, end = interval.end } = changes;
  return {
    startTime: (start === interval.start && interval.startTime) || getTimeInZone(start, timeZone),
    endTime: (end === interval.end && interval.endTime) || getTimeInZone(end, timeZone),
  };
}

/** Returns `moveToDate(date)`, as in `moveIntervalToDate`. It converts `interval` once, for any number of dates. */
export function createIntervalMover(interval, timeZone) {
  const [startDate, endDate] = [interval.start, interval.end].map((instant) => getDateInZone(instant, timeZone));
  const { startTime, endTime } = getWallClockTimes(interval, timeZone);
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
