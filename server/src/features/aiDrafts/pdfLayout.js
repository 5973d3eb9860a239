import { createFormatter } from '../../formatter.js';
import { drawLetterhead } from '../../pdf/letterhead.js';
import { renderPdf } from '../../pdf/renderPdf.js';
import { CELL_PADDING, drawRow } from '../../pdf/rows.js';
import { TEXT_STYLES } from '../../pdf/styles.js';

export default function renderLayout({ company, logoBytes, aiDraft: { title, output, language }, now }) {
  const formatter = createFormatter(language, company);
  const subtitle = { text: formatter.formatInstantDate(now), style: TEXT_STYLES.secondary };
  return renderPdf({ title, language, country: company.country }, (pdf) => {
    drawLetterhead(pdf, { company, logoBytes, formatter }, { title: '', subtitle });
    drawRow(pdf, [{ paragraphs: [{ text: title, style: TEXT_STYLES.heading }] }]);
    drawRow(pdf, [{ paragraphs: [{ text: output }] }], { verticalPadding: CELL_PADDING });
  });
}
