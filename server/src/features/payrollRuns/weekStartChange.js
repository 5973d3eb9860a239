import { getDateInZone } from '@truckside/domain/dates';
import { isGreaterAmount } from '@truckside/domain/money';
import { ApiError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { previewPayrollRun } from './preview.js';
import { selectLatestPaychecks } from './queries.js';

/** Returns a period that covers the hours not yet paid, or null when no paycheck has been issued. */
async function getUnpaidPeriod(context, timeZone) {
  const latestPaychecks = await selectLatestPaychecks(context);
  if (latestPaychecks.length === 0) return null;
  const getLatestDate = (field) =>
    latestPaychecks
      .map((paycheck) => paycheck[field])
      .sort()
      .at(-1);
  const periodEnd = getDateInZone(context.now, timeZone);
  return { periodStart: getLatestDate('periodStart'), periodEnd, payDate: getLatestDate('payDate') };
}

/**
 * Refuses a `weekStartsOn` (optional) that would split a workweek whose overtime is earned but unpaid. Before the first
 * paycheck any value is accepted, because the prefilled one may be wrong.
 */
export async function assertWeekStartKeepsOvertime(context, weekStartsOn) {
  const company = await getCompany(context);
  if (weekStartsOn === undefined || weekStartsOn === company.weekStartsOn) return;
  const period = await getUnpaidPeriod(context, company.timeZone);
  if (!period) return;

  const currentPreview = await previewPayrollRun(context, period);
  const changedPreview = await previewPayrollRun(context, period, { weekStartsOn });
  const changedHoursByMember = new Map(
    changedPreview.paychecks.map((paycheck) => [paycheck.memberId, paycheck.overtimeHours]),
  );
  for (const { memberId, overtimeHours } of currentPreview.paychecks) {
    const changedHours = changedHoursByMember.get(memberId);
    if (isGreaterAmount(overtimeHours, changedHours)) {
      const message = `weekStartsOn ${weekStartsOn} reduces the unpaid overtimeHours of memberId ${memberId} from ${overtimeHours} to ${changedHours}`;
      throw new ApiError(409, 'unpaid_overtime', message);
    }
  }
}
