import { getCrewIds, normalizeHelperIds, OPEN_WORK_ORDER_STATUSES } from '@truckside/domain/workOrders';
import { eq, inArray } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, hasRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { matchesRowOrClient } from '../clients/conditions.js';
import { clientEntity } from '../clients/entity.js';
import { moveDocsOfSkippedVisit } from '../financialDocs/skippedVisits.js';
import { requestEntity } from '../requests/entity.js';
import { timeEntries } from '../timeEntries/tables.js';
import { hasCrewMember } from './conditions.js';
import { workOrderEntity } from './entity.js';
import { workOrders } from './tables.js';
import { assertActiveMembers, assertEndAfterStart } from './validation.js';
import { deleteWorkOrders, insertWorkOrders, updateWorkOrders } from './writes.js';

export const listWorkOrders = defineListQuery({
  entity: workOrderEntity,
  sortField: 'start',
  isDescending: true,
  filters: {
    status: (status) => eq(workOrders.status, status),
    clientId: (clientId) => eq(workOrders.clientId, clientId),
    memberId: hasCrewMember,
    query: (query) => matchesRowOrClient(workOrders, query),
  },
});

export function hasTimeEntries(context, workOrderId) {
  return hasRows(context, timeEntries, eq(timeEntries.workOrderId, workOrderId));
}

export async function createWorkOrder(context, fields) {
  assertEndAfterStart(fields);
  const client = await getRecord(context, clientEntity, fields.clientId);
  await assertActiveMembers(context, getCrewIds(fields));
  if (fields.requestId) await getRecord(context, requestEntity, fields.requestId);
  const values = { ...fields, address: fields.address ?? client.address, helperIds: normalizeHelperIds(fields) };
  const [workOrder] = await insertWorkOrders(context, [values]);
  return workOrder;
}

export async function updateWorkOrder(context, workOrderId, changes) {
  await getRecord(context, workOrderEntity, workOrderId);
  const [workOrder] = await updateWorkOrders(context, [{ ...changes, id: workOrderId }]);
  return workOrder;
}

/** Skips the work orders that were closed or deleted while `edits` were queued, so that the other edits apply. */
export async function dispatchWorkOrders(context, edits) {
  const records = await updateWorkOrders(context, edits, inArray(workOrders.status, OPEN_WORK_ORDER_STATUSES));
  return { updatedIds: records.map((workOrder) => workOrder.id) };
}

export async function deleteWorkOrder(context, workOrderId) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  if (await hasTimeEntries(context, workOrderId)) {
    throw new ApiError(409, 'work_order_has_hours', `workOrderId ${workOrderId} has time entries; cancel it instead`);
  }
  await deleteWorkOrders(context, [workOrderId]);
  await moveDocsOfSkippedVisit(context, workOrder);
  return { id: workOrderId, deleted: true };
}
