import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { TEMPORARY_DIRECTORY } from '@constants/filePaths';
import { AppError } from '@utils/errors';

/**
 * @typedef {object} LocalFile
 * @property {string} uri
 * @property {string} mime
 * @property {string} [name] With its extension.
 * @property {number} [sizeBytes]
 * @property {number} [width]
 * @property {number} [height]
 */

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_FILE_NAME_LENGTH = 60;

// The pickers write here. A file stays when it is refused, or when the app stops before it is queued.
const PICKER_DIRECTORIES = ['cache/DocumentPicker', 'cache/ImageManipulator', 'cache/ImagePicker'];

function resolvePath(path) {
  const [rootName, ...segments] = path.split('/');
  return [Paths[rootName], ...segments];
}

const getFile = (path) => new File(...resolvePath(path));
const getDirectory = (path) => new Directory(...resolvePath(path));

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

function getTemporaryFile() {
  getDirectory(TEMPORARY_DIRECTORY).create({ intermediates: true, idempotent: true });
  return getFile(`${TEMPORARY_DIRECTORY}/${randomUUID()}`);
}

async function relocateFile(operationName, sourceUri, path) {
  const destination = getFile(path);
  try {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri)[operationName](destination, { overwrite: true });
  } catch (error) {
    throw new AppError('storage_failed', `${operationName} to ${path} failed: ${error.message}`, { cause: error });
  }
}

async function createNamedCopy(uri, name) {
  const safeName = [...name.replace(/[\x00-\x1f/\\:*?"<>|#%[\]^{}`]/g, '_')].slice(-MAX_FILE_NAME_LENGTH).join('');
  // The receiving app may read the file later, so a second file of the same name must not replace it.
  const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}/${safeName}`;
  await relocateFile('copy', uri, path);
  return getFile(path).uri;
}

/**
 * A `path` starts with `document/` or with `cache/`, which the system may purge. Absolute URIs are never stored, because
 * iOS changes them when the app updates.
 */
export const localFiles = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  moveFile: (sourceUri, path) => relocateFile('move', sourceUri, path),
  deleteFile: (path) => deleteIfExists(getFile(path)),
  deletePickedFile: (uri) => deleteIfExists(new File(uri)),

  /** Returns the URI of a new file in the cache. `content` is a Uint8Array, or a string in `options.encoding`. */
  writeTemporaryFile(content, options = {}) {
    const file = getTemporaryFile();
    file.create();
    file.write(content, options);
    return file.uri;
  },

  listFileNames(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async downloadFile({ uri, headers }, path) {
    // On Android a failed download leaves a partial file, so only a complete one is moved to `path`.
    const temporaryFile = getTemporaryFile();
    try {
      // A task times out after 60 seconds without data; on Android `downloadFileAsync` does after 10.
      await File.createDownloadTask(uri, temporaryFile, { headers, sessionType: 'foreground' }).downloadAsync();
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw new AppError('download_failed', `Download to ${path} failed: ${error.message}`, { cause: error });
    }
    await relocateFile('move', temporaryFile.uri, path);
  },

  /** Opens the share sheet. With `name` it shares a copy, so that the recipient sees that name. */
  async shareFile({ uri, mime, name }) {
    await shareAsync(name ? await createNamedCopy(uri, name) : uri, { mimeType: mime });
  },

  /** Builds a multipart body. React Native reads each `{ uri }` part from disk when the request is sent. */
  async buildFormData(fields, fileField, files) {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) formData.append(name, value);
    for (const { uri, mime, name = 'upload' } of files) formData.append(fileField, { uri, name, type: mime });
    return formData;
  },

  async clearCaches() {
    for (const path of [TEMPORARY_DIRECTORY, ...PICKER_DIRECTORIES]) deleteIfExists(getDirectory(path));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
