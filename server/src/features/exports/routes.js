import { exportParamsSchema, exportQuerySchema, exportSchema } from './schemas.js';
import { buildExport } from './service.js';

export const exportRoutes = [
  {
    method: 'get',
    path: '/exports/{exportType}',
    operationId: 'getExport',
    summary: "Returns a period's records as CSV, in several files when the target limits the size of one",
    access: 'admin',
    params: exportParamsSchema,
    query: exportQuerySchema,
    response: exportSchema,
    handle: (context, { params, query }) => buildExport(context, params.exportType, query),
  },
];
