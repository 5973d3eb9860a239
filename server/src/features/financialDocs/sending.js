import { addDaysToDate, getDateInZone } from '@truckside/domain/dates';
import { getDocumentPath } from '@truckside/domain/portalLinks';
import { getRecord, updateRecord } from '../../db/records.js';
import { createLinkToken } from '../../linkToken.js';
import { financialDocEntity } from './entity.js';
import { assertHasLines, assertRevision, createStatusError, saveFinancialDocChanges } from './records.js';

/** Returns the due date of a document that has an `issueDate`. It is never earlier, and an estimate has none. */
export function resolveDueDate({ type, issueDate, dueDate, termsDays }) {
  if (type === 'estimate') return null;
  if (!dueDate) return addDaysToDate(issueDate, termsDays);
  return dueDate < issueDate ? issueDate : dueDate;
}

/** Fixes the document's dates and creates its link, unless that was done before. */
export async function issueFinancialDoc(context, financialDoc, { isDeliveryPending = false } = {}) {
  if (financialDoc.portalToken) return financialDoc;
  assertHasLines(financialDoc);
  const issueDate = getDateInZone(context.now, context.timeZone);
  const changes = {
    status: financialDoc.status === 'draft' ? 'sent' : financialDoc.status,
    portalToken: createLinkToken(),
    lines: financialDoc.lines.map(({ needsReview, ...line }) => line),
    isDeliveryPending,
    issueDate,
    dueDate: resolveDueDate({ ...financialDoc, issueDate }),
  };
  return saveFinancialDocChanges(context, financialDoc.id, changes, 'sent');
}

export async function sendFinancialDoc(context, financialDocId, { expectedRevisionId, delivery }) {
  const financialDoc = await getRecord(context, financialDocEntity, financialDocId);
  if (financialDoc.status === 'void') throw createStatusError(financialDoc, ['draft', 'sent', 'paid']);
  assertRevision(financialDoc, expectedRevisionId);
  const issuedDoc = await issueFinancialDoc(context, financialDoc, { isDeliveryPending: delivery === 'pending' });
  return { ...issuedDoc, portalUrl: context.dependencies.publicUrl + getDocumentPath(issuedDoc.portalToken) };
}

export function confirmDelivery(context, financialDocId) {
  return updateRecord(context, financialDocEntity, financialDocId, { isDeliveryPending: false });
}
