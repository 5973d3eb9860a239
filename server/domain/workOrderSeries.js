import { addDaysToDate, getDateInZone } from './dates.js';
import { moveIntervalToDate } from './intervals.js';
import { getOccurrenceDate, getOccurrenceIndex, listOccurrenceDates } from './recurrence.js';
import { normalizeHelperIds } from './workOrders.js';

/**
 * A visit is a work order of a series. Its `occurrenceDate` is the date of the repeat rule that it stands for, which
 * stays when the visit alone is moved. The planning functions take visits with `isLocked`, which is true unless the
 * visit is scheduled and has no time entry, photo, proof of work or invoice.
 *
 * @typedef {object} SeriesPlan
 * @property {object} seriesChanges
 * @property {{ id: string }[]} visitEdits The changed fields of each rewritten visit.
 * @property {{ id: string, occurrenceDate: string }[]} occurrenceEdits
 * @property {string[]} removedIds
 */

const VISIT_HORIZON_DAYS = 56;

export function getHorizonDate(today) {
  return addDaysToDate(today, VISIT_HORIZON_DAYS);
}

/** Returns the fields that a series takes from its first visit and gives to the later ones. */
export function getTemplateFields({ title, clientId, address, start, end, leadId, helperIds, notes, price }) {
  return { title, clientId, address, start, end, leadId, helperIds, notes, price };
}

function getRecurrence({ start, repeat, repeatUntil }, timeZone) {
  return { startDate: getDateInZone(start, timeZone), repeat, repeatUntil };
}

function isPausedOn({ pausedFrom, resumesOn }, date) {
  return Boolean(pausedFrom) && date >= pausedFrom && (!resumesOn || date < resumesOn);
}

/** @returns {'active' | 'paused' | 'ended'} A pause that has not begun counts as paused, so that it can be undone. */
export function getSeriesStatus({ repeatUntil, pausedFrom, resumesOn }, today) {
  if (repeatUntil && repeatUntil < today) return 'ended';
  return pausedFrom && (!resumesOn || (resumesOn > today && resumesOn > pausedFrom)) ? 'paused' : 'active';
}

export function listVisitDates(series, firstDate, lastDate, timeZone) {
  const dates = listOccurrenceDates(getRecurrence(series, timeZone), firstDate, lastDate);
  return dates.filter((date) => !isPausedOn(series, date));
}

/** Returns the first date of the repeat rule on or after `date`, ignoring pauses and `repeatUntil`. */
export function findNextOccurrenceDate(series, date, timeZone) {
  const recurrence = getRecurrence(series, timeZone);
  const index = Math.max(0, getOccurrenceIndex(recurrence, date));
  return getOccurrenceDate(recurrence, getOccurrenceDate(recurrence, index) < date ? index + 1 : index);
}

/** Returns a Map from the id of each visit from `fromDate` on to its date in `nextRule`, if it has one. */
function mapOccurrenceDates(visits, { fromDate, previousRepeat, nextRule }) {
  const previousRule = { startDate: fromDate, repeat: previousRepeat };
  // After a move of less than one period, each visit keeps its period: a skipped Monday stays skipped as a Tuesday.
  const isNearbyMove =
    nextRule.repeat === previousRepeat &&
    nextRule.startDate > getOccurrenceDate(previousRule, -1) &&
    nextRule.startDate < getOccurrenceDate(previousRule, 1);
  const usedDates = new Set(visits.map((visit) => visit.occurrenceDate));
  const datesById = new Map();

  for (const { id, occurrenceDate } of visits.filter((visit) => visit.occurrenceDate >= fromDate)) {
    const movedDate = getOccurrenceDate(nextRule, getOccurrenceIndex(previousRule, occurrenceDate));
    if (listOccurrenceDates(nextRule, occurrenceDate, occurrenceDate).length > 0) {
      datesById.set(id, occurrenceDate);
    } else if (isNearbyMove && !usedDates.has(movedDate)) {
      datesById.set(id, movedDate);
      usedDates.add(movedDate);
    }
  }
  return datesById;
}

/**
 * Plans a change to the occurrence on `fromDate` and all later ones. `start` and `end` are those of that occurrence.
 *
 * @returns {SeriesPlan}
 */
function planSeriesUpdate(series, visits, { fromDate, ...changes }, timeZone) {
  const { start, end, repeat = series.repeat, repeatUntil = series.repeatUntil, ...fields } = changes;
  const previousInterval = moveIntervalToDate(series, fromDate, timeZone);
  const interval = { start: start ?? previousInterval.start, end: end ?? previousInterval.end };
  const nextRule = { startDate: getDateInZone(interval.start, timeZone), repeat };
  const isRuleChanged = nextRule.startDate !== fromDate || repeat !== series.repeat;
  const datesById = mapOccurrenceDates(visits, { fromDate, previousRepeat: series.repeat, nextRule });

  const seriesChanges = {
    ...fields,
    ...(isRuleChanged ? interval : moveIntervalToDate(interval, getDateInZone(series.start, timeZone), timeZone)),
    helperIds: normalizeHelperIds({ ...series, ...fields }),
    repeat,
    repeatUntil,
  };
  const plan = { seriesChanges, visitEdits: [], occurrenceEdits: [], removedIds: [] };

  for (const visit of visits.filter(({ occurrenceDate }) => occurrenceDate >= fromDate)) {
    const occurrenceDate = isRuleChanged ? datesById.get(visit.id) : visit.occurrenceDate;
    const isMoved = occurrenceDate !== undefined && occurrenceDate !== visit.occurrenceDate;
    if (isMoved) plan.occurrenceEdits.push({ id: visit.id, occurrenceDate });
    if (visit.isLocked) continue;

    const date = isMoved ? occurrenceDate : getDateInZone(visit.start, timeZone);
    // A visit that was moved alone may be after the last date; only a change of either date removes it.
    const lastDate = isMoved ? repeatUntil : changes.repeatUntil;
    if (!occurrenceDate || (lastDate && date > lastDate)) {
      plan.removedIds.push(visit.id);
    } else if (isMoved || start || end) {
      plan.visitEdits.push({ id: visit.id, ...fields, ...moveIntervalToDate(interval, date, timeZone) });
    } else if (Object.keys(fields).length > 0) {
      plan.visitEdits.push({ id: visit.id, ...fields });
    }
  }
  return plan;
}

function planRemoval(seriesChanges, visits, fromDate, timeZone) {
  const removedVisits = visits.filter(({ isLocked, start }) => !isLocked && getDateInZone(start, timeZone) >= fromDate);
  return { seriesChanges, visitEdits: [], occurrenceEdits: [], removedIds: removedVisits.map((visit) => visit.id) };
}

function planSeriesPause(series, visits, { fromDate }, timeZone) {
  const pausedFrom = isPausedOn(series, fromDate) ? series.pausedFrom : fromDate;
  return planRemoval({ pausedFrom, resumesOn: null }, visits, fromDate, timeZone);
}

function planSeriesResume(series, visits, { fromDate }) {
  return { seriesChanges: { resumesOn: fromDate }, visitEdits: [], occurrenceEdits: [], removedIds: [] };
}

function planSeriesEnd({ repeatUntil }, visits, { fromDate }, timeZone) {
  const endsEarlier = repeatUntil !== null && repeatUntil < fromDate;
  const seriesChanges = { repeatUntil: endsEarlier ? repeatUntil : addDaysToDate(fromDate, -1) };
  return planRemoval(seriesChanges, visits, fromDate, timeZone);
}

/** Each is `(series, visits, { fromDate, ...changes }, timeZone) => SeriesPlan`. */
export const SERIES_PLANNERS = {
  update: planSeriesUpdate,
  pause: planSeriesPause,
  resume: planSeriesResume,
  end: planSeriesEnd,
};
