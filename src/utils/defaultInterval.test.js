import { getDefaultInterval } from './defaultInterval';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-01T18:10:45Z') }));
afterEach(() => jest.useRealTimers());

test.each([
  ['America/Chicago', '2027-03-01T19:00:00.000Z'],
  ['America/St_Johns', '2027-03-01T18:30:00.000Z'],
])('the interval starts at the next full hour in %s', (timeZone, expectedStart) => {
  expect(getDefaultInterval({ durationHours: 1, timeZone }).start).toBe(expectedStart);
});

test('the interval of another day starts in its morning', () => {
  expect(getDefaultInterval({ date: '2027-03-05', durationHours: 2, timeZone: 'America/Chicago' })).toEqual({
    start: '2027-03-05T15:00:00.000Z',
    end: '2027-03-05T17:00:00.000Z',
  });
});
