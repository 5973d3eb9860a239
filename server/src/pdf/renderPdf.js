import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { isolateDirection } from './clusters.js';
import { CELL_PADDING } from './rows.js';
import { TEXT_STYLES } from './styles.js';
import { drawTextLine, layOutParagraph } from './text.js';

const LETTER_PAPER_COUNTRIES = ['US', 'CA', 'MX', 'PR', 'CL', 'CO', 'CR', 'DO', 'GT', 'PA', 'PH', 'SV', 'VE'];
const MARGINS = { top: 48, right: 42, bottom: 60, left: 42 };
const FOOTER_OFFSET = 18;
const MAX_FOOTER_TITLE_WIDTH = 400;

function truncateFooterTitle(pdf, title) {
  const lines = layOutParagraph(pdf, { text: title, style: TEXT_STYLES.caption }, MAX_FOOTER_TITLE_WIDTH);
  return lines.length > 1 ? `${lines[0].text}…` : title;
}

function drawFooters(pdf, title) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.switchToPage(pageIndex);
    const text = `${isolateDirection(title)} · ${pageIndex + 1} / ${pageCount}`;
    const width = page.contentWidth - CELL_PADDING;
    const [line] = layOutParagraph(pdf, { text, style: TEXT_STYLES.caption }, width);
    drawTextLine(pdf, line, { left: MARGINS.left, top: page.maxY() + FOOTER_OFFSET, width, align: 'right' });
  }
}

/** Returns the bytes of the PDF that `drawContent(pdf)` draws, on `country`'s paper size and with numbered pages. */
export function renderPdf({ title, language, country }, drawContent) {
  const pdf = new PDFDocument({
    size: LETTER_PAPER_COUNTRIES.includes(country) ? 'LETTER' : 'A4',
    margins: MARGINS,
    lang: language,
    info: { Title: title, Creator: 'Truckside' },
    bufferPages: true,
  });
  drawContent(pdf);
  drawFooters(pdf, truncateFooterTitle(pdf, title));
  pdf.end();
  return buffer(pdf);
}
