import { applyClockAction, findClockActionConflict, hasClockSkew } from '@truckside/domain/clock';
import { isOnCrew } from '@truckside/domain/workOrders';
import { eq, isNull } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import { buildNewRow, findRecord, getRecord, insertRecord, scopeToCompany, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { assertActiveMember } from '../auth/access.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { assertNoOverlap } from '../timeEntries/service.js';
import { addRejectedAction } from '../timeEntryReviews/service.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { applyClockInToWorkOrder } from '../workOrders/status.js';
import { restoreRemovedVisit } from '../workOrderSeries/visits.js';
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

async function openTimeEntry(context, action) {
  const workOrder = action.workOrderId && (await getAssignedWorkOrder(context, action));
  const fields = applyClockAction(undefined, action);
  await assertNoOverlap(context, fields);
  const timeEntry = await insertRecord(context, timeEntryEntity, fields);
  if (action.entryType === 'job') await applyClockInToWorkOrder(context, workOrder, action.location);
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

async function attemptClockAction(context, action) {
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

  if (action.type === 'clock_in' && action.workOrderId) await restoreRemovedVisit(context, action.workOrderId);
  const isClockSkewed = action.deviceTime !== undefined && hasClockSkew(action, context.now);
  const outcome = await attemptClockAction(context, { ...action, isClockSkewed });
  await context.db.insert(clockActions).values(buildNewRow(context, { ...action, rejection: outcome.rejection }));
  if (outcome.rejection) await addRejectedAction(context, { ...action, isClockSkewed }, outcome.rejection.code);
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
