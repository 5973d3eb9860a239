import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { groupByKey } from '@utils/collections';

// Bounds the mobile data that a prefetch uses.
const MAX_PREFETCH_COUNT = 30;

/**
 * What the photo components show. A photo of a media record also has that record's fields.
 *
 * @typedef {object} Photo
 * @property {string} id
 * @property {import('expo-image').ImageSource} source
 * @property {import('expo-image').ImageSource} [thumbnailSource]
 * @property {number} [width]
 * @property {number} [height]
 * @property {boolean} [isPending]
 * @property {{ code: string }} [uploadFailure]
 * @property {number} [uploadFraction] From 0 to 1, during its transfer.
 */

/**
 * @param {import('./media').LocalFile} localFile
 * @returns {Photo} Its `id` is the file's URI.
 */
export function convertFileToPhoto(localFile) {
  return { ...localFile, id: localFile.uri, source: { uri: localFile.uri } };
}

/**
 * @param {import('./media').Media} media
 * @param {Map<string, string>} [localPaths] From `useLocalMediaPaths`; the current value by default.
 * @returns {Photo}
 */
export function convertMediaToPhoto({ api, mediaFiles }, media, localPaths) {
  const uri = mediaFiles.findLocalUri(media, localPaths);
  if (uri) return { ...media, source: { uri } };
  // The cacheKey keeps the session token out of the image cache's key.
  const getSource = (path) => ({ ...api.getFileSource(path), cacheKey: path });
  return {
    ...media,
    source: getSource(`/media/${media.id}`),
    thumbnailSource: getSource(`/media/${media.id}?size=thumbnail`),
  };
}

/** Returns the media records of the open `workOrders` and of their requests, in the order of `workOrders`. */
export function selectPhotosToPrefetch(workOrders, media) {
  const mediaByOwnerId = groupByKey(media, ({ ownerId }) => ownerId);
  const ownerIds = new Set(workOrders.filter(isWorkOrderOpen).flatMap(({ id, requestId }) => [requestId, id]));
  return [...ownerIds].flatMap((ownerId) => mediaByOwnerId.get(ownerId) ?? []).slice(0, MAX_PREFETCH_COUNT);
}
