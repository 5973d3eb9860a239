import { groupByKey } from '@truckside/domain/collections';
import { getDayInterval, getWeekStart } from '@truckside/domain/dates';
import { buildPaycheckEntry, calculateEarnings } from '@truckside/domain/earnings';
import { ApiError } from '../../errors.js';
import { getPayrollRules } from '../payrollSettings/service.js';
import { timeEntries } from '../timeEntries/tables.js';
import { selectTimeEntries } from './queries.js';

const GUSTO_HEADER = 'last_name,first_name,title,gusto_employee_id,regular_hours,overtime_hours,double_overtime_hours';

// Gusto holds the rates, so members need none here.
const ZERO_RATES = [{ effectiveFrom: '1970-01-01', hourlyRate: '0' }];

/** Returns no row for a member whose entries all precede `firstDate`. */
function buildMemberRows(memberEntries, firstDate, rules) {
  const entries = memberEntries.map((timeEntry) => buildPaycheckEntry(timeEntry, ZERO_RATES, rules));
  const periodEntries = entries.filter(({ date }) => date >= firstDate);
  if (periodEntries.length === 0) return [];

  const earlierEntries = entries.filter(({ date }) => date < firstDate);
  const { regularHours, overtimeHours } = calculateEarnings(periodEntries, earlierEntries, rules);
  const [firstName, ...lastNames] = memberEntries[0].memberName.split(/\s+/);
  // A zero overwrites Gusto's value, so hours that were not calculated stay blank.
  return [[lastNames.join(' '), firstName, '', '', regularHours, rules.overtimeEnabled ? overtimeHours : '', '']];
}

export async function buildGustoTables(context, { firstDate, lastDate, company }) {
  const rules = await getPayrollRules(context);
  // Earlier days of the first workweek count toward its overtime.
  const weekStart = getWeekStart(firstDate, rules.weekStartsOn);
  const { memberId, breaks } = timeEntries;
  const entries = await selectTimeEntries(context, { firstDate: weekStart, lastDate, company }, { memberId, breaks });

  const periodStart = getDayInterval(firstDate, rules.timeZone).start;
  const openEntry = entries.find(({ clockIn, clockOut }) => !clockOut && clockIn >= periodStart);
  if (openEntry) {
    const message = `memberId ${openEntry.memberId} has an open time entry with clockIn ${openEntry.clockIn}`;
    throw new ApiError(409, 'export_has_open_entry', message);
  }

  const closedEntries = entries.filter((timeEntry) => timeEntry.clockOut);
  const memberGroups = [...groupByKey(closedEntries, (timeEntry) => timeEntry.memberId).values()];
  const rows = memberGroups.flatMap((memberEntries) => buildMemberRows(memberEntries, firstDate, rules));
  return [{ header: GUSTO_HEADER.split(','), rows }];
}
