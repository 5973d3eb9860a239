// A per-visit estimate is never converted. Its lines are billed for each work order that has it as visitEstimateId.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { hasRows, scopeToCompany, updateRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { isUninvoicedWorkOrder } from '../reports/conditions.js';
import { workOrders } from '../workOrders/tables.js';
import { workOrderSeries } from '../workOrderSeries/tables.js';
import { financialDocs } from './tables.js';

const isPricingEstimate = and(
  isNull(workOrders.price),
  isReferencedBy(financialDocs, workOrders.visitEstimateId),
  isNull(financialDocs.deletedAt),
  eq(financialDocs.clientId, workOrders.clientId),
  eq(financialDocs.status, 'accepted'),
);

/** The `visitEstimateId` of a work order that is billed from that estimate, and null for any other. */
export const pricingEstimateId = sql`(select id from ${financialDocs} where ${isPricingEstimate})`;

export function isPricedByEstimate(estimateId) {
  return and(eq(workOrders.visitEstimateId, estimateId), eq(pricingEstimateId, estimateId));
}

/** A series exists before its link to the estimate when the link was refused and then retried. */
async function setSeriesEstimate(context, visitEstimateId, workOrderIds) {
  const seriesIds = context.db
    .select({ seriesId: workOrders.seriesId })
    .from(workOrders)
    .where(scopeToCompany(context, workOrders, inArray(workOrders.id, workOrderIds)));
  for (const seriesIdColumn of [workOrderSeries.id, workOrders.seriesId]) {
    const { table } = seriesIdColumn;
    const isUnpriced = and(isNull(table.price), isNull(table.visitEstimateId));
    await updateRows(context, table, and(inArray(seriesIdColumn, seriesIds), isUnpriced), { visitEstimateId });
  }
}

/** Makes `estimateId` price the work orders, in place of their agreed prices. */
export async function setVisitEstimate(context, estimateId, workOrderIds) {
  await updateRows(context, workOrders, inArray(workOrders.id, workOrderIds), {
    visitEstimateId: estimateId,
    price: null,
  });
  await setSeriesEstimate(context, estimateId, workOrderIds);
}

/** Call it before an estimate is edited, declined or deleted, which would change the price of work that is done. */
export async function assertVisitsInvoiced(context, { id, isPerVisit }) {
  if (isPerVisit && (await hasRows(context, workOrders, isPricedByEstimate(id), isUninvoicedWorkOrder))) {
    throw new ApiError(409, 'estimate_has_uninvoiced_visits', `estimateId ${id} prices done visits with no invoice`);
  }
}
