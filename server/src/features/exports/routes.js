import { CSV_MIME_TYPE, FILE_COUNT_HEADER } from '@truckside/domain/reports';
import { create as createContentDisposition } from 'content-disposition';
import { exportParamsSchema, exportQuerySchema } from './schemas.js';
import { buildExportFile } from './service.js';

function createCsvResponse({ name, csv, fileCount }) {
  return new Response(csv, {
    headers: {
      'Content-Type': `${CSV_MIME_TYPE}; charset=utf-8`,
      'Content-Disposition': createContentDisposition(name),
      'Cache-Control': 'no-store',
      [FILE_COUNT_HEADER]: String(fileCount),
    },
  });
}

export const exportRoutes = [
  {
    method: 'get',
    path: '/exports/{exportType}',
    operationId: 'downloadExport',
    summary: "Returns a period's records as a CSV file",
    access: 'admin',
    params: exportParamsSchema,
    query: exportQuerySchema,
    responseType: CSV_MIME_TYPE,
    handle: async (context, { params, query }) =>
      createCsvResponse(await buildExportFile(context, params.exportType, query)),
  },
];
