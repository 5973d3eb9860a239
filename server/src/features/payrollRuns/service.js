import { randomUUID } from 'node:crypto';
import { updateRowsById } from '../../db/bulkWrites.js';
import { buildNewRow, selectRecords } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivities } from '../activity/service.js';
import { memberEntity } from '../members/entity.js';
import { payAdjustments } from '../payAdjustments/tables.js';
import { paychecks } from '../paychecks/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { previewPayrollRun } from './preview.js';
import { payrollRuns } from './tables.js';

function assertRunnable({ openTimeEntries, checksum }, expectedChecksum) {
  if (openTimeEntries.length > 0) {
    const timeEntryIds = openTimeEntries.map((timeEntry) => timeEntry.id).join(', ');
    throw new ApiError(409, 'period_has_open_entry', `timeEntryIds ${timeEntryIds} have no clockOut`);
  }
  if (expectedChecksum !== undefined && expectedChecksum !== checksum) {
    throw new ApiError(409, 'preview_changed', `The run has checksum ${checksum}; expected ${expectedChecksum}`);
  }
}

/** Sets `paycheckId`, in one statement, on the rows of `table` whose ids `listRowIds(paycheck)` returns. */
async function markRowsPaid(context, table, issuedPaychecks, listRowIds) {
  const rows = issuedPaychecks.flatMap((paycheck) =>
    listRowIds(paycheck).map((id) => ({ id, paycheckId: paycheck.id })),
  );
  await updateRowsById(context, table, rows, ['paycheckId']);
}

function listTimeEntryIds({ entries }) {
  return entries.map((entry) => entry.timeEntryId);
}

function listAdjustmentIds({ earningLines }) {
  return earningLines.filter((line) => line.type === 'adjustment').map((line) => line.adjustmentId);
}

async function issuePaychecks(context, payrollRunId, drafts) {
  const issuedAt = context.now.toISOString();
  const issuedPaychecks = drafts.map((draft) => ({ ...draft, id: randomUUID(), status: 'issued', issuedAt }));
  const rows = issuedPaychecks.map((paycheck) => buildNewRow(context, { ...paycheck, payrollRunId }));
  await context.db.insert(paychecks).values(rows);
  await markRowsPaid(context, timeEntries, issuedPaychecks, listTimeEntryIds);
  await markRowsPaid(context, payAdjustments, issuedPaychecks, listAdjustmentIds);

  const namesById = new Map((await selectRecords(context, memberEntity)).map(({ id, name }) => [id, name]));
  const events = issuedPaychecks.map(({ id, memberId }) => ({
    type: 'paycheck.created',
    targetId: id,
    summary: namesById.get(memberId),
  }));
  await recordActivities(context, events);
  return issuedPaychecks;
}

/** The company lock serializes runs, so a concurrent run of the same period finds its entries already paid. */
export async function createPayrollRun(context, period, expectedChecksum) {
  const preview = await previewPayrollRun(context, period);
  assertRunnable(preview, expectedChecksum);
  const payrollRun = buildNewRow(context, period);
  await context.db.insert(payrollRuns).values(payrollRun);
  if (preview.paychecks.length === 0) return preview;
  return { ...preview, paychecks: await issuePaychecks(context, payrollRun.id, preview.paychecks) };
}
