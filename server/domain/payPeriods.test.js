import { expect, test } from 'vitest';
import { getNextPayPeriod } from './payPeriods.js';

test.each([
  ['2027-03-01', '2027-03-14', '2027-03-15', '2027-03-28'],
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-02-01', '2027-02-15', '2027-02-16', '2027-02-28'],
  ['2027-02-16', '2027-02-28', '2027-03-01', '2027-03-15'],
])('%s to %s is followed by %s to %s', (periodStart, periodEnd, expectedStart, expectedEnd) => {
  expect(getNextPayPeriod({ periodStart, periodEnd })).toEqual({ periodStart: expectedStart, periodEnd: expectedEnd });
});
