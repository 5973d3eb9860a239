import { CSV_MIME_TYPE, FILE_COUNT_HEADER, getExportFileName } from '@truckside/domain/reports';
import { i18n } from '@i18n/translations';
import { createJsonStorage } from '@services/storage/jsonStorage';

const DEFAULT_XERO_OPTIONS = { accountCode: '', taxType: '', exemptTaxType: 'Tax Exempt' };

/** Returns `{ name, bytes, fileCount }`. `options` has the period and, for a later file, its `fileNumber`. */
export async function fetchExportFile({ api }, exportType, options) {
  const params = { fileNumber: 1, ...options, language: i18n.language };
  const { bytes, headers } = await api.fetchFile({ url: `/exports/${exportType}`, params, mime: CSV_MIME_TYPE });
  const fileCount = Number(headers.get(FILE_COUNT_HEADER));
  return { name: getExportFileName(exportType, { ...params, fileCount }), bytes, fileCount };
}

export function shareExportFile({ services: { localFiles } }, { name, bytes }) {
  return localFiles.shareFile({ uri: localFiles.writeTemporaryFile(bytes), mime: CSV_MIME_TYPE, name });
}

function getOptionStorage({ services, memberId }) {
  return createJsonStorage(services.keyValueStorage, `exportOptions/v1/${memberId}`);
}

export async function readXeroOptions(workspace) {
  return (await getOptionStorage(workspace).readValue('xero')) ?? DEFAULT_XERO_OPTIONS;
}

export function saveXeroOptions(workspace, options) {
  return getOptionStorage(workspace).writeValue('xero', options);
}
