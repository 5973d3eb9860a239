import { formatLocalDate } from '@truckside/domain/dates';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

const ADD_FUNCTIONS = { month: addMonths, week: addWeeks, day: addDays };

export const CALENDAR_PERIODS = Object.keys(ADD_FUNCTIONS);

export function addPeriods(date, period, periodCount) {
  return formatLocalDate(ADD_FUNCTIONS[period](parseISO(date), periodCount));
}

/** Returns the dates of the `period` that holds `date`, padded to whole weeks. */
export function listPeriodDates(date, period, weekStartsOn) {
  const day = parseISO(date);
  const [firstDay, lastDay] = period === 'month' ? [startOfMonth(day), endOfMonth(day)] : [day, day];
  const interval = { start: startOfWeek(firstDay, { weekStartsOn }), end: endOfWeek(lastDay, { weekStartsOn }) };
  return eachDayOfInterval(interval).map(formatLocalDate);
}
