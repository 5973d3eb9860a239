// Shared by the tables whose rows belong to one work order.
import { canCompleteWorkOrder } from '@truckside/domain/workOrders';
import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { createPageSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { workOrderEntity } from './entity.js';

/** Returns the work order, or throws a 403 unless the context's member is its lead or an admin. */
export async function getWorkOrderAsLead(context, workOrderId) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  if (!canCompleteWorkOrder(workOrder, context.member)) {
    throw new ApiError(403, 'not_lead', `memberId ${context.member.id} is not the lead of workOrderId ${workOrderId}`);
  }
  return workOrder;
}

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
