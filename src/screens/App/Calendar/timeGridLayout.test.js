import { getDayInterval } from '@truckside/domain/dates';
import { layOutDay } from './timeGridLayout';

function layOutTimes(...timeRanges) {
  const items = timeRanges.map(([start, end]) => ({
    start: `2027-03-01T${start}:00.000Z`,
    end: `2027-03-01T${end}:00.000Z`,
  }));
  const { blocks } = layOutDay({ ...getDayInterval('2027-03-01', 'UTC'), items }, 'UTC');
  return items
    .map((item) => blocks.find((block) => block.item === item))
    .map((block) => [block.columnIndex, block.columnCount]);
}

test('overlapping items get separate columns, and a free column is reused', () => {
  expect(layOutTimes(['08:00', '10:00'], ['09:00', '12:00'], ['10:00', '11:00'])).toEqual([
    [0, 2],
    [1, 2],
    [0, 2],
  ]);
});

test('an item that starts as the others end has the full width', () => {
  expect(layOutTimes(['08:00', '10:00'], ['09:00', '10:00'], ['10:00', '11:00']).at(-1)).toEqual([0, 1]);
});

test('an item is positioned at its wall-clock time on the day that daylight saving starts', () => {
  const items = [{ start: '2027-03-14T13:00:00.000Z', end: '2027-03-14T14:00:00.000Z' }];

  const { blocks } = layOutDay({ ...getDayInterval('2027-03-14', 'America/New_York'), items }, 'America/New_York');

  expect(blocks).toMatchObject([{ startMinute: 9 * 60, endMinute: 10 * 60 }]);
});

test('a three-day item is clamped on its first day and all-day on its second', () => {
  const items = [{ start: '2027-03-01T20:00:00.000Z', end: '2027-03-03T06:00:00.000Z' }];

  const days = ['2027-03-01', '2027-03-02'].map((date) => layOutDay({ ...getDayInterval(date, 'UTC'), items }, 'UTC'));

  expect(days).toMatchObject([
    { blocks: [{ startMinute: 20 * 60, endMinute: 24 * 60 }] },
    { blocks: [], allDayItems: items },
  ]);
});
