import { defineWorkOrderChildEntity } from '../workOrders/entity.js';
import { signatureSchema } from './schemas.js';
import { signatures } from './tables.js';

export const signatureEntity = defineWorkOrderChildEntity({
  name: 'signatures',
  table: signatures,
  schema: signatureSchema,
});
