import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_LINE_DESCRIPTION_LENGTH } from './financialDocs.js';
import { calculateTotals, sumAmounts } from './money.js';
import { buildPerVisitContent } from './workOrderLines.js';

function createDecimalArbitrary(max, placeCount) {
  return fc.integer({ min: 1, max }).map((integer) => (integer / 10 ** placeCount).toFixed(placeCount));
}

function getLabelledDesc(desc) {
  return buildPerVisitContent({ lines: [{ desc }], discount: '0' }, [{ dateText: 'Mar 1, 2027' }]).lines[0].desc;
}

test('the visits of any estimate cost an exact multiple of each of its totals', () => {
  const lineArbitrary = fc.record({
    desc: fc.constant('Mowing'),
    qty: createDecimalArbitrary(100_000, 4),
    unitPrice: createDecimalArbitrary(100_000, 2),
    taxable: fc.boolean(),
  });
  const contentArbitrary = fc.record({
    lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 4 }),
    taxRate: createDecimalArbitrary(200_000, 6),
    discount: createDecimalArbitrary(2_000, 2),
    discountRate: fc.option(createDecimalArbitrary(500, 3), { freq: 2 }),
  });

  const property = fc.property(contentArbitrary, fc.integer({ min: 1, max: 13 }), (content, visitCount) => {
    const visitTotals = calculateTotals(content);
    const invoice = buildPerVisitContent({ ...content, ...visitTotals }, Array(visitCount).fill({}));

    for (const [field, amount] of Object.entries(calculateTotals(invoice))) {
      expect(amount).toBe(sumAmounts(Array(visitCount).fill(visitTotals[field])));
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 1_000 });
});

test("a visit's date follows the first line of a description", () => {
  expect(getLabelledDesc('Mowing\nFront and back')).toBe('Mowing · Mar 1, 2027\nFront and back');
});

test('a description with no room for the date is unchanged', () => {
  const desc = 'x'.repeat(MAX_LINE_DESCRIPTION_LENGTH);

  expect(getLabelledDesc(desc)).toBe(desc);
});
