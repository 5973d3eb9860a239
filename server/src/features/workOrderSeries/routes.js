import { getRecord } from '../../db/records.js';
import { idParamsSchema } from '../../http/schemas.js';
import { dispatchResultSchema } from '../workOrders/schemas.js';
import { replaceSeriesChecklist } from './checklists.js';
import { workOrderSeriesEntity } from './entity.js';
import { reassignSeriesList } from './reassignment.js';
import {
  bulkReassignmentSchema,
  bulkTransitionSchema,
  createSeriesSchema,
  seriesChecklistSchema,
  seriesTransitionSchema,
  updateSeriesSchema,
  workOrderSeriesSchema,
} from './schemas.js';
import { changeSeries, createSeries, transitionSeriesList } from './service.js';

const seriesRoute = { access: 'admin', params: idParamsSchema, response: workOrderSeriesSchema };

function defineTransitionRoute(operation, summary) {
  return {
    ...seriesRoute,
    method: 'post',
    path: `/work-order-series/{id}/${operation}`,
    operationId: `${operation}WorkOrderSeries`,
    summary,
    body: seriesTransitionSchema,
    mutate: (context, { params, body }) => changeSeries(context, params.id, operation, body),
  };
}

export const workOrderSeriesRoutes = [
  {
    method: 'post',
    path: '/work-order-series',
    operationId: 'createWorkOrderSeries',
    summary: 'Makes a work order repeat, and creates its visits 8 weeks ahead',
    access: 'admin',
    body: createSeriesSchema,
    status: 201,
    response: workOrderSeriesSchema,
    mutate: (context, { body }) => createSeries(context, body),
  },
  {
    method: 'patch',
    path: '/work-order-series',
    operationId: 'transitionWorkOrderSeriesList',
    summary: 'Pauses or resumes many series from one date; missing ones are left out',
    access: 'admin',
    body: bulkTransitionSchema,
    response: dispatchResultSchema,
    mutate: (context, { body }) => transitionSeriesList(context, body),
  },
  {
    method: 'post',
    path: '/work-order-series/reassign',
    operationId: 'reassignWorkOrderSeriesList',
    summary: 'Changes the crews of many series, each from its own date; missing ones are left out',
    access: 'admin',
    body: bulkReassignmentSchema,
    response: dispatchResultSchema,
    mutate: (context, { body }) => reassignSeriesList(context, body.items),
  },
  {
    ...seriesRoute,
    method: 'get',
    path: '/work-order-series/{id}',
    operationId: 'getWorkOrderSeries',
    summary: 'Returns a series',
    handle: (context, { params }) => getRecord(context, workOrderSeriesEntity, params.id),
  },
  {
    ...seriesRoute,
    method: 'patch',
    path: '/work-order-series/{id}',
    operationId: 'updateWorkOrderSeries',
    summary: 'Changes the given fields of a visit and the later ones, except those with hours, photos or an invoice',
    body: updateSeriesSchema,
    mutate: (context, { params, body }) => changeSeries(context, params.id, 'update', body),
  },
  {
    ...seriesRoute,
    method: 'post',
    path: '/work-order-series/{id}/checklist',
    operationId: 'replaceWorkOrderSeriesChecklist',
    summary: 'Replaces the checklist of the visits from a date on, except those where work has begun',
    body: seriesChecklistSchema,
    mutate: (context, { params, body }) => replaceSeriesChecklist(context, params.id, body),
  },
  defineTransitionRoute('pause', 'Removes the visits from a date on, until the series is resumed'),
  defineTransitionRoute('resume', 'Creates the visits of a paused series from a date on'),
  defineTransitionRoute('end', 'Removes the visits from a date on, and creates no more'),
];
