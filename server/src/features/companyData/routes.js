import { z } from '@hono/zod-openapi';
import { ARCHIVE_MIME_TYPE } from '@truckside/domain/companies';
import { defineRateLimit } from '../../db/rateLimit.js';
import { nameSchema, successSchema } from '../../http/schemas.js';
import { generateCompanyArchive } from './archive.js';
import { deleteCompany } from './deletion.js';

const consumeArchiveLimit = defineRateLimit({ name: 'company_archive', maxCount: 10, windowSeconds: 3_600 });

/** The status is already sent when a chunk fails, so only a broken connection tells the client of the failure. */
async function* streamArchive(context, honoContext) {
  try {
    yield* generateCompanyArchive(context);
  } catch (error) {
    context.dependencies.logger.error({ error }, 'Archive download failed');
    honoContext.env.outgoing.destroy();
  }
}

async function downloadArchive(context, { honoContext }) {
  await consumeArchiveLimit(context, context.companyId);
  return new Response(ReadableStream.from(streamArchive(context, honoContext)), {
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
