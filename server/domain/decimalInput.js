const IGNORED_CHARACTERS = /[\s$€£¥₹%]/g;

// The first pattern that matches decides which character separates thousands.
const NUMBER_FORMATS = [
  { pattern: /^\d*\.?\d*$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, groupSeparator: ',' },
  { pattern: /^\d*,\d*$/, groupSeparator: ' ' },
  { pattern: /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, groupSeparator: '.' },
];

/**
 * Converts a non-negative number as people type it (`$1,250.50`, `12,5`) to a decimal string. Returns null when `text`
 * is not a number, has more than `maxPlaces` decimal places, or is ambiguous (`1,250` when 3 places are allowed).
 */
export function parseDecimalInput(text, maxPlaces) {
  const compactText = text.replace(IGNORED_CHARACTERS, '');
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(compactText));
  const isAmbiguous = maxPlaces >= 3 && /^[1-9]\d{0,2},\d{3}$/.test(compactText);
  if (!format || isAmbiguous || !/\d/.test(compactText)) return null;

  const [integerDigits, fractionDigits = ''] = compactText.replaceAll(format.groupSeparator, '').split(/[.,]/);
  if (fractionDigits.length > maxPlaces) return null;
  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  return fractionDigits ? `${integerPart}.${fractionDigits}` : integerPart;
}
