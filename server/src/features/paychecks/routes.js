import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { getRecord } from '../../db/records.js';
import { createPdfResponse } from '../../http/pdfResponse.js';
import { createPageSchema, idParamsSchema, pdfQuerySchema } from '../../http/schemas.js';
import { paycheckEntity } from './entity.js';
import { renderPayStubPdf } from './pdf.js';
import { paycheckQuerySchema, paycheckSchema } from './schemas.js';
import { listPaychecks, voidPaycheck } from './service.js';

export const paycheckRoutes = [
  {
    method: 'get',
    path: '/paychecks',
    operationId: 'listPaychecks',
    summary: 'Lists paychecks, latest pay date first; an employee gets only their own',
    access: 'member',
    query: paycheckQuerySchema,
    response: createPageSchema(paycheckSchema),
    handle: (context, { query }) => listPaychecks(context, query),
  },
  {
    method: 'get',
    path: '/paychecks/{id}',
    operationId: 'getPaycheck',
    summary: 'Returns a paycheck',
    access: 'member',
    params: idParamsSchema,
    response: paycheckSchema,
    handle: (context, { params }) => getRecord(context, paycheckEntity, params.id),
  },
  {
    method: 'get',
    path: '/paychecks/{id}/pdf',
    operationId: 'downloadPayStubPdf',
    summary: "Returns a paycheck's pay stub as a PDF",
    access: 'member',
    params: idParamsSchema,
    query: pdfQuerySchema,
    responseType: PDF_MIME_TYPE,
    handle: async (context, { params, query }) =>
      createPdfResponse(await renderPayStubPdf(context, params.id, query.language)),
  },
  {
    method: 'post',
    path: '/paychecks/{id}/void',
    operationId: 'voidPaycheck',
    summary: "Voids a member's latest paycheck and unlocks its time entries",
    access: 'admin',
    params: idParamsSchema,
    response: paycheckSchema,
    mutate: (context, { params }) => voidPaycheck(context, params.id),
  },
];
