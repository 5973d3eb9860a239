import { addDaysToDate, formatLocalDate, getWeekStart } from '@truckside/domain/dates';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';

function getDayRange(firstDate, dayCount) {
  return { firstDate, lastDate: addDaysToDate(firstDate, dayCount - 1) };
}

function getMonthRange(localDate, monthOffset, monthCount) {
  const getMonthStart = (offset) => formatLocalDate(addMonths(localDate, offset));
  return {
    firstDate: getMonthStart(monthOffset),
    lastDate: addDaysToDate(getMonthStart(monthOffset + monthCount), -1),
  };
}

/** Returns the `{ firstDate, lastDate }` of each preset, by name. */
export function getPresetPeriods(today, weekStartsOn) {
  const localToday = parseISO(today);
  const weekStart = getWeekStart(today, weekStartsOn);
  return {
    today: getDayRange(today, 1),
    thisWeek: getDayRange(weekStart, 7),
    lastWeek: getDayRange(addDaysToDate(weekStart, -7), 7),
    thisMonth: getMonthRange(startOfMonth(localToday), 0, 1),
    lastMonth: getMonthRange(startOfMonth(localToday), -1, 1),
    lastQuarter: getMonthRange(startOfQuarter(localToday), -3, 3),
    sixMonths: getMonthRange(startOfMonth(localToday), -5, 6),
    thisYear: getMonthRange(startOfYear(localToday), 0, 12),
    lastYear: getMonthRange(startOfYear(localToday), -12, 12),
  };
}
