import { groupByKey, sumBy } from '@truckside/domain/collections';
import { convertToHours } from '@truckside/domain/hours';
import { subtractAmounts } from '@truckside/domain/money';
import { createFormatter } from '../../formatter.js';
import { isolateDirection } from '../../pdf/clusters.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { buildLabeledText, drawRow, drawTable, reserveHeight, SECTION_GAP } from '../../pdf/rows.js';
import { COLORS, TEXT_STYLES } from '../../pdf/styles.js';

const VALUE_COLUMN_RATIO = 0.2;
const MIN_TABLE_HEIGHT = 60;

function drawHeading(pdf, { paycheck, member, texts, formatter: { formatDate } }) {
  const buildCell = (widthRatio, label, text) => ({ widthRatio, paragraphs: buildLabeledText(label, text) });
  drawRow(pdf, [
    buildCell(0.4, texts.employee, member.name),
    buildCell(0.4, texts.period, `${formatDate(paycheck.periodStart)} – ${formatDate(paycheck.periodEnd)}`),
    { ...buildCell(0.2, texts.payDate, formatDate(paycheck.payDate)), align: 'right' },
  ]);
}

function buildEarningsTable({ paycheck, texts, formatter: { formatDecimal, formatMoney, formatRate } }) {
  const describeLine = ({ type, reason, hours, rate }) =>
    type === 'adjustment'
      ? [`${texts.lineTypes.adjustment}: ${isolateDirection(reason)}`, '', '']
      : [texts.lineTypes[type], formatDecimal(hours), formatRate(rate)];
  return {
    headers: [texts.earnings, texts.hours, texts.rate, texts.amount],
    rows: paycheck.earningLines.map((line) => [...describeLine(line), formatMoney(line.amount)]),
    totalRow: [texts.gross, formatDecimal(paycheck.hours), '', formatMoney(paycheck.gross)],
  };
}

function buildDeductionsTable({ paycheck, texts, formatter: { formatDecimal, formatMoney } }) {
  return {
    headers: [texts.deductions, texts.amount],
    rows: paycheck.deductionLines.map(({ name, type, value, amount }) => [
      type === 'percent' ? `${isolateDirection(name)}, ${formatDecimal(value)}%` : name,
      formatMoney(amount),
    ]),
  };
}

function buildSummaryTable({ paycheck: { gross, deductions, net, ytdGross, ytdNet }, texts, formatter }) {
  const buildRow = (label, ...amounts) => [label, ...amounts.map(formatter.formatMoney)];
  return {
    headers: [texts.summary, texts.current, texts.yearToDate],
    rows: [
      buildRow(texts.gross, gross, ytdGross),
      buildRow(texts.deductions, deductions, subtractAmounts(ytdGross, ytdNet)),
    ],
    totalRow: buildRow(texts.net, net, ytdNet),
  };
}

function buildDailyHoursTable({ paycheck, texts, formatter: { formatDate, formatDecimal, formatRate } }) {
  const formatHours = (entries, field) => formatDecimal(convertToHours(sumBy(entries, (entry) => entry[field])));
  return {
    headers: [texts.date, texts.workedHours, texts.lineTypes.paid_break, texts.rate],
    rows: [...groupByKey(paycheck.entries, (entry) => entry.date)].map(([date, entries]) => [
      formatDate(date),
      formatHours(entries, 'workedMilliseconds'),
      formatHours(entries, 'paidBreakMilliseconds'),
      formatRate(entries[0].hourlyRate),
    ]),
  };
}

/** Draws a label column and right-aligned value columns, unless `rows` is empty. */
function drawValueTable(pdf, { headers: [labelHeader, ...valueHeaders], rows, totalRow }) {
  if (rows.length === 0) return;
  const columns = [
    { header: labelHeader, widthRatio: 1 - VALUE_COLUMN_RATIO * valueHeaders.length },
    ...valueHeaders.map((header) => ({ header, widthRatio: VALUE_COLUMN_RATIO, align: 'right' })),
  ];
  const tableRows = rows.map((row) => row.map((text) => [{ text }]));
  if (totalRow) tableRows.push(totalRow.map((text) => [{ text, style: TEXT_STYLES.bold }]));
  pdf.y += SECTION_GAP;
  reserveHeight(pdf, MIN_TABLE_HEIGHT);
  drawTable(pdf, columns, tableRows);
}

export default function renderLayout({ language, company, ...data }) {
  const { paycheck, texts } = data;
  const content = { ...data, company, formatter: createFormatter(language, company) };
  const title = `${texts.title} · ${content.formatter.formatDate(paycheck.payDate)}`;
  const subtitle = { text: texts.statuses[paycheck.status], style: { ...TEXT_STYLES.heading, color: COLORS.danger } };
  return renderPdf({ title, language, country: company.country }, (pdf) => {
    drawLetterhead(pdf, content, { title: texts.title, subtitle });
    drawHeading(pdf, content);
    for (const buildTable of [buildEarningsTable, buildDeductionsTable, buildSummaryTable, buildDailyHoursTable]) {
      drawValueTable(pdf, buildTable(content));
    }
  });
}
