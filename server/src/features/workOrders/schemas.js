import { z } from '@hono/zod-openapi';
import { MAX_HELPER_COUNT } from '@truckside/domain/limits';
import { WORK_ORDER_STATUSES } from '@truckside/domain/workOrders';
import {
  addressSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  pageQuerySchema,
  shortTextSchema,
} from '../../http/schemas.js';

const editableFieldsSchema = z.object({
  title: nameSchema,
  clientId: idSchema,
  address: addressSchema,
  start: instantSchema,
  end: instantSchema,
  leadId: idSchema,
  helperIds: z.array(idSchema).max(MAX_HELPER_COUNT),
  notes: longTextSchema,
});

export const workOrderSchema = editableFieldsSchema
  .extend({
    id: idSchema,
    companyId: idSchema,
    number: z.int(),
    requestId: idSchema.nullable(),
    status: z.enum(WORK_ORDER_STATUSES),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    closedAt: instantSchema.nullable().describe('When the work order was completed or cancelled'),
  })
  .openapi('WorkOrder');

export const createWorkOrderSchema = editableFieldsSchema.partial({ notes: true }).extend({
  id: idSchema.optional(),
  requestId: idSchema.nullish(),
  address: addressSchema.optional().describe("Defaults to the client's address"),
  helperIds: editableFieldsSchema.shape.helperIds.default([]),
});

export const updateWorkOrderSchema = editableFieldsSchema.partial();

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
