import {
  canDeleteFinancialDoc,
  canEditFinancialDoc,
  canReceivePayment,
  isOverdueInvoice,
  isUnpaidInvoice,
} from '@truckside/domain/financialDocs';
import { i18n } from '@i18n/translations';
import { sortByKey } from '@utils/collections';
import { defineSearchText } from '@utils/search';

/** @typedef {import('@services/api/apiClient').ApiSchemas['FinancialDoc']} FinancialDoc */

/** @param {FinancialDoc} financialDoc One that was created offline has no number yet. */
export function getFinancialDocName({ type, number }) {
  const typeName = i18n.t(`financialDocs:${type}.name`);
  return number ? `${typeName} #${number}` : typeName;
}

/** Tells whether the link is live but the client was not given it. An answer or a payment shows that they were. */
export function isUndelivered({ isDeliveryPending, status, payments }) {
  return Boolean(isDeliveryPending) && status === 'sent' && payments.length === 0;
}

/** Refines the stored status with the delivery, the due date, the payments and the conversion to an invoice. */
export function getDisplayStatus(financialDoc, today) {
  if (financialDoc.invoiceId) return 'invoiced';
  if (isUndelivered(financialDoc)) return 'undelivered';
  if (isOverdueInvoice(financialDoc, today)) return 'overdue';
  if (isUnpaidInvoice(financialDoc)) return financialDoc.payments.length > 0 ? 'partlyPaid' : 'unpaid';
  return financialDoc.status;
}

/** Tells which actions the document's state allows. */
export function getAllowedDocActions(financialDoc) {
  const { type, status, invoiceId, isPerVisit, lines } = financialDoc;
  const hasLines = lines.length > 0;
  const canAnswer = hasLines && type === 'estimate' && !invoiceId;
  const canSchedule = hasLines && type === 'estimate' && status !== 'declined';
  return {
    canEdit: canEditFinancialDoc(financialDoc),
    canSend: hasLines && status !== 'void',
    canAccept: canAnswer && status !== 'accepted',
    canDecline: canAnswer && status !== 'declined',
    canSchedule,
    canConvert: canSchedule && !invoiceId && !isPerVisit,
    canPay: hasLines && canReceivePayment(financialDoc),
    canVoid: type === 'invoice' && ['sent', 'paid'].includes(status),
    canDelete: canDeleteFinancialDoc(financialDoc),
  };
}

export const getFinancialDocSearchText = defineSearchText(({ number, title, address }) => [
  number && `#${number}`,
  title,
  address,
]);

/** The invoices of one batch have the same `createdAt`, and are ordered by number. */
export function sortDocsNewestFirst(financialDocs) {
  const docsByNumber = sortByKey(financialDocs, ({ number }) => Number(number), { isDescending: true });
  return sortByKey(docsByNumber, ({ createdAt }) => createdAt, { isDescending: true });
}

/** Returns the estimate that prices the work order, or the invoice that bills it, according to `type`. */
export function findWorkOrderDoc(view, workOrderId, type) {
  return view
    .listRecords('financialDocs')
    .find((financialDoc) => financialDoc.type === type && financialDoc.workOrderIds.includes(workOrderId));
}

/** Returns the per-visit estimate of a work order or series. It does not apply after a change of client. */
export function findVisitEstimate(view, { visitEstimateId, clientId }) {
  const estimate = view.getRecord('financialDocs', visitEstimateId);
  return estimate?.clientId === clientId ? estimate : undefined;
}

/** Returns the per-visit estimate whose total is billed for a work order or series. An agreed price overrides it. */
export function findPricingEstimate(view, record) {
  const estimate = findVisitEstimate(view, record);
  return estimate?.status === 'accepted' && !record.price ? estimate : undefined;
}

/** Returns the estimate whose conversion to an invoice bills the work order. */
export function findConvertibleEstimate(view, workOrderId) {
  const estimate = findWorkOrderDoc(view, workOrderId, 'estimate');
  return estimate && estimate.status !== 'declined' && !estimate.isPerVisit ? estimate : undefined;
}

/** Tells whether `estimate` prices a visit that was completed from `cutoff` on and has no invoice. */
export function hasUninvoicedVisits(view, estimate, cutoff) {
  const visits = view
    .listRecords('workOrders')
    .filter((workOrder) => findPricingEstimate(view, workOrder)?.id === estimate.id);
  return selectUninvoicedWorkOrders(visits, view.listRecords('financialDocs'), cutoff).length > 0;
}

/** Returns the request's accepted estimate, or else its only estimate that awaits an answer. */
export function findRequestEstimate(requestDocs) {
  const estimates = requestDocs.filter(({ type }) => type === 'estimate');
  const sentEstimates = estimates.filter(({ status }) => status === 'sent');
  return (
    estimates.find(({ status }) => status === 'accepted') ?? (sentEstimates.length === 1 ? sentEstimates[0] : undefined)
  );
}

/** Returns the requests that the document answers, directly or through its work orders. */
export function listDocRequests(view, { requestId, clientId, workOrderIds }) {
  const workOrderRequestIds = workOrderIds.map((workOrderId) => view.getRecord('workOrders', workOrderId)?.requestId);
  return [requestId, ...workOrderRequestIds]
    .map((id) => view.getRecord('requests', id))
    .filter((request) => request?.clientId === clientId);
}

/**
 * The crew reads a work order, so it gets the estimate's descriptions and quantities, and not its prices or notes.
 * `request` is the one that the estimate answers, if any.
 */
export function getWorkOrderValuesFromEstimate({ clientId, requestId, title, address, lines }, request) {
  const linesText = lines.map(({ desc, qty }) => `${qty} × ${desc}`).join('\n');
  const notes = request ? `${linesText}\n\n${request.details}` : linesText;
  return { clientId, title, address, notes, ...(requestId && { requestId }) };
}

/** Returns the billable work orders that were completed from `cutoff` on and are on no invoice. */
export function selectUninvoicedWorkOrders(workOrders, financialDocs, cutoff) {
  const invoices = financialDocs.filter(({ type }) => type === 'invoice');
  const invoicedIds = new Set(invoices.flatMap((invoice) => invoice.workOrderIds));
  // closedAt is null while the completion is queued.
  return workOrders.filter(
    ({ id, status, billable, closedAt }) =>
      status === 'done' && billable && (closedAt === null || closedAt >= cutoff) && !invoicedIds.has(id),
  );
}

/** Returns the accepted estimates that have no invoice, and no work that is to do or done. */
export function selectUnscheduledEstimates(financialDocs, workOrders) {
  const activeWorkOrders = workOrders.filter(({ status }) => status !== 'cancelled');
  const activeSeriesIds = new Set(activeWorkOrders.map((workOrder) => workOrder.seriesId).filter(Boolean));
  const visitEstimateIds = new Set(activeWorkOrders.map((workOrder) => workOrder.visitEstimateId));
  // A skipped visit counts while its series has others.
  const seriesVisits = workOrders.filter(({ seriesId }) => activeSeriesIds.has(seriesId));
  const scheduledIds = new Set([...activeWorkOrders, ...seriesVisits].map((workOrder) => workOrder.id));

  // hasFinishedWork stands for the done work orders that are too old to be cached.
  const hasWork = ({ id, workOrderIds, hasFinishedWork }) =>
    hasFinishedWork || visitEstimateIds.has(id) || workOrderIds.some((workOrderId) => scheduledIds.has(workOrderId));
  return financialDocs.filter(
    (financialDoc) => financialDoc.status === 'accepted' && !financialDoc.invoiceId && !hasWork(financialDoc),
  );
}
