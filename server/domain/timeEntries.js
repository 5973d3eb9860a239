import {
  applyClockAction,
  closeOpenBreak,
  findClockActionConflict,
  getLastActionTime,
  isFutureInstant,
} from './clock.js';

export const MAX_BREAK_COUNT = 100;

/** Returns the entry's clock actions in order, as `{ type, occurredAt, location }`. */
export function listClockEvents({ clockIn, clockInLoc, breaks, clockOut, clockOutLoc }) {
  return [
    { type: 'clock_in', occurredAt: clockIn, location: clockInLoc },
    ...breaks.flatMap(({ start, startLoc, end, endLoc }) => [
      { type: 'start_break', occurredAt: start, location: startLoc },
      { type: 'end_break', occurredAt: end, location: endLoc },
    ]),
    { type: 'clock_out', occurredAt: clockOut, location: clockOutLoc },
  ].filter((event) => event.occurredAt);
}

/**
 * Finds the first invalid instant of an entry. Only trailing instants may be null, as on an open entry.
 *
 * @returns {{ path: string, code: 'missing' | 'out_of_order' | 'in_future' } | null}
 */
export function findTimeEntryError({ clockIn, breaks, clockOut }, now) {
  const instants = [
    ['clockIn', clockIn],
    ...breaks.flatMap(({ start, end }, index) => [
      [`breaks.${index}.start`, start],
      [`breaks.${index}.end`, end],
    ]),
    ['clockOut', clockOut],
  ];
  const lastRequiredIndex = Math.max(
    0,
    instants.findLastIndex(([, instant]) => instant),
  );
  for (const [index, [path, instant]] of instants.slice(0, lastRequiredIndex + 1).entries()) {
    if (!instant) return { path, code: 'missing' };
    if (isFutureInstant(instant, now)) return { path, code: 'in_future' };
    if (index > 0 && instant < instants[index - 1][1]) return { path, code: 'out_of_order' };
  }
  return null;
}

// When the member's next action ends a break, the clock-out had ended that break, so it is open again too.
function undoClockOut(timeEntry, nextActions) {
  const wasOnBreak = nextActions.find(({ type }) => type !== 'set_note')?.type === 'end_break';
  const reopenBreak = (interval) => (interval.end === timeEntry.clockOut ? { ...interval, end: null } : interval);
  return { ...timeEntry, clockOut: null, breaks: wasOnBreak ? timeEntry.breaks.map(reopenBreak) : timeEntry.breaks };
}

function restoreClockOut(timeEntry, previousClockOut) {
  const lastActionTime = getLastActionTime(timeEntry);
  const clockOut = lastActionTime > previousClockOut ? lastActionTime : previousClockOut;
  return { ...timeEntry, clockOut, breaks: closeOpenBreak(timeEntry.breaks, clockOut, timeEntry.clockOutLoc) };
}

function replayActions(initialTimeEntry, actions) {
  return actions.reduce(
    (timeEntry, action) =>
      findClockActionConflict(timeEntry, action) ? timeEntry : applyClockAction(timeEntry, action),
    initialTimeEntry,
  );
}

function buildEntryFromActions({ timeEntryId, memberId, workOrderId, entryType, actions }) {
  const clockIn = actions.find((action) => action.type === 'clock_in');
  const firstAction = { ...(clockIn ?? { occurredAt: actions[0].occurredAt, location: null }), type: 'clock_in' };
  const openTimeEntry = applyClockAction(undefined, { ...firstAction, timeEntryId, memberId, workOrderId, entryType });
  return { ...replayActions(openTimeEntry, actions), clockIn: clockIn?.occurredAt ?? null };
}

/**
 * Returns the entry that accepting `review` would save. An `existingTimeEntry` is amended by the unresolved actions.
 * With none, all actions count, so a clock-out still finds its dismissed clock-in; `clockIn` is null if there was none.
 */
export function buildProposedEntry(review, existingTimeEntry) {
  if (!existingTimeEntry) return buildEntryFromActions(review);
  const unresolvedActions = review.actions.slice(review.resolvedActionCount);
  const timeEntry = replayActions(undoClockOut(existingTimeEntry, unresolvedActions), unresolvedActions);
  const needsClockOut = existingTimeEntry.clockOut && !timeEntry.clockOut;
  return needsClockOut ? restoreClockOut(timeEntry, existingTimeEntry.clockOut) : timeEntry;
}
