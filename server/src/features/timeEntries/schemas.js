import { z } from '@hono/zod-openapi';
import { TIME_ENTRY_FLAGS } from '@truckside/domain/clock';
import { idSchema, instantSchema, longTextSchema, pageQuerySchema } from '../../http/schemas.js';

export const locationSchema = z
  .object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracy: z.number().nullish().describe('Radius in meters'),
    mocked: z.boolean().optional(),
  })
  .nullable()
  .openapi('Location');

const breakSchema = z
  .object({ start: instantSchema, startLoc: locationSchema, end: instantSchema.nullable(), endLoc: locationSchema })
  .openapi('Break');

const correctionSchema = z.object({
  correctedAt: instantSchema,
  correctedBy: idSchema,
  reason: z.string(),
  previous: z.object({ clockIn: instantSchema, clockOut: instantSchema.nullable(), breaks: z.array(breakSchema) }),
});

export const timeEntrySchema = z
  .object({
    id: idSchema,
    workOrderId: idSchema,
    memberId: idSchema,
    clockIn: instantSchema,
    clockInLoc: locationSchema,
    clockOut: instantSchema.nullable(),
    clockOutLoc: locationSchema,
    breaks: z.array(breakSchema),
    note: z.string(),
    photoIds: z.array(idSchema),
    flags: z.array(z.enum(TIME_ENTRY_FLAGS)),
    corrections: z.array(correctionSchema),
    workedHours: z.string().nullable().describe('Decimal hours without breaks; null while the entry is open'),
  })
  .openapi('TimeEntry');

export const timeEntryQuerySchema = pageQuerySchema.extend({
  workOrderId: idSchema.optional(),
  memberId: idSchema.optional(),
});

export const closeTimeEntrySchema = z.object({ clockOut: instantSchema, reason: longTextSchema.min(1) });
