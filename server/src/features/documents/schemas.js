import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema, nameSchema, pageQuerySchema, shortTextSchema } from '../../http/schemas.js';

const editableFieldsSchema = z.object({
  name: nameSchema,
  folder: shortTextSchema.describe('Empty for the top level'),
  sharedWithCrew: z.boolean(),
});

export const documentSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    companyId: idSchema,
    createdAt: instantSchema,
    mediaId: idSchema.nullable().describe('Null, like the following fields, until the file is uploaded'),
    mediaKey: z.string().nullable(),
    sizeBytes: z.int().nullable(),
    mime: z.string().nullable(),
  })
  .openapi('Document');

export const updateDocumentSchema = editableFieldsSchema.partial();
export const createDocumentSchema = updateDocumentSchema.extend({ id: idSchema.optional(), name: nameSchema });
export const documentQuerySchema = pageQuerySchema.extend({ folder: shortTextSchema.optional() });
