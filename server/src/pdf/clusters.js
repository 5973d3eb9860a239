// PDFKit shapes a word of a right-to-left script, but always places words from left to right.
import createBidi from 'bidi-js';

export const RIGHT_TO_LEFT_SCRIPTS = ['Arabic', 'Hebrew'];

const bidi = createBidi();

const WORD_SOURCE = RIGHT_TO_LEFT_SCRIPTS.map((script) => String.raw`[\p{scx=${script}}&&\p{Letter}]`)
  .map((letter) => String.raw`${letter}[${letter}\p{Mark}\p{Join_Control}]*`)
  .join('|');
const CLUSTER_PATTERN = new RegExp(String.raw`\p{RGI_Emoji}|${WORD_SOURCE}|\P{Bidi_Control}\p{Join_Control}?`, 'gv');
const RIGHT_TO_LEFT_PATTERN = new RegExp(WORD_SOURCE, 'v');

/**
 * Splits `text` into the parts that one font must draw whole: emoji sequences, right-to-left words, and single
 * characters with their joiner. Direction controls are omitted.
 */
export function splitIntoClusters(text) {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/** Use it on user text inside a longer line, so that right-to-left `text` does not reorder the numbers beside it. */
export function isolateDirection(text) {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u2068${text}\u2069` : text;
}

/** Returns the clusters of each of a paragraph's `lineTexts` from left to right, without trailing whitespace. */
export function listVisualClusters(lineTexts) {
  const paragraphText = lineTexts.join('');
  if (!RIGHT_TO_LEFT_PATTERN.test(paragraphText)) return lineTexts.map((text) => splitIntoClusters(text.trimEnd()));

  // bidi-js classifies UTF-16 code units, so it would treat an emoji as left-to-right letters. U+FFFC is neutral.
  const bidiText = paragraphText.replace(/\p{RGI_Emoji}/gv, (emoji) => '\uFFFC'.repeat(emoji.length));
  const embeddingLevels = bidi.getEmbeddingLevels(bidiText);
  const logicalIndexes = bidi.getReorderedIndices(bidiText, embeddingLevels);
  const mirroredCharacters = bidi.getMirroredCharactersMap(bidiText, embeddingLevels.levels);

  let lineStartIndex = 0;
  return lineTexts.map((text) => {
    const matches = [...text.trimEnd().matchAll(CLUSTER_PATTERN)];
    const clustersByIndex = new Map(matches.map((match) => [lineStartIndex + match.index, match[0]]));
    lineStartIndex += text.length;
    return logicalIndexes
      .filter((index) => clustersByIndex.has(index))
      .map((index) => mirroredCharacters.get(index) ?? clustersByIndex.get(index));
  });
}
