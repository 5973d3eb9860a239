import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';
import { RIGHT_TO_LEFT_SCRIPTS } from './clusters.js';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

const BRAHMIC_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Sinhala',
  'Tamil',
  'Telugu',
  'Thai',
];

const fontsByPath = new Map();

/** Reads a font on its first use, because a fallback font can have several megabytes. */
function loadFont(path) {
  if (!fontsByPath.has(path)) {
    const bytes = readFileSync(resolvePackageFile(path));
    const font = parseFont(bytes);
    const codePoints = new Set(font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)));
    fontsByPath.set(path, { bytes, codePoints });
  }
  return fontsByPath.get(path);
}

function getGoogleFontPath(familyName, weightName) {
  const packageName = familyName.toLowerCase().replaceAll(' ', '-');
  return `@expo-google-fonts/${packageName}/${weightName}/${familyName.replaceAll(' ', '')}_${weightName}.ttf`;
}

function defineGeneralFont(path) {
  const hasGlyph = (character) => loadFont(path).codePoints.has(character.codePointAt(0));
  return { path, canDraw: (cluster) => [...cluster].every(hasGlyph) };
}

/** It is selected by Unicode script, so text in other scripts does not load it. */
function defineScriptFont(script, weightName) {
  const scriptPattern = new RegExp(String.raw`[\p{scx=${script}}--\p{scx=Latin}]`, 'v');
  return {
    path: getGoogleFontPath(`Noto Sans ${script}`, weightName),
    isRightToLeft: RIGHT_TO_LEFT_SCRIPTS.includes(script),
    canDraw: (cluster) => scriptPattern.test(cluster),
  };
}

/** Returns `selectFont(cluster)`, which gives the first font that can draw `cluster`. */
function createFontSelector(defaultPath, weightName) {
  const defaultFont = defineGeneralFont(defaultPath);
  const fonts = [
    // These precede defaultFont, which has only some of their letters.
    ...RIGHT_TO_LEFT_SCRIPTS.map((script) => defineScriptFont(script, weightName)),
    defaultFont,
    ...BRAHMIC_SCRIPTS.map((script) => defineScriptFont(script, weightName)),
    ...['Noto Emoji', 'Noto Sans SC', 'Noto Sans KR'].map((familyName) =>
      defineGeneralFont(getGoogleFontPath(familyName, weightName)),
    ),
  ];
  return (cluster) => fonts.find((font) => font.canDraw(cluster)) ?? defaultFont;
}

const selectRegularFont = createFontSelector('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf', '400Regular');
const selectBoldFont = createFontSelector('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf', '700Bold');

/** Joins adjacent `clusters` of one font into runs of `{ fontBytes, text }`. */
export function joinIntoFontRuns(clusters, isBold) {
  const runs = [];
  for (const cluster of clusters) {
    const { path, isRightToLeft } = isBold ? selectBoldFont(cluster) : selectRegularFont(cluster);
    const fontBytes = loadFont(path).bytes;
    // fontkit reverses a whole run of a right-to-left script, including its digits.
    if (runs.at(-1)?.fontBytes === fontBytes && !isRightToLeft) runs.at(-1).text += cluster;
    else runs.push({ fontBytes, text: cluster });
  }
  return runs;
}
