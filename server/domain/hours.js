import Big from 'big.js';
import { millisecondsInHour } from 'date-fns/constants';
import { sumBy } from './collections.js';

/** Returns the length of an interval. A null `end` counts up to `now`. */
export function getIntervalMilliseconds({ start, end }, now) {
  return Math.max(0, new Date(end ?? now) - new Date(start));
}

/** Returns (clockOut − clockIn) − Σ breaks. `now` is required only for an open entry. */
export function getWorkedMilliseconds({ clockIn, clockOut, breaks }, now) {
  const breakMilliseconds = sumBy(breaks, (interval) => getIntervalMilliseconds(interval, now));
  return Math.max(0, getIntervalMilliseconds({ start: clockIn, end: clockOut }, now) - breakMilliseconds);
}

export function sumWorkedMilliseconds(timeEntries, now) {
  return sumBy(timeEntries, (timeEntry) => getWorkedMilliseconds(timeEntry, now));
}

/** Returns decimal hours, rounded half up to 2 places. */
export function convertToHours(milliseconds) {
  return new Big(milliseconds).div(millisecondsInHour).toFixed(2, Big.roundHalfUp);
}
