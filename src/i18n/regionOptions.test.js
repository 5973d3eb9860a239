import { getTimeZoneOptions } from './regionOptions';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T18:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('common time zones come first, with their city and current time', () => {
  expect(getTimeZoneOptions('US', 'America/Chicago', 'en')[0]).toMatchObject({
    label: 'Alaska Time',
    description: 'Anchorage · 9:00 AM now',
  });
});

test('other time zones are named by location', () => {
  const labels = getTimeZoneOptions('US', 'UTC', 'en').map((option) => option.label);

  expect(labels).toEqual(expect.arrayContaining(['Knox, Indiana', 'UTC']));
});
