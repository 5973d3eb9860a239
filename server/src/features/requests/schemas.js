import { z } from '@hono/zod-openapi';
import { PORTAL_REQUEST_SOURCES, REQUEST_STATUSES } from '@truckside/domain/requests';
import {
  addressSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  pageQuerySchema,
  phoneInputSchema,
  shortTextSchema,
} from '../../http/schemas.js';

export const requestSchema = z
  .object({
    id: idSchema,
    companyId: idSchema,
    clientId: idSchema,
    name: nameSchema.describe("As typed, so it can differ from the client's"),
    phone: phoneInputSchema.nullable(),
    address: addressSchema,
    details: longTextSchema.min(1),
    photoIds: z.array(idSchema),
    status: z.enum(REQUEST_STATUSES),
    source: z.enum([...PORTAL_REQUEST_SOURCES, 'admin']),
    statusToken: z.string().describe('Opens the status page, /r/{statusToken}'),
    unsavedPhotoCount: z.int().describe('Photos that were sent when no storage was available'),
    createdAt: instantSchema,
    closedAt: instantSchema.nullable().describe('When the request was completed or declined'),
  })
  .openapi('Request');

export const createRequestSchema = requestSchema.pick({ clientId: true, details: true }).extend({
  id: idSchema.optional(),
  address: addressSchema.optional().describe("Defaults to the client's address"),
});

export const updateRequestSchema = requestSchema.pick({ clientId: true, address: true, details: true }).partial();
export const declineRequestQuerySchema = z.object({ deletePhotos: z.stringbool().default(false) });

export const requestQuerySchema = pageQuerySchema.extend({
  status: z.enum(REQUEST_STATUSES).optional(),
  query: shortTextSchema.optional().describe('Searches the name, phone, address and details'),
});
