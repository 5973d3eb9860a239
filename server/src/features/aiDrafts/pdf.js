import { isFinancialDocType } from '@truckside/domain/aiDrafts';
import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { getRecord, insertRecord } from '../../db/records.js';
import { createValidationError } from '../../errors.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { CELL_PADDING, drawRow } from '../../pdf/rows.js';
import { TEXT_STYLES } from '../../pdf/styles.js';
import { loadLetterhead } from '../companies/letterhead.js';
import { documentEntity } from '../documents/entity.js';
import { attachFile } from '../media/attachments.js';
import { executeMutationWithFiles } from '../media/files.js';
import { aiDraftEntity } from './entity.js';

async function renderDraftPdf(context, { title, output, language }) {
  const letterhead = await loadLetterhead(context, language);
  const subtitle = { text: letterhead.formatter.formatInstantDate(context.now), style: TEXT_STYLES.secondary };
  return renderPdf({ title, language, country: letterhead.company.country }, (pdf) => {
    drawLetterhead(pdf, letterhead, { title: '', subtitle });
    drawRow(pdf, [{ paragraphs: [{ text: title, style: TEXT_STYLES.heading }] }]);
    drawRow(pdf, [{ paragraphs: [{ text: output }] }], { verticalPadding: CELL_PADDING });
  });
}

/** Adds the draft's current text to Documents, as a PDF on the company's letterhead. Returns the document. */
export async function saveDraftAsDocument(context, aiDraftId) {
  const aiDraft = await getRecord(context, aiDraftEntity, aiDraftId);
  if (isFinancialDocType(aiDraft.docType)) {
    throw createValidationError({ id: `Expected a text draft; docType is "${aiDraft.docType}"` });
  }
  const file = { bytes: await renderDraftPdf(context, aiDraft), mime: PDF_MIME_TYPE };
  return executeMutationWithFiles(context, [file], async (mutationContext, [storedFile]) => {
    const { id } = await insertRecord(mutationContext, documentEntity, { name: aiDraft.title });
    await attachFile(mutationContext, storedFile, { ownerType: 'document', ownerId: id });
    return getRecord(mutationContext, documentEntity, id);
  });
}
