import { createPageSchema } from '../../http/schemas.js';
import { activityEventQuerySchema, activityEventSchema } from './schemas.js';
import { listActivityEvents } from './service.js';

export const activityRoutes = [
  {
    method: 'get',
    path: '/activity-events',
    operationId: 'listActivityEvents',
    summary: 'Lists activity events, newest first',
    access: 'admin',
    query: activityEventQuerySchema,
    response: createPageSchema(activityEventSchema),
    handle: (context, { query }) => listActivityEvents(context, query),
  },
];
