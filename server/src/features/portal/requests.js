import { getRequestStatusPath } from '@truckside/domain/portalLinks';
import { hasSameSearchTerms } from '@truckside/domain/search';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { findRecord, scopeToCompany } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { createClient } from '../clients/service.js';
import { clients } from '../clients/tables.js';
import { normalizePhoneField } from '../companies/phoneField.js';
import { executeMutationWithFiles } from '../media/files.js';
import { processFile } from '../media/processing.js';
import { requestEntity } from '../requests/entity.js';
import { attachRequestPhotos, hasStorageForPhotos } from '../requests/photos.js';
import { insertRequest } from '../requests/service.js';
import { requests } from '../requests/tables.js';
import { loadPortalBySlug, loadPortalByToken } from './companies.js';
import { consumePublicWriteLimit } from './rateLimits.js';
import { portalRequestSchema, submittedRequestSchema } from './schemas.js';

const MAX_REQUESTS_PER_PHONE = 5;
const PHONE_WINDOW_HOURS = 24;
const TYPED_FIELDS = ['name', 'phone', 'address', 'details'];

async function assertUnderPhoneLimit({ db, now }, phone) {
  // The limit spans companies, so the company lock alone does not serialize this check.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${phone}, 0))`);
  const windowStart = subHours(now, PHONE_WINDOW_HOURS);
  const recentRequests = await db
    .select({ createdAt: requests.createdAt })
    .from(requests)
    .where(
      and(eq(requests.phone, phone), ne(requests.source, 'admin'), gt(requests.createdAt, windowStart.toISOString())),
    )
    .orderBy(requests.createdAt);
  if (recentRequests.length < MAX_REQUESTS_PER_PHONE) return;

  const message = `phone has sent ${MAX_REQUESTS_PER_PHONE} requests in ${PHONE_WINDOW_HOURS} hours`;
  const retryAfterSeconds = differenceInSeconds(recentRequests[0].createdAt, windowStart, { roundingMethod: 'ceil' });
  throw new ApiError(429, 'request_limit_reached', message, { retryAfterSeconds });
}

/** `phone` is unverified, so an existing client is never changed. */
async function findOrCreateClient(context, { name, phone, address }) {
  const phoneMatches = await context.db
    .select({ id: clients.id, name: clients.name })
    .from(clients)
    .where(scopeToCompany(context, clients, eq(clients.phone, phone)))
    .orderBy(clients.createdAt);
  const nameMatch = phoneMatches.find((client) => hasSameSearchTerms(client.name, name));
  return nameMatch ?? phoneMatches[0] ?? createClient(context, { name, phone, address });
}

async function saveRequest(context, { id, ...fields }, storedFiles) {
  const previousRequest = id && (await findRecord(context, requestEntity, id));
  if (previousRequest && TYPED_FIELDS.every((field) => previousRequest[field] === fields[field]))
    return previousRequest;

  await assertUnderPhoneLimit(context, fields.phone);
  const hasStorage = await hasStorageForPhotos(context, storedFiles);
  const request = await insertRequest(context, {
    ...fields,
    // A form that is edited and sent again, as after a browser's Back button, is another request.
    id: previousRequest ? undefined : id,
    clientId: (await findOrCreateClient(context, fields)).id,
    unsavedPhotoCount: hasStorage ? 0 : storedFiles.length,
  });
  if (hasStorage) await attachRequestPhotos(context, request.id, storedFiles);
  return request;
}

export async function submitRequest(publicContext, { companySlug, ...fields }, uploadedFiles) {
  const { company, context } = await loadPortalBySlug(publicContext, companySlug);
  const phone = normalizePhoneField(fields.phone, company.country);
  await consumePublicWriteLimit(context);

  // Photos are decoded one at a time, which bounds the memory that a request uses.
  const processedFiles = [];
  for (const uploadedFile of uploadedFiles) processedFiles.push(await processFile(uploadedFile, 'photo'));
  const request = await executeMutationWithFiles(context, processedFiles, (mutationContext, storedFiles) =>
    saveRequest(mutationContext, { ...fields, phone }, storedFiles),
  );
  return submittedRequestSchema.parse(request);
}

export async function getPortalRequest(publicContext, statusToken) {
  const { company, record } = await loadPortalByToken(
    publicContext,
    requestEntity,
    eq(requests.statusToken, statusToken),
  );
  const statusUrl = publicContext.dependencies.publicUrl + getRequestStatusPath(statusToken);
  return portalRequestSchema.parse({ ...record, statusUrl, company });
}
