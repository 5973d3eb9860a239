import { expect, test } from 'vitest';
import { getOffsetMinutes } from './timeZoneOffsets.js';

test.each([
  ['America/New_York', '2027-03-13T23:59:59Z', -300],
  ['America/New_York', '2027-03-14T06:59:59Z', -300],
  ['America/New_York', '2027-03-14T07:00:00Z', -240],
  ['America/New_York', '2027-03-15T00:00:00Z', -240],
  ['America/Phoenix', '2027-03-15T00:00:00Z', -420],
  ['Australia/Lord_Howe', '2027-04-03T14:59:59Z', 660],
  ['Australia/Lord_Howe', '2027-04-03T15:00:00Z', 630],
])('the offset of %s at %s is %i minutes', (timeZone, instant, expectedMinutes) => {
  expect(getOffsetMinutes(timeZone, new Date(instant))).toBe(expectedMinutes);
});
