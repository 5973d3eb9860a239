import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDaysToDate, countDaysBetween } from './dates.js';
import { listOccurrenceDates, REPEAT_RULES } from './recurrence.js';

test('a biweekly rule from Monday the 1st gives the 15th and the 29th', () => {
  const dates = listOccurrenceDates({ startDate: '2027-03-01', repeat: 'biweekly' }, '2027-02-01', '2027-03-31');

  expect(dates).toEqual(['2027-03-01', '2027-03-15', '2027-03-29']);
});

test('a monthly rule from January 31 gives February 28, then March 31', () => {
  const dates = listOccurrenceDates({ startDate: '2027-01-31', repeat: 'monthly' }, '2027-02-01', '2027-04-30');

  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a monthly rule uses February 29 in a leap year', () => {
  const dates = listOccurrenceDates({ startDate: '2027-01-30', repeat: 'monthly' }, '2028-02-01', '2028-02-29');

  expect(dates).toEqual(['2028-02-29']);
});

test('repeatUntil is inclusive', () => {
  const recurrence = { startDate: '2027-03-01', repeat: 'weekly', repeatUntil: '2027-03-08' };

  expect(listOccurrenceDates(recurrence, '2027-03-01', '2027-03-31')).toEqual(['2027-03-01', '2027-03-08']);
});

function isExpectedOccurrence({ startDate, repeat, repeatUntil }, date) {
  if (repeat === 'none') return date === startDate;
  if (date < startDate || (repeatUntil && date > repeatUntil)) return false;
  if (repeat !== 'monthly') return countDaysBetween(startDate, date) % (repeat === 'weekly' ? 7 : 14) === 0;
  const isLastOfMonth = addDaysToDate(date, 1).endsWith('-01');
  return date.slice(8) === startDate.slice(8) || (isLastOfMonth && date.slice(8) < startDate.slice(8));
}

test('for any rule and range, the occurrences equal those of a day-by-day scan', () => {
  const dateArbitrary = fc.nat(1_500).map((dayCount) => addDaysToDate('2026-01-28', dayCount));
  const recurrenceArbitrary = fc.record({
    startDate: dateArbitrary,
    repeat: fc.constantFrom(...REPEAT_RULES),
    repeatUntil: fc.option(dateArbitrary, { freq: 2 }),
  });
  const property = fc.property(recurrenceArbitrary, dateArbitrary, fc.nat(120), (recurrence, firstDate, dayCount) => {
    const dates = Array.from({ length: dayCount + 1 }, (_, index) => addDaysToDate(firstDate, index));

    expect(listOccurrenceDates(recurrence, firstDate, dates.at(-1))).toEqual(
      dates.filter((date) => isExpectedOccurrence(recurrence, date)),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
