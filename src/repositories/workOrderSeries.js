import { addDaysToDate, getDateInZone } from '@truckside/domain/dates';
import { sortChecklistItems } from '@truckside/domain/proofOfWork';
import {
  getSeriesStatus,
  getTemplateFields,
  planBulkTransition,
  planVisitReassignments,
  SERIES_PLANNERS,
} from '@truckside/domain/workOrderSeries';
import { sortByKey } from '@utils/collections';
import { applyWorkOrderDeletion, applyWorkOrderEdits } from './workOrders';

const ENTITY_NAME = 'workOrderSeries';
const PATH = '/work-order-series';

/** Returns the input of SERIES_PLANNERS. `listRecords(entityName)` reads a draft or the view. */
function listPlannedVisits(listRecords, seriesIds) {
  const seriesIdSet = new Set(seriesIds);
  const workRecords = [
    ...['timeEntries', 'materials', 'signatures'].flatMap(listRecords),
    ...listRecords('timeEntryReviews').filter((review) => review.status === 'open'),
    ...listRecords('checklistItems').filter((item) => item.checkedAt),
  ];
  const lockedIds = new Set([
    ...workRecords.map((record) => record.workOrderId),
    ...listRecords('media').map((mediaRecord) => mediaRecord.ownerId),
    ...listRecords('messages').flatMap(({ threadId, photoIds }) => (photoIds.length > 0 ? [threadId] : [])),
    ...listRecords('financialDocs').flatMap(({ type, workOrderIds }) => (type === 'invoice' ? workOrderIds : [])),
  ]);
  const visits = listRecords('workOrders')
    .filter((workOrder) => seriesIdSet.has(workOrder.seriesId))
    .map((visit) => ({ ...visit, isLocked: visit.status !== 'scheduled' || lockedIds.has(visit.id) }));
  return sortByKey(visits, (visit) => visit.occurrenceDate);
}

function planCachedBulkTransition(listRecords, { seriesIds, timeZone, ...transition }) {
  const seriesList = listRecords(ENTITY_NAME).filter((series) => seriesIds.includes(series.id));
  return planBulkTransition(seriesList, listPlannedVisits(listRecords, seriesIds), transition, timeZone);
}

// Visits that a change adds are not predicted, because the server gives them their ids.
function defineChange(operation, method, subpath) {
  return {
    titleKey: `series:mutations.${operation}`,
    contentFields: ['address', 'notes'],
    buildRequest: ({ recordId, payload: { timeZone, ...data } }) => ({
      method,
      url: `${PATH}/${recordId}${subpath}`,
      data,
    }),
    apply(draft, { recordId, payload: { timeZone, ...input } }) {
      const series = draft.getRecord(ENTITY_NAME, recordId);
      if (!series) return;
      const plan = SERIES_PLANNERS[operation](
        series,
        listPlannedVisits(draft.listRecords, [recordId]),
        input,
        timeZone,
      );
      draft.patchRecord(ENTITY_NAME, recordId, plan.seriesChanges);
      applyWorkOrderEdits(draft, [...plan.occurrenceEdits, ...plan.visitEdits]);
      for (const workOrderId of plan.removedIds) applyWorkOrderDeletion(draft, workOrderId);
    },
  };
}

export const workOrderSeriesMutationTypes = {
  'workOrderSeries.create': {
    titleKey: 'series:mutations.create',
    buildRequest: ({ recordId, payload: { timeZone, ...data } }) => ({
      method: 'POST',
      url: PATH,
      data: { ...data, id: recordId },
    }),
    apply(draft, { recordId, payload: { timeZone, workOrderId, ...rule } }) {
      const workOrder = draft.getRecord('workOrders', workOrderId);
      if (!workOrder || workOrder.seriesId) return;
      const occurrenceDate = getDateInZone(workOrder.start, timeZone);
      const series = { ...getTemplateFields(workOrder), ...rule, id: recordId, checklistTexts: [], pauses: [] };
      draft.insertRecord(ENTITY_NAME, series);
      draft.patchRecord('workOrders', workOrderId, { seriesId: recordId, occurrenceDate });
    },
  },
  'workOrderSeries.update': defineChange('update', 'PATCH', ''),
  'workOrderSeries.pause': defineChange('pause', 'POST', '/pause'),
  'workOrderSeries.resume': defineChange('resume', 'POST', '/resume'),
  'workOrderSeries.end': defineChange('end', 'POST', '/end'),
  'workOrderSeries.bulkTransition': {
    titleKey: 'series:mutations.bulkTransition',
    buildRequest: ({ payload: { timeZone, ...data } }) => ({ method: 'PATCH', url: PATH, data }),
    apply(draft, { payload }) {
      const { seriesEdits, removedIds } = planCachedBulkTransition(draft.listRecords, payload);
      for (const edit of seriesEdits) draft.patchRecord(ENTITY_NAME, edit.id, edit);
      for (const workOrderId of removedIds) applyWorkOrderDeletion(draft, workOrderId);
    },
  },
  'workOrderSeries.bulkReassignment': {
    titleKey: 'series:mutations.bulkReassignment',
    buildRequest: ({ payload }) => ({ method: 'POST', url: `${PATH}/reassign`, data: payload }),
    apply(draft, { payload: { items } }) {
      const seriesIds = items.map((item) => item.id);
      for (const { id, leadId, helperIds } of items) draft.patchRecord(ENTITY_NAME, id, { leadId, helperIds });
      applyWorkOrderEdits(draft, planVisitReassignments(items, listPlannedVisits(draft.listRecords, seriesIds)));
    },
  },
  'workOrderSeries.checklist': {
    titleKey: 'series:mutations.checklist',
    contentFields: ['checklistTexts'],
    buildRequest: ({ recordId, payload }) => ({ method: 'POST', url: `${PATH}/${recordId}/checklist`, data: payload }),
    apply: (draft, { recordId, payload: { checklistTexts } }) =>
      draft.patchRecord(ENTITY_NAME, recordId, { checklistTexts }),
  },
};

/** Makes `workOrder` the first visit of a new series. `billable` applies to the later visits. */
export function createSeries(workspace, workOrder, { repeat, repeatUntil, billable, timeZone }) {
  return workspace.enqueueMutation({
    type: 'workOrderSeries.create',
    recordId: workspace.services.createId(),
    payload: { workOrderId: workOrder.id, repeat, repeatUntil, billable, timeZone },
    label: workOrder.title,
  });
}

/**
 * @param {keyof typeof SERIES_PLANNERS} operation
 * @param {{ fromDate: string, timeZone: string }} payload An update adds the changed fields.
 */
export function changeSeries(workspace, series, operation, payload) {
  const type = `workOrderSeries.${operation}`;
  return workspace.enqueueMutation({ type, recordId: series.id, payload, label: series.title });
}

/** Gives the visits after `visit` its checklist. */
export function copyChecklistToLaterVisits(workspace, series, visit, checklistItems) {
  const checklistTexts = sortChecklistItems(checklistItems).map((item) => item.text);
  return workspace.enqueueMutation({
    type: 'workOrderSeries.checklist',
    recordId: series.id,
    payload: { fromDate: addDaysToDate(visit.occurrenceDate, 1), checklistTexts },
    label: series.title,
  });
}

/** Counts the visits that `changeSeries` would remove with the same arguments. */
export function countRemovedVisits(view, series, operation, { timeZone, ...input }) {
  const visits = listPlannedVisits(view.listRecords, [series.id]);
  return SERIES_PLANNERS[operation](series, visits, input, timeZone).removedIds.length;
}

/** @param {'pause' | 'resume'} operation */
export function canTransitionSeries(series, operation, today) {
  const status = getSeriesStatus(series, today);
  if (operation === 'resume') return status === 'paused';
  // A series that is paused only until a set date still needs a pause for the time after it.
  return status !== 'ended' && series.pauses.every((pause) => pause.resumesOn);
}

function enqueueBulkMutation(workspace, type, seriesIds, payload) {
  const titles = seriesIds.map((seriesId) => workspace.view.getRecord(ENTITY_NAME, seriesId).title);
  return workspace.enqueueMutation({
    type,
    recordId: workspace.services.createId(),
    payload,
    label: [...new Set(titles)].join(', '),
  });
}

/** @param {{ id: string, fromDate: string, leadId: string, helperIds: string[] }[]} items */
export function reassignSeriesList(workspace, items) {
  const seriesIds = items.map((item) => item.id);
  return enqueueBulkMutation(workspace, 'workOrderSeries.bulkReassignment', seriesIds, { items });
}

/** @param {{ operation: 'pause' | 'resume', seriesIds: string[], fromDate: string, timeZone: string }} payload */
export function transitionSeriesList(workspace, payload) {
  return enqueueBulkMutation(workspace, 'workOrderSeries.bulkTransition', payload.seriesIds, payload);
}

/** Counts the visits that `transitionSeriesList` would remove with the same `payload`. */
export function countBulkRemovedVisits(view, payload) {
  return planCachedBulkTransition(view.listRecords, payload).removedIds.length;
}
