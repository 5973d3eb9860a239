import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';

// A lookup is slow with the app's Intl polyfill, and every list row makes several, so offsets are cached by UTC day.
const MAX_CACHE_SIZE = 20_000;
const midnightOffsets = new Map();

function getMidnightOffset(timeZone, dayIndex) {
  const key = `${timeZone} ${dayIndex}`;
  if (!midnightOffsets.has(key)) {
    if (midnightOffsets.size === MAX_CACHE_SIZE) midnightOffsets.clear();
    midnightOffsets.set(key, tzOffset(timeZone, new Date(dayIndex * millisecondsInDay)));
  }
  return midnightOffsets.get(key);
}

/** Returns the offset from UTC of `timeZone` at `date`, a Date, in minutes. */
export function getOffsetMinutes(timeZone, date) {
  const dayIndex = Math.floor(date.getTime() / millisecondsInDay);
  const offset = getMidnightOffset(timeZone, dayIndex);
  const changesDuringDay = offset !== getMidnightOffset(timeZone, dayIndex + 1);
  return changesDuringDay ? tzOffset(timeZone, date) : offset;
}
