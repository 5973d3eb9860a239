import { timeEntrySchema } from '../timeEntries/schemas.js';
import { clockActionSchema } from './schemas.js';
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
];
