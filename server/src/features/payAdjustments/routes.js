import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { createPayAdjustmentSchema, payAdjustmentQuerySchema, payAdjustmentSchema } from './schemas.js';
import { createPayAdjustment, deletePayAdjustment, listPayAdjustments } from './service.js';

export const payAdjustmentRoutes = [
  {
    method: 'get',
    path: '/pay-adjustments',
    operationId: 'listPayAdjustments',
    summary: 'Lists pay adjustments, newest first; an employee gets only their own',
    access: 'member',
    query: payAdjustmentQuerySchema,
    response: createPageSchema(payAdjustmentSchema),
    handle: (context, { query }) => listPayAdjustments(context, query),
  },
  {
    method: 'post',
    path: '/pay-adjustments',
    operationId: 'createPayAdjustment',
    summary: "Adds a line with a reason to the member's next paycheck",
    access: 'admin',
    body: createPayAdjustmentSchema,
    response: payAdjustmentSchema,
    status: 201,
    mutate: (context, { body }) => createPayAdjustment(context, body),
  },
  {
    method: 'delete',
    path: '/pay-adjustments/{id}',
    operationId: 'deletePayAdjustment',
    summary: 'Deletes an adjustment that is on no paycheck',
    access: 'admin',
    params: idParamsSchema,
    response: deletedRecordSchema,
    mutate: (context, { params }) => deletePayAdjustment(context, params.id),
  },
];
