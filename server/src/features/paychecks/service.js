import { calculateYearToDate } from '@truckside/domain/paychecks';
import { and, eq, gt } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, hasRows, selectRecords, softDeleteRows, updateRecord, updateRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivityWithMemberName } from '../members/activity.js';
import { payAdjustments } from '../payAdjustments/tables.js';
import { payrollRuns } from '../payrollRuns/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { isIssuedPaycheck, paycheckEntity } from './entity.js';
import { paychecks } from './tables.js';

export const listPaychecks = defineListQuery({
  entity: paycheckEntity,
  sortField: 'payDate',
  isDescending: true,
  filters: {
    memberId: (memberId) => eq(paychecks.memberId, memberId),
    status: (status) => eq(paychecks.status, status),
  },
});

function isIssuedTo(memberId) {
  return and(isIssuedPaycheck, eq(paychecks.memberId, memberId));
}

// Otherwise the entries of a period that was run by mistake would count as late, and join every later run.
async function deleteFullyVoidedRun(context, payrollRunId) {
  if (await hasRows(context, paychecks, isIssuedPaycheck, eq(paychecks.payrollRunId, payrollRunId))) return;
  await softDeleteRows(context, payrollRuns, eq(payrollRuns.id, payrollRunId));
}

/** Voids a member's latest paycheck, which makes its entries and adjustments unpaid again. */
export async function voidPaycheck(context, paycheckId) {
  const paycheck = await getRecord(context, paycheckEntity, paycheckId);
  const { memberId, sequenceNumber, status } = paycheck;
  if (status === 'void') return paycheck;
  if (await hasRows(context, paychecks, isIssuedTo(memberId), gt(paychecks.sequenceNumber, sequenceNumber))) {
    throw new ApiError(
      409,
      'paycheck_not_latest',
      `memberId ${memberId} has a paycheck after paycheckId ${paycheckId}`,
    );
  }

  for (const table of [timeEntries, payAdjustments]) {
    await updateRows(context, table, eq(table.paycheckId, paycheckId), { paycheckId: null });
  }
  const [row] = await updateRows(context, paychecks, eq(paychecks.id, paycheckId), { status: 'void' }).returning();
  await deleteFullyVoidedRun(context, row.payrollRunId);
  await recordActivityWithMemberName(context, 'paycheck.voided', paycheck);
  return { ...paycheck, status: row.status };
}

/** Carries `openingBalance` (nullable) through the member's issued paychecks. */
export async function recalculateYearToDate(context, memberId, openingBalance) {
  const issuedPaychecks = await selectRecords(context, paycheckEntity, isIssuedTo(memberId));
  let previousPaycheck;
  for (const paycheck of issuedPaychecks.sort((first, second) => first.sequenceNumber - second.sequenceNumber)) {
    const totals = calculateYearToDate(paycheck, previousPaycheck, openingBalance);
    if (totals.ytdGross !== paycheck.ytdGross || totals.ytdNet !== paycheck.ytdNet) {
      await updateRecord(context, paycheckEntity, paycheck.id, totals);
      await recordActivityWithMemberName(context, 'paycheck.updated', paycheck);
    }
    previousPaycheck = { ...paycheck, ...totals };
  }
}
