import Big from 'big.js';

// Amounts are decimal strings. This constructor's division rounds the exact quotient to 2 places, so it rounds once.
const Money = Big();
Money.DP = 2;
Money.RM = Big.roundHalfUp;

export function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Money(0)).toFixed(2);
}

export function subtractAmounts(minuend, subtrahend) {
  return new Money(minuend).minus(subtrahend).toFixed(2);
}

export function divideToAmount(dividend, divisor) {
  return new Money(dividend).div(divisor).toFixed(2);
}

export function normalizeAmount(amount) {
  return new Money(amount).toFixed(2);
}

export function isGreaterAmount(amount, otherAmount) {
  return new Money(amount).gt(otherAmount);
}

export function isPositiveAmount(amount) {
  return isGreaterAmount(amount, 0);
}

export function calculateLineAmount({ qty, unitPrice }) {
  return new Money(qty).times(unitPrice).toFixed(2);
}

/**
 * `taxRate` and `discountRate` are fractions. The discount is `discountRate` of the subtotal when that is set, and the
 * amount `discount` otherwise. It is taken before tax, pro rata over taxable and untaxed lines.
 */
export function calculateTotals({ lines, taxRate, discount: fixedDiscount, discountRate }) {
  const subtotal = sumAmounts(lines.map(calculateLineAmount));
  const discount = normalizeAmount(discountRate ? new Money(subtotal).times(discountRate) : fixedDiscount);
  const taxableSubtotal = sumAmounts(lines.filter((line) => line.taxable).map(calculateLineAmount));
  const discountedSubtotal = subtractAmounts(subtotal, discount);
  const tax = isPositiveAmount(subtotal)
    ? new Money(taxableSubtotal).times(discountedSubtotal).times(taxRate).div(subtotal).toFixed(2)
    : '0.00';
  return { subtotal, discount, tax, total: sumAmounts([discountedSubtotal, tax]) };
}

export function convertRateToPercent(rate) {
  return new Money(rate).times(100).toFixed();
}

export function convertPercentToRate(percent) {
  return new Money(percent).times('0.01').toFixed();
}
