import { getTimeInZone, MINUTES_PER_DAY } from '@truckside/domain/dates';
import { sortByKey } from '@utils/collections';

/** Shorter items are drawn this long, so that they can be read and tapped. */
const MIN_BLOCK_MINUTES = 30;

/** Returns the wall-clock minute of `instant` within `day`, clamped to that day. */
export function getMinuteOfDay(instant, day, timeZone) {
  if (instant <= day.start) return 0;
  if (instant >= day.end) return MINUTES_PER_DAY;
  const [hours, minutes] = getTimeInZone(instant, timeZone).split(':').map(Number);
  return hours * 60 + minutes;
}

function buildBlock(item, day, timeZone) {
  const startMinute = Math.min(getMinuteOfDay(item.start, day, timeZone), MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(getMinuteOfDay(item.end, day, timeZone), startMinute + MIN_BLOCK_MINUTES);
  return { item, startMinute, endMinute };
}

/** Puts each block in the first free column of its cluster, which is a run of blocks linked by overlaps. */
function assignColumns(blocks) {
  const clusters = [];
  for (const block of sortByKey(blocks, ({ startMinute }) => startMinute)) {
    const isFree = (column) => column.at(-1).endMinute <= block.startMinute;
    if (clusters.length === 0 || clusters.at(-1).every(isFree)) clusters.push([]);
    const columns = clusters.at(-1);
    const freeColumn = columns.find(isFree);
    if (freeColumn) freeColumn.push(block);
    else columns.push([block]);
  }
  return clusters.flatMap((columns) =>
    columns.flatMap((column, columnIndex) =>
      column.map((block) => ({ ...block, columnIndex, columnCount: columns.length })),
    ),
  );
}

/** Adds to `day` its `allDayItems`, a positioned block for each other item, and the largest `columnCount`. */
export function layOutDay(day, timeZone) {
  const coversDay = (item) => item.start <= day.start && item.end >= day.end;
  const timedItems = day.items.filter((item) => !coversDay(item));
  const blocks = assignColumns(timedItems.map((item) => buildBlock(item, day, timeZone)));
  const columnCount = Math.max(0, ...blocks.map((block) => block.columnCount));
  return { ...day, allDayItems: day.items.filter(coversDay), blocks, columnCount };
}
