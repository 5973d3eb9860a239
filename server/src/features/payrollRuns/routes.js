import { executeMutation } from '../../db/executeMutation.js';
import { dryRunQuerySchema } from '../../http/schemas.js';
import { previewPayrollRun } from './preview.js';
import { createPayrollRunSchema, payrollRunSchema } from './schemas.js';
import { createPayrollRun } from './service.js';

export const payrollRunRoutes = [
  {
    method: 'post',
    path: '/payroll-runs',
    operationId: 'createPayrollRun',
    summary: "Issues paychecks for a period's unpaid entries, late entries and adjustments; dryRun previews them",
    access: 'admin',
    query: dryRunQuerySchema,
    body: createPayrollRunSchema,
    response: payrollRunSchema,
    handle: (context, { query, body: { expectedChecksum, ...period } }) =>
      query.dryRun === 'true'
        ? previewPayrollRun(context, period)
        : executeMutation(context, (mutationContext) => createPayrollRun(mutationContext, period, expectedChecksum)),
  },
];
