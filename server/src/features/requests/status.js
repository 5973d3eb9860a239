import { canDeclineRequest, CLOSED_REQUEST_STATUSES, getRequestStatus } from '@truckside/domain/requests';
import { and, eq } from 'drizzle-orm';
import { findRecord, getRecord, hasRows, scopeToCompany, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivity } from '../activity/service.js';
import { financialDocs } from '../financialDocs/tables.js';
import { workOrders } from '../workOrders/tables.js';
import { requestEntity } from './entity.js';
import { deleteRequestPhotos, restampRequestPhotos } from './photos.js';
import { selectFirstVisits } from './seriesVisits.js';

export async function recordRequestActivity(context, eventName, { id, name }) {
  await recordActivity(context, { type: `request.${eventName}`, targetId: id, summary: name });
}

export function createRequestHasWorkError({ id, status }) {
  return new ApiError(409, 'request_has_work', `requestId ${id} has status "${status}", which its work determines`);
}

async function setRequestStatus(context, request, status) {
  if (request.status === status) return request;
  await recordRequestActivity(context, status === 'reviewing' ? 'opened' : status, request);
  const closedAt = CLOSED_REQUEST_STATUSES.includes(status) ? context.now.toISOString() : null;
  return updateRecord(context, requestEntity, request.id, { status, closedAt });
}

async function applyStatusOfWork(context, request) {
  const linkedWorkOrders = await context.db
    .select({ status: workOrders.status })
    .from(workOrders)
    .where(scopeToCompany(context, workOrders, eq(workOrders.requestId, request.id)));
  const firstVisits = await selectFirstVisits(context, request.id);
  const isLinkedEstimate = and(eq(financialDocs.requestId, request.id), eq(financialDocs.type, 'estimate'));
  const status = getRequestStatus({
    workOrderStatuses: [...linkedWorkOrders, ...firstVisits].map((workOrder) => workOrder.status),
    hasEstimate: await hasRows(context, financialDocs, isLinkedEstimate),
  });
  await restampRequestPhotos(context, request.id);
  return setRequestStatus(context, request, status);
}

/**
 * Makes the status of `requestId` (nullable) follow its work. Call it after a change to its work orders or estimates.
 * A declined request stays declined unless the change `addsWork`.
 */
export async function refreshRequestStatus(context, requestId, { addsWork = false } = {}) {
  // The request is hidden from a lead who completes its work order.
  const request = requestId && (await findRecord({ ...context, member: null }, requestEntity, requestId));
  if (request && (addsWork || request.status !== 'declined')) await applyStatusOfWork(context, request);
}

export async function openRequest(context, requestId) {
  const request = await getRecord(context, requestEntity, requestId);
  return request.status === 'new' ? setRequestStatus(context, request, 'reviewing') : request;
}

export async function declineRequest(context, requestId, { deletePhotos }) {
  const request = await getRecord(context, requestEntity, requestId);
  if (request.status !== 'declined' && !canDeclineRequest(request)) throw createRequestHasWorkError(request);
  await setRequestStatus(context, request, 'declined');
  if (deletePhotos) await deleteRequestPhotos(context, requestId);
  return getRecord(context, requestEntity, requestId);
}

export async function reopenRequest(context, requestId) {
  const request = await getRecord(context, requestEntity, requestId);
  return request.status === 'declined' ? applyStatusOfWork(context, request) : request;
}
