import { EXPORT_TYPES } from '@truckside/domain/reports';
import { buildLine } from '../../financialDocFixtures.js';
import { ADMINS, CREW_AND_ADMINS, HELPER, MEMBERS, OWNER } from '../callers.js';

const PERIOD = { firstDate: '2027-02-01', lastDate: '2027-03-31' };
const lines = [buildLine('80.00')];

function buildFinancialDocCases({
  client,
  officeRequest,
  draftInvoice,
  sentInvoice,
  sentEstimate,
  scheduledWorkOrder,
  doneWorkOrder,
  billedWorkOrder,
}) {
  const workOrderIds = [doneWorkOrder.id];
  return {
    listFinancialDocs: { callers: ADMINS, query: { clientId: client.id, workOrderId: billedWorkOrder.id } },
    createFinancialDoc: {
      callers: ADMINS,
      body: {
        type: 'invoice',
        clientId: client.id,
        requestId: officeRequest.id,
        estimateId: sentEstimate.id,
        workOrderIds,
        lines,
      },
    },
    getFinancialDoc: { callers: ADMINS, params: sentInvoice },
    updateFinancialDoc: { callers: ADMINS, params: draftInvoice, body: { clientId: client.id, lines } },
    deleteFinancialDoc: { callers: ADMINS, params: draftInvoice },
    downloadFinancialDocPdf: { callers: ADMINS, params: sentInvoice },
    sendFinancialDoc: { callers: ADMINS, params: draftInvoice },
    acceptEstimate: { callers: ADMINS, params: sentEstimate },
    declineEstimate: { callers: ADMINS, params: sentEstimate },
    addEstimateWorkOrder: { callers: ADMINS, params: sentEstimate, body: { workOrderId: scheduledWorkOrder.id } },
    convertEstimate: { callers: ADMINS, params: sentEstimate },
    recordPayment: { callers: ADMINS, params: sentInvoice, body: { amount: '5.00' } },
    reversePayment: { callers: ADMINS, params: { id: sentInvoice.id, paymentId: sentInvoice.payments[0].id } },
    markInvoicePaid: { callers: ADMINS, params: sentInvoice },
    confirmDelivery: { callers: ADMINS, params: sentInvoice },
    voidInvoice: { callers: ADMINS, params: sentInvoice },
    previewInvoiceBatch: { callers: ADMINS, query: PERIOD },
    createInvoiceBatch: {
      callers: ADMINS,
      body: { workOrderIds, expectedTotal: doneWorkOrder.price },
      refusalCodes: ['invoice_batch_changed'],
    },
    getInvoiceSettings: { callers: ADMINS },
    updateInvoiceSettings: { callers: ADMINS, body: { termsDays: 15 } },
    getRevenueReport: { callers: ADMINS, query: PERIOD },
    getAgingReport: { callers: ADMINS },
    listUninvoicedWorkOrders: { callers: ADMINS, query: { closedBefore: '2027-04-01T00:00:00Z' } },
    getHoursReport: { callers: ADMINS, query: PERIOD },
    listJobCosts: { callers: ADMINS, query: PERIOD },
    downloadExport: EXPORT_TYPES.map((exportType) => ({
      callers: ADMINS,
      params: { exportType },
      query: { ...PERIOD, accountCode: '200', taxType: 'Tax on Sales' },
    })),
  };
}

function buildRequestCases({ client, request, hiddenReview }) {
  return {
    listRequests: { callers: ADMINS },
    createRequest: { callers: ADMINS, body: { clientId: client.id, details: 'Trim the hedge' } },
    getRequest: { callers: ADMINS, params: request },
    updateRequest: { callers: ADMINS, params: request, body: { clientId: client.id, details: 'Trim the hedge' } },
    deleteRequest: { callers: ADMINS, params: request },
    openRequest: { callers: ADMINS, params: request },
    declineRequest: { callers: ADMINS, params: request },
    reopenRequest: { callers: ADMINS, params: request },
    listReviews: { callers: ADMINS },
    updateReview: { callers: ADMINS, params: hiddenReview, body: { hidden: false } },
  };
}

function buildListCases({ client, unusedClient, priceListItem }) {
  return {
    listClients: { callers: CREW_AND_ADMINS },
    createClient: { callers: ADMINS, body: { name: 'Alder Cafe' } },
    getClient: { callers: CREW_AND_ADMINS, params: client },
    updateClient: { callers: ADMINS, params: client, body: { name: 'Alder Cafe' } },
    deleteClient: { callers: ADMINS, params: unusedClient },
    importClients: { callers: ADMINS, body: { file: Buffer.from('Name,Phone\nAlder Cafe,503-555-0142\n') } },
    listPriceListItems: { callers: ADMINS },
    createPriceListItem: { callers: ADMINS, body: { name: 'Mulch', unitPrice: '6.50' } },
    getPriceListItem: { callers: ADMINS, params: priceListItem },
    updatePriceListItem: { callers: ADMINS, params: priceListItem, body: { unitPrice: '6.50' } },
    deletePriceListItem: { callers: ADMINS, params: priceListItem },
    importPriceListItems: { callers: ADMINS, body: { file: Buffer.from('Name,Price\nMulch,6.50\n') } },
  };
}

function buildDocumentCases({
  privateDocument,
  sharedDocument,
  client,
  request,
  workOrder,
  helperAiDraft,
  ownerAiDraft,
  draftInvoice,
}) {
  return {
    listDocuments: { callers: MEMBERS },
    createDocument: { callers: ADMINS, body: { name: 'Insurance' } },
    getDocument: [
      { callers: ADMINS, params: privateDocument },
      { callers: MEMBERS, params: sharedDocument },
    ],
    updateDocument: { callers: ADMINS, params: sharedDocument, body: { sharedWithCrew: false } },
    deleteDocument: { callers: ADMINS, params: sharedDocument },
    createAiDraft: [
      { callers: CREW_AND_ADMINS, body: { docType: 'report', workOrderId: workOrder.id, period: PERIOD } },
      { callers: MEMBERS, body: { docType: 'report', period: PERIOD } },
      { callers: CREW_AND_ADMINS, body: { docType: 'report', clientId: client.id } },
      { callers: ADMINS, body: { docType: 'office_note', requestId: request.id } },
      { callers: ADMINS, body: { docType: 'invoice', workOrderId: workOrder.id } },
    ],
    listAiDrafts: { callers: [...OWNER, ...HELPER] },
    getAiDraft: { callers: HELPER, params: helperAiDraft },
    updateAiDraft: [
      { callers: HELPER, params: helperAiDraft, body: { title: 'Gate' } },
      { callers: OWNER, params: ownerAiDraft, body: { financialDocId: draftInvoice.id } },
    ],
    deleteAiDraft: { callers: HELPER, params: helperAiDraft },
    saveAiDraftAsDocument: { callers: OWNER, params: ownerAiDraft },
  };
}

export function buildOfficeCases(seed) {
  return {
    ...buildFinancialDocCases(seed),
    ...buildRequestCases(seed),
    ...buildListCases(seed),
    ...buildDocumentCases(seed),
  };
}
