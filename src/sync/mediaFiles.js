const EXTENSIONS_BY_MIME = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' };

/** Appends the extension of `mime`, which is how iOS tells a file's type, unless `name` has it. */
export function addFileExtension(name, mime) {
  const suffix = `.${EXTENSIONS_BY_MIME[mime]}`;
  return name.toLowerCase().endsWith(suffix) ? name : name + suffix;
}

/**
 * One member's files on the phone: those that await upload, and copies of the server's. A copy lasts while its record
 * is cached. Each `media` parameter needs `id`, `mime` and `ownerType`.
 */
export function createMediaFiles({ localFiles, api, cache, memberId }) {
  const getCopyDirectory = (rootName) => `${rootName}/media/${memberId}`;
  const getUploadPath = ({ id, mime }) => `document/uploads/${memberId}/${addFileExtension(id, mime)}`;
  // An opened document must stay readable offline, so the system may purge only the copies of photos.
  const getCopyPath = ({ id, mime, ownerType }) =>
    `${getCopyDirectory(ownerType === 'document' ? 'document' : 'cache')}/${addFileExtension(id, mime)}`;

  let checkedMediaById = null;

  function findLocalUri(media) {
    const path = [getUploadPath(media), getCopyPath(media)].find(localFiles.hasFile);
    return path && localFiles.getUri(path);
  }

  return {
    findLocalUri,
    storeUpload: (media, sourceUri) => localFiles.moveFile(sourceUri, getUploadPath(media)),
    deleteUpload: (media) => localFiles.deleteFile(getUploadPath(media)),

    async convertUploadToCopy(media) {
      const uploadPath = getUploadPath(media);
      if (localFiles.hasFile(uploadPath)) await localFiles.moveFile(localFiles.getUri(uploadPath), getCopyPath(media));
    },

    /** Returns the file's local URI, after downloading it if the phone does not have it. */
    async fetchLocalUri(media) {
      if (!findLocalUri(media))
        await localFiles.downloadFile(api.getFileSource(`/media/${media.id}`), getCopyPath(media));
      return findLocalUri(media);
    },

    /** Downloads a generated file and returns its URI. It has no record, so `deleteStaleCopies` removes it later. */
    async downloadTemporaryFile(url, { id, mime }) {
      const path = getCopyPath({ id, mime });
      await localFiles.downloadFile(api.getFileSource(url), path);
      return localFiles.getUri(path);
    },

    /** Deletes the copies whose records were deleted, hidden from the member, or cleared at sign-out. */
    async deleteStaleCopies() {
      const { cursor, recordsByEntity } = cache.getValue();
      if (recordsByEntity.media === checkedMediaById && cursor !== null) return;
      checkedMediaById = recordsByEntity.media;
      for (const directory of ['document', 'cache'].map(getCopyDirectory)) {
        for (const fileName of localFiles.listFileNames(directory)) {
          if (!recordsByEntity.media?.has(fileName.split('.')[0])) localFiles.deleteFile(`${directory}/${fileName}`);
        }
      }
      if (cursor === null) await localFiles.clearCaches();
    },
  };
}
