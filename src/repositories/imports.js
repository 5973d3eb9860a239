import { MAX_IMPORT_FILE_BYTES } from '@truckside/domain/imports';
import { AppError } from '@utils/errors';

const TIMEOUT_MILLISECONDS = 120_000;

/**
 * @typedef {object} ImportSource
 * @property {'clients' | 'price-list-items'} importType
 * @property {import('./media').LocalFile} file
 * @property {string} [sheetName] The workbook's sheet, once the user has chosen one.
 * @property {(string | null)[]} [columnFields] Each column's field, once the user has corrected one.
 */

async function buildRequest({ services }, { importType, file, sheetName, columnFields }) {
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new AppError('import_too_large', `sizeBytes is ${file.sizeBytes}; expected at most ${MAX_IMPORT_FILE_BYTES}`);
  }
  const fields = { ...(sheetName && { sheetName }), ...(columnFields && { columnFields: columnFields.join(',') }) };
  // Android needs a type for each part and its picker may give none. The server detects the format from the bytes.
  const data = await services.localFiles.buildFormData(fields, 'file', [
    { uri: file.uri, mime: 'application/octet-stream' },
  ]);
  return { method: 'POST', url: `/imports/${importType}`, data, timeout: TIMEOUT_MILLISECONDS };
}

/** @param {ImportSource} source */
export async function previewImport(workspace, source) {
  return workspace.api.sendRequest({ ...(await buildRequest(workspace, source)), params: { dryRun: true } });
}

/** @param {ImportSource} source */
export async function runImport(workspace, source) {
  return workspace.sendOnlineRequest(await buildRequest(workspace, source));
}
