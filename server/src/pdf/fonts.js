import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

// Each list is in order of preference.
const REGULAR_FONT_PATHS = [
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
];
const BOLD_FONT_PATHS = [
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
  '@expo-google-fonts/noto-emoji/700Bold/NotoEmoji_700Bold.ttf',
  '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf',
  '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf',
];

const fontsByPath = new Map();

/** Reads a font on its first use, because each fallback font has several megabytes. */
function loadFont(path) {
  if (!fontsByPath.has(path)) {
    const bytes = readFileSync(resolvePackageFile(path));
    const font = parseFont(bytes);
    const codePoints = new Set(font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint)));
    fontsByPath.set(path, { bytes, codePoints });
  }
  return fontsByPath.get(path);
}

/** Splits `text` into code points, but keeps each emoji sequence whole, because a font draws it as one glyph. */
export function splitIntoCharacters(text) {
  return text.match(/\p{RGI_Emoji}|./gsv) ?? [];
}

/** Splits `text` into runs of `{ fontBytes, text }`, giving each character the first font that has its glyph. */
export function splitIntoFontRuns(text, isBold) {
  const paths = isBold ? BOLD_FONT_PATHS : REGULAR_FONT_PATHS;
  const runs = [];
  for (const character of splitIntoCharacters(text)) {
    const hasGlyph = (path) => [...character].every((part) => loadFont(path).codePoints.has(part.codePointAt(0)));
    const fontBytes = loadFont(paths.find(hasGlyph) ?? paths[0]).bytes;
    if (runs.at(-1)?.fontBytes === fontBytes) runs.at(-1).text += character;
    else runs.push({ fontBytes, text: character });
  }
  return runs;
}
