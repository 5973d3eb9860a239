import { canReceivePayment, formatTotalRows } from '@truckside/domain/financialDocs';
import { calculateLineAmount, isPositiveAmount } from '@truckside/domain/money';
import { createFormatter } from '../../formatter.js';
import { isolateDirection } from '../../pdf/clusters.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import {
  buildLabeledText,
  CELL_PADDING,
  drawRow,
  drawSection,
  drawTable,
  reserveHeight,
  SECTION_GAP,
} from '../../pdf/rows.js';
import { COLORS, TEXT_STYLES } from '../../pdf/styles.js';

const MAX_TOTAL_ROW_HEIGHT = 24;

function buildStatusParagraph({ financialDoc: { status }, texts }) {
  const color = ['accepted', 'paid'].includes(status) ? COLORS.success : COLORS.danger;
  return { text: texts.statuses[status], style: { ...TEXT_STYLES.heading, color } };
}

function drawSummary(pdf, { financialDoc, client, texts, formatter }) {
  const { type, title, address } = financialDoc;
  const clientParagraphs = [
    ...buildLabeledText(texts.recipients[type], client.name, TEXT_STYLES.bold),
    { text: client.address },
  ];
  const buildDateCell = (field) => ({
    widthRatio: 0.17,
    align: 'right',
    paragraphs: buildLabeledText(texts[field], formatter.formatDate(financialDoc[field])),
  });
  const dateCells = ['issueDate', 'dueDate'].filter((field) => financialDoc[field]).map(buildDateCell);
  const addressCell = {
    widthRatio: 0.64 - 0.17 * dateCells.length,
    paragraphs: buildLabeledText(texts.address, address !== client.address && address),
  };
  drawRow(pdf, [{ widthRatio: 0.36, paragraphs: clientParagraphs }, addressCell, ...dateCells]);
  pdf.y += SECTION_GAP;
  drawRow(pdf, [{ paragraphs: [{ text: title, style: TEXT_STYLES.heading }] }], { verticalPadding: CELL_PADDING });
}

function drawLines(pdf, { financialDoc: { lines, taxRate }, texts, formatter }) {
  const columns = [
    { header: texts.description, widthRatio: 0.48 },
    { header: texts.quantity, widthRatio: 0.12, align: 'right' },
    { header: texts.unitPrice, widthRatio: 0.2, align: 'right' },
    { header: texts.amount, widthRatio: 0.2, align: 'right' },
  ];
  const untaxedParagraph = isPositiveAmount(taxRate) ? { text: texts.untaxed, style: TEXT_STYLES.caption } : {};
  const rows = lines.map((line) => [
    [{ text: line.desc }, line.taxable ? {} : untaxedParagraph],
    [{ text: formatter.formatDecimal(line.qty) }],
    [{ text: formatter.formatMoney(line.unitPrice) }],
    [{ text: formatter.formatMoney(calculateLineAmount(line)) }],
  ]);
  drawTable(pdf, columns, rows);
}

function drawTotals(pdf, { financialDoc, texts, formatter }) {
  const totalRows = formatTotalRows(financialDoc, (key) => texts.totals[key], formatter);
  pdf.y += CELL_PADDING;
  reserveHeight(pdf, totalRows.length * MAX_TOTAL_ROW_HEIGHT);
  for (const row of totalRows) {
    const style = row === totalRows.at(-1) ? TEXT_STYLES.heading : TEXT_STYLES.body;
    const cells = [
      { widthRatio: 0.48 },
      { widthRatio: 0.24, paragraphs: [{ text: row.label, style }] },
      { widthRatio: 0.28, align: 'right', paragraphs: [{ text: row.value, style }] },
    ];
    drawRow(pdf, cells, { verticalPadding: 2 });
  }
}

function drawClosingSections(pdf, { financialDoc, settings, texts, formatter }) {
  const { formatDate, formatInstantDate, formatMoney } = formatter;
  const { status, payments, notes, answeredBy, answeredAt } = financialDoc;
  const describePayment = ({ paidOn, paymentMethod, amount }) => ({
    text: `${formatDate(paidOn)} · ${texts.paymentMethods[paymentMethod]} · ${formatMoney(amount)}`,
  });
  drawSection(pdf, texts.payments, payments.map(describePayment));
  if (canReceivePayment(financialDoc)) {
    const { paymentInstructions, paymentLink } = settings;
    const linkStyle = { ...TEXT_STYLES.body, color: COLORS.primary, link: paymentLink };
    drawSection(pdf, texts.paymentInstructions, [
      { text: paymentInstructions },
      { text: paymentLink, style: linkStyle },
    ]);
  }
  drawSection(pdf, texts.notes, [{ text: notes }]);
  if (answeredBy) {
    const text = `${isolateDirection(answeredBy)} · ${formatInstantDate(answeredAt)}`;
    drawSection(pdf, texts.answers[status], [{ text }]);
  }
}

export default function renderLayout({ title, language, company, ...data }) {
  const content = { ...data, company, formatter: createFormatter(language, company) };
  return renderPdf({ title, language, country: company.country }, (pdf) => {
    drawLetterhead(pdf, content, { title, subtitle: buildStatusParagraph(content) });
    drawSummary(pdf, content);
    drawLines(pdf, content);
    drawTotals(pdf, content);
    drawClosingSections(pdf, content);
  });
}
