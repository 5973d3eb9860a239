import { FINANCIAL_DOC_TYPES } from '@truckside/domain/financialDocs';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { insertRows } from '../../db/bulkWrites.js';
import { hasRows, restampRows, scopeToCompany, selectRecords, softDeleteRows, updateRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { financialDocs, workOrderLinks } from './tables.js';

const CONFLICT_CODES = { estimate: 'work_order_already_estimated', invoice: 'work_order_already_billed' };

async function assertLinkable(context, { type, clientId }, workOrderIds) {
  const isClientWorkOrder = and(inArray(workOrders.id, workOrderIds), eq(workOrders.clientId, clientId));
  const clientWorkOrders = await selectRecords(context, workOrderEntity, isClientWorkOrder);
  if (clientWorkOrders.length < workOrderIds.length) {
    throw new ApiError(
      404,
      'not_found',
      `workOrderIds ${workOrderIds} are not all work orders of clientId ${clientId}`,
    );
  }
  const hasSameType = eq(workOrderLinks.financialDocType, type);
  if (await hasRows(context, workOrderLinks, inArray(workOrderLinks.workOrderId, workOrderIds), hasSameType)) {
    throw new ApiError(409, CONFLICT_CODES[type], `One of workOrderIds ${workOrderIds} already has an ${type}`);
  }
}

// A work order has at most one invoice link. Phones do not receive hasInvoice, so the rows are not stamped.
async function setHasInvoice({ db, companyId }, links, hasInvoice) {
  const workOrderIds = links.filter((link) => link.financialDocType === 'invoice').map((link) => link.workOrderId);
  if (workOrderIds.length === 0) return;
  await db
    .update(workOrders)
    .set({ hasInvoice })
    .where(and(eq(workOrders.companyId, companyId), inArray(workOrders.id, workOrderIds)));
}

/** Links each of `records` to its `workOrderIds`, which the caller has checked. */
export async function insertWorkOrderLinks(context, records) {
  const links = records.flatMap(({ id, type, workOrderIds }) =>
    workOrderIds.map((workOrderId) => ({ financialDocId: id, financialDocType: type, workOrderId })),
  );
  await insertRows(context, workOrderLinks, links);
  await setHasInvoice(context, links, true);
}

export async function linkWorkOrders(context, financialDoc, workOrderIds) {
  const newIds = [...new Set(workOrderIds)].filter((workOrderId) => !financialDoc.workOrderIds.includes(workOrderId));
  if (newIds.length === 0) return;
  await assertLinkable(context, financialDoc, newIds);
  await insertWorkOrderLinks(context, [{ ...financialDoc, workOrderIds: newIds }]);
  await restampRows(context, financialDocs, eq(financialDocs.id, financialDoc.id));
}

/** Call it when the work order's status changes, because its estimate's `hasFinishedWork` depends on that. */
export async function restampEstimateOfWorkOrder(context, { id, visitEstimateId }) {
  const { financialDocId, financialDocType, workOrderId } = workOrderLinks;
  const linkedEstimateId = context.db
    .select({ financialDocId })
    .from(workOrderLinks)
    .where(scopeToCompany(context, workOrderLinks, eq(workOrderId, id), eq(financialDocType, 'estimate')));
  const estimateId = sql`coalesce(${linkedEstimateId}, ${visitEstimateId})`;
  await restampRows(context, financialDocs, eq(financialDocs.id, estimateId));
}

async function deleteLinks(context, condition) {
  const links = await softDeleteRows(context, workOrderLinks, condition).returning();
  await setHasInvoice(context, links, false);
  return links;
}

/** Makes `workOrderId`, which the caller has checked, the document's only work order. */
export async function replaceWorkOrderLinks(context, { id, type }, workOrderId) {
  await deleteLinks(context, eq(workOrderLinks.financialDocId, id));
  await insertWorkOrderLinks(context, [{ id, type, workOrderIds: [workOrderId] }]);
  await restampRows(context, financialDocs, eq(financialDocs.id, id));
}

/** Lets the work orders and the estimate of a deleted or void document be billed again. */
export async function releaseLinkedRecords(context, { id, estimateId }) {
  await deleteLinks(context, eq(workOrderLinks.financialDocId, id));
  if (estimateId) await updateRows(context, financialDocs, eq(financialDocs.id, estimateId), { closedAt: null });
}

/** Removes work orders from their documents of the given types. */
export async function unlinkWorkOrders(context, workOrderIds, types = FINANCIAL_DOC_TYPES) {
  const isLink = and(
    inArray(workOrderLinks.workOrderId, workOrderIds),
    inArray(workOrderLinks.financialDocType, types),
  );
  const links = await deleteLinks(context, isLink);
  const financialDocIds = links.map((link) => link.financialDocId);
  await restampRows(context, financialDocs, inArray(financialDocs.id, financialDocIds));
}
