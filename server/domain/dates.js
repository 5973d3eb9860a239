import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A "date" is a YYYY-MM-DD string with no time zone. An "instant" is an ISO 8601 UTC string or a Date.
const DATE_PATTERN = 'yyyy-MM-dd';

export function convertToZonedTime(instant, timeZone) {
  return new TZDate(new Date(instant), timeZone);
}

export function getDateInZone(instant, timeZone) {
  return lightFormat(convertToZonedTime(instant, timeZone), DATE_PATTERN);
}

/** Returns the wall-clock time of `instant` in `timeZone`, as HH:mm. */
export function getTimeInZone(instant, timeZone) {
  return lightFormat(convertToZonedTime(instant, timeZone), 'HH:mm');
}

/** The inverse of `parseISO(date)`, for calendar arithmetic with date-fns. */
export function formatLocalDate(localDate) {
  return lightFormat(localDate, DATE_PATTERN);
}

export function addDaysToDate(date, dayCount) {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns `endDate` − `startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the instant at which the wall clock in `timeZone` shows `time` (HH:mm) on `date`. */
export function getInstantInZone(date, time, timeZone) {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime()).toISOString();
}

/** Returns the instants that bound the days from `firstDate` to `lastDate` inclusive; `end` is exclusive. */
export function getDateRangeInterval(firstDate, lastDate, timeZone) {
  return {
    start: getInstantInZone(firstDate, '00:00', timeZone),
    end: getInstantInZone(addDaysToDate(lastDate, 1), '00:00', timeZone),
  };
}

export function getDayInterval(date, timeZone) {
  return getDateRangeInterval(date, date, timeZone);
}

/** Compares two `{ start, end }` intervals of ISO 8601 UTC strings; `end` is exclusive. */
export function doIntervalsOverlap(first, second) {
  return first.start < second.end && first.end > second.start;
}
