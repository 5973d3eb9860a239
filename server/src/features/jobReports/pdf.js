import { PHOTO_PHASES } from '@truckside/domain/media';
import { findLatestSignature } from '@truckside/domain/proofOfWork';
import { eq } from 'drizzle-orm';
import { getRecord, selectRecords } from '../../db/records.js';
import { renderPdfInWorker } from '../../pdf/workerPool.js';
import { selectChecklistItems } from '../checklists/service.js';
import { clientEntity } from '../clients/entity.js';
import { loadLetterhead } from '../companies/letterhead.js';
import { materialEntity } from '../materials/entity.js';
import { materials } from '../materials/tables.js';
import { signatureEntity } from '../signatures/entity.js';
import { signatures } from '../signatures/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { PDF_TEXTS } from './pdfTexts.js';
import { readReportPhotos } from './photos.js';

const LAYOUT_URL = new URL('./pdfLayout.js', import.meta.url);

/** The report is for the client, so it omits the office's and the crew's notes. */
export async function renderJobReportPdf(context, workOrderId, language) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  const readPhotoGroup = async (phase) => ({ phase, photos: await readReportPhotos(context, workOrderId, phase) });
  const [letterhead, client, checklistItems, usedMaterials, signature, photoGroups] = await Promise.all([
    loadLetterhead(context),
    getRecord(context, clientEntity, workOrder.clientId),
    selectChecklistItems(context, workOrderId),
    selectRecords(context, materialEntity, eq(materials.workOrderId, workOrderId)),
    selectRecords(context, signatureEntity, eq(signatures.workOrderId, workOrderId)).then(findLatestSignature),
    Promise.all(PHOTO_PHASES.map(readPhotoGroup)),
  ]);
  const texts = PDF_TEXTS[language];
  const title = `${texts.title} #${workOrder.number}`;
  const records = { workOrder, client, checklistItems, usedMaterials, signature, photoGroups };
  return { title, bytes: await renderPdfInWorker(LAYOUT_URL, { ...letterhead, ...records, title, language, texts }) };
}
