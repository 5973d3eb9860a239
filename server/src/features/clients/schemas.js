import { z } from '@hono/zod-openapi';
import { MAX_ADDRESS_COUNT } from '@truckside/domain/limits';
import {
  addressSchema,
  emailSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  pageQuerySchema,
  phoneInputSchema,
  shortTextSchema,
} from '../../http/schemas.js';

const editableFieldsSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema.nullable(),
  email: emailSchema.nullable(),
  address: addressSchema,
  additionalAddresses: z.array(addressSchema.min(1)).max(MAX_ADDRESS_COUNT),
  notes: longTextSchema,
});

export const clientSchema = editableFieldsSchema.extend({ id: idSchema, companyId: idSchema }).openapi('Client');
export const updateClientSchema = editableFieldsSchema.partial();
export const createClientSchema = updateClientSchema.extend({ id: idSchema.optional(), name: nameSchema });
export const clientQuerySchema = pageQuerySchema.extend({ query: shortTextSchema.optional() });
