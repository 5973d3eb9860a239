import { z } from '@hono/zod-openapi';
import { CLOCK_ACTION_TYPES } from '@truckside/domain/clock';
import { idSchema, instantSchema, pageQuerySchema } from '../../http/schemas.js';
import { correctTimeEntrySchema, entryTypeSchema, locationSchema } from '../timeEntries/schemas.js';

const statusSchema = z.enum(['open', 'accepted', 'dismissed']);

const rejectedActionSchema = z.object({
  type: z.enum(CLOCK_ACTION_TYPES),
  occurredAt: instantSchema,
  location: locationSchema,
  note: z.string().nullable(),
  isClockSkewed: z.boolean(),
  isManualTime: z.boolean(),
  rejectionCode: z.string(),
});

export const timeEntryReviewSchema = z
  .object({
    id: idSchema,
    timeEntryId: idSchema.describe('Equal to id'),
    memberId: idSchema,
    workOrderId: idSchema.nullable(),
    entryType: entryTypeSchema,
    status: statusSchema.describe('Returns to "open" when another action is rejected'),
    startedAt: instantSchema.describe('The time of the first action'),
    actions: z.array(rejectedActionSchema).describe('In order of arrival'),
    resolvedActionCount: z.int().describe('How many leading actions were already accepted or dismissed'),
  })
  .openapi('TimeEntryReview');

export const timeEntryReviewQuerySchema = pageQuerySchema.extend({ status: statusSchema.default('open') });

export const resolveReviewQuerySchema = z.object({
  expectedActionCount: z.coerce.number().int().optional().describe('Refuses the request if more actions have arrived'),
});

export const acceptReviewSchema = correctTimeEntrySchema
  .partial()
  .refine(({ reason, ...changes }) => reason || Object.keys(changes).length === 0, {
    path: ['reason'],
    message: 'Required when any other field is given',
  });
