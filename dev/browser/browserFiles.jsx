import { AppError } from '@utils/errors';

// Files are object URLs, which last until the page reloads.
const urisByPath = new Map();

async function fetchBlob(uri, headers) {
  const response = await fetch(uri, { headers }).catch(() => null);
  if (!response?.ok) throw new AppError('download_failed', `GET ${uri} failed with status ${response?.status}`);
  return response.blob();
}

export const browserLocalFiles = {
  getUri: (path) => urisByPath.get(path),
  hasFile: (path) => urisByPath.has(path),
  moveFile: async (sourceUri, path) => urisByPath.set(path, sourceUri),
  deleteFile: (path) => urisByPath.delete(path),
  deletePickedFile: (uri) => URL.revokeObjectURL(uri),
  listFileNames: (directory) =>
    [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`)).map((path) => path.split('/').at(-1)),
  downloadFile: async ({ uri, headers }, path) =>
    urisByPath.set(path, URL.createObjectURL(await fetchBlob(uri, headers))),
  writeTemporaryFile: (content, { encoding } = {}) =>
    encoding === 'base64'
      ? `data:application/octet-stream;base64,${content}`
      : URL.createObjectURL(new Blob([content])),
  shareFile: async ({ uri, name }) => Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
  clearCaches: async () => {},

  async buildFormData(fields, fileField, files) {
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) formData.append(name, value);
    for (const { uri, name = 'upload' } of files) formData.append(fileField, await fetchBlob(uri), name);
    return formData;
  },
};

export function BrowserPdfView({ uri }) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}
