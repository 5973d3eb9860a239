import Big from 'big.js';

export const MILLISECONDS_PER_HOUR = 3_600_000;

/** Returns the length of an interval. A null `end` counts up to `now`. */
export function getIntervalMilliseconds({ start, end }, now) {
  return Math.max(0, new Date(end ?? now) - new Date(start));
}

/** Returns (clockOut − clockIn) − Σ breaks. `now` is required only for an open entry. */
export function getWorkedMilliseconds({ clockIn, clockOut, breaks }, now) {
  const breakMilliseconds = breaks.reduce((sum, interval) => sum + getIntervalMilliseconds(interval, now), 0);
  return Math.max(0, getIntervalMilliseconds({ start: clockIn, end: clockOut }, now) - breakMilliseconds);
}

export function sumWorkedMilliseconds(timeEntries, now) {
  return timeEntries.reduce((sum, timeEntry) => sum + getWorkedMilliseconds(timeEntry, now), 0);
}

/** Returns decimal hours, rounded half up to 2 places. */
export function convertToHours(milliseconds) {
  return new Big(milliseconds).div(MILLISECONDS_PER_HOUR).toFixed(2, Big.roundHalfUp);
}
