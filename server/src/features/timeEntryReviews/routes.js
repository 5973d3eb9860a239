import { getRecord } from '../../db/records.js';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { timeEntrySchema } from '../timeEntries/schemas.js';
import { timeEntryReviewEntity } from './entity.js';
import {
  acceptReviewSchema,
  resolveReviewQuerySchema,
  timeEntryReviewQuerySchema,
  timeEntryReviewSchema,
} from './schemas.js';
import {
  acceptTimeEntryReview,
  dismissTimeEntryReview,
  listTimeEntryReviews,
  reopenTimeEntryReview,
} from './service.js';

export const timeEntryReviewRoutes = [
  {
    method: 'get',
    path: '/time-entry-reviews',
    operationId: 'listTimeEntryReviews',
    summary: 'Lists rejected clock actions, grouped by time entry, oldest first',
    access: 'admin',
    query: timeEntryReviewQuerySchema,
    response: createPageSchema(timeEntryReviewSchema),
    handle: (context, { query }) => listTimeEntryReviews(context, query),
  },
  {
    method: 'get',
    path: '/time-entry-reviews/{id}',
    operationId: 'getTimeEntryReview',
    summary: "Returns a time entry's rejected clock actions",
    access: 'admin',
    params: idParamsSchema,
    response: timeEntryReviewSchema,
    handle: (context, { params }) => getRecord(context, timeEntryReviewEntity, params.id),
  },
  {
    method: 'post',
    path: '/time-entry-reviews/{id}/accept',
    operationId: 'acceptTimeEntryReview',
    summary: 'Creates or amends the time entry from its rejected actions, with optional corrections',
    access: 'admin',
    params: idParamsSchema,
    query: resolveReviewQuerySchema,
    body: acceptReviewSchema,
    response: timeEntrySchema,
    mutate: (context, { params, query, body }) => acceptTimeEntryReview(context, params.id, { ...query, ...body }),
  },
  {
    method: 'post',
    path: '/time-entry-reviews/{id}/dismiss',
    operationId: 'dismissTimeEntryReview',
    summary: 'Closes a review and changes no time entry',
    access: 'admin',
    params: idParamsSchema,
    query: resolveReviewQuerySchema,
    response: timeEntryReviewSchema,
    mutate: (context, { params, query }) => dismissTimeEntryReview(context, params.id, query),
  },
  {
    method: 'post',
    path: '/time-entry-reviews/{id}/reopen',
    operationId: 'reopenTimeEntryReview',
    summary: 'Opens a dismissed review again',
    access: 'admin',
    params: idParamsSchema,
    response: timeEntryReviewSchema,
    mutate: (context, { params }) => reopenTimeEntryReview(context, params.id),
  },
];
