// A series' estimate and its invoice are linked to the first visit. If that visit is skipped, a done one replaces it.
// The queries read tables and not entities, because the member who completes a visit may be an employee.
import { and, eq, isNull, ne, not } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { hasRows, scopeToCompany, updateRows } from '../../db/records.js';
import { isUninvoicedWorkOrder } from '../reports/conditions.js';
import { hasChildRowWhere } from '../workOrders/conditions.js';
import { workOrders } from '../workOrders/tables.js';
import { workOrderSeries } from '../workOrderSeries/tables.js';
import { replaceWorkOrderLinks } from './links.js';
import { financialDocs, workOrderLinks } from './tables.js';
import { isPricedByEstimate } from './visitPricing.js';

const docColumns = { id: financialDocs.id, type: financialDocs.type, clientId: financialDocs.clientId };

/** If `financialDoc` has no uncancelled work order, links it to the earliest visit that satisfies `visitCondition`. */
async function moveToEarliestVisit(context, financialDoc, visitCondition) {
  const isLinked = hasChildRowWhere(workOrderLinks, eq(workOrderLinks.financialDocId, financialDoc.id));
  if (await hasRows(context, workOrders, isLinked, ne(workOrders.status, 'cancelled'))) return;
  const [visit] = await context.db
    .select({ id: workOrders.id })
    .from(workOrders)
    .where(scopeToCompany(context, workOrders, visitCondition, eq(workOrders.clientId, financialDoc.clientId)))
    .orderBy(workOrders.start)
    .limit(1);
  if (!visit) return;
  await replaceWorkOrderLinks(context, financialDoc, visit.id);
  await updateRows(context, workOrders, eq(workOrders.id, visit.id), { billable: true });
}

/** Without this, a client who prepaid a skipped visit would be billed for every later one too. */
async function movePrepaidInvoice(context, estimateId) {
  const isPrepaidInvoice = and(eq(financialDocs.estimateId, estimateId), ne(financialDocs.status, 'void'));
  const [invoice] = await context.db
    .select(docColumns)
    .from(financialDocs)
    .where(scopeToCompany(context, financialDocs, isPrepaidInvoice));
  if (invoice) await moveToEarliestVisit(context, invoice, and(isPricedByEstimate(estimateId), isUninvoicedWorkOrder));
}

/** Without this, an estimate that includes the later visits would have no billable visit, and never be invoiced. */
async function moveInclusiveEstimate(context, seriesId) {
  const isSeriesVisit = eq(workOrders.seriesId, seriesId);
  const isUninvoicedEstimate = and(eq(financialDocs.status, 'accepted'), isNull(financialDocs.closedAt));
  const includesLaterVisits = and(not(financialDocs.isPerVisit), not(workOrderSeries.billable));
  const [estimate] = await context.db
    .select(docColumns)
    .from(workOrderLinks)
    .innerJoin(financialDocs, isReferencedBy(financialDocs, workOrderLinks.financialDocId))
    .innerJoin(workOrders, isReferencedBy(workOrders, workOrderLinks.workOrderId))
    .innerJoin(workOrderSeries, isReferencedBy(workOrderSeries, workOrders.seriesId))
    .where(scopeToCompany(context, workOrderLinks, isSeriesVisit, isUninvoicedEstimate, includesLaterVisits));
  const isUnlinkedDoneVisit = and(isSeriesVisit, eq(workOrders.status, 'done'), not(hasChildRowWhere(workOrderLinks)));
  if (estimate) await moveToEarliestVisit(context, estimate, isUnlinkedDoneVisit);
}

/** Call it after a work order changes status or is deleted. */
export async function moveDocsOfSkippedVisit(context, { visitEstimateId, seriesId }) {
  if (visitEstimateId) await movePrepaidInvoice(context, visitEstimateId);
  else if (seriesId) await moveInclusiveEstimate(context, seriesId);
}
