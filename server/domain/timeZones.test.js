import { expect, test } from 'vitest';
import { getOffsetMinutes, isTimeZone } from './timeZones.js';

test.each([
  ['America/New_York', '2027-03-13T23:59:59Z', -300],
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['America/New_York', '2027-03-15T00:00:00Z', -240],
  ['America/New_York', '2200-07-01T00:00:00Z', -240],
  ['America/Phoenix', '2027-03-15T00:00:00Z', -420],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
  ['America/Vancouver', '2026-01-15T00:00:00Z', -480],
  ['America/Vancouver', '2027-01-15T00:00:00Z', -420],
  ['Asia/Calcutta', '2027-01-01T00:00:00Z', 330],
  ['Australia/Lord_Howe', '2027-04-03T14:59:59Z', 660],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z', 630],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expectedMinutes) => {
  expect(getOffsetMinutes(timeZone, new Date(instant))).toBe(expectedMinutes);
});

test('every time zone that the runtime can report is known', () => {
  expect(Intl.supportedValuesOf('timeZone').filter((timeZone) => !isTimeZone(timeZone))).toEqual([]);
});

test.each(['America_Chicago', 'America/New/York', 'GMT+1', null])('%s is not a time zone', (name) => {
  expect(isTimeZone(name)).toBe(false);
});
