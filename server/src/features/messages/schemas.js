import { z } from '@hono/zod-openapi';
import { COMPANY_THREAD_ID, MAX_MESSAGE_PHOTO_COUNT } from '@truckside/domain/messages';
import { idSchema, instantSchema, longTextSchema, pageQuerySchema } from '../../http/schemas.js';

export const threadIdSchema = z
  .union([z.literal(COMPANY_THREAD_ID), idSchema])
  .describe(`"${COMPANY_THREAD_ID}" or the id of a work order`);

const sequenceSchema = z.int().min(0);

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: threadIdSchema,
    senderId: idSchema,
    text: z.string(),
    photoIds: z.array(idSchema).describe('The photos that have been uploaded'),
    pendingPhotoCount: z.int().describe('How many attached photos the sender has yet to upload'),
    sentAt: instantSchema.describe('When the sender wrote it'),
    createdAt: instantSchema.describe('When the server received it'),
    sequence: sequenceSchema.describe('Increases in the order that the server received the messages'),
  })
  .openapi('Message');

export const createMessageSchema = z
  .object({
    id: idSchema.optional().describe('Sending the same id again returns the stored message'),
    threadId: threadIdSchema,
    text: longTextSchema.default(''),
    photoIds: z
      .array(idSchema)
      .max(MAX_MESSAGE_PHOTO_COUNT)
      .default([])
      .describe('Ids of the photos that the sender uploads after the message'),
    sentAt: instantSchema.optional().describe('Defaults to the time of the request'),
  })
  .refine(({ text, photoIds }) => text !== '' || photoIds.length > 0, {
    path: ['text'],
    message: 'Expected text when photoIds is empty',
  });

export const messageQuerySchema = pageQuerySchema.extend({
  threadId: threadIdSchema,
  beforeSequence: z.coerce.number().int().min(0).optional(),
});

export const saveReadMarkerSchema = z.object({ threadId: threadIdSchema, lastReadSequence: sequenceSchema });
export const readMarkerSchema = saveReadMarkerSchema.extend({ id: idSchema }).openapi('ReadMarker');
