import { addFlags } from '@truckside/domain/clock';
import { buildProposedEntry } from '@truckside/domain/timeEntries';
import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { findRecord, getRecord, insertRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivityWithMemberName } from '../members/activity.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { mergeTimeEntryChanges, saveTimeEntry } from '../timeEntries/service.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { timeEntryReviewEntity } from './entity.js';
import { timeEntryReviews } from './tables.js';

export const listTimeEntryReviews = defineListQuery({
  entity: timeEntryReviewEntity,
  sortField: 'startedAt',
  filters: { status: (status) => eq(timeEntryReviews.status, status) },
});

/** Appends a rejected clock action to its entry's review, which it creates or reopens. */
export async function addRejectedAction(memberContext, action, rejectionCode) {
  // Read without the member's restrictions, so that another member's entry is found.
  const context = { ...memberContext, member: null };
  const { timeEntryId: id, memberId, type, occurredAt, location, note = null, isClockSkewed, isManualTime } = action;
  const review = await findRecord(context, timeEntryReviewEntity, id);
  const sourceRecord = review ?? (await findRecord(context, timeEntryEntity, id)) ?? action;
  // An action that names another member's entry must not become a proposed change to that member's hours.
  if (sourceRecord.memberId !== memberId) return;

  const rejectedAction = { type, occurredAt, location, note, isClockSkewed, isManualTime, rejectionCode };
  const fields = { status: 'open', actions: [...(review?.actions ?? []), rejectedAction] };
  if (review) {
    await updateRecord(context, timeEntryReviewEntity, id, fields);
    return;
  }
  const { workOrderId, entryType } = sourceRecord;
  await insertRecord(context, timeEntryReviewEntity, {
    ...fields,
    id,
    memberId,
    workOrderId,
    entryType,
    startedAt: occurredAt,
  });
}

function assertStatus({ id, status }, expectedStatus) {
  if (status === expectedStatus) return;
  throw new ApiError(409, 'review_resolved', `reviewId ${id} has status "${status}"; expected "${expectedStatus}"`);
}

/** Sets the `status` of an open review. Returns the review before and after. */
async function resolveReview(context, reviewId, { status, expectedActionCount }) {
  const review = await getRecord(context, timeEntryReviewEntity, reviewId);
  const actionCount = review.actions.length;
  assertStatus(review, 'open');
  if (expectedActionCount !== undefined && expectedActionCount !== actionCount) {
    const message = `reviewId ${reviewId} has ${actionCount} actions; expected ${expectedActionCount}`;
    throw new ApiError(409, 'review_changed', message);
  }
  await recordActivityWithMemberName(context, `time_entry_review.${status}`, review);
  const changes = { status, resolvedActionCount: actionCount, resolvedAt: context.now.toISOString() };
  if (status === 'accepted') changes.acceptedActionCount = actionCount;
  return { review, resolvedReview: await updateRecord(context, timeEntryReviewEntity, reviewId, changes) };
}

/** Hours on a work order that no longer exists are kept as shop time. */
async function detachMissingWorkOrder(context, timeEntry) {
  const workOrder = timeEntry.workOrderId && (await findRecord(context, workOrderEntity, timeEntry.workOrderId));
  return workOrder ? timeEntry : { ...timeEntry, entryType: 'shop', workOrderId: null };
}

/** Creates the review's time entry, or amends it if it exists. `changes` override the proposed values. */
export async function acceptTimeEntryReview(context, reviewId, { expectedActionCount, reason = '', ...changes }) {
  const { review } = await resolveReview(context, reviewId, { status: 'accepted', expectedActionCount });
  const previous = await findRecord(context, timeEntryEntity, reviewId);
  const proposedEntry = await detachMissingWorkOrder(context, buildProposedEntry(review, previous));
  if (proposedEntry.memberId !== review.memberId) {
    throw new ApiError(409, 'id_in_use', `timeEntryId ${reviewId} belongs to memberId ${proposedEntry.memberId}`);
  }
  const flags = Object.keys(changes).length > 0 ? ['reviewed', 'corrected'] : ['reviewed'];
  return saveTimeEntry(context, addFlags(mergeTimeEntryChanges(proposedEntry, changes), flags), { previous, reason });
}

export async function dismissTimeEntryReview(context, reviewId, { expectedActionCount }) {
  const { resolvedReview } = await resolveReview(context, reviewId, { status: 'dismissed', expectedActionCount });
  return resolvedReview;
}

/** Undoes every dismissal since the review was last accepted. */
export async function reopenTimeEntryReview(context, reviewId) {
  const review = await getRecord(context, timeEntryReviewEntity, reviewId);
  if (review.status === 'open') return review;
  assertStatus(review, 'dismissed');
  await recordActivityWithMemberName(context, 'time_entry_review.reopened', review);
  const changes = { status: 'open', resolvedActionCount: timeEntryReviews.acceptedActionCount, resolvedAt: null };
  return updateRecord(context, timeEntryReviewEntity, reviewId, changes);
}
