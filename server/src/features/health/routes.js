import { sql } from 'drizzle-orm';
import { successSchema } from '../../http/schemas.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Succeeds when the database answers',
    access: 'public',
    response: successSchema,
    handle: async ({ db }) => {
      await db.execute(sql`select 1`);
      return { ok: true };
    },
  },
];
