import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CALENDAR_EVENT_DEFAULTS,
  completeEventChanges,
  copyOccurrences,
  findOccurrence,
  getRemovalChanges,
  listOccurrences,
  OCCURRENCE_SCOPES,
} from './calendarEvents.js';
import { addDaysToDate, getDateRangeInterval, getInstantInZone, getTimeInZone } from './dates.js';

const NEW_YORK = 'America/New_York';

function buildSeries(fields) {
  const interval = { start: '2027-03-01T14:00:00.000Z', end: '2027-03-01T15:00:00.000Z' };
  return { ...CALENDAR_EVENT_DEFAULTS, title: 'Safety meeting', repeat: 'weekly', ...interval, ...fields };
}

function listOccurrencesBetween(event, firstDate, lastDate, timeZone = NEW_YORK) {
  const range = { firstDate, lastDate, ...getDateRangeInterval(firstDate, lastDate, timeZone) };
  return listOccurrences(event, range, timeZone);
}

describe('occurrences', () => {
  test('a 09:00 event in New York stays at 09:00 after March 14', () => {
    const occurrences = listOccurrencesBetween(buildSeries({ repeat: 'biweekly' }), '2027-03-01', '2027-03-15');

    expect(occurrences.map(({ start }) => start)).toEqual(['2027-03-01T14:00:00.000Z', '2027-03-15T13:00:00.000Z']);
  });

  test("a monthly evening event repeats on the company's date, not the UTC date", () => {
    const series = buildSeries({
      repeat: 'monthly',
      start: '2027-02-01T02:00:00.000Z',
      end: '2027-02-01T03:00:00.000Z',
    });

    expect(listOccurrencesBetween(series, '2027-02-01', '2027-03-31').map(({ date }) => date)).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  test('an occurrence that starts before the range and ends in it is listed', () => {
    const series = buildSeries({ end: '2027-03-03T15:00:00.000Z' });

    expect(listOccurrencesBetween(series, '2027-03-10', '2027-03-10')).toMatchObject([{ date: '2027-03-08' }]);
  });

  test('an occurrence in the hour that daylight saving skips keeps its duration', () => {
    const series = buildSeries({ start: '2027-03-07T07:30:00.000Z', end: '2027-03-07T08:00:00.000Z' });

    expect(findOccurrence(series, '2027-03-14', NEW_YORK)).toMatchObject({
      start: '2027-03-14T07:30:00.000Z',
      end: '2027-03-14T08:00:00.000Z',
    });
  });
});

describe('changing a whole series', () => {
  const series = buildSeries({ excludedDates: ['2027-03-15'] });

  test('a deleted occurrence stays deleted when the weekday changes', () => {
    const changes = completeEventChanges(series, { start: '2027-03-02T14:00:00.000Z' }, NEW_YORK);

    expect(changes.excludedDates).toEqual(['2027-03-16']);
  });

  test('starting a week later deletes no other occurrence', () => {
    const changes = completeEventChanges(series, { start: '2027-03-08T14:00:00.000Z' }, NEW_YORK);

    expect(changes.excludedDates).toEqual(['2027-03-15']);
  });
});

describe('for any series and time zone', () => {
  const seriesArbitrary = fc
    .record({
      date: fc.nat(400).map((dayCount) => addDaysToDate('2027-01-29', dayCount)),
      time: fc.constantFrom('04:00', '09:00', '23:30'),
      repeat: fc.constantFrom('weekly', 'biweekly', 'monthly'),
      timeZone: fc.constantFrom(NEW_YORK, 'Europe/Madrid', 'Australia/Lord_Howe', 'Pacific/Kiritimati'),
    })
    .map(({ date, time, repeat, timeZone }) => {
      const [start, end] = [time, '23:45'].map((wallTime) => getInstantInZone(date, wallTime, timeZone));
      const listAllOccurrences = (event) => listOccurrencesBetween(event, date, addDaysToDate(date, 200), timeZone);
      return { series: buildSeries({ start, end, repeat }), time, timeZone, listAllOccurrences };
    });

  test('every occurrence has the same wall-clock time', () => {
    const property = fc.property(seriesArbitrary, ({ series, time, timeZone, listAllOccurrences }) => {
      expect(new Set(listAllOccurrences(series).map(({ start }) => getTimeInZone(start, timeZone)))).toEqual(
        new Set([time]),
      );
    });

    fc.assert(property, { seed: 1 });
  });

  test('a split neither loses, adds nor moves an occurrence', () => {
    const scopeArbitrary = fc.constantFrom(...OCCURRENCE_SCOPES);
    const property = fc.property(seriesArbitrary, fc.nat(5), scopeArbitrary, (sample, occurrenceIndex, scope) => {
      const { series, timeZone, listAllOccurrences } = sample;
      const selection = { date: listAllOccurrences(series)[occurrenceIndex].date, scope };

      const changes = getRemovalChanges(series, selection, timeZone);
      const events = [changes && { ...series, ...changes }, copyOccurrences(series, selection, timeZone)];

      const occurrences = events.filter(Boolean).flatMap(listAllOccurrences);
      expect(occurrences.sort((first, second) => first.date.localeCompare(second.date))).toEqual(
        listAllOccurrences(series),
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('a change to later occurrences from the day that skips 02:30', () => {
  const series = buildSeries({ start: '2027-03-07T07:30:00.000Z', end: '2027-03-07T07:45:00.000Z' });
  const copy = copyOccurrences(series, { date: '2027-03-14', scope: 'following' }, NEW_YORK);

  test.each([
    [{ title: 'Night watering' }, ['02:30', '02:45']],
    [{ end: '2027-03-14T09:00:00.000Z' }, ['02:30', '05:00']],
    [{ start: '2027-03-14T06:00:00.000Z' }, ['01:00', '02:45']],
  ])('%j gives them the times %j', (changes, expectedTimes) => {
    const event = { ...copy, ...completeEventChanges(copy, changes, NEW_YORK) };

    const { start, end } = findOccurrence(event, '2027-03-21', NEW_YORK);

    expect([start, end].map((instant) => getTimeInZone(instant, NEW_YORK))).toEqual(expectedTimes);
  });
});
