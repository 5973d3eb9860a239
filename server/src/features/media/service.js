import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { findRecord, getRecord, updateRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { messageEntity } from '../messages/entity.js';
import { messages } from '../messages/tables.js';
import { restoreRemovedVisit, restoreVisitOfChildRow } from '../workOrderSeries/visits.js';
import { attachFile, deleteOwnerMedia, insertMediaTombstone } from './attachments.js';
import { getThumbnailKey } from './cleanup.js';
import { mediaEntity } from './entity.js';
import { executeMutationWithFiles } from './files.js';
import { mediaOwnerTypes } from './ownerTypes.js';
import { processFile } from './processing.js';
import { media } from './tables.js';

export const listMedia = defineListQuery({
  entity: mediaEntity,
  sortField: 'addedAt',
  filters: {
    ownerType: (ownerType) => eq(media.ownerType, ownerType),
    ownerId: (ownerId) => eq(media.ownerId, ownerId),
  },
});

async function attachUpload(context, storedFile, fields) {
  const { id, ownerType, ownerId } = fields;
  const { getOwner, canAdd, replacesPrevious } = mediaOwnerTypes[ownerType];
  const previousAttempt = id && (await findRecord(context, mediaEntity, id));
  if (previousAttempt?.ownerId === ownerId) return previousAttempt;

  if (ownerType === 'workOrder') await restoreRemovedVisit(context, ownerId);
  if (ownerType === 'message') await restoreVisitOfChildRow(context, messages, ownerId);
  if (!canAdd(context.member, await getOwner(context, ownerId))) {
    throw new ApiError(403, 'forbidden', `memberId ${context.member.id} may not add files to ${ownerType} ${ownerId}`);
  }
  if (replacesPrevious) await deleteOwnerMedia(context, fields);
  return attachFile(context, storedFile, fields);
}

export async function uploadMedia(context, fields, uploadedFile) {
  const processedFile = await processFile(uploadedFile, mediaOwnerTypes[fields.ownerType].fileKind);
  return executeMutationWithFiles(context, [processedFile], (mutationContext, [storedFile]) =>
    attachUpload(mutationContext, storedFile, fields),
  );
}

export async function moveMedia(context, mediaId, phase) {
  const { ownerType } = await getRecord(context, mediaEntity, mediaId);
  if (!mediaOwnerTypes[ownerType].defaultPhase) {
    throw createValidationError({ phase: `mediaId ${mediaId} has ownerType "${ownerType}", which has no phases` });
  }
  return updateRecord(context, mediaEntity, mediaId, { phase });
}

async function isOwnPendingPhoto(context, mediaId, messageId) {
  const message = await findRecord(context, messageEntity, messageId);
  if (message?.senderId !== context.member.id || message.pendingPhotoCount === 0) return false;
  return !(await findRecord(context, mediaEntity, mediaId));
}

/** With `messageId`, that message's sender can also delete one of its photos before the upload. */
export async function deleteMedia(context, mediaId, messageId) {
  if (messageId && (await isOwnPendingPhoto(context, mediaId, messageId))) {
    await insertMediaTombstone(context, { id: mediaId, ownerType: 'message', ownerId: messageId });
    return { id: mediaId, deleted: true };
  }
  const mediaRecord = await getRecord(context, mediaEntity, mediaId);
  if (!mediaOwnerTypes[mediaRecord.ownerType].canDelete(context.member, mediaRecord)) {
    throw new ApiError(403, 'forbidden', `memberId ${context.member.id} may not delete mediaId ${mediaId}`);
  }
  await deleteOwnerMedia(context, mediaRecord, eq(media.id, mediaId));
  return { id: mediaId, deleted: true };
}

/**
 * Opens a file that the context's member may see.
 *
 * @param {'full' | 'thumbnail'} size
 * @returns {Promise<{ stream: import('node:stream').Readable, mime: string, sizeBytes: number }>}
 */
export async function openMediaFile(context, mediaId, size) {
  const { key, mime } = await getRecord(context, mediaEntity, mediaId);
  const isThumbnail = size === 'thumbnail';
  const file = await context.dependencies.mediaStorage.openFile(isThumbnail ? getThumbnailKey(key) : key);
  if (!file) throw new ApiError(404, 'not_found', `mediaId ${mediaId} has no stored file of size "${size}"`);
  return { ...file, mime: isThumbnail ? 'image/jpeg' : mime };
}
