// PDFKit measures and aligns text in one font at a time, so text that needs fallback fonts is wrapped here.
import { sumBy } from '@truckside/domain/collections';
import { LineBreaker } from 'linebreak';
import { splitIntoCharacters, splitIntoFontRuns } from './fonts.js';
import { TEXT_STYLES } from './styles.js';

/**
 * @typedef {{ text?: string | null, style?: import('./styles.js').TextStyle }} Paragraph An empty one has no lines.
 * @typedef {{ text: string, style: import('./styles.js').TextStyle, height: number }} TextLine
 */

const LINE_HEIGHT_RATIO = 1.45;

function measureText(pdf, text, { size, isBold }) {
  const measureRun = (run) => pdf.font(run.fontBytes, size).widthOfString(run.text);
  return sumBy(splitIntoFontRuns(text, isBold), measureRun);
}

/** Yields the parts of `text` between which a line may break. A word wider than `maxWidth` yields its characters. */
function* splitIntoSegments(pdf, text, style, maxWidth) {
  const lineBreaker = new LineBreaker(text);
  let startIndex = 0;
  while (startIndex < text.length) {
    const word = text.slice(startIndex, lineBreaker.nextBreak().position);
    yield* measureText(pdf, word.trimEnd(), style) > maxWidth ? splitIntoCharacters(word) : [word];
    startIndex += word.length;
  }
}

function wrapText(pdf, text, style, maxWidth) {
  const lineTexts = [''];
  let lineWidth = 0;
  for (const segment of splitIntoSegments(pdf, text, style, maxWidth)) {
    if (lineWidth + measureText(pdf, segment.trimEnd(), style) > maxWidth) {
      lineTexts.push('');
      lineWidth = 0;
    }
    lineTexts[lineTexts.length - 1] += segment;
    lineWidth += measureText(pdf, segment, style);
  }
  return lineTexts;
}

/**
 * @param {Paragraph} paragraph
 * @returns {TextLine[]}
 */
export function layOutParagraph(pdf, { text, style = TEXT_STYLES.body }, maxWidth) {
  if (!text) return [];
  return text
    .normalize()
    .replaceAll('\t', ' ')
    .split(/\r\n|[\r\n]/)
    .flatMap((typedLine) => wrapText(pdf, typedLine, style, maxWidth))
    .map((lineText) => ({ text: lineText.trimEnd(), style, height: style.size * LINE_HEIGHT_RATIO }));
}

/** @param {TextLine} line */
export function drawTextLine(pdf, { text, style }, { left, top, width, align }) {
  const textWidth = measureText(pdf, text, style);
  let runLeft = align === 'right' ? left + width - textWidth : left;
  if (style.link) pdf.link(runLeft, top, textWidth, style.size * LINE_HEIGHT_RATIO, style.link);
  for (const run of splitIntoFontRuns(text, style.isBold)) {
    pdf.font(run.fontBytes, style.size).fillColor(style.color);
    pdf.text(run.text, runLeft, top + style.size, { lineBreak: false, baseline: 'alphabetic' });
    runLeft += pdf.widthOfString(run.text);
  }
}
