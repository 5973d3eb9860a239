import { getRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema, successSchema } from '../../http/schemas.js';
import { calendarEventEntity } from './entity.js';
import {
  calendarEventQuerySchema,
  calendarEventSchema,
  createCalendarEventSchema,
  occurrenceParamsSchema,
  occurrenceQuerySchema,
  updateCalendarEventSchema,
  updateOccurrencesSchema,
} from './schemas.js';
import {
  createCalendarEvent,
  deleteCalendarEvent,
  listCalendarEvents,
  removeOccurrences,
  updateCalendarEvent,
  updateOccurrences,
} from './service.js';

export const calendarEventRoutes = [
  {
    method: 'get',
    path: '/calendar-events',
    operationId: 'listCalendarEvents',
    summary: 'Lists calendar events by start; a series is one record',
    access: 'member',
    query: calendarEventQuerySchema,
    response: createPageSchema(calendarEventSchema),
    handle: (context, { query }) => listCalendarEvents(context, query),
  },
  {
    method: 'post',
    path: '/calendar-events',
    operationId: 'createCalendarEvent',
    summary: 'Creates an event or a series',
    access: 'admin',
    body: createCalendarEventSchema,
    status: 201,
    response: calendarEventSchema,
    mutate: (context, { body }) => createCalendarEvent(context, body),
  },
  {
    method: 'get',
    path: '/calendar-events/{id}',
    operationId: 'getCalendarEvent',
    summary: 'Returns an event or a series',
    access: 'member',
    params: idParamsSchema,
    response: calendarEventSchema,
    handle: (context, { params }) => getRecord(context, calendarEventEntity, params.id),
  },
  {
    method: 'patch',
    path: '/calendar-events/{id}',
    operationId: 'updateCalendarEvent',
    summary: 'Changes the given fields of an event or a whole series',
    access: 'admin',
    params: idParamsSchema,
    body: updateCalendarEventSchema,
    response: calendarEventSchema,
    mutate: (context, { params, body }) => updateCalendarEvent(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/calendar-events/{id}',
    operationId: 'deleteCalendarEvent',
    summary: 'Deletes an event or a whole series',
    access: 'admin',
    params: idParamsSchema,
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteCalendarEvent(context, params.id),
  },
  {
    method: 'patch',
    path: '/calendar-events/{id}/occurrences/{date}',
    operationId: 'updateOccurrences',
    summary: 'Moves part of a series to a new event that has the given changes, and returns that event',
    access: 'admin',
    params: occurrenceParamsSchema,
    query: occurrenceQuerySchema,
    body: updateOccurrencesSchema,
    response: calendarEventSchema,
    mutate: (context, { params: { id, date }, query: { scope }, body }) =>
      updateOccurrences(context, id, { date, scope }, body),
  },
  {
    method: 'delete',
    path: '/calendar-events/{id}/occurrences/{date}',
    operationId: 'deleteOccurrences',
    summary: 'Deletes part of a series',
    access: 'admin',
    params: occurrenceParamsSchema,
    query: occurrenceQuerySchema,
    response: successSchema,
    mutate: async (context, { params: { id, date }, query: { scope } }) => {
      await removeOccurrences(context, id, { date, scope });
      return { ok: true };
    },
  },
];
