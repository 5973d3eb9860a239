import { groupByKey } from './collections.js';
import { addDaysToDate, countDaysBetween, getDateInZone } from './dates.js';
import { getWallClockTimes, moveIntervalToDate } from './intervals.js';
import { MAX_VISIT_DAYS } from './limits.js';
import { getOccurrenceDate, getOccurrenceIndex, getRecurrence, listOccurrenceDates } from './recurrence.js';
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

export function isVisitTooLong({ start, end }, timeZone) {
  return countDaysBetween(getDateInZone(start, timeZone), getDateInZone(end, timeZone)) > MAX_VISIT_DAYS;
}

/** Returns the fields that a series takes from its first visit and gives to the later ones. */
export function getTemplateFields(record) {
  const { title, clientId, address, start, end, leadId, helperIds, notes } = record;
  const { price, taxable, billable, visitEstimateId } = record;
  return { title, clientId, address, start, end, leadId, helperIds, notes, price, taxable, billable, visitEstimateId };
}

function isDuringPause({ pausedFrom, resumesOn }, date) {
  return date >= pausedFrom && (!resumesOn || date < resumesOn);
}

/** Returns the pauses that are in effect on `date` or begin after it. */
export function listUnfinishedPauses({ pauses }, date) {
  return pauses.filter(({ resumesOn }) => !resumesOn || resumesOn > date);
}

/** @returns {'active' | 'paused' | 'ended'} A pause that has not begun counts as paused, so that it can be undone. */
export function getSeriesStatus(series, today) {
  if (series.repeatUntil && series.repeatUntil < today) return 'ended';
  return listUnfinishedPauses(series, today).length > 0 ? 'paused' : 'active';
}

export function listVisitDates(series, firstDate, lastDate, timeZone) {
  const dates = listOccurrenceDates(getRecurrence(series, timeZone), firstDate, lastDate);
  return dates.filter((date) => !series.pauses?.some((pause) => isDuringPause(pause, date)));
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
  const previousInterval = {
    ...moveIntervalToDate(series, fromDate, timeZone),
    ...getWallClockTimes(series, timeZone),
  };
  const times = getWallClockTimes(previousInterval, timeZone, changes);
  const interval = { start: start ?? previousInterval.start, end: end ?? previousInterval.end, ...times };
  const nextRule = { startDate: getDateInZone(interval.start, timeZone), repeat };
  const isRuleChanged = nextRule.startDate !== fromDate || repeat !== series.repeat;
  const datesById = mapOccurrenceDates(visits, { fromDate, previousRepeat: series.repeat, nextRule });

  const seriesChanges = {
    ...fields,
    ...times,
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

/** Removes the unlocked visits whose start date satisfies `isRemovedDate`. */
function planRemoval(seriesChanges, visits, isRemovedDate, timeZone) {
  const removedVisits = visits.filter(
    ({ isLocked, start }) => !isLocked && isRemovedDate(getDateInZone(start, timeZone)),
  );
  return { seriesChanges, visitEdits: [], occurrenceEdits: [], removedIds: removedVisits.map((visit) => visit.id) };
}

function planSeriesPause(series, visits, { fromDate }, timeZone) {
  const finishedPauses = series.pauses.filter(({ resumesOn }) => resumesOn && resumesOn <= fromDate);
  const pausedFrom = series.pauses.find((pause) => isDuringPause(pause, fromDate))?.pausedFrom ?? fromDate;
  const pauses = [...finishedPauses, { pausedFrom, resumesOn: null }];
  return planRemoval({ pauses }, visits, (date) => date >= fromDate, timeZone);
}

/** Sets the end of the latest pause. Postponing that end removes the visits that are no longer due. */
function planSeriesResume(series, visits, { fromDate }, timeZone) {
  const latestPause = series.pauses.at(-1);
  const pauses = series.pauses
    .map((pause) => (pause === latestPause ? { ...pause, resumesOn: fromDate } : pause))
    .filter(({ pausedFrom, resumesOn }) => resumesOn > pausedFrom);
  const previousDate = latestPause?.resumesOn ?? fromDate;
  return planRemoval({ pauses }, visits, (date) => date >= previousDate && date < fromDate, timeZone);
}

function planSeriesEnd({ repeatUntil }, visits, { fromDate }, timeZone) {
  const endsEarlier = repeatUntil !== null && repeatUntil < fromDate;
  const seriesChanges = { repeatUntil: endsEarlier ? repeatUntil : addDaysToDate(fromDate, -1) };
  return planRemoval(seriesChanges, visits, (date) => date >= fromDate, timeZone);
}

/** Each is `(series, visits, { fromDate, ...changes }, timeZone) => SeriesPlan`. */
export const SERIES_PLANNERS = {
  update: planSeriesUpdate,
  pause: planSeriesPause,
  resume: planSeriesResume,
  end: planSeriesEnd,
};

/**
 * Plans the same pause or resume for each of `seriesList`.
 *
 * @returns {{ seriesEdits: { id: string, pauses: object[] }[], removedIds: string[] }}
 */
export function planBulkTransition(seriesList, visits, { operation, fromDate }, timeZone) {
  const visitsBySeriesId = groupByKey(visits, (visit) => visit.seriesId);
  const plans = seriesList.map((series) => ({
    id: series.id,
    ...SERIES_PLANNERS[operation](series, visitsBySeriesId.get(series.id) ?? [], { fromDate }, timeZone),
  }));
  return {
    seriesEdits: plans.map(({ id, seriesChanges }) => ({ id, ...seriesChanges })),
    removedIds: plans.flatMap((plan) => plan.removedIds),
  };
}

/** Returns the visit edits for `seriesEdits`, each of which is `{ id, fromDate, leadId, helperIds }`. */
export function planVisitReassignments(seriesEdits, visits) {
  const visitsBySeriesId = groupByKey(visits, (visit) => visit.seriesId);
  return seriesEdits.flatMap(({ id, fromDate, leadId, helperIds }) =>
    (visitsBySeriesId.get(id) ?? [])
      .filter(({ isLocked, occurrenceDate }) => !isLocked && occurrenceDate >= fromDate)
      .map((visit) => ({ id: visit.id, leadId, helperIds })),
  );
}
