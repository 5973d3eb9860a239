import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { startOfWeek } from 'date-fns/startOfWeek';
import { MAX_YEAR, MIN_YEAR } from './limits.js';
import { getOffsetMinutes } from './timeZones.js';

// A "date" is a YYYY-MM-DD string with no time zone. An "instant" is an ISO 8601 UTC string or a Date.
const DATE_PATTERN = 'yyyy-MM-dd';

export const MINUTES_PER_DAY = 24 * 60;

/** `isoText` is a date or an instant. */
export function getYear(isoText) {
  return Number(isoText.slice(0, 4));
}

export function hasSupportedYear(isoText) {
  const year = getYear(isoText);
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function getWallClockIsoString(instant, timeZone) {
  const date = new Date(instant);
  return addMinutes(date, getOffsetMinutes(timeZone, date)).toISOString();
}

export function getDateInZone(instant, timeZone) {
  return getWallClockIsoString(instant, timeZone).slice(0, 10);
}

/** Returns the wall-clock time of `instant` in `timeZone`, as HH:mm. */
export function getTimeInZone(instant, timeZone) {
  return getWallClockIsoString(instant, timeZone).slice(11, 16);
}

/** Returns the wall-clock time of `instant` in `timeZone`, as YYYY-MM-DD HH:mm. */
export function getDateTimeInZone(instant, timeZone) {
  return getWallClockIsoString(instant, timeZone).slice(0, 16).replace('T', ' ');
}

/** The inverse of `parseISO(date)`, for calendar arithmetic with date-fns. */
export function formatLocalDate(localDate) {
  return lightFormat(localDate, DATE_PATTERN);
}

export function addDaysToDate(date, dayCount) {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns day `dayOfMonth` of the month that is `monthCount` months after `date`, or the last day of a shorter month. */
export function addMonthsToDate(date, monthCount, dayOfMonth) {
  const month = addMonths(parseISO(date), monthCount);
  return formatLocalDate(setDate(month, Math.min(dayOfMonth, getDaysInMonth(month))));
}

/** Returns the first date of the week that holds `date`. `weekStartsOn` is 0 for Sunday. */
export function getWeekStart(date, weekStartsOn) {
  return formatLocalDate(startOfWeek(parseISO(date), { weekStartsOn }));
}

/** Returns `endDate` − `startDate` in days. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/**
 * Returns the instant at which the wall clock in `timeZone` shows `time` (HH:mm) on `date`. A time that daylight saving
 * repeats gives its first instant, and one that it skips moves forward by the gap.
 */
export function getInstantInZone(date, time, timeZone) {
  const wallClockTime = new Date(`${date}T${time}:00Z`);
  const getOffset = (minutes) => getOffsetMinutes(timeZone, addMinutes(wallClockTime, minutes));
  const [offsetBefore, offsetAfter] = [getOffset(-MINUTES_PER_DAY), getOffset(MINUTES_PER_DAY)];
  const isValidOffset = (offset) => getOffset(-offset) === offset;
  const isAfterChange = offsetBefore !== offsetAfter && !isValidOffset(offsetBefore) && isValidOffset(offsetAfter);
  return addMinutes(wallClockTime, -(isAfterChange ? offsetAfter : offsetBefore)).toISOString();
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
