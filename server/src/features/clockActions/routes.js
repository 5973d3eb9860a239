import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { timeEntrySchema } from '../timeEntries/schemas.js';
import { listTimeEntryReviews } from './reviews.js';
import { clockActionSchema, timeEntryReviewSchema } from './schemas.js';
import { submitClockAction } from './service.js';

export const clockActionRoutes = [
  {
    method: 'post',
    path: '/clock-actions',
    operationId: 'submitClockAction',
    summary: 'Applies a clock action; after a 403, 404 or 409 the action is stored for review',
    access: 'any_member',
    body: clockActionSchema,
    response: timeEntrySchema,
    handle: (context, { body }) => submitClockAction(context, body),
  },
  {
    method: 'get',
    path: '/time-entry-reviews',
    operationId: 'listTimeEntryReviews',
    summary: 'Lists rejected clock actions, grouped by time entry',
    access: 'admin',
    query: pageQuerySchema.extend({ cursor: idSchema.optional() }),
    response: createPageSchema(timeEntryReviewSchema),
    handle: (context, { query }) => listTimeEntryReviews(context, query),
  },
];
