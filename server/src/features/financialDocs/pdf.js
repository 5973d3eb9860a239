import { getRecord } from '../../db/records.js';
import { renderPdfInWorker } from '../../pdf/workerPool.js';
import { clientEntity } from '../clients/entity.js';
import { loadLetterhead } from '../companies/letterhead.js';
import { getInvoiceSettings } from '../invoiceSettings/service.js';
import { financialDocEntity } from './entity.js';
import { PDF_TEXTS } from './pdfTexts.js';

const LAYOUT_URL = new URL('./pdfLayout.js', import.meta.url);

/**
 * @param {'en' | 'es'} language
 * @returns {Promise<{ title: string, bytes: Uint8Array }>} The argument of `createPdfResponse`.
 */
export async function renderFinancialDocPdf(context, financialDocId, language) {
  const financialDoc = await getRecord(context, financialDocEntity, financialDocId);
  const [letterhead, client, settings] = await Promise.all([
    loadLetterhead(context),
    getRecord(context, clientEntity, financialDoc.clientId),
    getInvoiceSettings(context),
  ]);
  const texts = PDF_TEXTS[language];
  const title = `${texts.types[financialDoc.type]} #${financialDoc.number}`;
  const content = { ...letterhead, title, language, financialDoc, client, settings, texts };
  return { title, bytes: await renderPdfInWorker(LAYOUT_URL, content) };
}
