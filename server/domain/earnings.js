import Big from 'big.js';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { groupByKey, sumBy } from './collections.js';
import { getDateInZone, getWeekStart } from './dates.js';
import { convertToHours, getIntervalMilliseconds, getWorkedMilliseconds } from './hours.js';
import { divideToAmount } from './money.js';
import { getRateOnDate } from './payProfiles.js';

export const HOURLY_LINE_TYPES = ['regular', 'paid_break', 'overtime', 'overtime_premium'];

// With only 2 places, a line's printed hours × rate would visibly differ from its amount.
const FACTOR_PLACES = 4;

/**
 * What a paycheck stores of a time entry.
 *
 * @typedef {object} PaycheckEntry
 * @property {string} timeEntryId
 * @property {string} date The date of the clock-in.
 * @property {string} hourlyRate
 * @property {number} workedMilliseconds
 * @property {number} paidBreakMilliseconds
 */

function getPaidMilliseconds(entry) {
  return entry.workedMilliseconds + entry.paidBreakMilliseconds;
}

function getPaidBreakMilliseconds({ breaks }, { paidBreaksEnabled, paidBreakMaxMinutes }) {
  if (!paidBreaksEnabled) return 0;
  const maxMilliseconds = new Big(paidBreakMaxMinutes).times(millisecondsInMinute);
  const paidBreaks = breaks.filter((interval) => maxMilliseconds.gte(getIntervalMilliseconds(interval)));
  return sumBy(paidBreaks, getIntervalMilliseconds);
}

/** @returns {PaycheckEntry} */
export function buildPaycheckEntry(timeEntry, rates, rules) {
  const date = getDateInZone(timeEntry.clockIn, rules.timeZone);
  return {
    timeEntryId: timeEntry.id,
    date,
    hourlyRate: getRateOnDate(rates, date),
    workedMilliseconds: getWorkedMilliseconds(timeEntry),
    paidBreakMilliseconds: getPaidBreakMilliseconds(timeEntry, rules),
  };
}

function getOvertimeMilliseconds(weekEntries, { overtimeEnabled, overtimeThresholdHours }) {
  if (!overtimeEnabled) return 0;
  const thresholdMilliseconds = new Big(overtimeThresholdHours).times(millisecondsInHour).toNumber();
  return Math.max(0, sumBy(weekEntries, getPaidMilliseconds) - thresholdMilliseconds);
}

/** A segment is an unrounded line. Its exact rate is `rateNumerator` / `rateDenominator`. */
function createSegment(type, milliseconds, rateNumerator, rateDenominator = 1) {
  return { type, milliseconds, rateNumerator: new Big(rateNumerator), rateDenominator: new Big(rateDenominator) };
}

function listStraightTimeSegments(entries) {
  return entries.flatMap(({ workedMilliseconds, paidBreakMilliseconds, hourlyRate }) => [
    createSegment('regular', workedMilliseconds, hourlyRate),
    createSegment('paid_break', paidBreakMilliseconds, hourlyRate),
  ]);
}

function listSingleRateSegments(entries, overtimeMilliseconds, { overtimeMultiplier }) {
  const [{ hourlyRate }] = entries;
  const straightMilliseconds = sumBy(entries, getPaidMilliseconds) - overtimeMilliseconds;
  const breakMilliseconds = Math.min(
    straightMilliseconds,
    sumBy(entries, (entry) => entry.paidBreakMilliseconds),
  );
  return [
    createSegment('regular', straightMilliseconds - breakMilliseconds, hourlyRate),
    createSegment('paid_break', breakMilliseconds, hourlyRate),
    createSegment('overtime', overtimeMilliseconds, new Big(hourlyRate).times(overtimeMultiplier)),
  ];
}

/** Returns overtime milliseconds × the weighted average rate, as an exact fraction. */
function getOvertimeAtAverageRate(weekEntries, rules) {
  const addWeightedRate = (sum, entry) => sum.plus(new Big(entry.hourlyRate).times(getPaidMilliseconds(entry)));
  return {
    numerator: weekEntries.reduce(addWeightedRate, new Big(0)).times(getOvertimeMilliseconds(weekEntries, rules)),
    denominator: new Big(sumBy(weekEntries, getPaidMilliseconds) || 1),
  };
}

// New hours also move the average behind overtime already paid, so this is the week's premium less the paid part.
function createPremiumSegment({ weekEntries, paidEntries, overtimeMilliseconds }, rules) {
  const total = getOvertimeAtAverageRate(weekEntries, rules);
  const paid = getOvertimeAtAverageRate(paidEntries, rules);
  const unpaidNumerator = total.numerator.times(paid.denominator).minus(paid.numerator.times(total.denominator));
  return createSegment(
    'overtime_premium',
    overtimeMilliseconds,
    unpaidNumerator.times(new Big(rules.overtimeMultiplier).minus(1)),
    total.denominator.times(paid.denominator).times(overtimeMilliseconds),
  );
}

function listWeekSegments(entries, paidEntries, rules) {
  const weekEntries = [...paidEntries, ...entries];
  const overtimeMilliseconds =
    getOvertimeMilliseconds(weekEntries, rules) - getOvertimeMilliseconds(paidEntries, rules);
  if (overtimeMilliseconds === 0) return listStraightTimeSegments(entries);

  const hasSingleRate = weekEntries.every(({ hourlyRate }) => new Big(hourlyRate).eq(entries[0].hourlyRate));
  if (hasSingleRate) return listSingleRateSegments(entries, overtimeMilliseconds, rules);
  const premiumSegment = createPremiumSegment({ weekEntries, paidEntries, overtimeMilliseconds }, rules);
  return [...listStraightTimeSegments(entries), premiumSegment];
}

function buildLine(segments) {
  const [{ type, rateNumerator, rateDenominator }] = segments;
  const milliseconds = sumBy(segments, (segment) => segment.milliseconds);
  return {
    type,
    hours: new Big(milliseconds).div(millisecondsInHour).round(FACTOR_PLACES).toFixed(),
    rate: rateNumerator.div(rateDenominator).round(FACTOR_PLACES).toFixed(),
    amount: divideToAmount(rateNumerator.times(milliseconds), rateDenominator.times(millisecondsInHour)),
  };
}

/**
 * Returns the hours and the lines that pay `entries`, with one line for each type and rate.
 *
 * @param {PaycheckEntry[]} entries
 * @param {PaycheckEntry[]} paidEntries From earlier paychecks. Those of the same workweek count toward overtime.
 * @param {object} rules The payroll settings, with the company's `weekStartsOn`.
 */
export function calculateEarnings(entries, paidEntries, rules) {
  const getWeekKey = (entry) => getWeekStart(entry.date, rules.weekStartsOn);
  const paidEntriesByWeek = groupByKey(paidEntries, getWeekKey);
  const segments = [...groupByKey(entries, getWeekKey)]
    .flatMap(([weekKey, weekEntries]) => listWeekSegments(weekEntries, paidEntriesByWeek.get(weekKey) ?? [], rules))
    .filter((segment) => segment.milliseconds > 0);

  const getLineKey = ({ type, rateNumerator, rateDenominator }) => `${type} ${rateNumerator}/${rateDenominator}`;
  const lines = [...groupByKey(segments, getLineKey).values()].map(buildLine);
  const overtimeSegments = segments.filter(({ type }) => type === 'overtime' || type === 'overtime_premium');
  const hours = convertToHours(sumBy(entries, getPaidMilliseconds));
  const overtimeHours = convertToHours(sumBy(overtimeSegments, (segment) => segment.milliseconds));
  return {
    hours,
    regularHours: new Big(hours).minus(overtimeHours).toFixed(2),
    overtimeHours,
    lines: HOURLY_LINE_TYPES.flatMap((type) => lines.filter((line) => line.type === type)),
  };
}
