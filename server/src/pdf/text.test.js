import PDFDocument from 'pdfkit';
import { describe, expect, test } from 'vitest';
import { isolateDirection } from './clusters.js';
import { renderPdf } from './renderPdf.js';
import { drawRow } from './rows.js';
import { TEXT_STYLES } from './styles.js';
import { layOutParagraph } from './text.js';

const layOutText = (text, maxWidth = 500) => layOutParagraph(new PDFDocument(), { text }, maxWidth);

/** Returns the texts of the line's runs from left to right, without spaces at their ends. */
function listRunTexts({ runs }) {
  return runs.map((run) => run.text.trim()).filter(Boolean);
}

async function listEmbeddedNotoFonts(text) {
  const paragraphs = [TEXT_STYLES.body, TEXT_STYLES.bold].map((style) => ({ text, style }));
  const bytes = await renderPdf({ title: 'Invoice #1', language: 'en' }, (pdf) => drawRow(pdf, [{ paragraphs }]));
  return bytes.toString('latin1').match(/(?<=\/FontName \/\w+\+)Noto\S+/g) ?? [];
}

describe.each([
  ['Arabic', 'علی\u200Cرضا'],
  ['Hebrew', 'שָׁלוֹם'.normalize()],
  ['Thai', 'น้ำทิพย์'],
  ['Devanagari', 'द्विवेदी'],
  ['Bengali', 'শ্রীকৃষ্ণ'],
  ['Gujarati', 'દ્વિવેદી'],
  ['Gurmukhi', 'ਗੁਰਪ੍ਰੀਤ'],
  ['Kannada', 'ಲಕ್ಷ್ಮಿ'],
  ['Malayalam', 'കൊച്ചി'],
  ['Oriya', 'ପଟ୍ଟନାୟକ'],
  ['Sinhala', 'වික්\u200Dරමසිංහ'],
  ['Tamil', 'முருகேசன்'],
  ['Telugu', 'రెడ్డి'],
])('a name in the %s script', (script, name) => {
  test('embeds only the fonts of that script', async () => {
    expect(await listEmbeddedNotoFonts(name)).toEqual([`NotoSans${script}-Regular`, `NotoSans${script}-Bold`]);
  });

  test('is shaped as one run, with its marks and joiners', () => {
    expect(layOutText(name).map(listRunTexts)).toEqual([[name]]);
  });
});

test('Latin text embeds no fallback font, even for characters that other scripts share', async () => {
  expect(await listEmbeddedNotoFonts('O\u02BCBrien · Spin\u0308al')).toEqual([]);
});

describe('right-to-left text', () => {
  const GIVEN_NAME = 'محمد';
  const FAMILY_NAME = 'علي';
  const STREET = 'הרצל';
  const [ONE, TWO] = '\u0661\u0662';

  test.each([
    ['its first word at the right', `${GIVEN_NAME} ${FAMILY_NAME}`, [FAMILY_NAME, GIVEN_NAME]],
    ['after Latin text', `Bill to ${GIVEN_NAME} ${FAMILY_NAME}`, ['Bill to', FAMILY_NAME, GIVEN_NAME]],
    ['Latin digits from left to right', `${STREET} 12`, ['12', STREET]],
    ['Arabic digits from left to right', `${GIVEN_NAME} ${ONE}${TWO}`, [ONE, TWO, GIVEN_NAME]],
    ['mirrored brackets', `${GIVEN_NAME} (Acme 2)`, ['(Acme 2)', GIVEN_NAME]],
    ['a leading emoji at the right', `🌳 ${STREET}`, [STREET, '🌳']],
    ['before a date when isolated', `${isolateDirection(GIVEN_NAME)} · 1 mar 2027`, [GIVEN_NAME, '· 1 mar 2027']],
  ])('prints %s', (description, text, expectedRunTexts) => {
    expect(layOutText(text).map(listRunTexts)).toEqual([expectedRunTexts]);
  });

  test('keeps its direction on a wrapped line that starts with Latin text', () => {
    expect(layOutText(`${GIVEN_NAME} ${FAMILY_NAME} Acme ${STREET}`, 60).map(listRunTexts)).toEqual([
      [FAMILY_NAME, GIVEN_NAME],
      [STREET, 'Acme'],
    ]);
  });
});

test('Thai wraps between words', () => {
  expect(layOutText('บริการทุกสัปดาห์', 55).map((line) => line.text)).toEqual(['บริการทุก', 'สัปดาห์']);
});

test('a word wider than the line keeps each mark with its letter', () => {
  expect(layOutText('किकिकि', 16).map((line) => line.text)).toEqual(['कि', 'कि', 'कि']);
});
