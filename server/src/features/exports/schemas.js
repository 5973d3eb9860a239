import { z } from '@hono/zod-openapi';
import { EXPORT_TYPES, FILE_COUNT_HEADER } from '@truckside/domain/reports';
import { languageSchema, nameSchema } from '../../http/schemas.js';
import { createPeriodQuerySchema } from '../reports/schemas.js';

export const exportParamsSchema = z.object({ exportType: z.enum(EXPORT_TYPES) });

export const exportQuerySchema = createPeriodQuerySchema({
  language: languageSchema,
  fileNumber: z.coerce
    .number()
    .int()
    .min(1)
    .default(1)
    .describe(`For quickbooks, which may need several files. The ${FILE_COUNT_HEADER} response header has their count`),
  accountCode: nameSchema.optional().describe('Required for xero'),
  taxType: nameSchema.optional().describe('Required for xero: the tax rate name of taxed lines'),
  exemptTaxType: nameSchema.optional().describe('For xero: the tax rate name of untaxed lines; taxType by default'),
});
