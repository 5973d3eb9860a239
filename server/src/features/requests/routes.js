import { getRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { requestEntity } from './entity.js';
import {
  createRequestSchema,
  declineRequestQuerySchema,
  requestQuerySchema,
  requestSchema,
  updateRequestSchema,
} from './schemas.js';
import { createOfficeRequest, deleteRequest, listRequests, updateRequest } from './service.js';
import { declineRequest, openRequest, reopenRequest } from './status.js';

const recordRoute = { access: 'admin', params: idParamsSchema, response: requestSchema };

export const requestRoutes = [
  {
    method: 'get',
    path: '/requests',
    operationId: 'listRequests',
    summary: 'Lists requests, newest first',
    access: 'admin',
    query: requestQuerySchema,
    response: createPageSchema(requestSchema),
    handle: (context, { query }) => listRequests(context, query),
  },
  {
    method: 'post',
    path: '/requests',
    operationId: 'createRequest',
    summary: 'Records a request that the office took, with source "admin"',
    access: 'admin',
    body: createRequestSchema,
    status: 201,
    response: requestSchema,
    mutate: (context, { body }) => createOfficeRequest(context, body),
  },
  {
    ...recordRoute,
    method: 'get',
    path: '/requests/{id}',
    operationId: 'getRequest',
    summary: 'Returns a request',
    handle: (context, { params }) => getRecord(context, requestEntity, params.id),
  },
  {
    ...recordRoute,
    method: 'patch',
    path: '/requests/{id}',
    operationId: 'updateRequest',
    summary: 'Changes the client, address or details of a request. Its unsent documents follow the client',
    body: updateRequestSchema,
    mutate: (context, { params, body }) => updateRequest(context, params.id, body),
  },
  {
    ...recordRoute,
    method: 'delete',
    path: '/requests/{id}',
    operationId: 'deleteRequest',
    summary: 'Deletes a request that has no work, with its photos',
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteRequest(context, params.id),
  },
  {
    ...recordRoute,
    method: 'post',
    path: '/requests/{id}/open',
    operationId: 'openRequest',
    summary: 'Moves a new request to "reviewing", and leaves any other unchanged',
    mutate: (context, { params }) => openRequest(context, params.id),
  },
  {
    ...recordRoute,
    method: 'post',
    path: '/requests/{id}/decline',
    operationId: 'declineRequest',
    summary: 'Declines a request that is not scheduled or completed',
    query: declineRequestQuerySchema,
    mutate: (context, { params, query }) => declineRequest(context, params.id, query),
  },
  {
    ...recordRoute,
    method: 'post',
    path: '/requests/{id}/reopen',
    operationId: 'reopenRequest',
    summary: 'Gives a declined request the status of its work again',
    mutate: (context, { params }) => reopenRequest(context, params.id),
  },
];
