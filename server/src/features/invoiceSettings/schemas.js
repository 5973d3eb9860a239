import { z } from '@hono/zod-openapi';
import {
  MAX_DOCUMENT_NUMBER,
  MAX_PAYMENT_LINK_LENGTH,
  MAX_TAX_PERCENT_PLACES,
  MAX_TERMS_DAYS,
  PAYMENT_LINK_PATTERN,
} from '@truckside/domain/financialDocs';
import { createTextSchema, idSchema, longTextSchema } from '../../http/schemas.js';

const MAX_TAX_RATE_PLACES = MAX_TAX_PERCENT_PLACES + 2;

export const taxRateSchema = z
  .string()
  .regex(
    new RegExp(`^(0(\\.\\d{1,${MAX_TAX_RATE_PLACES}})?|1)$`),
    `Expected a fraction from 0 to 1 with at most ${MAX_TAX_RATE_PLACES} places`,
  )
  .openapi({ example: '0.0825' });

export const termsDaysSchema = z.int().min(0).max(MAX_TERMS_DAYS).describe('Days from the issue date to the due date');

const nextNumberSchema = z.int().min(1);

export const invoiceSettingsSchema = z
  .object({
    id: idSchema,
    nextEstimateNumber: nextNumberSchema,
    nextInvoiceNumber: nextNumberSchema,
    taxRate: taxRateSchema,
    termsDays: termsDaysSchema,
    paymentInstructions: longTextSchema,
    paymentLink: createTextSchema(MAX_PAYMENT_LINK_LENGTH)
      .regex(PAYMENT_LINK_PATTERN, 'Expected an https URL')
      .nullable(),
  })
  .openapi('InvoiceSettings');

export const updateInvoiceSettingsSchema = invoiceSettingsSchema
  .omit({ id: true })
  .extend({
    nextEstimateNumber: nextNumberSchema.max(MAX_DOCUMENT_NUMBER),
    nextInvoiceNumber: nextNumberSchema.max(MAX_DOCUMENT_NUMBER),
  })
  .partial();
