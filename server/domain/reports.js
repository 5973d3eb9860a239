import Big from 'big.js';
import { countDaysBetween } from './dates.js';
import { divideToAmount, subtractAmounts } from './money.js';

export const MAX_REPORT_DAYS = 366;
export const MAX_QUICKBOOKS_INVOICES_PER_FILE = 100;
export const EXPORT_TYPES = ['invoices', 'payments', 'timesheets', 'paychecks', 'gusto', 'quickbooks', 'xero'];
export const CSV_MIME_TYPE = 'text/csv';
export const FILE_COUNT_HEADER = 'X-File-Count';

/** An unpaid invoice is in the first bucket whose `maxDaysOverdue` it does not exceed. */
export const AGING_BUCKETS = [
  { name: 'not_due', maxDaysOverdue: 0 },
  { name: 'days_1_to_30', maxDaysOverdue: 30 },
  { name: 'days_31_to_60', maxDaysOverdue: 60 },
  { name: 'days_61_to_90', maxDaysOverdue: 90 },
  { name: 'over_90_days', maxDaysOverdue: Infinity },
];

export function isValidReportPeriod({ firstDate, lastDate }) {
  return firstDate <= lastDate && countDaysBetween(firstDate, lastDate) < MAX_REPORT_DAYS;
}

export function getExportFileName(exportType, { firstDate, lastDate, fileNumber, fileCount }) {
  const suffix = fileCount > 1 ? `_${fileNumber}_of_${fileCount}` : '';
  return `${exportType}_${firstDate}_${lastDate}${suffix}.csv`;
}

/** Splits `amount` in proportion to `weights`. Running totals are rounded, so the shares add up to `amount`. */
export function allocateAmount(amount, weights) {
  const totalWeight = weights.reduce((sum, weight) => sum.plus(weight), new Big(0));
  if (totalWeight.eq(0) || new Big(amount).eq(0)) return weights.map(() => '0.00');

  let runningWeight = new Big(0);
  let allocatedAmount = '0';
  return weights.map((weight) => {
    const previousAmount = allocatedAmount;
    runningWeight = runningWeight.plus(weight);
    allocatedAmount = divideToAmount(runningWeight.times(amount), totalWeight);
    return subtractAmounts(allocatedAmount, previousAmount);
  });
}
