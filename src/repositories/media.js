import { addFileExtension } from '@sync/mediaFiles';
import {
  DELETE_MEDIA_MUTATION_TYPE,
  getUploadedMedia,
  isUploadMutation,
  MOVE_MEDIA_MUTATION_TYPE,
  UPLOAD_MUTATION_TYPE,
} from '@sync/uploadEngine';
import { groupByKey, memoizeByReference, sortByKey } from '@utils/collections';

/**
 * @typedef {import('@services/api/apiClient').ApiSchemas['Media'] & { uploadFailure?: { code: string } }} Media
 * @typedef {import('@services/device/localFiles').LocalFile} LocalFile
 *
 * @typedef {object} MediaTarget
 * @property {Media['ownerType']} ownerType
 * @property {string} ownerId
 * @property {Media['phase']} [phase]
 * @property {string} [label] The owner's name in "Not sent".
 */

function removeMessagePhoto(draft, messageId, photoId) {
  const message = draft.getRecord('messages', messageId);
  if (!message) return;
  const changes = message.photoIds.includes(photoId)
    ? { photoIds: message.photoIds.filter((id) => id !== photoId) }
    : { pendingPhotoCount: Math.max(message.pendingPhotoCount - 1, 0) };
  draft.patchRecord('messages', messageId, changes);
}

/** The upload engine sends these, so they have no `buildRequest`. */
export const mediaMutationTypes = {
  [UPLOAD_MUTATION_TYPE]: {
    titleKey: 'media:mutations.upload',
    appliesWhenFailed: true,
    apply: (draft, mutation) =>
      draft.insertRecord('media', {
        ...getUploadedMedia(mutation),
        uploadedBy: draft.memberId,
        uploadFailure: mutation.failure,
      }),
  },
  [MOVE_MEDIA_MUTATION_TYPE]: {
    titleKey: 'media:mutations.move',
    apply: (draft, { recordId, payload }) => draft.patchRecord('media', recordId, payload),
  },
  [DELETE_MEDIA_MUTATION_TYPE]: {
    titleKey: 'media:mutations.delete',
    apply(draft, { recordId, payload }) {
      draft.removeRecord('media', recordId);
      removeMessagePhoto(draft, payload.messageId, recordId);
    },
  },
};

const groupMediaByOwnerId = memoizeByReference((mediaById) => groupByKey(mediaById.values(), (media) => media.ownerId));

/** @returns {Media[]} Oldest first, with those that await upload. */
export function listOwnerMedia(mediaById, ownerId) {
  return sortByKey(groupMediaByOwnerId(mediaById).get(ownerId) ?? [], (media) => media.addedAt);
}

async function enqueueMediaMutation({ uploadQueue, uploadEngine }, fields) {
  await uploadQueue.addMutation(fields);
  uploadEngine.runUploads();
}

/** Queues the upload of a file that `mediaFiles.storeUpload` has stored. */
export function enqueueUpload(workspace, { label = '', ...owner }, { id, ...fileFields }) {
  const payload = { ...owner, ...fileFields };
  return enqueueMediaMutation(workspace, { type: UPLOAD_MUTATION_TYPE, recordId: id, payload, label });
}

/**
 * Moves `files` into the upload queue. Queue a new owner first: its uploads then wait until it is on the server.
 *
 * @param {MediaTarget} target
 * @param {LocalFile[]} files
 */
export async function attachFiles(workspace, target, files) {
  for (const { uri, mime, sizeBytes, width, height } of files) {
    const upload = { id: workspace.services.createId(), mime, sizeBytes, width, height };
    await workspace.mediaFiles.storeUpload(upload, uri);
    await enqueueUpload(workspace, target, upload);
  }
}

async function removeMediaMutations({ uploadQueue, mediaFiles }, predicate) {
  const mutations = uploadQueue.getValue().filter(predicate);
  await uploadQueue.removeMutations(mutations.map(({ id }) => id));
  for (const upload of mutations.filter(isUploadMutation)) mediaFiles.deleteUpload(getUploadedMedia(upload));
}

export function moveMedia(workspace, { id }, { phase, label }) {
  return enqueueMediaMutation(workspace, { type: MOVE_MEDIA_MUTATION_TYPE, recordId: id, payload: { phase }, label });
}

/**
 * The deletion is sent even for an unsent file: its upload may have arrived and lost only its response, and a message
 * counts it as pending.
 */
export async function deleteMedia(workspace, media, label = '') {
  const payload = media.ownerType === 'message' ? { messageId: media.ownerId } : {};
  await workspace.uploadQueue.addMutation({ type: DELETE_MEDIA_MUTATION_TYPE, recordId: media.id, payload, label });
  await removeMediaMutations(workspace, (mutation) => isUploadMutation(mutation) && mutation.recordId === media.id);
  workspace.uploadEngine.runUploads();
}

/**
 * Removes the mutations of the upload queue that satisfy `predicate`, with their files. A message's photo is also deleted
 * on the server, which counts it as pending.
 */
export async function discardUploads(workspace, predicate) {
  for (const mutation of workspace.uploadQueue.getValue().filter(predicate)) {
    if (mutation.payload.ownerType === 'message')
      await deleteMedia(workspace, getUploadedMedia(mutation), mutation.label);
  }
  await removeMediaMutations(workspace, predicate);
}

/** @returns {Promise<LocalFile>} The file of `media` under `name`, downloaded first if the phone does not have it. */
export async function fetchMediaFile(workspace, media, name) {
  const { mime, width, height } = media;
  return {
    uri: await workspace.mediaFiles.fetchLocalUri(media),
    name: addFileExtension(name, mime),
    mime,
    width,
    height,
  };
}
