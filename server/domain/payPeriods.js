import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { addDaysToDate, countDaysBetween, formatLocalDate } from './dates.js';

function getMonthEnd(date) {
  return formatLocalDate(endOfMonth(parseISO(date)));
}

function getNextPeriodEnd({ periodStart, periodEnd }, nextStart) {
  const dayCount = countDaysBetween(periodStart, periodEnd) + 1;
  const endsWithMonth = periodEnd === getMonthEnd(periodStart);
  if (periodStart.endsWith('-01') && (endsWithMonth || dayCount === 15)) return getMonthEnd(nextStart);
  if (periodStart.endsWith('-16') && endsWithMonth) return addDaysToDate(periodEnd, 15);
  return addDaysToDate(periodEnd, dayCount);
}

/** Returns the period after `period`: a month after a month, a half month after a half month, or else as many days. */
export function getNextPayPeriod(period) {
  const periodStart = addDaysToDate(period.periodEnd, 1);
  return { periodStart, periodEnd: getNextPeriodEnd(period, periodStart) };
}
