// Each function draws at `pdf.y`, across the page's content width, and leaves `pdf.y` under what it drew.
import { sumBy } from '@truckside/domain/collections';
import { COLORS, TEXT_STYLES } from './styles.js';
import { drawTextLine, layOutParagraph } from './text.js';

/**
 * @typedef {object} Cell
 * @property {import('./text.js').Paragraph[]} [paragraphs]
 * @property {number} [widthRatio] Fraction of the content width; 1 by default.
 * @property {'left' | 'right'} [align]
 */

export const SECTION_GAP = 18;
export const CELL_PADDING = 6;

function layOutCells(pdf, cells) {
  let nextLeft = pdf.page.margins.left + CELL_PADDING;
  return cells.map(({ paragraphs = [], widthRatio = 1, align }) => {
    const left = nextLeft;
    const width = pdf.page.contentWidth * widthRatio - 2 * CELL_PADDING;
    nextLeft += width + 2 * CELL_PADDING;
    return { left, width, align, lines: paragraphs.flatMap((paragraph) => layOutParagraph(pdf, paragraph, width)) };
  });
}

/** Draws and removes the lines of `box` that fit on the page. Returns the position under the last one. */
function drawFittingLines(pdf, box, startTop) {
  let top = startTop;
  while (box.lines.length > 0 && top + box.lines[0].height <= pdf.page.maxY()) {
    const line = box.lines.shift();
    drawTextLine(pdf, line, { ...box, top });
    top += line.height;
  }
  return top;
}

/** Starts a new page unless `height` fits on this one. */
export function reserveHeight(pdf, height, addPage = () => pdf.addPage()) {
  if (pdf.y + height > pdf.page.maxY()) addPage();
}

/**
 * Draws cells side by side. A row of up to half a page is kept on one page; a taller one continues on the next.
 *
 * @param {Cell[]} cells
 * @param {{ verticalPadding?: number, backgroundColor?: string, addPage?: () => void }} [options]
 */
export function drawRow(pdf, cells, { verticalPadding = 0, backgroundColor, addPage = () => pdf.addPage() } = {}) {
  const boxes = layOutCells(pdf, cells);
  const textHeight = Math.max(...boxes.map(({ lines }) => sumBy(lines, (line) => line.height)));
  const rowHeight = textHeight + 2 * verticalPadding;
  reserveHeight(pdf, Math.min(rowHeight, pdf.page.contentHeight / 2), addPage);
  if (backgroundColor) pdf.rect(pdf.page.margins.left, pdf.y, pdf.page.contentWidth, rowHeight).fill(backgroundColor);

  const hasRemainingLines = () => boxes.some(({ lines }) => lines.length > 0);
  while (hasRemainingLines()) {
    const top = pdf.y + verticalPadding;
    pdf.y = Math.max(...boxes.map((box) => drawFittingLines(pdf, box, top))) + verticalPadding;
    if (hasRemainingLines()) addPage();
  }
}

export function drawDivider(pdf) {
  const { margins, contentWidth } = pdf.page;
  pdf.rect(margins.left, pdf.y, contentWidth, 0.5).fill(COLORS.border);
}

/** Returns a cell's paragraphs for `text` under `label`, or none when `text` is empty. */
export function buildLabeledText(label, text, style) {
  if (!text) return [];
  return [
    { text: label, style: TEXT_STYLES.label },
    { text, style },
  ];
}

/** Draws `paragraphs` under `label`, unless all of them are empty. */
export function drawSection(pdf, label, paragraphs) {
  if (!paragraphs.some(({ text }) => text)) return;
  pdf.y += SECTION_GAP;
  drawRow(pdf, [{ paragraphs: [{ text: label, style: TEXT_STYLES.label }, ...paragraphs] }]);
}

/**
 * Draws a table whose header repeats on each page.
 *
 * @param {(Cell & { header: string })[]} columns
 * @param {import('./text.js').Paragraph[][][]} rows Each row has the paragraphs of each column.
 */
export function drawTable(pdf, columns, rows) {
  function drawHeader() {
    const cells = columns.map((column) => ({
      ...column,
      paragraphs: [{ text: column.header, style: TEXT_STYLES.tableHeader }],
    }));
    drawRow(pdf, cells, { verticalPadding: CELL_PADDING, backgroundColor: COLORS.primary });
  }

  function addPage() {
    pdf.addPage();
    drawHeader();
  }

  drawHeader();
  for (const row of rows) {
    const cells = columns.map((column, index) => ({ ...column, paragraphs: row[index] }));
    drawRow(pdf, cells, { verticalPadding: CELL_PADDING, addPage });
    drawDivider(pdf);
  }
}
