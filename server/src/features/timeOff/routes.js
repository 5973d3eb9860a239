import { TIME_OFF_TRANSITIONS } from '@truckside/domain/timeOff';
import { getRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { timeOffRequestEntity } from './entity.js';
import {
  createTimeOffRequestSchema,
  decisionQuerySchema,
  timeOffQuerySchema,
  timeOffRequestSchema,
  updateTimeOffRequestSchema,
} from './schemas.js';
import {
  createTimeOffRequest,
  decideTimeOffRequest,
  deleteTimeOffRequest,
  listTimeOffRequests,
  reopenTimeOffRequest,
  updateTimeOffRequest,
} from './service.js';

function defineDecisionRoute(transition) {
  const status = TIME_OFF_TRANSITIONS[transition];
  return {
    method: 'post',
    path: `/time-off-requests/{id}/${transition}`,
    operationId: `${transition}TimeOffRequest`,
    summary: `Marks a pending request ${status}`,
    access: 'admin',
    params: idParamsSchema,
    query: decisionQuerySchema,
    response: timeOffRequestSchema,
    mutate: (context, { params, query }) => decideTimeOffRequest(context, params.id, status, query),
  };
}

export const timeOffRoutes = [
  {
    method: 'get',
    path: '/time-off-requests',
    operationId: 'listTimeOffRequests',
    summary: "Lists time off, latest first; an employee gets their own, and other people's approved dates",
    access: 'member',
    query: timeOffQuerySchema,
    response: createPageSchema(timeOffRequestSchema),
    handle: (context, { query }) => listTimeOffRequests(context, query),
  },
  {
    method: 'post',
    path: '/time-off-requests',
    operationId: 'createTimeOffRequest',
    summary: 'Requests time off for the caller',
    access: 'member',
    body: createTimeOffRequestSchema,
    status: 201,
    response: timeOffRequestSchema,
    mutate: (context, { body }) => createTimeOffRequest(context, body),
  },
  {
    method: 'get',
    path: '/time-off-requests/{id}',
    operationId: 'getTimeOffRequest',
    summary: 'Returns a time-off request',
    access: 'member',
    params: idParamsSchema,
    response: timeOffRequestSchema,
    handle: (context, { params }) => getRecord(context, timeOffRequestEntity, params.id),
  },
  {
    method: 'patch',
    path: '/time-off-requests/{id}',
    operationId: 'updateTimeOffRequest',
    summary: "Changes the given fields of the caller's pending request",
    access: 'member',
    params: idParamsSchema,
    body: updateTimeOffRequestSchema,
    response: timeOffRequestSchema,
    mutate: (context, { params, body }) => updateTimeOffRequest(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/time-off-requests/{id}',
    operationId: 'deleteTimeOffRequest',
    summary: "Deletes the caller's pending request",
    access: 'member',
    params: idParamsSchema,
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteTimeOffRequest(context, params.id),
  },
  defineDecisionRoute('approve'),
  defineDecisionRoute('reject'),
  {
    method: 'post',
    path: '/time-off-requests/{id}/reopen',
    operationId: 'reopenTimeOffRequest',
    summary: 'Makes an answered request pending again',
    access: 'admin',
    params: idParamsSchema,
    response: timeOffRequestSchema,
    mutate: (context, { params }) => reopenTimeOffRequest(context, params.id),
  },
];
