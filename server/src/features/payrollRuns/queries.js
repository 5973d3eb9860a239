import { desc, gte, isNull, lt } from 'drizzle-orm';
import { scopeToCompany } from '../../db/records.js';
import { payAdjustments } from '../payAdjustments/tables.js';
import { isIssuedPaycheck } from '../paychecks/entity.js';
import { paychecks } from '../paychecks/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { isOpenReview } from '../timeEntryReviews/entity.js';
import { timeEntryReviews } from '../timeEntryReviews/tables.js';
import { payrollRuns } from './tables.js';

export function selectUnpaidTimeEntries(context, endInstant) {
  const { id, memberId, clockIn, clockOut, breaks, paycheckId } = timeEntries;
  return context.db
    .select({ id, memberId, clockIn, clockOut, breaks })
    .from(timeEntries)
    .where(scopeToCompany(context, timeEntries, isNull(paycheckId), lt(clockIn, endInstant)))
    .orderBy(clockIn, id);
}

export function selectUnpaidAdjustments(context) {
  return context.db
    .select()
    .from(payAdjustments)
    .where(scopeToCompany(context, payAdjustments, isNull(payAdjustments.paycheckId)))
    .orderBy(payAdjustments.createdAt, payAdjustments.id);
}

export function selectOpenReviews(context, endInstant) {
  const { id, memberId, startedAt } = timeEntryReviews;
  return context.db
    .select({ id, memberId, startedAt })
    .from(timeEntryReviews)
    .where(scopeToCompany(context, timeEntryReviews, isOpenReview, lt(startedAt, endInstant)))
    .orderBy(startedAt);
}

export function selectRunPeriods(context, earliestPeriodEnd) {
  const { periodStart, periodEnd } = payrollRuns;
  return context.db
    .selectDistinct({ periodStart, periodEnd })
    .from(payrollRuns)
    .where(scopeToCompany(context, payrollRuns, gte(periodEnd, earliestPeriodEnd)));
}

export function selectIssuedPaychecks(context, earliestPeriodEnd) {
  const { memberId, periodStart, periodEnd, entries } = paychecks;
  return context.db
    .select({ memberId, periodStart, periodEnd, entries })
    .from(paychecks)
    .where(scopeToCompany(context, paychecks, isIssuedPaycheck, gte(periodEnd, earliestPeriodEnd)));
}

/** Selects each member's latest issued paycheck. */
export function selectLatestPaychecks(context) {
  const { memberId, sequenceNumber, periodStart, payDate, ytdGross, ytdNet } = paychecks;
  return context.db
    .selectDistinctOn([memberId], { memberId, sequenceNumber, periodStart, payDate, ytdGross, ytdNet })
    .from(paychecks)
    .where(scopeToCompany(context, paychecks, isIssuedPaycheck))
    .orderBy(desc(memberId), desc(sequenceNumber));
}
