import { getRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { timeEntryEntity } from './entity.js';
import {
  correctTimeEntrySchema,
  createTimeEntrySchema,
  removeTimeEntrySchema,
  timeEntryQuerySchema,
  timeEntrySchema,
} from './schemas.js';
import { correctTimeEntry, createTimeEntry, listTimeEntries, removeTimeEntry } from './service.js';

export const timeEntryRoutes = [
  {
    method: 'get',
    path: '/time-entries',
    operationId: 'listTimeEntries',
    summary: 'Lists time entries, latest clock-in first; an employee gets only their own',
    access: 'member',
    query: timeEntryQuerySchema,
    response: createPageSchema(timeEntrySchema),
    handle: (context, { query }) => listTimeEntries(context, query),
  },
  {
    method: 'get',
    path: '/time-entries/{id}',
    operationId: 'getTimeEntry',
    summary: 'Returns a time entry',
    access: 'member',
    params: idParamsSchema,
    response: timeEntrySchema,
    handle: (context, { params }) => getRecord(context, timeEntryEntity, params.id),
  },
  {
    method: 'post',
    path: '/time-entries',
    operationId: 'createTimeEntry',
    summary: 'Adds a closed entry for a member, with a reason',
    access: 'admin',
    body: createTimeEntrySchema,
    response: timeEntrySchema,
    status: 201,
    mutate: (context, { body }) => createTimeEntry(context, body),
  },
  {
    method: 'patch',
    path: '/time-entries/{id}',
    operationId: 'correctTimeEntry',
    summary: 'Corrects or closes an unpaid entry, and keeps the previous values with the reason',
    access: 'admin',
    params: idParamsSchema,
    body: correctTimeEntrySchema,
    response: timeEntrySchema,
    mutate: (context, { params, body }) => correctTimeEntry(context, params.id, body),
  },
  {
    method: 'post',
    path: '/time-entries/{id}/remove',
    operationId: 'removeTimeEntry',
    summary: 'Deletes an unpaid entry and its photos, with a reason',
    access: 'admin',
    params: idParamsSchema,
    body: removeTimeEntrySchema,
    response: deletedRecordSchema,
    mutate: (context, { params, body }) => removeTimeEntry(context, params.id, body),
  },
];
