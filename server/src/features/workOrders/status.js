import { getClockInChanges, getReopenedStatus, isWorkOrderOpen } from '@truckside/domain/workOrders';
import { getRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { restampEstimateOfWorkOrder } from '../financialDocs/links.js';
import { moveDocsOfSkippedVisit } from '../financialDocs/skippedVisits.js';
import { restoreRemovedVisit } from '../workOrderSeries/visits.js';
import { getWorkOrderAsLead } from './access.js';
import { workOrderEntity } from './entity.js';
import { hasTimeEntries } from './service.js';
import { recordWorkOrderActivities, saveWorkOrders } from './writes.js';

async function saveStatus(context, workOrder, changes, eventName) {
  await saveWorkOrders(context, [{ ...workOrder, ...changes }], Object.keys(changes), eventName);
  await moveDocsOfSkippedVisit(context, workOrder);
  await restampEstimateOfWorkOrder(context, workOrder);
  return getRecord(context, workOrderEntity, workOrder.id);
}

async function closeWorkOrder(context, workOrder, { status, eventName }) {
  // Two phones can queue the same transition offline, so a repeat is a no-op.
  if (workOrder.status === status) return workOrder;
  if (!isWorkOrderOpen(workOrder)) {
    const message = `workOrderId ${workOrder.id} has status "${workOrder.status}"; expected an open status`;
    throw new ApiError(409, 'work_order_closed', message);
  }
  return saveStatus(context, workOrder, { status, closedAt: context.now.toISOString() }, eventName);
}

export async function completeWorkOrder(context, workOrderId) {
  await restoreRemovedVisit(context, workOrderId);
  const workOrder = await getWorkOrderAsLead(context, workOrderId);
  return closeWorkOrder(context, workOrder, { status: 'done', eventName: 'completed' });
}

export async function cancelWorkOrder(context, workOrderId) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  return closeWorkOrder(context, workOrder, { status: 'cancelled', eventName: 'cancelled' });
}

export async function reopenWorkOrder(context, workOrderId) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  if (isWorkOrderOpen(workOrder)) return workOrder;
  const status = getReopenedStatus({ hasTimeEntries: await hasTimeEntries(context, workOrderId) });
  return saveStatus(context, workOrder, { status, closedAt: null }, 'reopened');
}

/** Applies the effects of a clock-in at `location` (nullable) to `workOrder`. */
export async function applyClockInToWorkOrder(context, workOrder, location) {
  const changes = getClockInChanges(workOrder, location);
  if (Object.keys(changes).length === 0) return;
  await updateRecord(context, workOrderEntity, workOrder.id, changes);
  if (changes.status) await recordWorkOrderActivities(context, 'started', [workOrder]);
}
