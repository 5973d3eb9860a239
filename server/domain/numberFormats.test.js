import { expect, test } from 'vitest';
import { createNumberFormatters } from './numberFormats.js';

test.each([
  ['en', 'US', 'USD', '$12,345.50'],
  ['en', 'CA', 'CAD', '$12,345.50'],
  ['es', 'MX', 'MXN', '$12,345.50'],
  ['es', 'CO', 'COP', '$\u00A012.345,50'],
  ['es', 'ES', 'EUR', '12.345,50\u00A0€'],
])('money in %s-%s and %s is shown as %s', (language, country, currency, expectedText) => {
  expect(createNumberFormatters({ language, country, currency }).formatMoney('12345.50')).toBe(expectedText);
});

test('a rate keeps up to four decimal places', () => {
  const { formatRate } = createNumberFormatters({ language: 'en', country: 'US', currency: 'USD' });

  expect(['20', '11.1125'].map(formatRate)).toEqual(['$20.00', '$11.1125']);
});
