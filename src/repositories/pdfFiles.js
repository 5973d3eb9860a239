import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { i18n } from '@i18n/translations';

/**
 * Downloads the PDF that the server generates at `path`, in the app's language.
 *
 * @returns {Promise<import('./media').LocalFile>}
 */
export async function downloadPdf({ mediaFiles, services }, path, baseName) {
  const file = { id: services.createId(), mime: PDF_MIME_TYPE };
  const uri = await mediaFiles.downloadTemporaryFile(`${path}?language=${i18n.language}`, file);
  return { uri, mime: PDF_MIME_TYPE, name: `${baseName}.pdf` };
}
