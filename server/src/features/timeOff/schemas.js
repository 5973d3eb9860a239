import { z } from '@hono/zod-openapi';
import { TIME_OFF_STATUSES } from '@truckside/domain/timeOff';
import { dateSchema, idSchema, longTextSchema, pageQuerySchema } from '../../http/schemas.js';

const editableFieldsSchema = z.object({
  start: dateSchema,
  end: dateSchema.describe('The last day off'),
  reason: longTextSchema.optional().describe('Sent only to the author and to admins'),
});

export const timeOffRequestSchema = editableFieldsSchema
  .extend({ id: idSchema, memberId: idSchema, status: z.enum(TIME_OFF_STATUSES) })
  .openapi('TimeOffRequest');

export const createTimeOffRequestSchema = editableFieldsSchema.extend({ id: idSchema.optional() });
export const updateTimeOffRequestSchema = editableFieldsSchema.partial();

export const timeOffQuerySchema = pageQuerySchema.extend({
  status: z.enum(TIME_OFF_STATUSES).optional(),
  memberId: idSchema.optional(),
  firstDate: dateSchema.optional().describe('Omits requests that end before this date'),
  lastDate: dateSchema.optional().describe('Omits requests that start after this date'),
});

export const decisionQuerySchema = z.object({
  expectedStart: dateSchema.optional().describe('The start that the admin saw; a different one is a 409'),
  expectedEnd: dateSchema.optional().describe('The end that the admin saw; a different one is a 409'),
});
