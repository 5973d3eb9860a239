import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, addMonthsToDate, countDaysBetween, getDateInZone } from './dates.js';

/**
 * A repeat rule on plain dates, with no times or time zone.
 *
 * @typedef {object} Recurrence
 * @property {string} startDate The first occurrence.
 * @property {'none' | 'weekly' | 'biweekly' | 'monthly'} repeat
 * @property {string | null} [repeatUntil] Inclusive.
 * @property {number | null} [dayOfMonth] The day number of a monthly rule, when `startDate` is in a month too short for it.
 */

export const REPEAT_RULES = ['none', 'weekly', 'biweekly', 'monthly'];

const INTERVAL_DAYS = { weekly: 7, biweekly: 14 };

/** @returns {Recurrence} The rule of a calendar event or a work order series. */
export function getRecurrence({ start, repeat, repeatUntil, dayOfMonth }, timeZone) {
  return { startDate: getDateInZone(start, timeZone), repeat, repeatUntil, dayOfMonth };
}

export function getDayOfMonth({ startDate, dayOfMonth }) {
  return dayOfMonth ?? parseISO(startDate).getDate();
}

/** Returns the date at the zero-based `occurrenceIndex` of a repeating rule, ignoring `repeatUntil`. */
export function getOccurrenceDate(recurrence, occurrenceIndex) {
  const { startDate, repeat } = recurrence;
  if (repeat !== 'monthly') return addDaysToDate(startDate, occurrenceIndex * INTERVAL_DAYS[repeat]);
  // Each month is counted from startDate: chained addMonths calls turn day 31 into day 28 permanently.
  return addMonthsToDate(startDate, occurrenceIndex, getDayOfMonth(recurrence));
}

/** Returns the index of the week, pair of weeks or calendar month of a repeating rule that holds `date`. */
export function getOccurrenceIndex({ startDate, repeat }, date) {
  if (repeat === 'monthly') return differenceInCalendarMonths(parseISO(date), parseISO(startDate));
  return Math.floor(countDaysBetween(startDate, date) / INTERVAL_DAYS[repeat]);
}

/**
 * Returns the occurrences from `firstDate` to `lastDate` inclusive, in order. The cost does not depend on the rule's age.
 *
 * @param {Recurrence} recurrence
 */
export function listOccurrenceDates(recurrence, firstDate, lastDate) {
  const { startDate, repeat, repeatUntil } = recurrence;
  const isInRange = (date) => date >= firstDate && date <= lastDate;
  if (repeat === 'none') return [startDate].filter(isInRange);

  const dates = [];
  const lastIndex = getOccurrenceIndex(recurrence, lastDate);
  for (let index = Math.max(0, getOccurrenceIndex(recurrence, firstDate)); index <= lastIndex; index += 1) {
    const date = getOccurrenceDate(recurrence, index);
    if (repeatUntil && date > repeatUntil) break;
    dates.push(date);
  }
  return dates.filter(isInRange);
}
