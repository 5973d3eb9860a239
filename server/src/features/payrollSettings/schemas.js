import { z } from '@hono/zod-openapi';
import { PAYROLL_SETTING_RANGES } from '@truckside/domain/payrollSettings';
import { idSchema } from '../../http/schemas.js';

function createRangeSchema({ min, max }) {
  const message = `Expected a decimal string from ${min} to ${max} with at most 2 places`;
  return z
    .string()
    .regex(/^\d{1,3}(\.\d{1,2})?$/, message)
    .refine((text) => Number(text) >= min && Number(text) <= max, message);
}

export const payrollSettingsSchema = z
  .object({
    id: idSchema,
    overtimeEnabled: z.boolean(),
    overtimeThresholdHours: createRangeSchema(PAYROLL_SETTING_RANGES.overtimeThresholdHours),
    overtimeMultiplier: createRangeSchema(PAYROLL_SETTING_RANGES.overtimeMultiplier),
    paidBreaksEnabled: z.boolean(),
    paidBreakMaxMinutes: createRangeSchema(PAYROLL_SETTING_RANGES.paidBreakMaxMinutes),
  })
  .openapi('PayrollSettings');

export const updatePayrollSettingsSchema = payrollSettingsSchema.omit({ id: true }).partial();
