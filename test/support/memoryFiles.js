import { randomUUID } from 'node:crypto';
import { AppError } from '@utils/errors';

/** A stand-in for `localFiles`. `createPickedFile` and `readBytes` are for tests. */
export function createMemoryFiles() {
  const { fetch, FormData, Blob } = globalThis.nodeGlobals;
  const bytesByUri = new Map();
  const getUri = (path) => `file:///${path}`;

  return {
    getUri,
    hasFile: (path) => bytesByUri.has(getUri(path)),
    deleteFile: (path) => bytesByUri.delete(getUri(path)),
    listFileNames: (path) =>
      [...bytesByUri.keys()].filter((uri) => uri.startsWith(getUri(`${path}/`))).map((uri) => uri.split('/').at(-1)),
    shareFile: jest.fn(async () => {}),
    clearCaches: jest.fn(async () => {}),
    readBytes: (uri) => bytesByUri.get(uri),

    writeTemporaryFile(content, { encoding } = {}) {
      const uri = getUri(`cache/${randomUUID()}`);
      bytesByUri.set(uri, Buffer.from(content, encoding));
      return uri;
    },

    async moveFile(sourceUri, path) {
      bytesByUri.set(getUri(path), bytesByUri.get(sourceUri));
      bytesByUri.delete(sourceUri);
    },

    async downloadFile({ uri, headers }, path) {
      const response = await fetch(uri, { headers: { ...headers, Connection: 'close' } }).catch(() => null);
      if (!response?.ok) throw new AppError('download_failed', `GET ${uri} failed with status ${response?.status}`);
      bytesByUri.set(getUri(path), Buffer.from(await response.arrayBuffer()));
    },

    async buildFormData(fields, fileField, files) {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) formData.append(name, value);
      for (const { uri, name = 'upload' } of files) formData.append(fileField, new Blob([bytesByUri.get(uri)]), name);
      return formData;
    },

    /** Returns a `LocalFile` that holds `bytes`, for a picker's mock to resolve with. */
    createPickedFile(bytes, fields) {
      const uri = getUri(`cache/picker/${randomUUID()}`);
      bytesByUri.set(uri, bytes);
      return { uri, mime: 'image/jpeg', sizeBytes: bytes.length, ...fields };
    },
  };
}
