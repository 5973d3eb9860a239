import { z } from '@hono/zod-openapi';
import { MAX_CHECKLIST_ITEM_COUNT } from '@truckside/domain/proofOfWork';
import { idSchema, instantSchema, nameSchema } from '../../http/schemas.js';

const createItemListSchema = (itemSchema) => z.array(itemSchema).min(1).max(MAX_CHECKLIST_ITEM_COUNT);

export const checklistItemSchema = z
  .object({
    id: idSchema,
    workOrderId: idSchema,
    text: z.string(),
    position: z.int(),
    checkedAt: instantSchema.nullable(),
    checkedBy: idSchema.nullable(),
  })
  .openapi('ChecklistItem');

export const addChecklistItemsSchema = z.object({
  workOrderId: idSchema,
  items: createItemListSchema(z.object({ id: idSchema.optional(), text: nameSchema })),
});
export const addedChecklistItemsSchema = z.object({ items: z.array(checklistItemSchema) });
export const updateChecklistItemSchema = z.object({ checkedAt: instantSchema.nullable() });

const templateFieldsSchema = z.object({ name: nameSchema, itemTexts: createItemListSchema(nameSchema) });

export const checklistTemplateSchema = templateFieldsSchema.extend({ id: idSchema }).openapi('ChecklistTemplate');
export const createChecklistTemplateSchema = templateFieldsSchema.extend({ id: idSchema.optional() });
export const updateChecklistTemplateSchema = templateFieldsSchema.partial();
