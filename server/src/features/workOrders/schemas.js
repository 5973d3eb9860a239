import { z } from '@hono/zod-openapi';
import { MAX_HELPER_COUNT } from '@truckside/domain/limits';
import { WORK_ORDER_STATUSES } from '@truckside/domain/workOrders';
import {
  addressSchema,
  dateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  moneySchema,
  nameSchema,
  pageQuerySchema,
  shortTextSchema,
} from '../../http/schemas.js';

const MAX_DISPATCH_COUNT = 2_000;

export const editableWorkOrderFieldsSchema = z.object({
  title: nameSchema,
  clientId: idSchema,
  address: addressSchema,
  start: instantSchema,
  end: instantSchema,
  leadId: idSchema,
  helperIds: z.array(idSchema).max(MAX_HELPER_COUNT),
  notes: longTextSchema,
  price: moneySchema.nullish().describe('The agreed price before tax; omitted for employees'),
  taxable: z.boolean().describe('Whether the invoice line for the job is taxed'),
  billable: z.boolean().describe('False for work that needs no invoice, such as warranty or prepaid work'),
});

export const workOrderSchema = editableWorkOrderFieldsSchema
  .extend({
    id: idSchema,
    companyId: idSchema,
    number: z.int(),
    requestId: idSchema.nullable(),
    seriesId: idSchema.nullable(),
    visitEstimateId: idSchema
      .nullable()
      .describe('With no price, the visit is billed from this estimate, if its client has accepted it'),
    occurrenceDate: dateSchema.nullable().describe("The date of the series' rule that this visit stands for"),
    status: z.enum(WORK_ORDER_STATUSES),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    closedAt: instantSchema.nullable().describe('When the work order was completed or cancelled'),
  })
  .openapi('WorkOrder');

export const createWorkOrderSchema = editableWorkOrderFieldsSchema
  .partial({ notes: true, taxable: true, billable: true })
  .extend({
    id: idSchema.optional(),
    requestId: idSchema.nullish(),
    address: addressSchema.optional().describe("Defaults to the client's address"),
    helperIds: editableWorkOrderFieldsSchema.shape.helperIds.default([]),
  });

export const updateWorkOrderSchema = editableWorkOrderFieldsSchema.partial();

/** Reports one issue for the list. One for each id of each edit would block the event loop for seconds. */
function checkHelperIds(helperIds, parseContext) {
  if (!z.validate(editableWorkOrderFieldsSchema.shape.helperIds, helperIds)) {
    parseContext.addIssue(`Expected an array of at most ${MAX_HELPER_COUNT} UUIDs`);
  }
  return helperIds;
}

export const dispatchEditSchema = updateWorkOrderSchema.pick({ start: true, end: true, leadId: true }).extend({
  helperIds: z.preprocess(checkHelperIds, editableWorkOrderFieldsSchema.shape.helperIds).optional(),
  id: idSchema,
});

export const dispatchSchema = z.object({ items: z.array(dispatchEditSchema).min(1).max(MAX_DISPATCH_COUNT) });
export const dispatchResultSchema = z.object({ updatedIds: z.array(idSchema) });

export const workOrderQuerySchema = pageQuerySchema.extend({
  status: z.enum(WORK_ORDER_STATUSES).optional(),
  clientId: idSchema.optional(),
  memberId: idSchema.optional().describe('The lead or a helper'),
  query: shortTextSchema.optional().describe('Searches the number, title, address and client'),
});

export const workOrderNoteSchema = z
  .object({ id: idSchema, workOrderId: idSchema, authorId: idSchema, text: z.string(), writtenAt: instantSchema })
  .openapi('WorkOrderNote');

export const createWorkOrderNoteSchema = z.object({
  id: idSchema.optional(),
  text: longTextSchema.min(1),
  writtenAt: instantSchema.optional().describe('Defaults to the time of the request'),
});
