import { normalizeAmount } from '@truckside/domain/money';
import { getRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { financialDocEntity } from './entity.js';
import { linkWorkOrders } from './links.js';
import {
  assertHasLines,
  assertRevision,
  createStatusError,
  getFinancialDocOfType,
  saveFinancialDocChanges,
} from './records.js';
import { assertVisitsInvoiced, setVisitEstimate } from './visitPricing.js';

function getEstimate(context, estimateId) {
  return getFinancialDocOfType(context, estimateId, 'estimate');
}

function assertNotInvoiced({ id, invoiceId }) {
  if (invoiceId) throw new ApiError(409, 'estimate_already_invoiced', `estimateId ${id} has invoiceId ${invoiceId}`);
}

async function saveAnswer(context, estimate, status, answeredBy = null) {
  // A repeated answer keeps the name and time of the first.
  if (estimate.status === status) return estimate;
  assertNotInvoiced(estimate);
  assertHasLines(estimate);
  await assertVisitsInvoiced(context, estimate);
  const answeredAt = context.now.toISOString();
  const closedAt = status === 'declined' ? answeredAt : null;
  return saveFinancialDocChanges(context, estimate.id, { status, answeredBy, answeredAt, closedAt }, status);
}

/**
 * Records the answer that a client gave in the portal.
 *
 * @param {object} context
 * @param {string} estimateId
 * @param {{ status: 'accepted' | 'declined', name: string, version: number }} answer `version` is the one displayed.
 */
export async function recordClientAnswer(context, estimateId, { status, name, version }) {
  const estimate = await getEstimate(context, estimateId);
  if (estimate.version !== version) {
    const message = `estimateId ${estimateId} has version ${estimate.version}; the answer is for version ${version}`;
    throw new ApiError(409, 'document_version_changed', message);
  }
  if (!['sent', status].includes(estimate.status)) throw createStatusError(estimate, ['sent']);
  return saveAnswer(context, estimate, status, name);
}

/** Records an answer that the client gave to the office. Unlike a client, the office can change an answer. */
export async function recordOfficeAnswer(context, estimateId, status, { expectedRevisionId }) {
  const estimate = await getEstimate(context, estimateId);
  assertRevision(estimate, expectedRevisionId);
  return saveAnswer(context, estimate, status);
}

/** Scheduling or invoicing an estimate implies that the client agreed to the revision that the admin saw. */
async function acceptImplicitly(context, estimate, acceptedRevisionId = estimate.revisionId) {
  if (estimate.status === 'declined') throw createStatusError(estimate, ['draft', 'sent', 'accepted']);
  if (estimate.revisionId === acceptedRevisionId) await saveAnswer(context, estimate, 'accepted');
}

/** Closes an estimate whose invoice is about to be inserted. The expected values are those of the copied version. */
export async function closeInvoicedEstimate(context, estimateId, { expectedTotal, expectedRevisionId }) {
  const estimate = await getEstimate(context, estimateId);
  assertNotInvoiced(estimate);
  if (estimate.isPerVisit) {
    throw new ApiError(409, 'estimate_is_per_visit', `estimateId ${estimateId} has isPerVisit; invoice its visits`);
  }
  if (expectedTotal && normalizeAmount(expectedTotal) !== estimate.total) {
    const message = `estimateId ${estimateId} has total ${estimate.total}; expected ${expectedTotal}`;
    throw new ApiError(409, 'estimate_total_changed', message);
  }
  assertRevision(estimate, expectedRevisionId);
  await acceptImplicitly(context, estimate);
  return saveFinancialDocChanges(context, estimateId, { closedAt: context.now.toISOString() }, 'converted');
}

export async function addEstimateWorkOrder(context, estimateId, { workOrderId, isPerVisit, acceptedRevisionId }) {
  const estimate = await getEstimate(context, estimateId);
  await acceptImplicitly(context, estimate, acceptedRevisionId);
  await linkWorkOrders(context, estimate, [workOrderId]);
  if (estimate.isPerVisit) {
    await setVisitEstimate(context, estimateId, [workOrderId]);
    return saveFinancialDocChanges(context, estimateId, {}, 'scheduled');
  }

  if (estimate.invoiceId) {
    // The work was invoiced in advance, so it must not be billed again when it is done.
    await linkWorkOrders(context, await getRecord(context, financialDocEntity, estimate.invoiceId), [workOrderId]);
  }
  if (isPerVisit) await setVisitEstimate(context, estimateId, [...estimate.workOrderIds, workOrderId]);
  return saveFinancialDocChanges(context, estimateId, { isPerVisit }, 'scheduled');
}
