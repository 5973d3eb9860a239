import fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideToAmount, sumAmounts } from './money.js';
import { allocateAmount } from './reports.js';

const amountArbitrary = fc.integer({ min: 1, max: 1e9 }).map((cents) => divideToAmount(cents, 100));

test('allocated shares add up to the amount', () => {
  const property = fc.property(amountArbitrary, fc.array(amountArbitrary, { minLength: 1 }), (amount, weights) => {
    expect(sumAmounts(allocateAmount(amount, weights))).toBe(amount);
  });
  fc.assert(property, { seed: 6 });
});

test('a zero weight gets no share', () => {
  expect(allocateAmount('0.05', ['1', '0', '1', '0'])).toEqual(['0.03', '0.00', '0.02', '0.00']);
});
