// Writes to lists of work orders, with their effects on other records. None runs a query per work order.
import { getCrewIds, isOnCrew, normalizeHelperIds } from '@truckside/domain/workOrders';
import { and, eq, inArray, not } from 'drizzle-orm';
import { insertRows, updateRowsById } from '../../db/bulkWrites.js';
import { hasRows, restampRows, selectRecords, softDeleteRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivities } from '../activity/service.js';
import { upsertWorkOrderEvents } from '../calendarEvents/workOrderEvents.js';
import { checklistItems } from '../checklists/tables.js';
import { clients } from '../clients/tables.js';
import { allocateNumbers } from '../companies/service.js';
import { unlinkWorkOrders } from '../financialDocs/links.js';
import { materials } from '../materials/tables.js';
import { deleteMediaOfOwners } from '../media/attachments.js';
import { invalidateCaches, invalidateEmployeeCaches } from '../members/visibility.js';
import { messages, readMarkers } from '../messages/tables.js';
import { deleteThreads } from '../messages/threads.js';
import { selectSeriesRequestIds } from '../requests/seriesVisits.js';
import { refreshRequestStatus } from '../requests/status.js';
import { signatures } from '../signatures/tables.js';
import { getWorkingSetCutoff } from '../sync/workingSet.js';
import { isWorkOrderInWorkingSet } from './conditions.js';
import { workOrderEntity } from './entity.js';
import { workOrderNotes, workOrders } from './tables.js';
import { assertActiveMembers, assertEndAfterStart } from './validation.js';

const CHILD_TABLES = [workOrderNotes, checklistItems, materials, signatures];

const listIds = (records) => records.map((record) => record.id);
const listDistinct = (items, getValues) => [...new Set(items.flatMap(getValues))];
const matchesRecordIds = (records) => inArray(workOrders.id, listIds(records));

export function recordWorkOrderActivities(context, eventName, records) {
  const type = `work_order.${eventName}`;
  const events = records.map(({ id, number, title }) => ({ type, targetId: id, summary: `#${number} ${title}` }));
  return recordActivities(context, events);
}

/** Stamps the clients, so that the crews' next pull brings them with the work orders. Throws a 404 if one is missing. */
async function restampClients(context, records) {
  const clientIds = listDistinct(records, (workOrder) => workOrder.clientId);
  const rows = await restampRows(context, clients, inArray(clients.id, clientIds)).returning({ id: clients.id });
  if (rows.length < clientIds.length) throw new ApiError(404, 'not_found', `One of clientIds ${clientIds} is missing`);
}

async function refreshRequestStatuses(context, records, options) {
  const requestIds = records.map((workOrder) => workOrder.requestId);
  const seriesIds = listDistinct(records, (workOrder) => workOrder.seriesId ?? []);
  for (const requestId of new Set([...requestIds, ...(await selectSeriesRequestIds(context, seriesIds))])) {
    await refreshRequestStatus(context, requestId, options);
  }
}

/** The caller has validated the times and crews of `valuesList`. */
export async function insertWorkOrders(context, valuesList, eventName = 'created') {
  await restampClients(context, valuesList);
  const firstNumber = await allocateNumbers(context, 'nextWorkOrderNumber', valuesList.length);
  const numberedValues = valuesList.map((values, index) => ({ ...values, number: firstNumber + index }));
  const rows = await insertRows(context, workOrders, numberedValues, workOrderEntity.columns);
  await upsertWorkOrderEvents(context, matchesRecordIds(rows));
  await recordWorkOrderActivities(context, eventName, rows);
  await refreshRequestStatuses(context, rows, { addsWork: true });
  return rows.map((row) => workOrderEntity.toRecord(row, context.member));
}

/** Writes the `fields` of each of `records`, and the activity event `eventName`. Returns the saved records. */
export async function saveWorkOrders(context, records, fields, eventName) {
  const isInWorkingSet = isWorkOrderInWorkingSet(getWorkingSetCutoff(context));
  const oldRecords = await selectRecords(context, workOrderEntity, and(matchesRecordIds(records), not(isInWorkingSet)));
  await updateRowsById(context, workOrders, records, fields);
  // Phones have dropped an old work order's child records, and only a reset sends unchanged rows.
  if (oldRecords.length > 0 && (await hasRows(context, workOrders, matchesRecordIds(oldRecords), isInWorkingSet))) {
    await invalidateCaches(context);
  }
  await upsertWorkOrderEvents(context, matchesRecordIds(records));
  await recordWorkOrderActivities(context, eventName, records);
  if (fields.includes('status')) await refreshRequestStatuses(context, records);
  return selectRecords(context, workOrderEntity, matchesRecordIds(records));
}

async function applyCrewChanges(context, revisions) {
  const listMissingIds = (workOrder, other) => getCrewIds(workOrder).filter((memberId) => !isOnCrew(other, memberId));
  const addedIds = listDistinct(revisions, ({ previous, next }) => listMissingIds(next, previous));
  const removedIds = listDistinct(revisions, ({ previous, next }) => listMissingIds(previous, next));
  await assertActiveMembers(context, addedIds);
  await invalidateEmployeeCaches(context, [...addedIds, ...removedIds]);
}

async function applyClientChanges(context, revisions) {
  const records = revisions.filter(({ previous, next }) => next.clientId !== previous.clientId).map(({ next }) => next);
  if (records.length === 0) return;
  await restampClients(context, records);
  await invalidateEmployeeCaches(context, listDistinct(records, getCrewIds));
  // The link to an invoice stays, so that the work is not billed a second time.
  await unlinkWorkOrders(context, listIds(records), ['estimate']);
}

function applyEdit(previous, edit) {
  const next = { ...previous, ...edit };
  assertEndAfterStart(next);
  const clearedCoordinates = next.address === previous.address ? {} : { lat: null, lng: null };
  return { ...next, ...clearedCoordinates, helperIds: normalizeHelperIds(next) };
}

/** Each of `edits` is an `id` with changed fields. Work orders that are missing or fail `condition` are left out. */
export async function updateWorkOrders(context, edits, condition) {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  const previousRecords = await selectRecords(context, workOrderEntity, and(matchesRecordIds(edits), condition));
  if (previousRecords.length === 0) return [];
  const revisions = previousRecords.map((previous) => ({
    previous,
    next: applyEdit(previous, editsById.get(previous.id)),
  }));
  await applyCrewChanges(context, revisions);
  await applyClientChanges(context, revisions);

  const fields = listDistinct(edits, ({ id, ...changes }) => [...Object.keys(changes), 'helperIds', 'lat', 'lng']);
  const nextRecords = revisions.map(({ next }) => next);
  return saveWorkOrders(context, nextRecords, fields, 'updated');
}

/** The caller has checked that none of `workOrderIds` has time entries. */
export async function deleteWorkOrders(context, workOrderIds) {
  if (workOrderIds.length === 0) return;
  const hasListedId = inArray(workOrders.id, workOrderIds);
  for (const table of CHILD_TABLES) {
    await softDeleteRows(context, table, inArray(table.workOrderId, workOrderIds));
  }
  await deleteMediaOfOwners(context, 'workOrder', workOrderIds);
  await unlinkWorkOrders(context, workOrderIds);
  await deleteThreads(context, workOrderIds);

  const rows = await softDeleteRows(context, workOrders, hasListedId).returning(workOrderEntity.columns);
  await invalidateEmployeeCaches(context, listDistinct(rows, getCrewIds));
  await upsertWorkOrderEvents(context, hasListedId);
  await recordWorkOrderActivities(context, 'deleted', rows);
  await refreshRequestStatuses(context, rows);
}

/** Restores a deleted work order, detached from its series, with the child rows and thread that were deleted with it. */
export async function restoreWorkOrder(context, { id, deletedAt }) {
  const { db, companyId, syncVersion } = context;
  for (const table of [...CHILD_TABLES, messages, readMarkers]) {
    await db
      .update(table)
      .set({ deletedAt: null, syncVersion })
      .where(and(eq(table.companyId, companyId), eq(table.workOrderId, id), eq(table.deletedAt, deletedAt)));
  }
  await updateRowsById(context, workOrders, [{ id, deletedAt: null, seriesId: null }], ['deletedAt', 'seriesId']);

  const records = await selectRecords(context, workOrderEntity, eq(workOrders.id, id));
  await restampClients(context, records);
  await upsertWorkOrderEvents(context, matchesRecordIds(records));
  await recordWorkOrderActivities(context, 'reopened', records);
  await refreshRequestStatuses(context, records, { addsWork: true });
}
