import { expect, test } from 'vitest';
import { arePendingPhotosAbandoned } from './messages.js';

test.each([
  ['an active sender after 7 days', true, '2027-03-08T08:00:00Z', false],
  ['an active sender after more than 7 days', true, '2027-03-08T08:00:01Z', true],
  ['a deactivated sender', false, '2027-03-01T08:01:00Z', true],
])('arePendingPhotosAbandoned for %s', (description, active, now, expectedResult) => {
  const message = { createdAt: '2027-03-01T08:00:00Z' };

  expect(arePendingPhotosAbandoned(message, { active }, new Date(now))).toBe(expectedResult);
});
