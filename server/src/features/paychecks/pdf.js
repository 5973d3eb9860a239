import { getRecord } from '../../db/records.js';
import { renderPdfInWorker } from '../../pdf/workerPool.js';
import { loadLetterhead } from '../companies/letterhead.js';
import { memberEntity } from '../members/entity.js';
import { paycheckEntity } from './entity.js';
import { PDF_TEXTS } from './pdfTexts.js';

const LAYOUT_URL = new URL('./pdfLayout.js', import.meta.url);

/** Returns the argument of `createPdfResponse`. `language` is "en" or "es". */
export async function renderPayStubPdf(context, paycheckId, language) {
  const paycheck = await getRecord(context, paycheckEntity, paycheckId);
  const member = await getRecord(context, memberEntity, paycheck.memberId);
  const texts = PDF_TEXTS[language];
  const title = `${texts.title} ${paycheck.payDate}`;
  const content = { ...(await loadLetterhead(context)), language, paycheck, member, texts };
  return { title, bytes: await renderPdfInWorker(LAYOUT_URL, content) };
}
