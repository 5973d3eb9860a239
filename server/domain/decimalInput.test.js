import { expect, test } from 'vitest';
import { parseDecimalInput } from './decimalInput.js';

test.each([
  ['$1,250.50', '1250.50'],
  ['1.250,50 €', '1250.50'],
  ['1 250,5', '1250.5'],
  ['12,5', '12.5'],
  ['1,250', '1250'],
  ['.5', '0.5'],
  ['007.', '7'],
])('%j is %s', (text, expected) => {
  expect(parseDecimalInput(text, 2)).toBe(expected);
});

test.each(['', '.', '-5', '1.255', '0,125', '1,2,3', '12abc', '1e3'])('%j is refused', (text) => {
  expect(parseDecimalInput(text, 2)).toBeNull();
});

test('"1,250" is refused as ambiguous when 3 places are allowed', () => {
  expect(parseDecimalInput('1,250', 3)).toBeNull();
});
