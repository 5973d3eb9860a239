import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { createClient, deleteClient, updateClient } from '@repositories/clients';
import { buildClockIn, buildEntryAction, recordClockActions } from '@repositories/clockActions';
import { enqueueUpload } from '@repositories/media';
import { enqueueMessage } from '@repositories/messages';
import { findOpenTimeEntry } from '@repositories/timeEntries';
import {
  addWorkOrderNote,
  createWorkOrder,
  deleteWorkOrder,
  selectOpenWorkOrders,
  updateWorkOrder,
} from '@repositories/workOrders';
import { getDeletionMarker } from './oracle';

/**
 * Each function below plans an action on what the phone shows, or returns nothing when it shows no suitable record.
 *
 * @typedef {object} UserAction
 * @property {string} marker A value that no other action writes, by which the oracle finds this one in the database.
 * @property {() => Promise<unknown>} run
 * @property {boolean} [isUnordered] It may take effect before the phone's earlier actions, or after later ones.
 */

// Phones choose among the same few records, so that their actions conflict.
const CONTENDED_RECORD_COUNT = 4;
const SCHEDULE = { start: '2027-03-01T08:00:00.000Z', end: '2027-03-01T12:00:00.000Z' };

function pickRecord({ workspace, random }, entityName) {
  const recordIds = [...workspace.view.getRecords(entityName).keys()].sort();
  return workspace.view.getRecord(entityName, random.pickItem(recordIds.slice(0, CONTENDED_RECORD_COUNT)));
}

function planClientCreation({ workspace, uniqueId }) {
  return { marker: uniqueId, run: () => createClient(workspace, { name: uniqueId }) };
}

function planClientEdit(step) {
  const { workspace, random, uniqueId } = step;
  const client = pickRecord(step, 'clients');
  const changes = { [random.pickItem(['name', 'notes'])]: uniqueId };
  return client && { marker: uniqueId, run: () => updateClient(workspace, client, changes) };
}

function planWorkOrderCreation(step) {
  const { workspace, random, memberIds, uniqueId } = step;
  const clientId = pickRecord(step, 'clients')?.id;
  const fields = { ...SCHEDULE, title: uniqueId, clientId, leadId: random.pickItem(memberIds), helperIds: [] };
  return clientId && { marker: uniqueId, run: () => createWorkOrder(workspace, fields) };
}

function planReassignment(step) {
  const { workspace, random, memberIds, uniqueId } = step;
  const workOrder = pickRecord(step, 'workOrders');
  const changes = { leadId: random.pickItem(memberIds), notes: uniqueId };
  return workOrder && { marker: uniqueId, run: () => updateWorkOrder(workspace, workOrder, changes) };
}

// Another phone may delete the same record first.
function planDeletion(step, entityName, deleteRecord) {
  const record = pickRecord(step, entityName);
  const run = () => deleteRecord(step.workspace, record);
  return record && { marker: getDeletionMarker(record.id), run, isUnordered: true };
}

const planClientDeletion = (step) => planDeletion(step, 'clients', deleteClient);
const planWorkOrderDeletion = (step) => planDeletion(step, 'workOrders', deleteWorkOrder);

function planNote(step) {
  const workOrder = pickRecord(step, 'workOrders');
  return workOrder && { marker: step.uniqueId, run: () => addWorkOrderNote(step.workspace, workOrder, step.uniqueId) };
}

function planMessage(step) {
  const { workspace, uniqueId } = step;
  const threadId = pickRecord(step, 'workOrders')?.id ?? COMPANY_THREAD_ID;
  const message = { id: workspace.services.createId(), threadId, label: '', text: uniqueId, photos: [] };
  return { marker: uniqueId, run: () => enqueueMessage(workspace, message) };
}

function planPhoto(step) {
  const { workspace, uniqueId } = step;
  const ownerId = pickRecord(step, 'workOrders')?.id;
  async function attachPhoto() {
    const { uri, ...upload } = { ...workspace.services.photoPicker.createPhoto(), id: uniqueId };
    await workspace.mediaFiles.storeUpload(upload, uri);
    await enqueueUpload(workspace, { ownerType: 'workOrder', ownerId }, upload);
  }
  return ownerId && { marker: uniqueId, run: attachPhoto, isUnordered: true };
}

function buildNextClockAction({ workspace, random, uniqueTime }) {
  const { view, memberId } = workspace;
  const occurredAt = `${uniqueTime}.000Z`;
  const timeEntry = findOpenTimeEntry(view.getRecords('timeEntries'), memberId);
  if (!timeEntry) {
    const workOrders = selectOpenWorkOrders(view.listRecords('workOrders'), memberId);
    return buildClockIn(workspace, workOrders[0], occurredAt, workOrders[0] ? 'job' : 'shop');
  }
  const breakType = timeEntry.breaks.some(({ end }) => !end) ? 'end_break' : 'start_break';
  return buildEntryAction(timeEntry, random.pickItem([breakType, 'clock_out']), occurredAt);
}

function planClockAction(step) {
  const ignoreLocationError = () => {};
  const run = () => recordClockActions(step.workspace, [buildNextClockAction(step)], ignoreLocationError);
  return { marker: step.uniqueTime, run };
}

export const EMPLOYEE_PLANNERS = [planClockAction, planClockAction, planMessage, planNote, planPhoto];
export const ADMIN_PLANNERS = [
  ...EMPLOYEE_PLANNERS,
  planClientCreation,
  planClientDeletion,
  planClientEdit,
  planClientEdit,
  planReassignment,
  planReassignment,
  planWorkOrderCreation,
  planWorkOrderDeletion,
];
