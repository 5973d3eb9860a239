import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateLineAmount, calculateTotals, convertPercentToRate, convertRateToPercent } from './money.js';

function buildLine(qty, unitPrice, taxable = true) {
  return { qty, unitPrice, taxable };
}

test.each([
  ['2.5', '19.99', '49.98'],
  ['1.5', '33.33', '50.00'],
  ['1.005', '1.00', '1.01'],
])('%s × %s rounds half up to %s', (qty, unitPrice, expectedAmount) => {
  expect(calculateLineAmount({ qty, unitPrice })).toBe(expectedAmount);
});

test('a percentage converts to a rate and back without rounding', () => {
  expect([convertPercentToRate('9.9755'), convertRateToPercent('0.099755')]).toEqual(['0.099755', '9.9755']);
});

describe('calculateTotals', () => {
  test('tax rounds once, not on each line', () => {
    const lines = Array(3).fill(buildLine('1', '0.05'));

    expect(calculateTotals({ lines, taxRate: '0.1', discount: '0' }).tax).toBe('0.02');
  });

  test('a discount is shared between taxable and untaxed lines before tax', () => {
    const lines = [buildLine('1', '300'), buildLine('1', '100', false)];

    expect(calculateTotals({ lines, taxRate: '0.1', discount: '40' })).toEqual({
      subtotal: '400.00',
      discount: '40.00',
      tax: '27.00',
      total: '387.00',
    });
  });

  test('a percentage discount rounds half up once, before tax', () => {
    const totals = calculateTotals({ lines: [buildLine('1', '100.05')], taxRate: '0.1', discountRate: '0.1' });

    expect(totals).toEqual({ subtotal: '100.05', discount: '10.01', tax: '9.00', total: '99.04' });
  });

  test('agrees with integer arithmetic on any document', () => {
    const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
    const formatScaled = (integer, placeCount) =>
      String(integer)
        .padStart(placeCount + 1, '0')
        .replace(new RegExp(`\\d{${placeCount}}$`), '.$&');
    const sumCents = (lines) => lines.reduce((sum, line) => sum + divideHalfUp(line.qty * line.cents, 10_000n), 0n);
    const lineArbitrary = fc.record({
      qty: fc.bigInt(1n, 10n ** 7n),
      cents: fc.bigInt(0n, 10n ** 7n),
      taxable: fc.boolean(),
    });

    const property = fc.property(
      fc.array(lineArbitrary),
      fc.bigInt(0n, 10n ** 6n),
      fc.bigInt(0n, 100n),
      (lines, rate, discountPercent) => {
        const subtotal = sumCents(lines);
        const discount = (subtotal * discountPercent) / 100n;
        const taxableSubtotal = sumCents(lines.filter((line) => line.taxable));
        const tax = subtotal && divideHalfUp(taxableSubtotal * (subtotal - discount) * rate, subtotal * 10n ** 6n);

        const totals = calculateTotals({
          lines: lines.map((line) => buildLine(formatScaled(line.qty, 4), formatScaled(line.cents, 2), line.taxable)),
          taxRate: formatScaled(rate, 6),
          discount: formatScaled(discount, 2),
        });

        expect(totals).toEqual({
          subtotal: formatScaled(subtotal, 2),
          tax: formatScaled(tax, 2),
          discount: formatScaled(discount, 2),
          total: formatScaled(subtotal - discount + tax, 2),
        });
      },
    );
    fc.assert(property, { seed: 20270301, numRuns: 1_000 });
  });
});
