import { z } from '@hono/zod-openapi';
import { MAX_MONEY_DIGITS } from '@truckside/domain/limits';
import { idSchema, instantSchema, nameSchema, pageQuerySchema } from '../../http/schemas.js';

const signedAmountSchema = z
  .string()
  .regex(new RegExp(`^-?\\d{1,${MAX_MONEY_DIGITS}}(\\.\\d{1,2})?$`), 'Expected a decimal string with at most 2 places')
  .refine((amount) => Number(amount) !== 0, 'Expected a non-zero amount');

export const payAdjustmentSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    amount: signedAmountSchema.describe('Added to gross; negative to recover an overpayment'),
    reason: nameSchema,
    paycheckId: idSchema.nullable().describe('The paycheck that paid it; null until then'),
    createdAt: instantSchema,
  })
  .openapi('PayAdjustment');

export const createPayAdjustmentSchema = payAdjustmentSchema
  .omit({ paycheckId: true, createdAt: true })
  .partial({ id: true });

export const payAdjustmentQuerySchema = pageQuerySchema.extend({ memberId: idSchema.optional() });
