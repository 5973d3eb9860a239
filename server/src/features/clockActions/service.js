import { applyClockAction, findClockActionConflict, hasClockSkew } from '@truckside/domain/clock';
import { isOnCrew } from '@truckside/domain/workOrders';
import { eq, gt, isNull } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import {
  buildNewRow,
  findRecord,
  getRecord,
  hasRows,
  insertRecord,
  scopeToCompany,
  updateRecord,
} from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { assertActiveMember } from '../auth/access.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { startWorkOrder } from '../workOrders/status.js';
import { clockActions } from './tables.js';

async function getAssignedWorkOrder(context, { workOrderId, memberId }) {
  // Read without the member's restrictions, so that "removed from the crew" is told apart from "deleted".
  const workOrder = await getRecord({ ...context, member: null }, workOrderEntity, workOrderId);
  if (!isOnCrew(workOrder, memberId)) {
    throw new ApiError(403, 'not_on_crew', `memberId ${memberId} is not on the crew of workOrderId ${workOrderId}`);
  }
  if (workOrder.status === 'cancelled') {
    throw new ApiError(409, 'work_order_cancelled', `workOrderId ${workOrderId} has status "cancelled"`);
  }
  return workOrder;
}

// An open entry has no end yet, so it would overlap every entry that ends after its start.
async function assertNoOverlap(context, { memberId, occurredAt }) {
  const isOwnEntry = eq(timeEntries.memberId, memberId);
  if (await hasRows(context, timeEntries, isOwnEntry, isNull(timeEntries.clockOut))) {
    throw new ApiError(409, 'entry_already_open', `memberId ${memberId} already has an open time entry`);
  }
  if (await hasRows(context, timeEntries, isOwnEntry, gt(timeEntries.clockOut, occurredAt))) {
    throw new ApiError(409, 'entry_overlap', `memberId ${memberId} has a time entry that ends after ${occurredAt}`);
  }
}

async function openTimeEntry(context, action) {
  const workOrder = await getAssignedWorkOrder(context, action);
  await assertNoOverlap(context, action);
  const timeEntry = await insertRecord(context, timeEntryEntity, applyClockAction(undefined, action));
  await startWorkOrder(context, workOrder, action.location);
  return timeEntry;
}

/** Every ApiError is thrown before the first write, so the caller can commit the transaction after one. */
async function applyToTimeEntry(context, action) {
  const { type, timeEntryId, memberId, occurredAt } = action;
  assertActiveMember(context.member);
  const timeEntry = await findRecord(context, timeEntryEntity, timeEntryId);
  const ownTimeEntry = timeEntry?.memberId === memberId ? timeEntry : undefined;

  const conflictCode = findClockActionConflict(ownTimeEntry, action);
  if (conflictCode) {
    throw new ApiError(409, conflictCode, `type "${type}" at ${occurredAt} conflicts with timeEntryId ${timeEntryId}`);
  }
  if (type === 'clock_in') return openTimeEntry(context, action);
  const { clockOut, clockOutLoc, breaks, note, flags } = applyClockAction(ownTimeEntry, action);
  return updateRecord(context, timeEntryEntity, timeEntryId, { clockOut, clockOutLoc, breaks, note, flags });
}

async function findDuplicateAction(context, { memberId, timeEntryId, type, occurredAt, note }) {
  const [duplicate] = await context.db
    .select({ rejection: clockActions.rejection })
    .from(clockActions)
    .where(
      scopeToCompany(
        context,
        clockActions,
        eq(clockActions.timeEntryId, timeEntryId),
        eq(clockActions.memberId, memberId),
        eq(clockActions.type, type),
        eq(clockActions.occurredAt, occurredAt),
        note === undefined ? isNull(clockActions.note) : eq(clockActions.note, note),
      ),
    );
  return duplicate;
}

async function getOutcome(context, action) {
  try {
    return { timeEntry: await applyToTimeEntry(context, action) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { rejection: { status: error.status, code: error.code, message: error.message } };
  }
}

async function storeClockAction(context, fields) {
  const action = { ...fields, location: fields.location ?? null, memberId: context.member.id };
  const duplicate = await findDuplicateAction(context, action);
  if (duplicate?.rejection) return { rejection: duplicate.rejection };
  if (duplicate) return { timeEntry: await getRecord(context, timeEntryEntity, action.timeEntryId) };

  const isClockSkewed = action.deviceTime !== undefined && hasClockSkew(action, context.now);
  const outcome = await getOutcome(context, { ...action, isClockSkewed });
  await context.db.insert(clockActions).values(buildNewRow(context, { ...action, rejection: outcome.rejection }));
  return outcome;
}

/** Applies a clock action and returns its time entry. A rejected action is committed for review, and then thrown. */
export async function submitClockAction(context, fields) {
  const { timeEntry, rejection } = await executeMutation(context, (mutationContext) =>
    storeClockAction(mutationContext, fields),
  );
  if (rejection) throw new ApiError(rejection.status, rejection.code, rejection.message);
  return timeEntry;
}
