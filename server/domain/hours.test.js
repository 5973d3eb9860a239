import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyClockAction, findClockActionConflict } from './clock.js';
import { getInstantInZone } from './dates.js';
import { convertToHours, getWorkedMilliseconds } from './hours.js';

function getWorkedHours(timeEntry, now) {
  return convertToHours(getWorkedMilliseconds({ breaks: [], ...timeEntry }, now));
}

test('breaks are subtracted from worked hours', () => {
  const breaks = [{ start: '2027-03-01T10:00:00Z', end: '2027-03-01T10:30:00Z' }];

  expect(getWorkedHours({ clockIn: '2027-03-01T08:00:00Z', clockOut: '2027-03-01T12:00:00Z', breaks })).toBe('3.50');
});

test('hours run across midnight', () => {
  expect(getWorkedHours({ clockIn: '2027-03-01T22:30:00Z', clockOut: '2027-03-02T01:15:00Z' })).toBe('2.75');
});

test('01:49 to 03:15 in New York on 2027-03-14 is 26 minutes', () => {
  const [clockIn, clockOut] = ['01:49', '03:15'].map((time) =>
    getInstantInZone('2027-03-14', time, 'America/New_York'),
  );

  expect(getWorkedMilliseconds({ clockIn, clockOut, breaks: [] })).toBe(26 * 60_000);
});

test('an open break stops the count of an open entry', () => {
  const timeEntry = {
    clockIn: '2027-03-01T08:00:00Z',
    clockOut: null,
    breaks: [{ start: '2027-03-01T10:00:00Z', end: null }],
  };

  expect(getWorkedHours(timeEntry, new Date('2027-03-01T11:00:00Z'))).toBe('2.00');
});

test('decimal hours round half up', () => {
  expect(convertToHours(3_618_000)).toBe('1.01');
});

test('for any action sequence, worked time equals the time spent in the working state', () => {
  const stepArbitrary = fc.record({
    type: fc.constantFrom('start_break', 'end_break', 'clock_out'),
    delayMilliseconds: fc.nat(10_000_000),
  });
  const property = fc.property(fc.array(stepArbitrary), (steps) => {
    let time = Date.UTC(2027, 2, 1);
    const createAction = (type) => ({ type, occurredAt: new Date(time).toISOString(), location: null });
    let timeEntry = applyClockAction(undefined, createAction('clock_in'));
    let isWorking = true;
    let expectedMilliseconds = 0;

    for (const { type, delayMilliseconds } of steps) {
      time += delayMilliseconds;
      if (isWorking) expectedMilliseconds += delayMilliseconds;
      if (findClockActionConflict(timeEntry, createAction(type))) continue;
      timeEntry = applyClockAction(timeEntry, createAction(type));
      isWorking = type === 'end_break';
    }

    expect(getWorkedMilliseconds(timeEntry, new Date(time))).toBe(expectedMilliseconds);
  });

  fc.assert(property, { seed: 1 });
});
