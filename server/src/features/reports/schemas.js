import { z } from '@hono/zod-openapi';
import { AGING_BUCKETS, isValidReportPeriod, MAX_REPORT_DAYS } from '@truckside/domain/reports';
import { createPageSchema, dateSchema, idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';
import { workOrderSchema } from '../workOrders/schemas.js';

const decimalSchema = z
  .string()
  .regex(/^-?\d+\.\d\d$/)
  .openapi({ example: '49.98' });

/** A query with the fields of `shape` and an inclusive range of dates in the company's time zone. */
export function createPeriodQuerySchema(shape) {
  return z.object({ firstDate: dateSchema, lastDate: dateSchema, ...shape }).refine(isValidReportPeriod, {
    path: ['lastDate'],
    message: `Expected a period of 1 to ${MAX_REPORT_DAYS} days from firstDate`,
  });
}

const revenueSchema = z.object({
  invoiced: decimalSchema,
  collected: decimalSchema,
  taxInvoiced: decimalSchema,
  taxCollected: decimalSchema,
});

export const revenueReportSchema = z
  .object({
    months: z.array(revenueSchema.extend({ month: z.string().openapi({ example: '2027-03' }) })),
    totals: revenueSchema,
  })
  .openapi('RevenueReport');

export const agingReportSchema = z
  .object({
    buckets: z.array(
      z.object({ name: z.enum(AGING_BUCKETS.map(({ name }) => name)), invoiceCount: z.int(), balance: decimalSchema }),
    ),
    total: decimalSchema,
  })
  .openapi('AgingReport');

export const hoursReportSchema = z
  .object({
    total: decimalSchema,
    byEntryType: z.record(z.string(), decimalSchema),
    byMember: z.array(z.object({ name: z.string(), hours: decimalSchema })),
  })
  .openapi('HoursReport');

export const jobCostSchema = z
  .object({
    id: idSchema.describe("The work order's id"),
    number: z.int(),
    title: z.string(),
    clientId: idSchema,
    start: instantSchema,
    revenue: decimalSchema.nullable().describe('Before tax; null until an invoice is issued'),
    laborHours: decimalSchema,
    laborCost: decimalSchema.describe('Excludes the overtime premium, which belongs to a workweek and not to a job'),
    margin: decimalSchema.nullable(),
    hasUnratedHours: z.boolean().describe('Whether laborCost omits a member who has no rate'),
  })
  .openapi('JobCost');

export const uninvoicedWorkOrderQuerySchema = pageQuerySchema.extend({ closedBefore: instantSchema });

export const uninvoicedWorkOrderPageSchema = createPageSchema(workOrderSchema).extend({ totalCount: z.int() });
