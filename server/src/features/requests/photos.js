import { sumBy } from '@truckside/domain/collections';
import { eq, sum } from 'drizzle-orm';
import { restampRows, scopeToCompany } from '../../db/records.js';
import { getCompany } from '../companies/service.js';
import { attachFile, deleteOwnerMedia } from '../media/attachments.js';
import { isMediaOfOwner, isMediaOfOwnerRow } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';
import { requests } from './tables.js';

// Portal uploads are unauthenticated, so requests with status "new" may use only this fraction of the storage quota.
const MAX_UNOPENED_QUOTA_FRACTION = 1 / 5;

async function getUnopenedPhotoBytes(context) {
  const [{ totalBytes }] = await context.db
    .select({ totalBytes: sum(media.sizeBytes) })
    .from(requests)
    .innerJoin(media, isMediaOfOwnerRow('request', requests))
    .where(scopeToCompany(context, requests, eq(requests.status, 'new')));
  return Number(totalBytes);
}

export async function hasStorageForPhotos(context, storedFiles) {
  if (storedFiles.length === 0) return true;
  const addedBytes = sumBy(storedFiles, (file) => file.sizeBytes);
  const { storageUsedBytes, storageQuotaBytes } = await getCompany(context);
  return (
    storageUsedBytes + addedBytes <= storageQuotaBytes &&
    (await getUnopenedPhotoBytes(context)) + addedBytes <= storageQuotaBytes * MAX_UNOPENED_QUOTA_FRACTION
  );
}

export async function attachRequestPhotos(context, requestId, storedFiles) {
  for (const storedFile of storedFiles)
    await attachFile(context, storedFile, { ownerType: 'request', ownerId: requestId });
}

export function deleteRequestPhotos(context, requestId) {
  return deleteOwnerMedia(context, { ownerType: 'request', ownerId: requestId });
}

/** Makes the next pull send the photos to phones that lack them: a new work order's crew, or all after a reopening. */
export function restampRequestPhotos(context, requestId) {
  return restampRows(context, media, isMediaOfOwner({ ownerType: 'request', ownerId: requestId }));
}
