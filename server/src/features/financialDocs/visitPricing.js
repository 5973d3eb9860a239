// A per-visit estimate is never converted. Its lines are billed for each work order that has it as visitEstimateId.
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { hasRows, updateRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { isUninvoicedWorkOrder } from '../reports/conditions.js';
import { workOrders } from '../workOrders/tables.js';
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

/** Makes `estimateId` price the work orders, in place of their agreed prices. */
export async function setVisitEstimate(context, estimateId, workOrderIds) {
  await updateRows(context, workOrders, inArray(workOrders.id, workOrderIds), {
    visitEstimateId: estimateId,
    price: null,
  });
}

/** Call it before an estimate is edited, declined or deleted, which would change the price of work that is done. */
export async function assertVisitsInvoiced(context, { id, isPerVisit }) {
  const isPricedVisit = and(eq(workOrders.visitEstimateId, id), eq(pricingEstimateId, id));
  if (isPerVisit && (await hasRows(context, workOrders, isPricedVisit, isUninvoicedWorkOrder))) {
    throw new ApiError(409, 'estimate_has_uninvoiced_visits', `estimateId ${id} prices done visits with no invoice`);
  }
}
