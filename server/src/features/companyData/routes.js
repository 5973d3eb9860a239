import { z } from '@hono/zod-openapi';
import { ARCHIVE_MIME_TYPE } from '@truckside/domain/companies';
import { defineRateLimit } from '../../db/rateLimit.js';
import { nameSchema, successSchema } from '../../http/schemas.js';
import { generateCompanyArchive } from './archive.js';
import { deleteCompany } from './deletion.js';

const consumeArchiveLimit = defineRateLimit({ name: 'company_archive', maxCount: 10, windowSeconds: 3_600 });

async function downloadArchive(context) {
  await consumeArchiveLimit(context, context.companyId);
  return new Response(ReadableStream.from(generateCompanyArchive(context)), {
    headers: {
      'Content-Type': ARCHIVE_MIME_TYPE,
      'Content-Disposition': 'attachment; filename="truckside.zip"',
      'Cache-Control': 'no-store',
    },
  });
}

export const companyDataRoutes = [
  {
    method: 'get',
    path: '/company/archive',
    operationId: 'downloadCompanyArchive',
    summary: "Streams a ZIP file of all the company's records and files",
    access: 'owner',
    responseType: ARCHIVE_MIME_TYPE,
    handle: downloadArchive,
  },
  {
    method: 'post',
    path: '/company/delete',
    operationId: 'deleteCompany',
    summary: "Permanently deletes the company's records and files, and ends its members' sessions",
    access: 'owner',
    body: z.object({ companyName: nameSchema.describe("The company's name, as a confirmation") }),
    response: successSchema,
    handle: (context, { body }) => deleteCompany(context, body.companyName),
  },
];
