import { expect, test } from 'vitest';
import { countRemainingAiMessages, getCurrentPeriodStart, getNextPeriodStart } from './plans.js';

test.each([
  ['2027-01-31', 31, '2027-02-28'],
  ['2027-02-28', 31, '2027-03-31'],
  ['2028-01-30', 30, '2028-02-29'],
  ['2027-12-15', 15, '2028-01-15'],
])('the period from %s with periodDay %i resets on %s', (periodStart, periodDay, expectedDate) => {
  expect(getNextPeriodStart({ periodStart, periodDay })).toBe(expectedDate);
});

test.each([
  ['2027-02-27', '2027-01-31'],
  ['2027-02-28', '2027-02-28'],
  ['2027-07-30', '2027-06-30'],
])('on %s the period that began on January 31 starts on %s', (today, expectedDate) => {
  expect(getCurrentPeriodStart({ periodStart: '2027-01-31', periodDay: 31 }, today)).toBe(expectedDate);
});

test('usage above the monthly quota does not reduce the top-up balance', () => {
  expect(countRemainingAiMessages({ aiQuotaMonthly: 200, aiUsedThisMonth: 900, aiTopupBalance: 7 })).toBe(7);
});
