import { and, lt } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { scopeToCompany } from '../../db/records.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { isUninvoicedWorkOrder } from './conditions.js';

function isUninvoicedSince(closedBefore) {
  return and(isUninvoicedWorkOrder, lt(workOrders.closedAt, closedBefore));
}

const listWorkOrderPage = defineListQuery({
  entity: workOrderEntity,
  sortField: 'start',
  isDescending: true,
  filters: { closedBefore: isUninvoicedSince },
});

export async function listUninvoicedWorkOrders(context, query) {
  const [page, totalCount] = await Promise.all([
    listWorkOrderPage(context, query),
    context.db.$count(workOrders, scopeToCompany(context, workOrders, isUninvoicedSince(query.closedBefore))),
  ]);
  return { ...page, totalCount };
}
