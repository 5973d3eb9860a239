import { getRecord } from '../../db/records.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { timeEntryEntity } from './entity.js';
import { closeTimeEntrySchema, timeEntryQuerySchema, timeEntrySchema } from './schemas.js';
import { closeTimeEntry, listTimeEntries } from './service.js';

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
    path: '/time-entries/{id}/close',
    operationId: 'closeTimeEntry',
    summary: "Closes another member's open entry, with a reason",
    access: 'admin',
    params: idParamsSchema,
    body: closeTimeEntrySchema,
    response: timeEntrySchema,
    mutate: (context, { params, body }) => closeTimeEntry(context, params.id, body),
  },
];
