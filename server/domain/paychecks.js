import Big from 'big.js';
import { getYear } from './dates.js';
import { buildPaycheckEntry, calculateEarnings } from './earnings.js';
import {
  divideToAmount,
  isGreaterAmount,
  isPositiveAmount,
  normalizeAmount,
  subtractAmounts,
  sumAmounts,
} from './money.js';

const ZERO_BALANCE = { gross: '0', net: '0' };

function sumLines(lines) {
  return sumAmounts(lines.map((line) => line.amount));
}

/** A negative adjustment that the earnings cannot cover is left for a later paycheck. */
function appendAdjustmentLines(hourlyLines, adjustments) {
  const positiveAdjustments = adjustments.filter(({ amount }) => isPositiveAmount(amount));
  const negativeAdjustments = adjustments.filter(({ amount }) => !isPositiveAmount(amount));
  const lines = [...hourlyLines];
  for (const { id, reason, amount } of [...positiveAdjustments, ...negativeAdjustments]) {
    const line = { type: 'adjustment', adjustmentId: id, reason, amount };
    if (!isGreaterAmount(0, sumLines([...lines, line]))) lines.push(line);
  }
  return lines;
}

/** Deductions are taken in order, each limited to what is left of `gross`. */
function calculateDeductionLines(gross, deductions) {
  const lines = [];
  for (const { name, type, value } of deductions) {
    const remainder = subtractAmounts(gross, sumLines(lines));
    const fullAmount = type === 'percent' ? divideToAmount(new Big(gross).times(value), 100) : normalizeAmount(value);
    lines.push({ name, type, value, amount: isGreaterAmount(fullAmount, remainder) ? remainder : fullAmount });
  }
  return lines;
}

function getCarriedBalance(year, previousPaycheck, openingBalance) {
  if (previousPaycheck && getYear(previousPaycheck.payDate) === year) {
    return { gross: previousPaycheck.ytdGross, net: previousPaycheck.ytdNet };
  }
  return openingBalance?.year === year ? openingBalance : ZERO_BALANCE;
}

/** `previousPaycheck` is the member's latest issued paycheck before this one, if any. */
export function calculateYearToDate({ payDate, gross, net }, previousPaycheck, openingBalance) {
  const balance = getCarriedBalance(getYear(payDate), previousPaycheck, openingBalance);
  return { ytdGross: sumAmounts([balance.gross, gross]), ytdNet: sumAmounts([balance.net, net]) };
}

// A second paycheck for one period, as after a late entry, must not charge that period's fixed amounts again.
function selectDueDeductions(deductions, { periodStart, periodEnd }, earlierPaychecks) {
  const isPeriodPaid = earlierPaychecks.some(
    (paycheck) => paycheck.periodStart <= periodStart && paycheck.periodEnd >= periodEnd,
  );
  return isPeriodPaid ? deductions.filter(({ type }) => type !== 'fixed') : deductions;
}

/**
 * Calculates one member's paycheck. Returns null when there is nothing to pay.
 *
 * @param {object} input
 * @param {{ periodStart: string, periodEnd: string, payDate: string }} input.period
 * @param {object} input.rules The payroll settings, with the company's `timeZone` and `weekStartsOn`.
 * @param {object} input.payProfile It must have a rate unless `timeEntries` is empty.
 * @param {object[]} input.timeEntries Closed and unpaid.
 * @param {object[]} input.adjustments Unpaid, oldest first.
 * @param {object[]} input.earlierPaychecks The issued paychecks that may share this period or an entry's workweek.
 * @param {object} [input.latestPaycheck]
 */
export function calculatePaycheck({
  period,
  rules,
  payProfile,
  timeEntries,
  adjustments,
  earlierPaychecks,
  latestPaycheck,
}) {
  const entries = timeEntries.map((timeEntry) => buildPaycheckEntry(timeEntry, payProfile.rates, rules));
  const paidEntries = earlierPaychecks.flatMap((paycheck) => paycheck.entries);
  const { lines, ...hourTotals } = calculateEarnings(entries, paidEntries, rules);
  const earningLines = appendAdjustmentLines(lines, adjustments);
  if (earningLines.length === 0) return null;

  const gross = sumLines(earningLines);
  const dueDeductions = selectDueDeductions(payProfile.deductions, period, earlierPaychecks);
  const deductionLines = calculateDeductionLines(gross, dueDeductions);
  const deductions = sumLines(deductionLines);
  const net = subtractAmounts(gross, deductions);
  const paycheck = { ...period, ...hourTotals, entries, earningLines, deductionLines, gross, deductions, net };
  return { ...paycheck, ...calculateYearToDate(paycheck, latestPaycheck, payProfile.openingBalance) };
}
