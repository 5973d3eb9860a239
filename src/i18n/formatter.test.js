import { createFormatter } from './formatter';

test('a time range cannot wrap before AM or PM', () => {
  const { formatTimeRange } = createFormatter({ language: 'en', country: 'US', timeZone: 'UTC', currency: 'USD' });

  expect(formatTimeRange('2027-03-01T08:00:00Z', '2027-03-01T12:00:00Z')).toBe('8:00\u00A0AM – 12:00\u00A0PM');
});

describe.each(['en', 'es'])('with language %s', (language) => {
  const formatter = createFormatter({ language, country: 'US', timeZone: 'UTC', currency: 'USD' });

  test.each([
    [34, '34\u00A0min'],
    [420, '7\u00A0h'],
    [454, '7\u00A0h\u00A034\u00A0min'],
  ])('a duration of %i minutes cannot wrap', (minutes, expectedText) => {
    expect(formatter.formatDuration(minutes * 60_000)).toBe(expectedText);
  });

  test.each([
    [2e3, '2\u00A0KB'],
    [5e8, '500\u00A0MB'],
  ])('a size of %i bytes cannot wrap', (sizeBytes, expectedText) => {
    expect(formatter.formatFileSize(sizeBytes)).toBe(expectedText);
  });
});

test('a period of one day is a single date', () => {
  const { formatPeriod } = createFormatter({ language: 'en', country: 'US', timeZone: 'UTC', currency: 'USD' });

  expect(formatPeriod('2027-03-01', '2027-03-01')).toBe('Mar 1, 2027');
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

describe('after the year changes', () => {
  afterEach(() => jest.useRealTimers());

  test('a date that was formatted before gains its year', () => {
    const { formatDate } = createFormatter({ language: 'en', country: 'US', timeZone: 'UTC', currency: 'USD' });
    jest.useFakeTimers({ now: new Date('2027-12-31T23:59:00Z') });
    formatDate('2027-12-30');

    jest.setSystemTime(new Date('2028-01-01T00:01:00Z'));

    expect(formatDate('2027-12-30')).toBe('Dec 30, 2027');
  });
});
