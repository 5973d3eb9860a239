import { z } from '@hono/zod-openapi';
import { MAX_CHECKLIST_ITEM_COUNT } from '@truckside/domain/proofOfWork';
import { REPEAT_RULES } from '@truckside/domain/recurrence';
import { dateSchema, idSchema, nameSchema } from '../../http/schemas.js';
import { wallClockTimeFields } from '../calendarEvents/schemas.js';
import { dispatchEditSchema, editableWorkOrderFieldsSchema, workOrderSchema } from '../workOrders/schemas.js';

const MAX_BULK_SERIES_COUNT = 2_000;

const repeatFields = {
  repeat: z.enum(REPEAT_RULES).exclude(['none']),
  repeatUntil: dateSchema.nullable().describe('The last date on which a visit may start'),
};

export const workOrderSeriesSchema = editableWorkOrderFieldsSchema
  .extend({
    ...repeatFields,
    ...wallClockTimeFields,
    id: idSchema,
    visitEstimateId: workOrderSchema.shape.visitEstimateId,
    checklistTexts: z.array(nameSchema).max(MAX_CHECKLIST_ITEM_COUNT),
    pauses: z
      .array(z.object({ pausedFrom: dateSchema, resumesOn: dateSchema.nullable() }))
      .describe('In order. No visits are created from pausedFrom until the day before resumesOn'),
  })
  .openapi('WorkOrderSeries');

export const createSeriesSchema = z.object({
  ...repeatFields,
  id: idSchema.optional(),
  workOrderId: idSchema.describe('Becomes the first visit, and the template of the later ones'),
  repeatUntil: repeatFields.repeatUntil.default(null),
  billable: z.boolean().optional().describe("Applies to the later visits; defaults to the first visit's value"),
});

export const updateSeriesSchema = editableWorkOrderFieldsSchema
  .extend(repeatFields)
  .partial()
  .extend({
    fromDate: dateSchema.describe('The occurrenceDate of the first visit to change, which gets start and end'),
  });

export const seriesTransitionSchema = z.object({ fromDate: dateSchema });

export const bulkTransitionSchema = seriesTransitionSchema.extend({
  operation: z.enum(['pause', 'resume']),
  seriesIds: z.array(idSchema).min(1).max(MAX_BULK_SERIES_COUNT),
});

const crewEditSchema = dispatchEditSchema
  .pick({ id: true, leadId: true, helperIds: true })
  .required()
  .extend({ fromDate: dateSchema.describe('The occurrenceDate of the first visit that gets the crew') });

export const bulkReassignmentSchema = z.object({ items: z.array(crewEditSchema).min(1).max(MAX_BULK_SERIES_COUNT) });

export const seriesChecklistSchema = seriesTransitionSchema.extend({
  checklistTexts: workOrderSeriesSchema.shape.checklistTexts,
});
