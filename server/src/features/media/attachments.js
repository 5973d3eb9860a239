// These functions run inside a mutation, whose company lock keeps storageUsedBytes exact. They check no permission.
import { randomUUID } from 'node:crypto';
import { sumBy } from '@truckside/domain/collections';
import { and, eq, inArray } from 'drizzle-orm';
import { buildNewRow, insertRecord, scopeToCompany, softDeleteRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { getCompany, updateCompanyRow } from '../companies/service.js';
import { runFileCleanup, scheduleFileCleanup } from './cleanup.js';
import { mediaEntity } from './entity.js';
import { isMediaOfOwner } from './ownerColumns.js';
import { mediaOwnerTypes } from './ownerTypes.js';
import { media } from './tables.js';

async function changeStorageUsage(context, deltaBytes) {
  const { storageUsedBytes, storageQuotaBytes } = await getCompany(context);
  if (deltaBytes > 0 && storageUsedBytes + deltaBytes > storageQuotaBytes) {
    const message = `storageUsedBytes ${storageUsedBytes} plus ${deltaBytes} exceeds storageQuotaBytes ${storageQuotaBytes}`;
    throw new ApiError(413, 'storage_quota_exceeded', message);
  }
  await updateCompanyRow(context, { storageUsedBytes: storageUsedBytes + deltaBytes });
}

/**
 * Makes `storedFile` a media record of its owner. Throws `storage_quota_exceeded` or `too_many_files`.
 *
 * @param {import('./files.js').StoredFile} storedFile
 * @param {{ ownerType: string, ownerId: string, id?: string, phase?: string, addedAt?: string }} fields
 */
export async function attachFile(context, storedFile, fields) {
  const { ownerType, ownerId } = fields;
  const { maxFileCount, defaultPhase, stampOwner } = mediaOwnerTypes[ownerType];
  if ((await context.db.$count(media, scopeToCompany(context, media, isMediaOfOwner(fields)))) >= maxFileCount) {
    throw new ApiError(409, 'too_many_files', `${ownerType} ${ownerId} already has ${maxFileCount} files`);
  }
  await changeStorageUsage(context, storedFile.sizeBytes);
  const mediaRecord = await insertRecord(context, mediaEntity, {
    ...fields,
    ...storedFile,
    phase: defaultPhase ? (fields.phase ?? defaultPhase) : null,
    addedAt: fields.addedAt ?? context.now.toISOString(),
    uploadedBy: context.member?.id ?? 'client',
  });
  await stampOwner(context, ownerId);
  return mediaRecord;
}

/**
 * Records the deletion of a file that was never uploaded, so that its owner stops counting it as pending and a late
 * upload of its `id` is refused. No stored file has the row's `key`.
 *
 * @param {{ id: string, ownerType: string, ownerId: string }} fields
 */
export async function insertMediaTombstone(context, fields) {
  const deletedAt = context.now.toISOString();
  const fileFields = { key: randomUUID(), mime: '', sizeBytes: 0, uploadedBy: context.member.id, addedAt: deletedAt };
  const row = buildNewRow(context, { ...fields, ...fileFields, deletedAt });
  await context.db.insert(media).values(row).onConflictDoNothing();
  await mediaOwnerTypes[fields.ownerType].stampOwner(context, fields.ownerId);
}

/** Deletes the media that satisfy `condition`, frees their quota, and returns their count. */
async function deleteMediaWhere(context, condition) {
  const rows = await softDeleteRows(context, media, condition).returning();
  if (rows.length === 0) return 0;
  await changeStorageUsage(context, -sumBy(rows, (row) => row.sizeBytes));
  const keys = rows.map((row) => row.key);
  await scheduleFileCleanup(context, keys);
  context.runAfterCommit(() => runFileCleanup(context.dependencies, keys));
  return rows.length;
}

/**
 * Deletes the media of `owner` that satisfy `condition`, or all of them.
 *
 * @param {{ ownerType: string, ownerId: string }} owner
 */
export async function deleteOwnerMedia(context, owner, condition) {
  const deletedCount = await deleteMediaWhere(context, and(isMediaOfOwner(owner), condition));
  if (deletedCount > 0) await mediaOwnerTypes[owner.ownerType].stampOwner(context, owner.ownerId);
}

/** For owners that the same mutation deletes, so it does not stamp them. */
export async function deleteMediaOfOwners(context, ownerType, ownerIds) {
  await deleteMediaWhere(context, and(eq(media.ownerType, ownerType), inArray(media.ownerId, ownerIds)));
}
