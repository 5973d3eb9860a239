// PDFKit measures and aligns text in one font at a time, so text that needs fallback fonts is wrapped here.
import { sumBy } from '@truckside/domain/collections';
import { LineBreaker } from 'linebreak';
import { listVisualClusters, splitIntoClusters } from './clusters.js';
import { joinIntoFontRuns } from './fonts.js';
import { TEXT_STYLES } from './styles.js';

/**
 * @typedef {{ text?: string | null, style?: import('./styles.js').TextStyle }} Paragraph An empty one has no lines.
 *
 * @typedef {object} TextLine
 * @property {string} text In reading order.
 * @property {{ fontBytes: Buffer, text: string }[]} runs From left to right.
 * @property {import('./styles.js').TextStyle} style
 * @property {number} height
 */

const LINE_HEIGHT_RATIO = 1.45;

function measureRuns(pdf, runs, { size }) {
  return sumBy(runs, (run) => pdf.font(run.fontBytes, size).widthOfString(run.text));
}

function measureText(pdf, text, style) {
  return measureRuns(pdf, joinIntoFontRuns(splitIntoClusters(text), style.isBold), style);
}

function segmentText(text, granularity) {
  return Array.from(new Intl.Segmenter('en', { granularity }).segment(text), ({ segment }) => segment);
}

/**
 * Yields the parts of `text` between which a line may break. A part wider than `maxWidth` yields its words, which Thai
 * writes without spaces, and a word wider than `maxWidth` yields its graphemes.
 */
function* splitIntoSegments(pdf, text, style, maxWidth) {
  const isTooWide = (part) => measureText(pdf, part.trimEnd(), style) > maxWidth;
  const splitWideWord = (word) => (isTooWide(word) ? segmentText(word, 'grapheme') : [word]);
  const lineBreaker = new LineBreaker(text);
  let startIndex = 0;
  while (startIndex < text.length) {
    const part = text.slice(startIndex, lineBreaker.nextBreak().position);
    yield* isTooWide(part) ? segmentText(part, 'word').flatMap(splitWideWord) : [part];
    startIndex += part.length;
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

function layOutTypedLine(pdf, text, style, maxWidth) {
  const lineTexts = wrapText(pdf, text, style, maxWidth);
  return listVisualClusters(lineTexts).map((clusters, lineIndex) => ({
    text: lineTexts[lineIndex].trimEnd(),
    runs: joinIntoFontRuns(clusters, style.isBold),
    style,
    height: style.size * LINE_HEIGHT_RATIO,
  }));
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
    .flatMap((typedLine) => layOutTypedLine(pdf, typedLine, style, maxWidth));
}

/** @param {TextLine} line */
export function drawTextLine(pdf, { runs, style }, { left, top, width, align }) {
  const textWidth = measureRuns(pdf, runs, style);
  let runLeft = align === 'right' ? left + width - textWidth : left;
  if (style.link) pdf.link(runLeft, top, textWidth, style.size * LINE_HEIGHT_RATIO, style.link);
  for (const run of runs) {
    pdf.font(run.fontBytes, style.size).fillColor(style.color);
    pdf.text(run.text, runLeft, top + style.size, { lineBreak: false, baseline: 'alphabetic' });
    runLeft += pdf.widthOfString(run.text);
  }
}
