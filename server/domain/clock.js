import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const CLOCK_ACTION_TYPES = ['clock_in', 'start_break', 'end_break', 'clock_out', 'set_note'];
export const TIME_ENTRY_TYPES = ['job', 'travel', 'shop'];
export const TIME_ENTRY_FLAGS = [
  'no_location',
  'mocked_location',
  'clock_skew',
  'manual_time',
  'manual_entry',
  'reviewed',
  'corrected',
];

const MAX_CLOCK_SKEW_MILLISECONDS = 5 * millisecondsInMinute;
const STALE_ENTRY_MILLISECONDS = 14 * millisecondsInHour;

/** @returns {'clocked_out' | 'on_break' | 'working'} */
export function getClockState(timeEntry) {
  if (!timeEntry || timeEntry.clockOut) return 'clocked_out';
  return timeEntry.breaks.at(-1)?.end === null ? 'on_break' : 'working';
}

/** Returns the instant of the latest action on `timeEntry`. */
export function getLastActionTime(timeEntry) {
  const lastBreak = timeEntry.breaks.at(-1);
  return timeEntry.clockOut ?? lastBreak?.end ?? lastBreak?.start ?? timeEntry.clockIn;
}

/** Tells whether an open entry is so old that its member probably forgot to clock out. */
export function isStaleTimeEntry({ clockIn }, now) {
  return new Date(now) - new Date(clockIn) > STALE_ENTRY_MILLISECONDS;
}

/** Tells whether `instant` is after `now` by more than the tolerated clock skew. */
export function isFutureInstant(instant, now) {
  return new Date(instant) - new Date(now) > MAX_CLOCK_SKEW_MILLISECONDS;
}

// A phone often corrects its clock when the network returns. `deviceTime` is then right, and `occurredAt` is not.
export function hasClockSkew({ deviceTime, occurredAt }, serverTime) {
  const skewMilliseconds = Math.abs(new Date(deviceTime) - serverTime);
  return skewMilliseconds > MAX_CLOCK_SKEW_MILLISECONDS || isFutureInstant(occurredAt, serverTime);
}

/** Returns the error code that forbids `action` on `timeEntry` (undefined before clock-in), or null. */
export function findClockActionConflict(timeEntry, action) {
  if (action.type === 'clock_in') return timeEntry ? 'id_in_use' : null;
  if (!timeEntry) return 'entry_not_started';
  if (action.type === 'set_note') return null;

  const clockState = getClockState(timeEntry);
  if (clockState === 'clocked_out') return 'entry_closed';
  if (action.type === 'start_break' && clockState === 'on_break') return 'break_already_open';
  if (action.type === 'end_break' && clockState === 'working') return 'no_open_break';
  if (new Date(action.occurredAt) < new Date(getLastActionTime(timeEntry))) return 'action_out_of_order';
  return null;
}

export function addFlags(timeEntry, flags) {
  return { ...timeEntry, flags: [...new Set([...timeEntry.flags, ...flags])] };
}

export function closeOpenBreak(breaks, end, endLoc) {
  return breaks.map((interval) => (interval.end === null ? { ...interval, end, endLoc } : interval));
}

function getActionFlags({ location, isClockSkewed, isManualTime }) {
  const flags = [];
  if (isManualTime) flags.push('manual_time');
  else if (!location) flags.push('no_location');
  if (location?.mocked) flags.push('mocked_location');
  if (isClockSkewed) flags.push('clock_skew');
  return flags;
}

function applyTransition(timeEntry, action) {
  const { type, occurredAt, location } = action;
  switch (type) {
    case 'clock_in':
      return {
        id: action.timeEntryId,
        entryType: action.entryType,
        workOrderId: action.workOrderId,
        memberId: action.memberId,
        clockIn: occurredAt,
        clockInLoc: location,
        clockOut: null,
        clockOutLoc: null,
        breaks: [],
        note: '',
        flags: [],
      };
    case 'start_break':
      return {
        ...timeEntry,
        breaks: [...timeEntry.breaks, { start: occurredAt, startLoc: location, end: null, endLoc: null }],
      };
    case 'end_break':
      return { ...timeEntry, breaks: closeOpenBreak(timeEntry.breaks, occurredAt, location) };
    case 'clock_out':
      return {
        ...timeEntry,
        breaks: closeOpenBreak(timeEntry.breaks, occurredAt, location),
        clockOut: occurredAt,
        clockOutLoc: location,
      };
    default:
      throw new Error(`action.type "${type}" is not a clock transition`);
  }
}

/** Returns the time entry after `action`, for which `findClockActionConflict` must have returned null. */
export function applyClockAction(timeEntry, action) {
  if (action.type === 'set_note') return { ...timeEntry, note: action.note };
  const nextTimeEntry = addFlags(applyTransition(timeEntry, action), getActionFlags(action));
  return { ...nextTimeEntry, note: action.note || nextTimeEntry.note };
}
