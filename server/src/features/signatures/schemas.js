import { z } from '@hono/zod-openapi';
import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_BOX, SIGNATURE_PATH_PATTERN } from '@truckside/domain/proofOfWork';
import { idSchema, instantSchema, nameSchema } from '../../http/schemas.js';

export const createSignatureSchema = z.object({
  id: idSchema.optional(),
  workOrderId: idSchema,
  signerName: nameSchema,
  path: z
    .string()
    .max(MAX_SIGNATURE_PATH_LENGTH, { abort: true })
    .regex(SIGNATURE_PATH_PATTERN, 'Expected M and L commands with integer coordinates')
    .describe(`An SVG path in a box of ${SIGNATURE_BOX.width} by ${SIGNATURE_BOX.height}`),
  signedAt: instantSchema,
});

export const signatureSchema = createSignatureSchema
  .extend({ id: idSchema, collectedBy: idSchema })
  .openapi('Signature');
