import { PHOTO_PHASES } from '@truckside/domain/media';
import { findLatestSignature, SIGNATURE_BOX } from '@truckside/domain/proofOfWork';
import { eq } from 'drizzle-orm';
import { getRecord, selectRecords } from '../../db/records.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { CELL_PADDING, drawRow, drawTable, reserveHeight, SECTION_GAP } from '../../pdf/rows.js';
import { COLORS, TEXT_STYLES } from '../../pdf/styles.js';
import { selectChecklistItems } from '../checklists/service.js';
import { clientEntity } from '../clients/entity.js';
import { loadLetterhead } from '../companies/letterhead.js';
import { materialEntity } from '../materials/entity.js';
import { materials } from '../materials/tables.js';
import { signatureEntity } from '../signatures/entity.js';
import { signatures } from '../signatures/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { PDF_TEXTS } from './pdfTexts.js';
import { drawPhotoGrid, readReportPhotos } from './photos.js';

const MIN_TABLE_HEIGHT = 70;
const SIGNATURE_SCALE = 0.22;
const SIGNATURE_SECTION_HEIGHT = 135;
const CHECKED_STYLE = { ...TEXT_STYLES.bold, color: COLORS.success };

function drawSummary(pdf, { workOrder, client, texts, formatter }) {
  const buildParagraphs = (label, text) => [{ text: label, style: TEXT_STYLES.label }, { text }];
  drawRow(pdf, [
    { widthRatio: 0.36, paragraphs: buildParagraphs(texts.client, client.name) },
    { widthRatio: 0.44, paragraphs: workOrder.address ? buildParagraphs(texts.address, workOrder.address) : [] },
    {
      widthRatio: 0.2,
      align: 'right',
      paragraphs: buildParagraphs(texts.date, formatter.formatInstantDate(workOrder.start)),
    },
  ]);
  pdf.y += SECTION_GAP;
  drawRow(pdf, [{ paragraphs: [{ text: workOrder.title, style: TEXT_STYLES.heading }] }]);
}

async function drawValueTable(pdf, [nameHeader, valueHeader], rows) {
  if (rows.length === 0) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, MIN_TABLE_HEIGHT);
  const columns = [
    { header: nameHeader, widthRatio: 0.8 },
    { header: valueHeader, widthRatio: 0.2, align: 'right' },
  ];
  await drawTable(pdf, columns, rows);
}

function drawChecklist(pdf, { checklistItems, texts }) {
  const rows = checklistItems.map(({ text, checkedAt }) => [
    [{ text }],
    [checkedAt ? { text: texts.checked, style: CHECKED_STYLE } : { text: texts.unchecked }],
  ]);
  return drawValueTable(pdf, [texts.checklist, texts.result], rows);
}

function drawMaterials(pdf, { usedMaterials, texts, formatter }) {
  const rows = usedMaterials
    .toSorted((first, second) => first.name.localeCompare(second.name))
    .map(({ name, qty }) => [[{ text: name }], [{ text: formatter.formatDecimal(qty) }]]);
  return drawValueTable(pdf, [texts.materials, texts.quantity], rows);
}

function drawSignature(pdf, { signature, texts, formatter }) {
  if (!signature) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, SIGNATURE_SECTION_HEIGHT);
  drawRow(pdf, [{ paragraphs: [{ text: texts.signature, style: TEXT_STYLES.label }] }]);
  pdf.save();
  pdf.translate(pdf.page.margins.left + CELL_PADDING, pdf.y).scale(SIGNATURE_SCALE);
  pdf.lineWidth(SIGNATURE_BOX.strokeWidth).lineCap('round').lineJoin('round');
  pdf.path(signature.path).stroke(COLORS.text);
  pdf.restore();
  pdf.y += SIGNATURE_BOX.height * SIGNATURE_SCALE;
  const caption = `${signature.signerName} · ${formatter.formatInstantDate(signature.signedAt)}`;
  drawRow(pdf, [{ paragraphs: [{ text: caption }] }]);
}

/** The report is for the client, so it omits the office's and the crew's notes. */
export async function renderJobReportPdf(context, workOrderId, language) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  const [letterhead, client, checklistItems, usedMaterials, signature] = await Promise.all([
    loadLetterhead(context, language),
    getRecord(context, clientEntity, workOrder.clientId),
    selectChecklistItems(context, workOrderId),
    selectRecords(context, materialEntity, eq(materials.workOrderId, workOrderId)),
    selectRecords(context, signatureEntity, eq(signatures.workOrderId, workOrderId)).then(findLatestSignature),
  ]);
  const texts = PDF_TEXTS[language];
  const content = { ...letterhead, workOrder, client, checklistItems, usedMaterials, signature, texts };
  const title = `${texts.title} #${workOrder.number}`;

  const bytes = await renderPdf({ title, language, country: letterhead.company.country }, async (pdf) => {
    drawLetterhead(pdf, letterhead, { title, subtitle: { text: texts.statuses[workOrder.status] } });
    drawSummary(pdf, content);
    await drawChecklist(pdf, content);
    await drawMaterials(pdf, content);
    for (const phase of PHOTO_PHASES) {
      drawPhotoGrid(pdf, texts.phases[phase], await readReportPhotos(context, workOrderId, phase));
    }
    drawSignature(pdf, content);
  });
  return { title, bytes };
}
