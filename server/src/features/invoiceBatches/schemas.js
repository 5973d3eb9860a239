import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema, languageSchema } from '../../http/schemas.js';

const MAX_WORK_ORDER_COUNT = 20_000;

// A sum of invoices may have more digits than moneySchema allows.
const totalSchema = z.string().regex(/^\d{1,20}\.\d{2}$/, 'Expected a decimal string with 2 places');

export const invoiceBatchQuerySchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    message: 'Expected firstDate or later',
  });

export const invoiceBatchPreviewSchema = z
  .object({
    invoices: z.array(
      z.object({
        clientId: idSchema,
        visitEstimateId: idSchema.nullable().describe('The per-visit estimate that prices all of workOrderIds'),
        workOrderIds: z.array(idSchema),
        total: totalSchema,
      }),
    ),
    excludedWorkOrders: z.array(
      z.object({
        id: idSchema,
        clientId: idSchema,
        title: z.string(),
        start: instantSchema,
        reason: z.enum(['has_estimate', 'no_price']),
      }),
    ),
    earlierUnbilledDate: dateSchema.nullable().describe('The date of the oldest billable work before the period'),
  })
  .openapi('InvoiceBatchPreview');

export const createInvoiceBatchSchema = z.object({
  workOrderIds: z.array(idSchema).min(1).max(MAX_WORK_ORDER_COUNT),
  expectedTotal: totalSchema.describe('The batch is refused when its invoices add up to another amount'),
  language: languageSchema.describe('Of the dates in the lines'),
});

export const invoiceBatchSchema = z.object({ invoiceIds: z.array(idSchema) }).openapi('InvoiceBatch');
