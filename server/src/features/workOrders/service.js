import { getCrewIds, normalizeHelperIds } from '@truckside/domain/workOrders';
import { and, eq, inArray } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import {
  getRecord,
  hasRows,
  insertRecord,
  selectRecords,
  softDeleteRecord,
  updateRecord,
  updateRows,
} from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { recordActivity } from '../activity/service.js';
import { upsertWorkOrderEvents } from '../calendarEvents/workOrderEvents.js';
import { matchesRowOrClient } from '../clients/conditions.js';
import { clientEntity } from '../clients/entity.js';
import { allocateNumber } from '../companies/service.js';
import { unlinkWorkOrder } from '../financialDocs/links.js';
import { deleteOwnerMedia } from '../media/attachments.js';
import { memberEntity } from '../members/entity.js';
import { members } from '../members/tables.js';
import { invalidateCaches, invalidateEmployeeCaches } from '../members/visibility.js';
import { deleteThread } from '../messages/threads.js';
import { requestEntity } from '../requests/entity.js';
import { refreshRequestStatus } from '../requests/status.js';
import { getWorkingSetCutoff } from '../sync/workingSet.js';
import { timeEntries } from '../timeEntries/tables.js';
import { hasCrewMember, isWorkOrderInWorkingSet } from './conditions.js';
import { workOrderEntity } from './entity.js';
import { workOrderNotes, workOrders } from './tables.js';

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

export async function recordWorkOrderActivity(context, eventName, { id, number, title }) {
  await recordActivity(context, { type: `work_order.${eventName}`, targetId: id, summary: `#${number} ${title}` });
}

export function hasTimeEntries(context, workOrderId) {
  return hasRows(context, timeEntries, eq(timeEntries.workOrderId, workOrderId));
}

export function assertEndAfterStart({ start, end }) {
  if (end <= start) throw createValidationError({ end: `Expected an instant after start ${start}` });
}

async function assertActiveMembers(context, memberIds) {
  const isActiveMember = and(inArray(members.id, memberIds), eq(members.active, true));
  const activeIds = (await selectRecords(context, memberEntity, isActiveMember)).map((member) => member.id);
  const unavailableId = memberIds.find((memberId) => !activeIds.includes(memberId));
  if (unavailableId) throw new ApiError(422, 'member_unavailable', `memberId ${unavailableId} is not an active member`);
}

/** Stamps the client, so that the crew's next pull brings it with the work order. Throws a 404 if it is missing. */
function restampClient(context, clientId) {
  return updateRecord(context, clientEntity, clientId, {});
}

export async function createWorkOrder(context, fields) {
  assertEndAfterStart(fields);
  const client = await restampClient(context, fields.clientId);
  await assertActiveMembers(context, getCrewIds(fields));
  if (fields.requestId) await getRecord(context, requestEntity, fields.requestId);
  const workOrder = await insertRecord(context, workOrderEntity, {
    ...fields,
    address: fields.address ?? client.address,
    helperIds: normalizeHelperIds(fields),
    number: await allocateNumber(context, 'nextWorkOrderNumber'),
  });
  await upsertWorkOrderEvents(context, eq(workOrders.id, workOrder.id));
  await recordWorkOrderActivity(context, 'created', workOrder);
  await refreshRequestStatus(context, workOrder.requestId, { addsWork: true });
  return workOrder;
}

/** Writes `changes` and the activity event `eventName`. */
export async function saveWorkOrderChanges(context, workOrderId, changes, eventName) {
  const isInWorkingSet = () =>
    hasRows(context, workOrders, eq(workOrders.id, workOrderId), isWorkOrderInWorkingSet(getWorkingSetCutoff(context)));

  const wasInWorkingSet = await isInWorkingSet();
  const workOrder = await updateRecord(context, workOrderEntity, workOrderId, changes);
  // Phones have dropped an old work order's child records, and only a reset sends unchanged rows.
  if (!wasInWorkingSet && (await isInWorkingSet())) await invalidateCaches(context);
  await upsertWorkOrderEvents(context, eq(workOrders.id, workOrderId));
  await recordWorkOrderActivity(context, eventName, workOrder);
  if (changes.status) await refreshRequestStatus(context, workOrder.requestId);
  return workOrder;
}

export async function updateWorkOrder(context, workOrderId, changes) {
  const previous = await getRecord(context, workOrderEntity, workOrderId);
  const next = { ...previous, ...changes };
  assertEndAfterStart(next);

  const previousCrewIds = getCrewIds(previous);
  const nextCrewIds = getCrewIds(next);
  const addedIds = nextCrewIds.filter((memberId) => !previousCrewIds.includes(memberId));
  const removedIds = previousCrewIds.filter((memberId) => !nextCrewIds.includes(memberId));
  await assertActiveMembers(context, addedIds);
  await invalidateEmployeeCaches(context, [...addedIds, ...removedIds]);

  if (next.clientId !== previous.clientId) {
    await restampClient(context, next.clientId);
    await invalidateEmployeeCaches(context, nextCrewIds);
    // The link to an invoice stays, so that the work is not billed a second time.
    await unlinkWorkOrder(context, workOrderId, ['estimate']);
  }

  const clearedCoordinates = next.address === previous.address ? {} : { lat: null, lng: null };
  const fields = { ...changes, ...clearedCoordinates, helperIds: normalizeHelperIds(next) };
  return saveWorkOrderChanges(context, workOrderId, fields, 'updated');
}

export async function deleteWorkOrder(context, workOrderId) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  if (await hasTimeEntries(context, workOrderId)) {
    throw new ApiError(409, 'work_order_has_hours', `workOrderId ${workOrderId} has time entries; cancel it instead`);
  }
  const deletedAt = context.now.toISOString();
  await updateRows(context, workOrderNotes, eq(workOrderNotes.workOrderId, workOrderId), { deletedAt });
  await deleteOwnerMedia(context, { ownerType: 'workOrder', ownerId: workOrderId });
  await unlinkWorkOrder(context, workOrderId);
  await deleteThread(context, workOrderId);
  await invalidateEmployeeCaches(context, getCrewIds(workOrder));
  await recordWorkOrderActivity(context, 'deleted', workOrder);
  const deletedRecord = await softDeleteRecord(context, workOrderEntity, workOrderId);
  await upsertWorkOrderEvents(context, eq(workOrders.id, workOrderId));
  await refreshRequestStatus(context, workOrder.requestId);
  return deletedRecord;
}
