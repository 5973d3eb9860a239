import { createFormatter } from './formatter';

test('a time range cannot wrap before AM or PM', () => {
  const { formatTimeRange } = createFormatter({ language: 'en', country: 'US', timeZone: 'UTC', currency: 'USD' });

  expect(formatTimeRange('2027-03-01T08:00:00Z', '2027-03-01T12:00:00Z')).toBe('8:00\u00A0AM – 12:00\u00A0PM');
});
