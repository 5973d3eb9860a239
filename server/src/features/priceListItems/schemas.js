import { z } from '@hono/zod-openapi';
import { MAX_PRICE_DESCRIPTION_LENGTH } from '@truckside/domain/financialDocs';
import { createTextSchema, idSchema, moneySchema, nameSchema } from '../../http/schemas.js';

const editableFieldsSchema = z.object({
  name: nameSchema,
  description: createTextSchema(MAX_PRICE_DESCRIPTION_LENGTH),
  unitPrice: moneySchema,
  taxable: z.boolean(),
});

export const priceListItemSchema = editableFieldsSchema.extend({ id: idSchema }).openapi('PriceListItem');
export const updatePriceListItemSchema = editableFieldsSchema.partial();
export const createPriceListItemSchema = editableFieldsSchema
  .partial({ description: true, taxable: true })
  .extend({ id: idSchema.optional() });
