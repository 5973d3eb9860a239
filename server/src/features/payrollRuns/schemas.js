import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, instantSchema, shortTextSchema } from '../../http/schemas.js';
import { paycheckSchema } from '../paychecks/schemas.js';

export const createPayrollRunSchema = z
  .object({
    periodStart: dateSchema,
    periodEnd: dateSchema,
    payDate: dateSchema,
    expectedChecksum: shortTextSchema.optional().describe("A preview's checksum; refuses a run that differs from it"),
  })
  .refine(({ periodStart, periodEnd }) => periodEnd >= periodStart, {
    path: ['periodEnd'],
    message: 'Expected a date on or after periodStart',
  });

export const payrollRunSchema = z
  .object({
    paychecks: z
      .array(paycheckSchema.partial({ id: true, status: true, issuedAt: true }))
      .describe('In a preview they have no id, status or issuedAt'),
    checksum: z.string(),
    openTimeEntries: z
      .array(z.object({ id: idSchema, memberId: idSchema, clockIn: instantSchema }))
      .describe('A run is refused until these are closed'),
    timeEntryReviews: z
      .array(z.object({ id: idSchema, memberId: idSchema, startedAt: instantSchema }))
      .describe('Hours still to review, up to periodEnd'),
    unratedMemberIds: z.array(idSchema).describe('Members whose hours stay unpaid because they have no rate'),
    earliestExcludedDate: dateSchema
      .nullable()
      .describe('The first unpaid day before periodStart that no run has covered'),
  })
  .openapi('PayrollRun');
