import { z } from '@hono/zod-openapi';
import { HOURLY_LINE_TYPES } from '@truckside/domain/earnings';
import { dateSchema, idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';
import { deductionSchema } from '../payProfiles/schemas.js';

const decimalSchema = z.string().openapi({ example: '40.00' });
const statusSchema = z.enum(['issued', 'void']);

const earningLineSchema = z.union([
  z.object({ type: z.enum(HOURLY_LINE_TYPES), hours: decimalSchema, rate: decimalSchema, amount: decimalSchema }),
  z.object({ type: z.literal('adjustment'), adjustmentId: idSchema, reason: z.string(), amount: decimalSchema }),
]);

const paycheckEntrySchema = z.object({
  timeEntryId: idSchema,
  date: dateSchema,
  hourlyRate: decimalSchema,
  workedMilliseconds: z.int(),
  paidBreakMilliseconds: z.int(),
});

export const paycheckSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    sequenceNumber: z.int().describe("Position among the member's issued paychecks, from 1"),
    status: statusSchema.describe('A void paycheck counts toward no total'),
    periodStart: dateSchema,
    periodEnd: dateSchema,
    payDate: dateSchema,
    hours: decimalSchema.describe('Worked hours and paid breaks; regularHours + overtimeHours'),
    regularHours: decimalSchema,
    overtimeHours: decimalSchema,
    gross: decimalSchema,
    deductions: decimalSchema,
    net: decimalSchema,
    ytdGross: decimalSchema,
    ytdNet: decimalSchema,
    earningLines: z.array(earningLineSchema),
    deductionLines: z.array(deductionSchema.extend({ amount: decimalSchema })),
    entries: z.array(paycheckEntrySchema),
    issuedAt: instantSchema,
  })
  .openapi('Paycheck');

export const paycheckQuerySchema = pageQuerySchema.extend({
  memberId: idSchema.optional(),
  status: statusSchema.optional(),
});
