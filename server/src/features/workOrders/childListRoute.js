import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';

/** Defines the route that lists one work order's records of `entity`. */
export function defineChildListRoute({ entity, sortField, ...route }) {
  const filters = { workOrderId: (workOrderId) => eq(entity.table.workOrderId, workOrderId) };
  const listRecords = defineListQuery({ entity, sortField, filters });
  return {
    ...route,
    method: 'get',
    access: 'member',
    query: pageQuerySchema.extend({ workOrderId: idSchema }),
    response: createPageSchema(entity.schema),
    handle: (context, { query }) => listRecords(context, query),
  };
}
