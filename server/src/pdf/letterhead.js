import { CELL_PADDING, drawDivider, drawRow, SECTION_GAP } from './rows.js';
import { TEXT_STYLES } from './styles.js';

const LOGO_MAX_WIDTH = 180;
const LOGO_MAX_HEIGHT = 56;

/**
 * Draws the company's logo and details at the left, and `title` with `subtitle` at the right.
 *
 * @param {{ company: object, logoBytes?: Uint8Array, formatter: object }} letterhead
 * @param {{ title: string, subtitle?: import('./text.js').Paragraph }} heading
 */
export function drawLetterhead(pdf, { company, logoBytes, formatter }, { title, subtitle = {} }) {
  if (logoBytes) {
    const top = pdf.y;
    pdf.image(logoBytes, pdf.page.margins.left + CELL_PADDING, top, {
      fit: [LOGO_MAX_WIDTH, LOGO_MAX_HEIGHT],
      valign: 'bottom',
    });
    pdf.y = top + LOGO_MAX_HEIGHT + CELL_PADDING;
  }
  const contactDetails = [company.address || company.city, formatter.formatPhone(company.phone), company.email];
  const contactParagraphs = contactDetails.map((text) => ({ text, style: TEXT_STYLES.secondary }));
  drawRow(pdf, [
    { widthRatio: 0.55, paragraphs: [{ text: company.name, style: TEXT_STYLES.heading }, ...contactParagraphs] },
    { widthRatio: 0.45, align: 'right', paragraphs: [{ text: title, style: TEXT_STYLES.title }, subtitle] },
  ]);
  pdf.y += SECTION_GAP;
  drawDivider(pdf);
  pdf.y += SECTION_GAP;
}
