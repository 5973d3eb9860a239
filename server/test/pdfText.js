import { extractText } from 'unpdf';

/** Returns the text of each page. A character that its font has no glyph for is absent. */
export async function extractPageTexts(pdfBytes) {
  const { text } = await extractText(new Uint8Array(pdfBytes));
  return text;
}
