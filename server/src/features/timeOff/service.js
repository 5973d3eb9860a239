import { eq, gte, lte } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { invalidateAllEmployeeCaches } from '../members/visibility.js';
import { timeOffRequestEntity } from './entity.js';
import { timeOffRequests } from './tables.js';

export const listTimeOffRequests = defineListQuery({
  entity: timeOffRequestEntity,
  sortField: 'start',
  isDescending: true,
  filters: {
    status: (status) => eq(timeOffRequests.status, status),
    memberId: (memberId) => eq(timeOffRequests.memberId, memberId),
    firstDate: (date) => gte(timeOffRequests.end, date),
    lastDate: (date) => lte(timeOffRequests.start, date),
  },
});

function assertDateOrder({ start, end }) {
  if (end < start) throw createValidationError({ end: `Expected a date on or after start ${start}` });
}

function assertPending({ id, status }) {
  if (status !== 'pending') {
    throw new ApiError(409, 'not_pending', `requestId ${id} has status "${status}"; expected "pending"`);
  }
}

async function getEditableRequest(context, requestId) {
  const request = await getRecord(context, timeOffRequestEntity, requestId);
  if (request.memberId !== context.member.id) {
    throw new ApiError(403, 'not_author', `memberId ${context.member.id} is not the author of requestId ${requestId}`);
  }
  assertPending(request);
  return request;
}

export function createTimeOffRequest(context, fields) {
  assertDateOrder(fields);
  return insertRecord(context, timeOffRequestEntity, { ...fields, memberId: context.member.id });
}

export async function updateTimeOffRequest(context, requestId, changes) {
  const request = await getEditableRequest(context, requestId);
  assertDateOrder({ ...request, ...changes });
  return updateRecord(context, timeOffRequestEntity, requestId, changes);
}

export async function deleteTimeOffRequest(context, requestId) {
  await getEditableRequest(context, requestId);
  return softDeleteRecord(context, timeOffRequestEntity, requestId);
}

/** `expectedDates` stops a decision queued offline from applying to dates that the author has changed since. */
export async function decideTimeOffRequest(context, requestId, status, expectedDates) {
  const request = await getRecord(context, timeOffRequestEntity, requestId);
  const { start, end } = request;
  const { expectedStart = start, expectedEnd = end } = expectedDates;
  if (start !== expectedStart || end !== expectedEnd) {
    const message = `requestId ${requestId} runs from ${start} to ${end}; expected ${expectedStart} to ${expectedEnd}`;
    throw new ApiError(409, 'time_off_changed', message);
  }
  if (request.status === status) return request;
  assertPending(request);
  return updateRecord(context, timeOffRequestEntity, requestId, { status });
}

export async function reopenTimeOffRequest(context, requestId) {
  const request = await getRecord(context, timeOffRequestEntity, requestId);
  // Other employees hold the approved request, and may not see a pending one.
  if (request.status === 'approved') await invalidateAllEmployeeCaches(context);
  return updateRecord(context, timeOffRequestEntity, requestId, { status: 'pending' });
}
