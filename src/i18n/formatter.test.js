import { createFormatter } from './formatter';

test('a time range cannot wrap before AM or PM', () => {
  const { formatTimeRange } = createFormatter({ language: 'en', country: 'US', timeZone: 'UTC', currency: 'USD' });

  expect(formatTimeRange('2027-03-01T08:00:00Z', '2027-03-01T12:00:00Z')).toBe('8:00\u00A0AM – 12:00\u00A0PM');
});

describe('in Spanish', () => {
  const formatter = createFormatter({ language: 'es', country: 'US', timeZone: 'UTC', currency: 'USD' });
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());

  test('weekdays and months are lowercase, so a date fits inside a sentence', () => {
    expect(formatter.formatDateRange('2027-03-01', '2027-03-03')).toBe('lun 1 mar – mié 3 mar');
  });

  test.each([
    ['2027-03-01', 'Hoy · lun 1 mar'],
    ['2027-03-05', 'Vie 5 mar'],
  ])('the heading of %s capitalizes only its first word', (date, expectedHeading) => {
    expect(formatter.formatDayHeading(date, '2027-03-01')).toBe(expectedHeading);
  });
});
