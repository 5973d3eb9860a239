import { SIGNATURE_BOX } from '@truckside/domain/proofOfWork';
import { createFormatter } from '../../formatter.js';
import { isolateDirection } from '../../pdf/clusters.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { buildLabeledText, CELL_PADDING, drawRow, drawTable, reserveHeight, SECTION_GAP } from '../../pdf/rows.js';
import { COLORS, TEXT_STYLES } from '../../pdf/styles.js';

const PHOTO_COLUMN_COUNT = 3;
const PHOTO_HEIGHT = 160;
const LABEL_HEIGHT = 24;
const MIN_TABLE_HEIGHT = 70;
const SIGNATURE_SCALE = 0.22;
const SIGNATURE_SECTION_HEIGHT = 135;
const CHECKED_STYLE = { ...TEXT_STYLES.bold, color: COLORS.success };

function drawSummary(pdf, { workOrder, client, texts, formatter }) {
  drawRow(pdf, [
    { widthRatio: 0.36, paragraphs: buildLabeledText(texts.client, client.name) },
    { widthRatio: 0.44, paragraphs: buildLabeledText(texts.address, workOrder.address) },
    {
      widthRatio: 0.2,
      align: 'right',
      paragraphs: buildLabeledText(texts.date, formatter.formatInstantDate(workOrder.start)),
    },
  ]);
  pdf.y += SECTION_GAP;
  drawRow(pdf, [{ paragraphs: [{ text: workOrder.title, style: TEXT_STYLES.heading }] }]);
}

function drawValueTable(pdf, [nameHeader, valueHeader], rows) {
  if (rows.length === 0) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, MIN_TABLE_HEIGHT);
  const columns = [
    { header: nameHeader, widthRatio: 0.8 },
    { header: valueHeader, widthRatio: 0.2, align: 'right' },
  ];
  drawTable(pdf, columns, rows);
}

function drawChecklist(pdf, { checklistItems, texts }) {
  const rows = checklistItems.map(({ text, checkedAt }) => [
    [{ text }],
    [checkedAt ? { text: texts.checked, style: CHECKED_STYLE } : { text: texts.unchecked }],
  ]);
  drawValueTable(pdf, [texts.checklist, texts.result], rows);
}

function drawMaterials(pdf, { usedMaterials, texts, formatter }) {
  const rows = usedMaterials
    .toSorted((first, second) => first.name.localeCompare(second.name))
    .map(({ name, qty }) => [[{ text: name }], [{ text: formatter.formatDecimal(qty) }]]);
  drawValueTable(pdf, [texts.materials, texts.quantity], rows);
}

function drawLabel(pdf, label) {
  drawRow(pdf, [{ paragraphs: [{ text: label, style: TEXT_STYLES.label }] }], { verticalPadding: 2 });
}

function drawPhotoGrid(pdf, label, photos) {
  if (photos.length === 0) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, LABEL_HEIGHT + PHOTO_HEIGHT);
  drawLabel(pdf, label);

  const columnWidth = pdf.page.contentWidth / PHOTO_COLUMN_COUNT;
  const frameSize = [columnWidth - 2 * CELL_PADDING, PHOTO_HEIGHT];
  for (let offset = 0; offset < photos.length; offset += PHOTO_COLUMN_COUNT) {
    reserveHeight(pdf, PHOTO_HEIGHT, () => drawLabel(pdf.addPage(), label));
    const top = pdf.y;
    for (const [columnIndex, bytes] of photos.slice(offset, offset + PHOTO_COLUMN_COUNT).entries()) {
      const left = pdf.page.margins.left + columnIndex * columnWidth + CELL_PADDING;
      pdf.image(bytes, left, top, { fit: frameSize, align: 'center', valign: 'center' });
      pdf
        .rect(left, top, ...frameSize)
        .lineWidth(0.5)
        .stroke(COLORS.border);
    }
    pdf.y = top + PHOTO_HEIGHT + 2 * CELL_PADDING;
  }
}

function drawSignature(pdf, { signature, texts, formatter }) {
  if (!signature) return;
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, SIGNATURE_SECTION_HEIGHT);
  drawLabel(pdf, texts.signature);
  pdf.save();
  pdf.translate(pdf.page.margins.left + CELL_PADDING, pdf.y).scale(SIGNATURE_SCALE);
  pdf.lineWidth(SIGNATURE_BOX.strokeWidth).lineCap('round').lineJoin('round');
  pdf.path(signature.path).stroke(COLORS.text);
  pdf.restore();
  pdf.y += SIGNATURE_BOX.height * SIGNATURE_SCALE;
  const caption = `${isolateDirection(signature.signerName)} · ${formatter.formatInstantDate(signature.signedAt)}`;
  drawRow(pdf, [{ paragraphs: [{ text: caption }] }]);
}

export default function renderLayout({ title, language, company, ...data }) {
  const content = { ...data, company, formatter: createFormatter(language, company) };
  const { workOrder, photoGroups, texts } = content;
  return renderPdf({ title, language, country: company.country }, (pdf) => {
    drawLetterhead(pdf, content, { title, subtitle: { text: texts.statuses[workOrder.status] } });
    drawSummary(pdf, content);
    drawChecklist(pdf, content);
    drawMaterials(pdf, content);
    for (const { phase, photos } of photoGroups) drawPhotoGrid(pdf, texts.phases[phase], photos);
    drawSignature(pdf, content);
  });
}
