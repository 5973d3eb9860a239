import { z } from '@hono/zod-openapi';
import { OCCURRENCE_SCOPES } from '@truckside/domain/calendarEvents';
import { MAX_HELPER_COUNT } from '@truckside/domain/limits';
import { REPEAT_RULES } from '@truckside/domain/recurrence';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  pageQuerySchema,
} from '../../http/schemas.js';

const editableFieldsSchema = z.object({
  title: nameSchema,
  start: instantSchema.describe('The start of the first occurrence'),
  end: instantSchema,
  repeat: z.enum(REPEAT_RULES),
  repeatUntil: dateSchema.nullable().describe('The last date on which an occurrence may start'),
  memberIds: z
    .array(idSchema)
    .max(MAX_HELPER_COUNT + 1)
    .describe('Empty for the whole team. For a work order, its crew with the lead first'),
  notes: longTextSchema,
});

export const wallClockTimeFields = {
  startTime: z
    .string()
    .nullable()
    .describe('HH:mm of later occurrences; that of `start` unless daylight saving skips it'),
  endTime: z.string().nullable(),
};

export const calendarEventSchema = editableFieldsSchema
  .extend({
    ...wallClockTimeFields,
    id: idSchema,
    companyId: idSchema,
    dayOfMonth: z.int().nullable().describe('The day number of a monthly series; that of `start` when null'),
    excludedDates: z.array(z.iso.date()).describe('Occurrences that were deleted or became separate events'),
    workOrderId: idSchema.nullable().describe("Set on a work order's event, which is read-only and has the same id"),
  })
  .openapi('CalendarEvent');

export const createCalendarEventSchema = editableFieldsSchema
  .partial({ repeat: true, repeatUntil: true, memberIds: true, notes: true })
  .extend({ id: idSchema.optional() });

export const updateCalendarEventSchema = editableFieldsSchema.partial();

export const updateOccurrencesSchema = updateCalendarEventSchema.extend({
  id: idSchema.optional().describe('The id of the new event'),
});

export const occurrenceParamsSchema = idParamsSchema.extend({ date: dateSchema });

export const occurrenceQuerySchema = z.object({
  scope: z.enum(OCCURRENCE_SCOPES).default('single').describe('`following` includes all later occurrences'),
});

export const calendarEventQuerySchema = pageQuerySchema.extend({
  endsAfter: instantSchema.optional().describe('Omits events and series that were over before this instant'),
  startsBefore: instantSchema.optional(),
});
