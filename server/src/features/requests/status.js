import { CLOSED_REQUEST_STATUSES, getRequestStatus } from '@truckside/domain/requests';
import { eq } from 'drizzle-orm';
import { getRecord, selectRecords, updateRecord } from '../../db/records.js';
import { recordActivity } from '../activity/service.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { requestEntity } from './entity.js';

export async function recordRequestActivity(context, eventName, { id, name }) {
  await recordActivity(context, { type: `request.${eventName}`, targetId: id, summary: name });
}

async function setRequestStatus(context, request, status) {
  if (request.status === status) return request;
  await recordRequestActivity(context, status === 'reviewing' ? 'opened' : status, request);
  const closedAt = CLOSED_REQUEST_STATUSES.includes(status) ? context.now.toISOString() : null;
  return updateRecord(context, requestEntity, request.id, { status, closedAt });
}

/**
 * Makes the status of `requestId` (nullable) follow its work. Call it after a change to one of its work orders or
 * estimates; for an estimate, pass `hasEstimate`. Throws a 404 if the request is missing.
 */
export async function refreshRequestStatus(context, requestId, { hasEstimate } = {}) {
  if (!requestId) return undefined;
  // A lead who completes a work order sees neither the request nor its other work orders.
  const unrestrictedContext = { ...context, member: null };
  const request = await getRecord(unrestrictedContext, requestEntity, requestId);
  const relatedWorkOrders = await selectRecords(
    unrestrictedContext,
    workOrderEntity,
    eq(workOrders.requestId, requestId),
  );
  const status = getRequestStatus({
    workOrderStatuses: relatedWorkOrders.map((workOrder) => workOrder.status),
    hasEstimate: hasEstimate ?? request.status === 'estimated',
  });
  return setRequestStatus(context, request, status);
}
