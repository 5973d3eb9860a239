import { i18n } from '@i18n/translations';
import { createJsonStorage } from '@services/storage/jsonStorage';

const DEFAULT_XERO_OPTIONS = { accountCode: '', taxType: '', exemptTaxType: 'Tax Exempt' };

/** @returns {Promise<import('@services/api/apiClient').ApiSchemas['Export']['files']>} */
export async function fetchExportFiles({ api }, exportType, options) {
  const params = { ...options, language: i18n.language };
  return (await api.sendRequest({ url: `/exports/${exportType}`, params })).files;
}

export function shareExportFile({ services: { localFiles } }, { name, base64 }) {
  return localFiles.shareFile({ uri: localFiles.writeTemporaryFile(base64), mime: 'text/csv', name });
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
