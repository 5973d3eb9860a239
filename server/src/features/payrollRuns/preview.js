import { createHash } from 'node:crypto';
import { groupByKey } from '@truckside/domain/collections';
import { getDateInZone, getDateRangeInterval, getDayInterval, getWeekStart } from '@truckside/domain/dates';
import { calculatePaycheck } from '@truckside/domain/paychecks';
import { EMPTY_PAY_PROFILE } from '@truckside/domain/payProfiles';
import { selectRecords } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { payProfileEntity } from '../payProfiles/entity.js';
import { getPayrollRules } from '../payrollSettings/service.js';
import {
  selectIssuedPaychecks,
  selectLatestPaychecks,
  selectOpenReviews,
  selectRunPeriods,
  selectUnpaidAdjustments,
  selectUnpaidTimeEntries,
} from './queries.js';

function groupByMember(records) {
  return groupByKey(records, (record) => record.memberId);
}

function getFirstDate([firstEntry], { timeZone }) {
  return firstEntry ? getDateInZone(firstEntry.clockIn, timeZone) : null;
}

/** Groups `unpaidEntries`, which are in order of clock-in, by what this run does with them. */
async function classifyTimeEntries(context, unpaidEntries, { period, rules, payProfilesById }) {
  const runPeriods = await selectRunPeriods(context, getFirstDate(unpaidEntries, rules) ?? period.periodStart);
  const coveredIntervals = [period, ...runPeriods].map(({ periodStart, periodEnd }) =>
    getDateRangeInterval(periodStart, periodEnd, rules.timeZone),
  );

  function getCategory({ memberId, clockIn, clockOut }) {
    const hasRate = payProfilesById.get(memberId)?.rates.length > 0;
    if (!clockOut) return 'open';
    if (coveredIntervals.some(({ start, end }) => start <= clockIn && clockIn < end)) {
      return hasRate ? 'payable' : 'unrated';
    }
    // Days that no run has covered may have been paid outside Truckside.
    return hasRate ? 'excluded' : 'ignored';
  }

  const entriesByCategory = Object.fromEntries(groupByKey(unpaidEntries, getCategory));
  return { open: [], payable: [], unrated: [], excluded: [], ...entriesByCategory };
}

function assertPayDateInOrder({ payDate }, latestPaycheck) {
  if (!latestPaycheck || payDate >= latestPaycheck.payDate) return;
  const message = `payDate ${payDate} is before ${latestPaycheck.payDate}, the latest of memberId ${latestPaycheck.memberId}`;
  throw new ApiError(409, 'pay_date_too_early', message);
}

async function calculatePaychecks(context, payableEntries, { period, rules, payProfilesById }) {
  const [earliestDate] = [period.periodStart, getFirstDate(payableEntries, rules) ?? period.periodStart].sort();
  const earliestWeekStart = getWeekStart(earliestDate, rules.weekStartsOn);
  const timeEntriesByMember = groupByMember(payableEntries);
  const adjustmentsByMember = groupByMember(await selectUnpaidAdjustments(context));
  const earlierPaychecksByMember = groupByMember(await selectIssuedPaychecks(context, earliestWeekStart));
  const latestPaychecksByMember = groupByMember(await selectLatestPaychecks(context));

  const memberIds = [...new Set([...timeEntriesByMember.keys(), ...adjustmentsByMember.keys()])];
  return memberIds.flatMap((memberId) => {
    const latestPaycheck = latestPaychecksByMember.get(memberId)?.[0];
    const paycheck = calculatePaycheck({
      period,
      rules,
      payProfile: payProfilesById.get(memberId) ?? EMPTY_PAY_PROFILE,
      timeEntries: timeEntriesByMember.get(memberId) ?? [],
      adjustments: adjustmentsByMember.get(memberId) ?? [],
      earlierPaychecks: earlierPaychecksByMember.get(memberId) ?? [],
      latestPaycheck,
    });
    if (!paycheck) return [];
    assertPayDateInOrder(period, latestPaycheck);
    return { ...paycheck, memberId, sequenceNumber: (latestPaycheck?.sequenceNumber ?? 0) + 1 };
  });
}

/**
 * Calculates the paychecks of `period`, which is `{ periodStart, periodEnd, payDate }`, and writes nothing.
 * `ruleOverrides` (optional) replaces fields of the company's payroll rules.
 */
export async function previewPayrollRun(context, period, ruleOverrides) {
  const rules = { ...(await getPayrollRules(context)), ...ruleOverrides };
  const payProfiles = await selectRecords(context, payProfileEntity);
  const runInput = { period, rules, payProfilesById: new Map(payProfiles.map((profile) => [profile.id, profile])) };
  const endInstant = getDayInterval(period.periodEnd, rules.timeZone).end;

  const unpaidEntries = await selectUnpaidTimeEntries(context, endInstant);
  const { open, payable, unrated, excluded } = await classifyTimeEntries(context, unpaidEntries, runInput);
  const paychecks = await calculatePaychecks(context, payable, runInput);
  return {
    paychecks,
    checksum: createHash('sha256').update(JSON.stringify(paychecks)).digest('hex'),
    openTimeEntries: open.map(({ id, memberId, clockIn }) => ({ id, memberId, clockIn })),
    timeEntryReviews: await selectOpenReviews(context, endInstant),
    unratedMemberIds: [...groupByMember(unrated).keys()],
    earliestExcludedDate: getFirstDate(excluded, rules),
  };
}
