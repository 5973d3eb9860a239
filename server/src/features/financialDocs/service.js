import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  canChangeClient,
  canDeleteFinancialDoc,
  canEditFinancialDoc,
  findAmountViolation,
  getFieldsAfterEdit,
  getInvoiceFieldsFromEstimate,
} from '@truckside/domain/financialDocs';
import { calculateTotals } from '@truckside/domain/money';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { insertRows } from '../../db/bulkWrites.js';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { matchesRowOrClient } from '../clients/conditions.js';
import { clientEntity } from '../clients/entity.js';
import { allocateDocumentNumbers, getInvoiceSettings } from '../invoiceSettings/service.js';
import { requestEntity } from '../requests/entity.js';
import { refreshRequestStatus } from '../requests/status.js';
import { financialDocEntity } from './entity.js';
import { closeInvoicedEstimate } from './estimates.js';
import { linkWorkOrders, releaseLinkedRecords } from './links.js';
import {
  assertHasLines,
  assertRevision,
  createStatusError,
  recordFinancialDocActivities,
  saveFinancialDocChanges,
} from './records.js';
import { resolveDueDate } from './sending.js';
import { financialDocs, workOrderLinks } from './tables.js';
import { assertVisitsInvoiced } from './visitPricing.js';

function isLinkedToWorkOrder(workOrderId) {
  const isLink = and(
    eq(workOrderLinks.companyId, financialDocs.companyId),
    eq(workOrderLinks.financialDocId, financialDocs.id),
    eq(workOrderLinks.workOrderId, workOrderId),
    isNull(workOrderLinks.deletedAt),
  );
  return sql`exists (select from ${workOrderLinks} where ${isLink})`;
}

export const listFinancialDocs = defineListQuery({
  entity: financialDocEntity,
  sortField: 'createdAt',
  isDescending: true,
  filters: {
    type: (type) => eq(financialDocs.type, type),
    status: (status) => eq(financialDocs.status, status),
    clientId: (clientId) => eq(financialDocs.clientId, clientId),
    workOrderId: isLinkedToWorkOrder,
    query: (query) => matchesRowOrClient(financialDocs, query),
  },
});

function calculateValidTotals(content) {
  const totals = calculateTotals(content);
  const violationCode = findAmountViolation(totals);
  if (violationCode) {
    const message = `subtotal ${totals.subtotal} and discount ${totals.discount} give total ${totals.total}, which is out of range`;
    throw new ApiError(422, violationCode, message);
  }
  return totals;
}

/** Inserts a numbered draft of `type` for each of `fieldsList`. It links no work orders. */
export async function insertFinancialDocs(context, type, fieldsList) {
  const settings = await getInvoiceSettings(context);
  const firstNumber = await allocateDocumentNumbers(context, settings, type, fieldsList.length);
  const valuesList = fieldsList.map((fields, index) => {
    const content = { taxRate: settings.taxRate, termsDays: settings.termsDays, ...fields };
    return { ...content, ...calculateValidTotals(content), type, number: firstNumber + index };
  });
  const rows = await insertRows(context, financialDocs, valuesList, financialDocEntity.columns);
  await recordFinancialDocActivities(context, 'created', rows);
  return rows.map(financialDocEntity.toRecord);
}

export async function createFinancialDoc(context, input) {
  const { workOrderIds = [], expectedEstimateTotal, expectedEstimateRevisionId, ...fields } = input;
  const preconditions = { expectedTotal: expectedEstimateTotal, expectedRevisionId: expectedEstimateRevisionId };
  await getRecord(context, clientEntity, fields.clientId);
  if (fields.requestId) await getRecord(context, requestEntity, fields.requestId);
  const estimate = fields.estimateId && (await closeInvoicedEstimate(context, fields.estimateId, preconditions));
  if (estimate && (fields.type !== 'invoice' || fields.clientId !== estimate.clientId)) {
    throw createValidationError({ estimateId: `Expected only on an invoice for clientId ${estimate.clientId}` });
  }

  const [financialDoc] = await insertFinancialDocs(context, fields.type, [fields]);
  await linkWorkOrders(context, financialDoc, [...workOrderIds, ...(estimate?.workOrderIds ?? [])]);
  await refreshRequestStatus(context, financialDoc.requestId, { addsWork: true });
  return getRecord(context, financialDocEntity, financialDoc.id);
}

export async function convertEstimate(context, estimateId) {
  const estimate = await getRecord(context, financialDocEntity, estimateId);
  return createFinancialDoc(context, getInvoiceFieldsFromEstimate(estimate));
}

function assertEditable(financialDoc, { expectedStatus = financialDoc.status, clientId = financialDoc.clientId }) {
  const { id, status } = financialDoc;
  if (status !== expectedStatus) throw createStatusError(financialDoc, [expectedStatus]);
  if (!canEditFinancialDoc(financialDoc)) {
    throw new ApiError(409, 'document_locked', `financialDocId ${id} is void, or has a payment or an invoice`);
  }
  if (clientId !== financialDoc.clientId && !canChangeClient(financialDoc)) {
    throw new ApiError(
      409,
      'document_client_locked',
      `financialDocId ${id} is not an unlinked draft, so clientId is fixed`,
    );
  }
}

export async function updateFinancialDoc(context, financialDocId, edit) {
  const { expectedStatus, expectedRevisionId, revisionId = randomUUID(), ...changes } = edit;
  const previous = await getRecord(context, financialDocEntity, financialDocId);
  assertEditable(previous, { expectedStatus, clientId: changes.clientId });
  assertRevision(previous, expectedRevisionId);
  await assertVisitsInvoiced(context, previous);
  if (changes.clientId) await getRecord(context, clientEntity, changes.clientId);

  const impliedChanges = changes.discount === undefined ? {} : { discountRate: null };
  const next = await updateRecord(context, financialDocEntity, financialDocId, { ...impliedChanges, ...changes });
  // The phone's next queued edit expects this revisionId, even when the content is unchanged.
  if (isDeepStrictEqual(next, previous)) return updateRecord(context, financialDocEntity, next.id, { revisionId });
  const isIssued = next.portalToken !== null;
  if (isIssued) assertHasLines(next);
  const derivedFields = {
    ...calculateValidTotals(next),
    ...getFieldsAfterEdit(next),
    closedAt: null,
    dueDate: isIssued ? resolveDueDate(next) : next.dueDate,
    version: previous.version + 1,
    revisionId,
  };
  return saveFinancialDocChanges(context, financialDocId, derivedFields, 'updated');
}

export async function deleteFinancialDoc(context, financialDocId) {
  const financialDoc = await getRecord(context, financialDocEntity, financialDocId);
  if (!canDeleteFinancialDoc(financialDoc)) {
    throw new ApiError(
      409,
      'invoice_has_payments',
      `invoiceId ${financialDocId} is paid or has payments; void it instead`,
    );
  }
  await assertVisitsInvoiced(context, financialDoc);
  await releaseLinkedRecords(context, financialDoc);
  await recordFinancialDocActivities(context, 'deleted', [financialDoc]);
  const deletedRecord = await softDeleteRecord(context, financialDocEntity, financialDocId);
  await refreshRequestStatus(context, financialDoc.requestId);
  return deletedRecord;
}
