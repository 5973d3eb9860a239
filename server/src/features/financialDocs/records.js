import { getRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivities } from '../activity/service.js';
import { financialDocEntity } from './entity.js';

export function createStatusError({ id, status }, expectedStatuses) {
  const message = `financialDocId ${id} has status "${status}"; expected "${expectedStatuses.join('" or "')}"`;
  return new ApiError(409, 'document_status_changed', message);
}

export function assertRevision({ id, revisionId }, expectedRevisionId = revisionId) {
  if (revisionId === expectedRevisionId) return;
  const message = `financialDocId ${id} has revisionId ${revisionId}; expected ${expectedRevisionId}`;
  throw new ApiError(409, 'document_revision_changed', message);
}

export function assertHasLines({ id, lines }) {
  if (lines.length === 0) throw new ApiError(422, 'document_has_no_lines', `financialDocId ${id} has no lines`);
}

export async function getFinancialDocOfType(context, financialDocId, expectedType) {
  const financialDoc = await getRecord(context, financialDocEntity, financialDocId);
  if (financialDoc.type !== expectedType) {
    const message = `financialDocId ${financialDocId} has type "${financialDoc.type}"; expected "${expectedType}"`;
    throw new ApiError(409, 'wrong_document_type', message);
  }
  return financialDoc;
}

export function recordFinancialDocActivities(context, eventName, records) {
  const events = records.map(({ id, type, number, title }) => ({
    type: `${type}.${eventName}`,
    targetId: id,
    summary: `#${number} ${title}`.trim(),
  }));
  return recordActivities(context, events);
}

/** Writes `changes` and the activity event `eventName`. */
export async function saveFinancialDocChanges(context, financialDocId, changes, eventName) {
  const financialDoc = await updateRecord(context, financialDocEntity, financialDocId, changes);
  await recordFinancialDocActivities(context, eventName, [financialDoc]);
  return financialDoc;
}
