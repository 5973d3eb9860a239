import { TEMPORARY_DIRECTORY } from '@constants/filePaths';
import { createObservable } from '@utils/observable';

const EXTENSIONS_BY_MIME = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' };

/** Appends the extension of `mime`, which is how iOS tells a file's type, unless `name` has it. */
export function addFileExtension(name, mime) {
  const suffix = `.${EXTENSIONS_BY_MIME[mime]}`;
  return name.toLowerCase().endsWith(suffix) ? name : name + suffix;
}

/**
 * One member's files on the phone: those that await upload, and copies of the server's. A copy lasts while its record
 * is cached. Each `media` parameter needs `id`, `mime` and `ownerType`.
 *
 * `localPaths` holds a Map from media id to path. A file moves after its upload, so screens subscribe to it.
 */
export function createMediaFiles({ localFiles, api, cache, memberId }) {
  const uploadDirectory = `document/uploads/${memberId}`;
  const getCopyDirectory = (rootName) => `${rootName}/media/${memberId}`;
  const getUploadPath = ({ id, mime }) => `${uploadDirectory}/${addFileExtension(id, mime)}`;
  // An opened document must stay readable offline, so the system may purge only the copies of photos.
  const getCopyPath = ({ id, mime, ownerType }) =>
    `${getCopyDirectory(ownerType === 'document' ? 'document' : 'cache')}/${addFileExtension(id, mime)}`;

  const listPathEntries = (directory) =>
    localFiles.listFileNames(directory).map((fileName) => [fileName.split('.')[0], `${directory}/${fileName}`]);
  const directories = [getCopyDirectory('cache'), getCopyDirectory('document'), uploadDirectory];
  const localPaths = createObservable(new Map(directories.flatMap(listPathEntries)));
  const getLocalPath = (mediaId) => localPaths.getValue().get(mediaId);
  const setLocalPath = (mediaId, path) => localPaths.setValue(new Map(localPaths.getValue()).set(mediaId, path));
  const isAwaitingUpload = (mediaId) => Boolean(getLocalPath(mediaId)?.startsWith(uploadDirectory));

  async function moveFile(mediaId, sourceUri, path) {
    await localFiles.moveFile(sourceUri, path);
    setLocalPath(mediaId, path);
  }

  function deleteFiles(mediaIds) {
    if (mediaIds.length === 0) return;
    const paths = new Map(localPaths.getValue());
    for (const mediaId of mediaIds) {
      localFiles.deleteFile(paths.get(mediaId));
      paths.delete(mediaId);
    }
    localPaths.setValue(paths);
  }

  function deleteUncachedCopies() {
    const { recordsByEntity } = cache.getValue();
    const isUncached = (mediaId) => !isAwaitingUpload(mediaId) && !recordsByEntity.media?.has(mediaId);
    deleteFiles([...localPaths.getValue().keys()].filter(isUncached));
  }

  function findLocalUri({ id }, pathsByMediaId = localPaths.getValue()) {
    const path = pathsByMediaId.get(id);
    return path && localFiles.hasFile(path) ? localFiles.getUri(path) : undefined;
  }

  /** Returns the file's local URI, after downloading it if the phone does not have it. */
  async function fetchLocalUri(media) {
    if (!findLocalUri(media)) {
      await localFiles.downloadFile(api.getFileSource(`/media/${media.id}`), getCopyPath(media));
      setLocalPath(media.id, getCopyPath(media));
    }
    return findLocalUri(media);
  }

  return {
    localPaths,
    findLocalUri,
    fetchLocalUri,
    storeUpload: (media, sourceUri) => moveFile(media.id, sourceUri, getUploadPath(media)),
    deleteUpload: ({ id }) => deleteFiles([id].filter(isAwaitingUpload)),
    deleteAllFiles: () => deleteFiles([...localPaths.getValue().keys()]),

    async convertUploadToCopy(media) {
      const uri = isAwaitingUpload(media.id) && findLocalUri(media);
      if (uri) await moveFile(media.id, uri, getCopyPath(media));
    },

    /** Downloads one file at a time until `signal` aborts. A file that fails is skipped, and loads when it is shown. */
    async prefetchFiles(mediaList, signal) {
      for (const media of mediaList) {
        if (!signal.aborted) await fetchLocalUri(media).catch(() => null);
      }
      // A download can finish after a sign-out has deleted the other copies.
      if (cache.getValue().cursor === null) deleteUncachedCopies();
    },

    /** Downloads a generated file, which has no record, and returns its URI. */
    async downloadTemporaryFile(url, { id, mime }) {
      const path = `${TEMPORARY_DIRECTORY}/${addFileExtension(id, mime)}`;
      await localFiles.downloadFile(api.getFileSource(url), path);
      return localFiles.getUri(path);
    },

    /** Deletes the copies whose records were deleted, hidden from the member, or cleared at sign-out. */
    async deleteStaleCopies() {
      deleteUncachedCopies();
      if (cache.getValue().cursor === null) await localFiles.clearCaches();
    },
  };
}
