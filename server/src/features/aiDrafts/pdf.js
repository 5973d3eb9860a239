import { isFinancialDocType } from '@truckside/domain/aiDrafts';
import { PDF_MIME_TYPE } from '@truckside/domain/media';
import { getRecord, insertRecord } from '../../db/records.js';
import { createValidationError } from '../../errors.js';
import { renderPdfInWorker } from '../../pdf/workerPool.js';
import { loadLetterhead } from '../companies/letterhead.js';
import { documentEntity } from '../documents/entity.js';
import { attachFile } from '../media/attachments.js';
import { executeMutationWithFiles } from '../media/files.js';
import { aiDraftEntity } from './entity.js';

const LAYOUT_URL = new URL('./pdfLayout.js', import.meta.url);

async function renderDraftPdf(context, aiDraft) {
  return renderPdfInWorker(LAYOUT_URL, { ...(await loadLetterhead(context)), aiDraft, now: context.now });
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
