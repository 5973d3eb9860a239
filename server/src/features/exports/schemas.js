import { z } from '@hono/zod-openapi';
import { EXPORT_TYPES } from '@truckside/domain/reports';
import { pdfQuerySchema } from '../../http/pdfResponse.js';
import { nameSchema } from '../../http/schemas.js';
import { createPeriodQuerySchema } from '../reports/schemas.js';

export const exportParamsSchema = z.object({ exportType: z.enum(EXPORT_TYPES) });

export const exportQuerySchema = createPeriodQuerySchema({
  language: pdfQuerySchema.shape.language,
  accountCode: nameSchema.optional().describe('Required for xero'),
  taxType: nameSchema.optional().describe('Required for xero: the tax rate name of taxed lines'),
  exemptTaxType: nameSchema.optional().describe('For xero: the tax rate name of untaxed lines; taxType by default'),
});

export const exportSchema = z
  .object({
    files: z.array(z.object({ name: z.string(), rowCount: z.int(), base64: z.base64().describe('UTF-8 CSV') })),
  })
  .openapi('Export');
