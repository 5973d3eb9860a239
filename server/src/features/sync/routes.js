import { z } from '@hono/zod-openapi';
import { MAX_DELIVERY_LOG_LENGTH } from '@truckside/domain/limits';
import { compress } from 'hono/compress';
import { idSchema, pageQuerySchema } from '../../http/schemas.js';
import { companySchema } from '../companies/schemas.js';
import { syncedEntities } from './entities.js';
import { listMissingKeys } from './missingKeys.js';
import { getSyncPage } from './service.js';

const recordListSchemas = Object.fromEntries(syncedEntities.map(({ name, syncSchema }) => [name, z.array(syncSchema)]));

const syncPageSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    reset: z.boolean().describe('This page and those after it replace the cache; discard earlier pages'),
    records: z.object({ ...recordListSchemas, companies: z.array(companySchema) }).partial(),
    deletedIds: z.record(z.string(), z.array(idSchema)),
  })
  .openapi('SyncPage');

const idempotencyKeysSchema = z.object({ idempotencyKeys: z.array(idSchema).max(MAX_DELIVERY_LOG_LENGTH) });

async function handlePull(context, { query, honoContext }) {
  const page = await getSyncPage(context, query.cursor);
  // Compressing the few bytes of a pull with no changes takes longer than the rest of its request.
  if (page.cursor === query.cursor) honoContext.header('Cache-Control', 'no-transform', { append: true });
  return page;
}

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
    handle: handlePull,
  },
  {
    method: 'post',
    path: '/sync/missing-keys',
    operationId: 'listMissingKeys',
    summary: 'Returns those of the idempotency keys that no stored write of the member has, as after a restore',
    access: 'any_member',
    body: idempotencyKeysSchema,
    response: idempotencyKeysSchema,
    handle: async (context, { body }) => ({ idempotencyKeys: await listMissingKeys(context, body.idempotencyKeys) }),
  },
];
