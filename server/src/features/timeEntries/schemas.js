import { z } from '@hono/zod-openapi';
import { TIME_ENTRY_FLAGS, TIME_ENTRY_TYPES } from '@truckside/domain/clock';
import { MAX_BREAK_COUNT } from '@truckside/domain/timeEntries';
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

export const entryTypeSchema = z.enum(TIME_ENTRY_TYPES);

const breakSchema = z
  .object({ start: instantSchema, startLoc: locationSchema, end: instantSchema.nullable(), endLoc: locationSchema })
  .openapi('Break');

const correctionSchema = z.object({
  correctedAt: instantSchema,
  correctedBy: idSchema,
  reason: z.string().describe('Empty when a review was accepted unchanged'),
  previous: z
    .object({
      entryType: entryTypeSchema,
      workOrderId: idSchema.nullable(),
      clockIn: instantSchema,
      clockOut: instantSchema.nullable(),
      breaks: z.array(breakSchema),
    })
    .nullable()
    .describe('Null when this change created the entry'),
});

export const timeEntrySchema = z
  .object({
    id: idSchema,
    entryType: entryTypeSchema,
    workOrderId: idSchema.nullable().describe('Null when entryType is "shop"'),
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
    paycheckId: idSchema.nullable().describe('The paycheck that paid and locked the entry'),
    workedHours: z.string().nullable().describe('Decimal hours without breaks; null while the entry is open'),
  })
  .openapi('TimeEntry');

export const timeEntryQuerySchema = pageQuerySchema.extend({
  workOrderId: idSchema.optional(),
  memberId: idSchema.optional(),
  clockInFrom: instantSchema.optional(),
  clockInBefore: instantSchema.optional(),
});

export const removeTimeEntrySchema = z.object({ reason: longTextSchema.min(1) });

export const correctTimeEntrySchema = removeTimeEntrySchema.extend({
  entryType: entryTypeSchema.optional(),
  workOrderId: idSchema.nullish(),
  clockIn: instantSchema.optional(),
  clockOut: instantSchema.optional().describe('Also ends an open break'),
  breaks: z
    .array(z.object({ start: instantSchema, end: instantSchema.nullable() }))
    .max(MAX_BREAK_COUNT)
    .optional(),
});

export const createTimeEntrySchema = correctTimeEntrySchema.extend({
  id: idSchema.optional(),
  memberId: idSchema,
  entryType: entryTypeSchema.default('job'),
  clockIn: instantSchema,
  clockOut: instantSchema,
});
