import { idParamsSchema } from '../../http/schemas.js';
import { payProfileSchema, updatePayProfileSchema } from './schemas.js';
import { getPayProfile, updatePayProfile } from './service.js';

export const payProfileRoutes = [
  {
    method: 'get',
    path: '/pay-profiles/{id}',
    operationId: 'getPayProfile',
    summary: 'Returns the rates, deductions and opening balance of the member with this id',
    access: 'admin',
    params: idParamsSchema,
    response: payProfileSchema,
    handle: (context, { params }) => getPayProfile(context, params.id),
  },
  {
    method: 'patch',
    path: '/pay-profiles/{id}',
    operationId: 'updatePayProfile',
    summary: "Replaces the given fields; a new opening balance updates the year to date of the member's paychecks",
    access: 'admin',
    params: idParamsSchema,
    body: updatePayProfileSchema,
    response: payProfileSchema,
    mutate: (context, { params, body }) => updatePayProfile(context, params.id, body),
  },
];
