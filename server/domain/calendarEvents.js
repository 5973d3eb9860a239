import { addDaysToDate, countDaysBetween, getDateInZone } from './dates.js';
import { createIntervalMover, getWallClockTimes } from './intervals.js';
import {
  getDayOfMonth,
  getOccurrenceDate,
  getOccurrenceIndex,
  getRecurrence,
  listOccurrenceDates,
} from './recurrence.js';

/**
 * Part of a series: the occurrence that starts on `date`, alone or with all later ones.
 *
 * @typedef {{ date: string, scope: 'single' | 'following' }} OccurrenceSelection
 */

export const OCCURRENCE_SCOPES = ['single', 'following'];

const EMPTY_REPEAT_FIELDS = { repeatUntil: null, dayOfMonth: null, startTime: null, endTime: null, excludedDates: [] };

export const CALENDAR_EVENT_DEFAULTS = {
  ...EMPTY_REPEAT_FIELDS,
  repeat: 'none',
  memberIds: [],
  notes: '',
  workOrderId: null,
};

const DAYS_PER_WEEK = 7;

/** Returns `{ date, start, end }` for the occurrences that start from `firstDate` to `lastDate` inclusive. */
function listOccurrencesByStartDate(event, firstDate, lastDate, timeZone) {
  const moveToDate = createIntervalMover(event, timeZone);
  return listOccurrenceDates(getRecurrence(event, timeZone), firstDate, lastDate)
    .filter((date) => !event.excludedDates.includes(date))
    .map((date) => ({ date, ...moveToDate(date) }));
}

/**
 * Returns `{ date, start, end }` for each occurrence that overlaps `range`. Occurrences keep the event's wall-clock
 * times in `timeZone`.
 *
 * @param {{ firstDate: string, lastDate: string, start: string, end: string }} range Whole days, as dates and as instants.
 */
export function listOccurrences(event, range, timeZone) {
  const maxDaySpan = countDaysBetween(event.start.slice(0, 10), event.end.slice(0, 10)) + 1;
  return listOccurrencesByStartDate(
    event,
    addDaysToDate(range.firstDate, -maxDaySpan),
    range.lastDate,
    timeZone,
  ).filter((occurrence) => occurrence.end > range.start);
}

export function findOccurrence(event, date, timeZone) {
  return listOccurrencesByStartDate(event, date, date, timeZone)[0];
}

/** Exclusions follow a series that moves by less than a week, so that a deleted Monday stays deleted as a Tuesday. */
function moveExcludedDates(excludedDates, previousRecurrence, nextRecurrence) {
  const dayShift = countDaysBetween(previousRecurrence.startDate, nextRecurrence.startDate);
  const isNearbyMove = previousRecurrence.repeat === nextRecurrence.repeat && Math.abs(dayShift) < DAYS_PER_WEEK;
  if (!isNearbyMove) return excludedDates.filter((date) => listOccurrenceDates(nextRecurrence, date, date).length > 0);
  return excludedDates.map((date) => getOccurrenceDate(nextRecurrence, getOccurrenceIndex(previousRecurrence, date)));
}

/** Returns `changes` to a whole event, with the repeat fields that they imply. */
export function completeEventChanges(event, changes, timeZone) {
  const nextEvent = { ...event, ...changes };
  if (nextEvent.repeat === 'none') return { ...changes, ...EMPTY_REPEAT_FIELDS };

  const previousRecurrence = getRecurrence(event, timeZone);
  const isSameStartDate = getDateInZone(nextEvent.start, timeZone) === previousRecurrence.startDate;
  const dayOfMonth = isSameStartDate ? event.dayOfMonth : null;
  const nextRecurrence = getRecurrence({ ...nextEvent, dayOfMonth }, timeZone);
  const excludedDates = moveExcludedDates(event.excludedDates, previousRecurrence, nextRecurrence);
  return { ...changes, ...getWallClockTimes(event, timeZone, changes), dayOfMonth, excludedDates };
}

/**
 * Returns the changes that take `selection` out of `series`, or null when no occurrence would remain.
 *
 * @param {OccurrenceSelection} selection
 */
export function getRemovalChanges(series, { date, scope }, timeZone) {
  if (series.repeat === 'none') return null;
  const changes =
    scope === 'single'
      ? { repeatUntil: series.repeatUntil, excludedDates: [...series.excludedDates, date] }
      : { repeatUntil: addDaysToDate(date, -1), excludedDates: series.excludedDates.filter((other) => other < date) };
  if (!changes.repeatUntil) return changes;

  const recurrence = getRecurrence(series, timeZone);
  let firstIndex = 0;
  while (changes.excludedDates.includes(getOccurrenceDate(recurrence, firstIndex))) firstIndex += 1;
  return getOccurrenceDate(recurrence, firstIndex) <= changes.repeatUntil ? changes : null;
}

/**
 * Returns the fields of a separate event that has the same occurrences as `selection` of `series`.
 *
 * @param {OccurrenceSelection} selection
 */
export function copyOccurrences(series, { date, scope }, timeZone) {
  const { title, notes, memberIds, repeat, repeatUntil } = series;
  const { start, end } = findOccurrence(series, date, timeZone);
  const singleEvent = { ...CALENDAR_EVENT_DEFAULTS, title, notes, memberIds, start, end };
  if (scope === 'single') return singleEvent;
  return {
    ...singleEvent,
    ...getWallClockTimes(series, timeZone),
    repeat,
    repeatUntil,
    dayOfMonth: repeat === 'monthly' ? getDayOfMonth(getRecurrence(series, timeZone)) : null,
    excludedDates: series.excludedDates.filter((excludedDate) => excludedDate > date),
  };
}
