import { applyClockAction, findClockActionConflict, getLastActionTime } from '@truckside/domain/clock';
import { getClockInChanges } from '@truckside/domain/workOrders';
import { captureLocation } from '@services/device/captureLocation';
import { isSkippedMutation } from '@sync/mutationQueue';

const CLOCK_MUTATION_TYPE = 'clockActions.create';
const STORED_FOR_REVIEW_STATUSES = [403, 404, 409];

export function isClockMutation(mutation) {
  return mutation.type === CLOCK_MUTATION_TYPE;
}

/** Tells whether the server rejected this clock action, and so stored it for the office to review. */
export function isStoredForReview(mutation) {
  return isClockMutation(mutation) && STORED_FOR_REVIEW_STATUSES.includes(mutation.failure?.status);
}

function markWorkOrderStarted(draft, { workOrderId, location }) {
  const workOrder = draft.getRecord('workOrders', workOrderId);
  if (workOrder?.status === 'scheduled')
    draft.patchRecord('workOrders', workOrderId, getClockInChanges(workOrder, location));
}

// After a rejected clock-in the clock keeps running on this phone, marked `isUnderReview`, so that the rest of the
// shift is recorded and reaches the office too.
function applyClockMutation(draft, mutation) {
  const action = { ...mutation.payload, timeEntryId: mutation.recordId, memberId: draft.memberId };
  const timeEntry = draft.getRecord('timeEntries', action.timeEntryId);
  const isRefused = mutation.status === 'failed' && !isSkippedMutation(mutation);
  const isUnderReview = action.type === 'clock_in' ? isRefused : timeEntry?.isUnderReview;
  if (isRefused && !isUnderReview) return;
  if (findClockActionConflict(timeEntry, action)) return;

  const nextTimeEntry = { corrections: [], ...applyClockAction(timeEntry, action), isUnderReview };
  // A held action has no location yet, which must not add the flag no_location.
  if (mutation.isHeld) Object.assign(nextTimeEntry, { isLocating: true, flags: timeEntry?.flags ?? [] });

  if (isUnderReview && nextTimeEntry.clockOut) draft.removeRecord('timeEntries', action.timeEntryId);
  else draft.putRecord('timeEntries', nextTimeEntry);
  if (action.type === 'clock_in' && action.entryType === 'job' && !isUnderReview) markWorkOrderStarted(draft, action);
}

export const clockMutationTypes = {
  [CLOCK_MUTATION_TYPE]: {
    titleKey: 'clock:mutation',
    contentFields: ['note'],
    appliesWhenFailed: true,
    isResentAfterRestore: true,
    apply: applyClockMutation,
    buildRequest: ({ recordId, payload }) => ({
      method: 'POST',
      url: '/clock-actions',
      /** @type {import('@services/api/apiClient').ApiSchemas['ClockAction']} */
      data: { ...payload, timeEntryId: recordId, deviceTime: new Date().toISOString() },
    }),
  },
};

function enqueueClockAction(workspace, { timeEntryId, ...payload }, options) {
  const label = workspace.view.getRecord('workOrders', payload.workOrderId)?.title ?? '';
  return workspace.enqueueMutation({ type: CLOCK_MUTATION_TYPE, recordId: timeEntryId, payload, label, ...options });
}

/** `workOrder` is undefined for shop time. */
export function buildClockIn({ services }, workOrder, occurredAt, entryType = 'job') {
  return {
    type: 'clock_in',
    timeEntryId: services.createId(),
    entryType,
    workOrderId: workOrder?.id ?? null,
    occurredAt,
  };
}

/** The action is never dated before the previous one, so an entry can be closed after the phone's clock is set back. */
export function buildEntryAction(timeEntry, type, tappedAt) {
  const lastActionTime = getLastActionTime(timeEntry);
  const occurredAt = tappedAt > lastActionTime ? tappedAt : lastActionTime;
  return {
    type,
    timeEntryId: timeEntry.id,
    entryType: timeEntry.entryType,
    workOrderId: timeEntry.workOrderId,
    occurredAt,
  };
}

/**
 * Stores `actions` at once, and adds the location when GPS answers; so closing the app meanwhile loses no time.
 * `onLocationError` gets a failure to store the location, after which the action is sent without one.
 */
export async function recordClockActions(workspace, actions, onLocationError) {
  const locationPromise = captureLocation(workspace.services.location);
  for (const action of actions) {
    const { id, payload } = await enqueueClockAction(workspace, { ...action, location: null }, { isHeld: true });
    locationPromise
      // The phone's present location says nothing about a typed time.
      .then((location) => (action.isManualTime ? null : location))
      .then((location) => workspace.updateMutation(id, { payload: { ...payload, location } }))
      .catch(onLocationError);
  }
}

export function saveTimeEntryNote(workspace, timeEntry, note) {
  return enqueueClockAction(workspace, { ...buildEntryAction(timeEntry, 'set_note', new Date().toISOString()), note });
}

/** Removes the rejected actions that the office has accepted. A clock-in left in the queue could reopen its entry. */
export function discardAcceptedClockActions({ queue, view }) {
  function isAccepted({ recordId, payload }) {
    const review = view.getRecord('timeEntryReviews', recordId);
    const isSameAction = ({ type, occurredAt }) => type === payload.type && occurredAt === payload.occurredAt;
    return review?.status === 'accepted' && review.actions.some(isSameAction);
  }
  const acceptedMutations = queue.getValue().filter(isStoredForReview).filter(isAccepted);
  return queue.removeMutations(acceptedMutations.map((mutation) => mutation.id));
}
