import { expect, test } from 'vitest';
import { MAX_LINE_DESCRIPTION_LENGTH } from './financialDocs.js';
import { calculateTotals } from './money.js';
import { buildPerVisitContent } from './workOrderLines.js';

function getLabelledDesc(desc) {
  return buildPerVisitContent({ lines: [{ desc }], discount: '0' }, [{ dateText: 'Mar 1, 2027' }]).lines[0].desc;
}

test("each visit gets the estimate's fixed discount, and the invoice's tax rounds once", () => {
  const lines = [{ desc: 'Mowing', qty: '1', unitPrice: '50.00', taxable: true }];

  const invoice = buildPerVisitContent({ lines, taxRate: '0.0825', discount: '5.00' }, Array(4).fill({}));

  expect(calculateTotals(invoice)).toEqual({ subtotal: '200.00', discount: '20.00', tax: '14.85', total: '194.85' });
});

test("a visit's date follows the first line of a description", () => {
  expect(getLabelledDesc('Mowing\nFront and back')).toBe('Mowing · Mar 1, 2027\nFront and back');
});

test('a description with no room for the date is unchanged', () => {
  const desc = 'x'.repeat(MAX_LINE_DESCRIPTION_LENGTH);

  expect(getLabelledDesc(desc)).toBe(desc);
});
