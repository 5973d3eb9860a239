import { expect, test } from 'vitest';
import { convertTimestampToInstant } from './columns.js';

test.each([
  ['2027-03-01 18:00:00+00', '2027-03-01T18:00:00.000Z'],
  ['2027-03-01 18:00:00.5+00', '2027-03-01T18:00:00.500Z'],
  ['2027-03-01 18:00:00.025+00', '2027-03-01T18:00:00.025Z'],
  ['2027-03-01 18:00:00.5-08', '2027-03-02T02:00:00.500Z'],
  ['2027-03-01 18:00:00+05:30', '2027-03-01T12:30:00.000Z'],
])('the timestamp %s is the instant %s', (timestamp, expectedInstant) => {
  expect(convertTimestampToInstant(timestamp)).toBe(expectedInstant);
});
