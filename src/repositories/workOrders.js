import { doIntervalsOverlap } from '@truckside/domain/dates';
import { WORKING_SET_DAYS } from '@truckside/domain/limits';
import { getReopenedStatus, isOnCrew, isWorkOrderOpen, normalizeHelperIds } from '@truckside/domain/workOrders';
import { subDays } from 'date-fns/subDays';
import { sortByKey } from '@utils/collections';
import { defineSearchText } from '@utils/search';
import { searchWithClients } from './clients';
import { defineRecordMutations } from './recordMutations';
import { findOpenTimeEntry } from './timeEntries';

/** @typedef {import('@services/api/apiClient').ApiSchemas['WorkOrder']} WorkOrder */

const recordMutations = defineRecordMutations({
  entityName: 'workOrders',
  path: '/work-orders',
  defaults: { number: null, status: 'scheduled', closedAt: null, taxable: true, billable: true },
  contentFields: ['address', 'notes'],
  getLabel: (workOrder) => workOrder.title,
});

export const {
  createRecord: createWorkOrder,
  updateRecord: updateWorkOrder,
  deleteRecord: deleteWorkOrder,
} = recordMutations;

function defineTransition(transition, getStatus) {
  return {
    titleKey: `workOrders:mutations.${transition}`,
    buildRequest: ({ recordId }) => ({ method: 'POST', url: `/work-orders/${recordId}/${transition}` }),
    apply: (draft, { recordId }) => draft.patchRecord('workOrders', recordId, { status: getStatus(draft, recordId) }),
  };
}

/** Each of `edits` is an `id` with changed fields. */
export function applyWorkOrderEdits(draft, edits, isEditable = () => true) {
  for (const edit of edits) {
    const workOrder = draft.getRecord('workOrders', edit.id);
    if (!workOrder || !isEditable(workOrder)) continue;
    draft.patchRecord('workOrders', edit.id, { ...edit, helperIds: normalizeHelperIds({ ...workOrder, ...edit }) });
  }
}

export function applyWorkOrderDeletion(draft, workOrderId) {
  draft.removeRecord('workOrders', workOrderId);
  draft.removeRecord('calendarEvents', workOrderId);
}

export const workOrderMutationTypes = {
  ...recordMutations.types,
  'workOrders.delete': {
    ...recordMutations.types['workOrders.delete'],
    apply: (draft, { recordId }) => applyWorkOrderDeletion(draft, recordId),
  },
  'workOrders.dispatch': {
    titleKey: 'dispatch:mutation',
    buildRequest: ({ payload }) => ({ method: 'PATCH', url: '/work-orders', data: payload }),
    apply: (draft, { payload }) => applyWorkOrderEdits(draft, payload.items, isWorkOrderOpen),
  },
  'workOrders.complete': defineTransition('complete', () => 'done'),
  'workOrders.cancel': defineTransition('cancel', () => 'cancelled'),
  'workOrders.reopen': defineTransition('reopen', (draft, workOrderId) => {
    const hasTimeEntries = draft.listRecords('timeEntries').some((timeEntry) => timeEntry.workOrderId === workOrderId);
    return getReopenedStatus({ hasTimeEntries });
  }),
  'workOrderNotes.create': {
    titleKey: 'workOrders:mutations.addNote',
    contentFields: ['text'],
    buildRequest: ({ recordId, payload: { workOrderId, text }, createdAt }) => ({
      method: 'POST',
      url: `/work-orders/${workOrderId}/notes`,
      data: { id: recordId, text, writtenAt: createdAt },
    }),
    apply: (draft, { recordId, payload, createdAt }) =>
      draft.insertRecord('workOrderNotes', {
        ...payload,
        id: recordId,
        authorId: draft.memberId,
        writtenAt: createdAt,
      }),
  },
};

/** @param {'complete' | 'cancel' | 'reopen'} transition */
export function transitionWorkOrder(workspace, workOrder, transition) {
  return workspace.enqueueMutation({
    type: `workOrders.${transition}`,
    recordId: workOrder.id,
    label: workOrder.title,
  });
}

/** Saves the `fields` of all `workOrders` as one mutation. */
export function dispatchWorkOrders(workspace, workOrders, fields) {
  const pickFields = (workOrder) => Object.fromEntries(['id', ...fields].map((field) => [field, workOrder[field]]));
  return workspace.enqueueMutation({
    type: 'workOrders.dispatch',
    recordId: workspace.services.createId(),
    payload: { items: workOrders.map(pickFields) },
    label: [...new Set(workOrders.map((workOrder) => workOrder.title))].join(', '),
  });
}

export function addWorkOrderNote(workspace, workOrder, text) {
  return workspace.enqueueMutation({
    type: 'workOrderNotes.create',
    recordId: workspace.services.createId(),
    payload: { workOrderId: workOrder.id, text },
    label: workOrder.title,
  });
}

/** @param {WorkOrder} workOrder One that was created offline has no number yet. */
export function getWorkOrderHeading({ number, title }) {
  return number ? `#${number} ${title}` : title;
}

/** Tells whether the work order's notes and hours may be missing from the cache. */
export function isOutsideWorkingSet({ closedAt }) {
  return closedAt !== null && new Date(closedAt) < subDays(new Date(), WORKING_SET_DAYS - 1);
}

export function sortWorkOrders(workOrders, options) {
  return sortByKey(workOrders, (workOrder) => workOrder.start + workOrder.id, options);
}

/** Sorts by distance from the current time. Newest first would lead with weeks of future recurring visits. */
export function sortWorkOrdersByProximity(workOrders) {
  const now = Date.now();
  return sortByKey(workOrders, (workOrder) => Math.abs(Date.parse(workOrder.start) - now));
}

/** Puts open work orders first, from the earliest, and then closed ones, from the latest. */
export function sortWorkOrdersOpenFirst(workOrders) {
  const closedWorkOrders = workOrders.filter((workOrder) => !isWorkOrderOpen(workOrder));
  return [
    ...sortWorkOrders(workOrders.filter(isWorkOrderOpen)),
    ...sortWorkOrders(closedWorkOrders, { isDescending: true }),
  ];
}

export const getWorkOrderSearchText = defineSearchText(({ number, title, address }) => [number, title, address]);

/** @param {Map<string, import('./clients').Client>} clientsById */
export function searchWorkOrders(workOrders, query, clientsById) {
  return searchWithClients(workOrders, query, getWorkOrderSearchText, clientsById);
}

/** Tells whether the work order overlaps `interval` and is not cancelled. */
export function isScheduledDuring(workOrder, interval) {
  return workOrder.status !== 'cancelled' && doIntervalsOverlap(workOrder, interval);
}

/** Tells whether the work order is still open although it was scheduled to end by `instant`. */
export function isUnfinishedBefore(workOrder, instant) {
  return isWorkOrderOpen(workOrder) && workOrder.end <= instant;
}

/** Tells whether the member is on the crew of an open work order, or on the clock. */
export function hasFieldWork(view, memberId) {
  if (findOpenTimeEntry(view.getRecords('timeEntries'), memberId)) return true;
  return selectOpenWorkOrders(view.listRecords('workOrders'), memberId).length > 0;
}

export function selectOpenWorkOrders(workOrders, memberId) {
  return sortWorkOrders(workOrders.filter((workOrder) => isWorkOrderOpen(workOrder) && isOnCrew(workOrder, memberId)));
}
