import { expect, test } from 'vitest';
import { calculateTotals } from './money.js';
import { deriveVisitPrice } from './visitPrice.js';

test.each([
  ['a taxed estimate gives its discounted subtotal, taxed', true, true, { price: '114.99', taxable: true }],
  ['an untaxed estimate gives its discounted subtotal, untaxed', false, false, { price: '114.99', taxable: false }],
  ['a partly taxed estimate gives no price', false, true, null],
])('%s', (description, isLaborTaxable, isMaterialTaxable, expectedPrice) => {
  const lines = [
    { qty: '1', unitPrice: '100.00', taxable: isLaborTaxable },
    { qty: '2', unitPrice: '10.00', taxable: isMaterialTaxable },
  ];
  const estimate = { lines, taxRate: '0.0825', discount: '5.01' };

  expect(deriveVisitPrice({ ...estimate, ...calculateTotals(estimate) })).toEqual(expectedPrice);
});
