import { defineChildListRoute } from '../workOrders/childListRoute.js';
import { signatureEntity } from './entity.js';
import { createSignatureSchema, signatureSchema } from './schemas.js';
import { createSignature } from './service.js';

export const signatureRoutes = [
  defineChildListRoute({
    path: '/signatures',
    operationId: 'listSignatures',
    summary: "Lists a work order's signatures, oldest first; the last one counts",
    entity: signatureEntity,
    sortField: 'signedAt',
  }),
  {
    method: 'post',
    path: '/signatures',
    operationId: 'createSignature',
    summary: "Stores the client's signature; for the work order's lead or an admin",
    access: 'member',
    body: createSignatureSchema,
    status: 201,
    response: signatureSchema,
    mutate: (context, { body }) => createSignature(context, body),
  },
];
