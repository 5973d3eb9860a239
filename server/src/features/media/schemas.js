import { z } from '@hono/zod-openapi';
import { PHOTO_PHASES } from '@truckside/domain/media';
import { idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';
import { mediaOwnerTypes } from './ownerTypes.js';

const ownerFields = { ownerType: z.enum(Object.keys(mediaOwnerTypes)), ownerId: idSchema };
const phaseSchema = z.enum(PHOTO_PHASES);

export const mediaSchema = z
  .object({
    id: idSchema,
    ...ownerFields,
    phase: phaseSchema.nullable(),
    key: z.string(),
    mime: z.string(),
    sizeBytes: z.int().describe('The size as stored, which is what counts against the quota'),
    width: z.int().nullable(),
    height: z.int().nullable(),
    uploadedBy: z.string().describe('A member id, or "client"'),
    addedAt: instantSchema,
  })
  .openapi('Media');

export const uploadMediaSchema = z.object({
  id: idSchema.optional().describe('Repeating an upload with the same id returns the first result'),
  ...ownerFields,
  phase: phaseSchema.optional().describe('For a work order; "before" by default'),
  addedAt: instantSchema.optional().describe('Defaults to the time of the request'),
});

export const moveMediaSchema = z.object({ phase: phaseSchema });

export const deleteMediaQuerySchema = z.object({
  messageId: idSchema.optional().describe("Lets a message's sender delete one of its photos before the upload"),
});

export const mediaQuerySchema = pageQuerySchema.extend(ownerFields);
export const mediaFileQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
