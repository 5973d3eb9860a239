import {
  createInvoiceBatchSchema,
  invoiceBatchPreviewSchema,
  invoiceBatchQuerySchema,
  invoiceBatchSchema,
} from './schemas.js';
import { createInvoiceBatch, previewInvoiceBatch } from './service.js';

export const invoiceBatchRoutes = [
  {
    method: 'get',
    path: '/invoice-batches/preview',
    operationId: 'previewInvoiceBatch',
    summary: "Returns the invoices that would bill a period's done, uninvoiced work orders",
    access: 'admin',
    query: invoiceBatchQuerySchema,
    response: invoiceBatchPreviewSchema,
    handle: (context, { query }) => previewInvoiceBatch(context, query),
  },
  {
    method: 'post',
    path: '/invoice-batches',
    operationId: 'createInvoiceBatch',
    summary: 'Bills the work orders on one draft invoice per client and per-visit estimate; all of them or none',
    access: 'admin',
    body: createInvoiceBatchSchema,
    status: 201,
    response: invoiceBatchSchema,
    mutate: (context, { body }) => createInvoiceBatch(context, body),
  },
];
