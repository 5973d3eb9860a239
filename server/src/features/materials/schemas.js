import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';
import { lineSchema } from '../financialDocs/schemas.js';

export const updateMaterialSchema = z.object({ qty: lineSchema.shape.qty });
export const createMaterialSchema = updateMaterialSchema.extend({
  id: idSchema.optional(),
  workOrderId: idSchema,
  priceListItemId: idSchema,
});
export const materialSchema = createMaterialSchema.extend({ id: idSchema, name: z.string() }).openapi('Material');
export const materialOptionSchema = z.object({ id: idSchema, name: z.string() }).openapi('MaterialOption');
