import { selectCalendarDays } from './calendarItems';

// New York's clocks go forward on March 14, so that day runs from 05:00 to 04:00 UTC.
const PERIOD = { dates: ['2027-03-13', '2027-03-14', '2027-03-15'], timeZone: 'America/New_York' };

test.each([
  ['starts before the period', '03-10T14:00', '03-14T14:00', ['2027-03-13', '2027-03-14']],
  ['ends after the period', '03-14T14:00', '03-20T14:00', ['2027-03-14', '2027-03-15']],
  ['covers exactly a 23-hour day', '03-14T05:00', '03-15T04:00', ['2027-03-14']],
  ['ends as the period starts', '03-12T14:00', '03-13T05:00', []],
])('an event that %s is on the days that it overlaps', (_description, start, end, expectedDates) => {
  const event = {
    id: 'event',
    repeat: 'none',
    memberIds: [],
    start: `2027-${start}:00.000Z`,
    end: `2027-${end}:00.000Z`,
  };

  const days = selectCalendarDays({ events: [event], workOrdersById: new Map(), timeOffRequests: [] }, PERIOD);

  expect(days.flatMap((day) => day.items.map(() => day.date))).toEqual(expectedDates);
});
