import { z } from '@hono/zod-openapi';
import {
  DEDUCTION_TYPES,
  MAX_DEDUCTION_COUNT,
  MAX_DEDUCTION_PERCENT_PLACES,
  MAX_RATE_COUNT,
} from '@truckside/domain/payProfiles';
import { dateSchema, idSchema, moneySchema, nameSchema } from '../../http/schemas.js';

const percentSchema = z
  .string()
  .regex(new RegExp(`^\\d{1,3}(\\.\\d{1,${MAX_DEDUCTION_PERCENT_PLACES}})?$`))
  .refine((text) => Number(text) <= 100);

export const deductionSchema = z.object({
  name: nameSchema,
  type: z.enum(DEDUCTION_TYPES),
  value: z.string().describe('A percentage of gross, such as "6.2", or a fixed amount'),
});

function hasValidValue({ type, value }) {
  return (type === 'percent' ? percentSchema : moneySchema).safeParse(value).success;
}

const validDeductionSchema = deductionSchema.refine(hasValidValue, {
  path: ['value'],
  message: 'Expected 0 to 100 when type is "percent", and an amount with at most 2 places when type is "fixed"',
});

const ratesSchema = z
  .array(z.object({ effectiveFrom: dateSchema, hourlyRate: moneySchema }))
  .max(MAX_RATE_COUNT)
  .refine(
    (rates) => new Set(rates.map((rate) => rate.effectiveFrom)).size === rates.length,
    'Expected a different effectiveFrom for each rate',
  );

const openingBalanceSchema = z
  .object({ year: z.int().min(1000).max(9999), gross: moneySchema, net: moneySchema })
  .refine(({ gross, net }) => Number(net) <= Number(gross), { path: ['net'], message: 'Expected at most gross' });

export const payProfileSchema = z
  .object({
    id: idSchema.describe("The member's id"),
    rates: ratesSchema.describe('Returned in order of effectiveFrom; the first also covers earlier dates'),
    deductions: z.array(validDeductionSchema).max(MAX_DEDUCTION_COUNT),
    openingBalance: openingBalanceSchema.nullable().describe('Pay issued in that year outside Truckside'),
  })
  .openapi('PayProfile');

export const updatePayProfileSchema = payProfileSchema.omit({ id: true }).partial();
