import { z } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import { idSchema, pageQuerySchema } from '../../http/schemas.js';
import { companySchema } from '../companies/schemas.js';
import { syncedEntities } from './entities.js';
import { getSyncPage } from './service.js';

const recordListSchemas = Object.fromEntries(syncedEntities.map(({ name, schema }) => [name, z.array(schema)]));

const syncPageSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    reset: z.boolean().describe('This page and those after it replace the cache; discard earlier pages'),
    records: z.object({ ...recordListSchemas, companies: z.array(companySchema) }).partial(),
    deletedIds: z.record(z.string(), z.array(idSchema)),
  })
  .openapi('SyncPage');

export const syncRoutes = [
  {
    method: 'get',
    path: '/sync',
    operationId: 'getSyncPage',
    summary: 'Returns the changes after the cursor that the member may see',
    access: 'member',
    middleware: [compress()],
    query: pageQuerySchema.pick({ cursor: true }),
    response: syncPageSchema,
    handle: (context, { query }) => getSyncPage(context, query.cursor),
  },
];
