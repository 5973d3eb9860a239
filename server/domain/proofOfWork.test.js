import { expect, test } from 'vitest';
import { hasSignatureStroke } from './proofOfWork.js';

test.each([
  ['an empty path', '', false],
  ['two distant dots', 'M20 90L20 90L22 91M500 300L500 300', false],
  ['a dot and a line', 'M20 90L20 90M40 90L40 90L200 60', true],
])('hasSignatureStroke of %s', (description, path, expected) => {
  expect(hasSignatureStroke(path)).toBe(expected);
});
