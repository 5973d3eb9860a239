import { calculateTotals, isPositiveAmount, subtractAmounts } from './money.js';

/**
 * Returns the `price` and `taxable` with which one visit costs the total of `estimate`. Returns null when only some of
 * its lines are taxed, because a visit's price is taxed in full or not at all.
 */
export function deriveVisitPrice({ subtotal, discount, tax, taxRate, total }) {
  const price = subtractAmounts(subtotal, discount);
  const taxable = isPositiveAmount(tax);
  const visitTotals = calculateTotals({ lines: [{ qty: '1', unitPrice: price, taxable }], taxRate, discount: '0' });
  return visitTotals.total === total ? { price, taxable } : null;
}
