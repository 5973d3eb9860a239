import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { getRecord } from '../../db/records.js';
import { createPdfResponse } from '../../http/pdfResponse.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema, pdfQuerySchema } from '../../http/schemas.js';
import { financialDocEntity } from './entity.js';
import { addEstimateWorkOrder, recordOfficeAnswer } from './estimates.js';
import { markInvoicePaid, recordPayment, reversePayment, voidInvoice } from './invoices.js';
import { renderFinancialDocPdf } from './pdf.js';
import {
  createFinancialDocSchema,
  createPaymentSchema,
  expectedRevisionSchema,
  financialDocQuerySchema,
  financialDocSchema,
  markPaidQuerySchema,
  paymentParamsSchema,
  sendQuerySchema,
  sentFinancialDocSchema,
  updateFinancialDocSchema,
  workOrderLinkSchema,
} from './schemas.js';
import { confirmDelivery, sendFinancialDoc } from './sending.js';
import {
  convertEstimate,
  createFinancialDoc,
  deleteFinancialDoc,
  listFinancialDocs,
  updateFinancialDoc,
} from './service.js';

/** Defines an admin's route on one document, which by default returns that document. */
function defineDocumentRoute(method, subpath, route) {
  const path = `/financial-docs/{id}${subpath}`;
  return { method, path, access: 'admin', params: idParamsSchema, response: financialDocSchema, ...route };
}

export const financialDocRoutes = [
  {
    method: 'get',
    path: '/financial-docs',
    operationId: 'listFinancialDocs',
    summary: 'Lists estimates and invoices, newest first',
    access: 'admin',
    query: financialDocQuerySchema,
    response: createPageSchema(financialDocSchema),
    handle: (context, { query }) => listFinancialDocs(context, query),
  },
  {
    method: 'post',
    path: '/financial-docs',
    operationId: 'createFinancialDoc',
    summary: 'Creates a draft estimate or invoice',
    access: 'admin',
    body: createFinancialDocSchema,
    status: 201,
    response: financialDocSchema,
    mutate: (context, { body }) => createFinancialDoc(context, body),
  },
  defineDocumentRoute('get', '', {
    operationId: 'getFinancialDoc',
    summary: 'Returns an estimate or invoice',
    handle: (context, { params }) => getRecord(context, financialDocEntity, params.id),
  }),
  defineDocumentRoute('patch', '', {
    operationId: 'updateFinancialDoc',
    summary: 'Changes the given fields; an answered estimate then needs a new answer',
    body: updateFinancialDocSchema,
    mutate: (context, { params, body }) => updateFinancialDoc(context, params.id, body),
  }),
  defineDocumentRoute('delete', '', {
    operationId: 'deleteFinancialDoc',
    summary: 'Deletes an estimate, or an invoice that has no payment',
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteFinancialDoc(context, params.id),
  }),
  defineDocumentRoute('get', '/pdf', {
    operationId: 'downloadFinancialDocPdf',
    summary: 'Returns an estimate or invoice as a PDF',
    query: pdfQuerySchema,
    responseType: PDF_MIME_TYPE,
    handle: async (context, { params, query }) =>
      createPdfResponse(await renderFinancialDocPdf(context, params.id, query.language)),
  }),
  defineDocumentRoute('post', '/send', {
    operationId: 'sendFinancialDoc',
    summary: "Fixes the dates and makes the client's link live; a repeat returns the same link",
    query: sendQuerySchema,
    response: sentFinancialDocSchema,
    mutate: (context, { params, query }) => sendFinancialDoc(context, params.id, query),
  }),
  defineDocumentRoute('post', '/confirm-delivery', {
    operationId: 'confirmDelivery',
    summary: 'Records that the client was given the link or the PDF',
    mutate: (context, { params }) => confirmDelivery(context, params.id),
  }),
  defineDocumentRoute('post', '/accept', {
    operationId: 'acceptEstimate',
    summary: 'Records that the client accepted an estimate',
    query: expectedRevisionSchema,
    mutate: (context, { params, query }) => recordOfficeAnswer(context, params.id, 'accepted', query),
  }),
  defineDocumentRoute('post', '/decline', {
    operationId: 'declineEstimate',
    summary: 'Records that the client declined an estimate',
    query: expectedRevisionSchema,
    mutate: (context, { params, query }) => recordOfficeAnswer(context, params.id, 'declined', query),
  }),
  defineDocumentRoute('post', '/work-orders', {
    operationId: 'addEstimateWorkOrder',
    summary: 'Records that a work order carries out an estimate',
    body: workOrderLinkSchema,
    mutate: (context, { params, body }) => addEstimateWorkOrder(context, params.id, body),
  }),
  defineDocumentRoute('post', '/convert', {
    operationId: 'convertEstimate',
    summary: 'Creates the one invoice of an estimate, and returns the invoice',
    status: 201,
    mutate: (context, { params }) => convertEstimate(context, params.id),
  }),
  defineDocumentRoute('post', '/payments', {
    operationId: 'recordPayment',
    summary: 'Records a payment of an invoice',
    body: createPaymentSchema,
    status: 201,
    mutate: (context, { params, body }) => recordPayment(context, params.id, body),
  }),
  defineDocumentRoute('delete', '/payments/{paymentId}', {
    operationId: 'reversePayment',
    summary: 'Reverses a payment',
    params: paymentParamsSchema,
    mutate: (context, { params }) => reversePayment(context, params.id, params.paymentId),
  }),
  defineDocumentRoute('post', '/mark-paid', {
    operationId: 'markInvoicePaid',
    summary: 'Records a payment of the remaining balance, dated today',
    query: markPaidQuerySchema,
    mutate: (context, { params, query }) => markInvoicePaid(context, params.id, query),
  }),
  defineDocumentRoute('post', '/void', {
    operationId: 'voidInvoice',
    summary: 'Voids an invoice, so that its work orders and estimate can be billed again',
    mutate: (context, { params }) => voidInvoice(context, params.id),
  }),
];
