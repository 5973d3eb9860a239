import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { createPdfResponse } from '../../http/pdfResponse.js';
import { idParamsSchema, pdfQuerySchema } from '../../http/schemas.js';
import { renderJobReportPdf } from './pdf.js';

export const jobReportRoutes = [
  {
    method: 'get',
    path: '/work-orders/{id}/report',
    operationId: 'downloadJobReport',
    summary: "Returns a work order's checklist, materials, photos and signature as a PDF, with no prices",
    access: 'member',
    params: idParamsSchema,
    query: pdfQuerySchema,
    responseType: PDF_MIME_TYPE,
    handle: async (context, { params, query }) =>
      createPdfResponse(await renderJobReportPdf(context, params.id, query.language)),
  },
];
