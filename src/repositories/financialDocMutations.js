import { calculateBalanceDue, getFieldsAfterEdit } from '@truckside/domain/financialDocs';
import { calculateTotals } from '@truckside/domain/money';
import { joinDetails } from '@utils/text';
import { getFinancialDocName } from './financialDocs';
import { defineRecordMutations } from './recordMutations';

const ENTITY_NAME = 'financialDocs';

const NEW_DRAFT_FIELDS = {
  number: null,
  status: 'draft',
  issueDate: null,
  dueDate: null,
  payments: [],
  workOrderIds: [],
};

const { types, createRecord, updateRecord, deleteRecord } = defineRecordMutations({
  entityName: ENTITY_NAME,
  path: '/financial-docs',
  getLabel: (financialDoc) => joinDetails(getFinancialDocName(financialDoc), financialDoc.title),
});

export { createRecord as createFinancialDoc, deleteRecord as deleteFinancialDoc };

/** Returns the edited document. The server refuses the edit if its status or revisionId is no longer `financialDoc`'s. */
export async function updateFinancialDoc(workspace, financialDoc, changes) {
  const revision = { ...changes, revisionId: workspace.services.createId() };
  const preconditions = { expectedStatus: financialDoc.status, expectedRevisionId: financialDoc.revisionId };
  await updateRecord(workspace, financialDoc, { ...revision, ...preconditions });
  return { ...financialDoc, ...revision };
}

/** Accepts `estimate` too, unless it has another revisionId when the server gets the mutation. */
export function addEstimateWorkOrder(workspace, estimate, { workOrderId, isPerVisit }) {
  return workspace.enqueueMutation({
    type: 'financialDocs.addWorkOrder',
    recordId: estimate.id,
    payload: { workOrderId, isPerVisit, acceptedRevisionId: estimate.revisionId },
    label: getFinancialDocName(estimate),
  });
}

export function confirmDelivery(workspace, financialDoc) {
  return workspace.enqueueMutation({
    type: 'financialDocs.confirmDelivery',
    recordId: financialDoc.id,
    label: getFinancialDocName(financialDoc),
  });
}

function listContent({ title, address, lines = [], notes }) {
  return [
    title,
    address,
    ...lines.map(({ desc, qty, unitPrice }) => joinDetails(desc, `${qty} × ${unitPrice}`)),
    notes,
  ];
}

function addTotals(financialDoc) {
  const totalledDoc = { ...financialDoc, ...calculateTotals(financialDoc) };
  return { ...totalledDoc, balanceDue: calculateBalanceDue(totalledDoc) };
}

function applyWorkOrderLink(draft, { recordId, payload: { workOrderId, isPerVisit, acceptedRevisionId } }) {
  const estimate = draft.getRecord(ENTITY_NAME, recordId);
  if (!estimate) return;
  const isAccepted = !acceptedRevisionId || estimate.revisionId === acceptedRevisionId;
  const addLink = ({ workOrderIds }) => ({ workOrderIds: [...new Set([...workOrderIds, workOrderId])] });
  const setVisitEstimate = (id) => draft.patchRecord('workOrders', id, { visitEstimateId: recordId, price: null });

  draft.patchRecord(ENTITY_NAME, recordId, { status: isAccepted ? 'accepted' : estimate.status, ...addLink(estimate) });
  if (estimate.isPerVisit) {
    setVisitEstimate(workOrderId);
    return;
  }
  const invoice = draft.getRecord(ENTITY_NAME, estimate.invoiceId);
  if (invoice) draft.patchRecord(ENTITY_NAME, invoice.id, addLink(invoice));
  if (isPerVisit) {
    draft.patchRecord(ENTITY_NAME, recordId, { isPerVisit });
    addLink(estimate).workOrderIds.forEach(setVisitEstimate);
  }
}

export const financialDocMutationTypes = {
  'financialDocs.create': {
    ...types['financialDocs.create'],
    listContent,
    apply(draft, { recordId, payload, createdAt }) {
      const financialDoc = { ...NEW_DRAFT_FIELDS, ...payload, id: recordId, revisionId: recordId, createdAt };
      draft.insertRecord(ENTITY_NAME, addTotals(financialDoc));
      draft.patchRecord(ENTITY_NAME, payload.estimateId, { status: 'accepted', invoiceId: recordId });
    },
  },
  'financialDocs.update': {
    ...types['financialDocs.update'],
    listContent,
    apply(draft, { recordId, payload: { expectedStatus, expectedRevisionId, ...changes } }) {
      const financialDoc = draft.getRecord(ENTITY_NAME, recordId);
      if (financialDoc?.status !== expectedStatus || financialDoc.revisionId !== expectedRevisionId) return;
      draft.putRecord(ENTITY_NAME, addTotals({ ...financialDoc, ...changes, ...getFieldsAfterEdit(financialDoc) }));
    },
  },
  'financialDocs.delete': {
    ...types['financialDocs.delete'],
    apply(draft, { recordId }) {
      const estimate = draft.getRecord(ENTITY_NAME, draft.getRecord(ENTITY_NAME, recordId)?.estimateId);
      if (estimate?.invoiceId === recordId) draft.putRecord(ENTITY_NAME, { ...estimate, invoiceId: null });
      draft.removeRecord(ENTITY_NAME, recordId);
    },
  },
  'financialDocs.addWorkOrder': {
    titleKey: 'financialDocs:mutations.addWorkOrder',
    buildRequest: ({ recordId, payload }) => ({
      method: 'POST',
      url: `/financial-docs/${recordId}/work-orders`,
      data: payload,
    }),
    apply: applyWorkOrderLink,
  },
  'financialDocs.confirmDelivery': {
    titleKey: 'financialDocs:mutations.confirmDelivery',
    buildRequest: ({ recordId }) => ({ method: 'POST', url: `/financial-docs/${recordId}/confirm-delivery` }),
    apply: (draft, { recordId }) => draft.patchRecord(ENTITY_NAME, recordId, { isDeliveryPending: false }),
  },
};
