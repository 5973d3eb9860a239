import { expect, test } from 'vitest';
import { addDaysToDate, getDateInZone, getDayInterval, getInstantInZone, getTimeInZone } from './dates.js';

test('the date of an instant follows the time zone', () => {
  expect(getDateInZone('2027-03-02T03:00:00Z', 'America/Los_Angeles')).toBe('2027-03-01');
});

test('the day on which daylight saving starts has 23 hours', () => {
  expect(getDayInterval('2027-03-14', 'America/New_York')).toEqual({
    start: '2027-03-14T05:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
});

test('adding days crosses a year boundary', () => {
  expect(addDaysToDate('2026-12-30', 3)).toBe('2027-01-02');
});

test.each([
  ['2027-03-14T06:59:00Z', 'America/New_York', '01:59'],
  ['2027-03-14T07:00:00Z', 'America/New_York', '03:00'],
  ['2027-03-01T12:00:00Z', 'America/St_Johns', '08:30'],
])('%s in %s is %s', (instant, timeZone, expectedTime) => {
  expect(getTimeInZone(instant, timeZone)).toBe(expectedTime);
});

test.each([
  ['before a change', '2027-03-14', '01:59', 'America/New_York', '2027-03-14T06:59:00.000Z'],
  ['that is skipped', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['after a change', '2027-03-14', '03:00', 'America/New_York', '2027-03-14T07:00:00.000Z'],
  ['that is repeated', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ['that is repeated east of UTC', '2027-04-04', '02:30', 'Pacific/Auckland', '2027-04-03T13:30:00.000Z'],
])('the instant of a wall-clock time %s', (description, date, time, timeZone, expectedInstant) => {
  expect(getInstantInZone(date, time, timeZone)).toBe(expectedInstant);
});
