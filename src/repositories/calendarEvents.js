import {
  CALENDAR_EVENT_DEFAULTS,
  completeEventChanges,
  copyOccurrences,
  findOccurrence,
  getRemovalChanges,
} from '@truckside/domain/calendarEvents';
import { defineRecordMutations } from './recordMutations';

/**
 * @typedef {{ date: string, scope: 'single' | 'following' | 'all' }} EventSelection
 */

const ENTITY_NAME = 'calendarEvents';

const recordMutations = defineRecordMutations({
  entityName: ENTITY_NAME,
  path: '/calendar-events',
  namespace: 'calendar',
  defaults: CALENDAR_EVENT_DEFAULTS,
  contentFields: ['notes'],
  getLabel: (event) => event.title,
});
const { 'calendarEvents.update': updateType, 'calendarEvents.delete': deleteType } = recordMutations.types;

// The company record is missing only until the first pull, which also replaces these predictions.
function getTimeZone(draft) {
  return draft.listRecords('companies')[0]?.timeZone ?? 'UTC';
}

function buildOccurrenceRequest(method, { recordId, payload: { selection } }) {
  return {
    method,
    url: `/calendar-events/${recordId}/occurrences/${selection.date}`,
    params: { scope: selection.scope },
  };
}

/** Takes `selection` out of a series, and returns it as the fields of a separate event; undefined if it is gone. */
function removeOccurrences(draft, seriesId, selection) {
  const timeZone = getTimeZone(draft);
  const series = draft.getRecord(ENTITY_NAME, seriesId);
  if (!series || !findOccurrence(series, selection.date, timeZone)) return undefined;
  const changes = getRemovalChanges(series, selection, timeZone);
  if (changes) draft.patchRecord(ENTITY_NAME, seriesId, changes);
  else draft.removeRecord(ENTITY_NAME, seriesId);
  return copyOccurrences(series, selection, timeZone);
}

function putChangedEvent(draft, event, changes) {
  if (event) draft.putRecord(ENTITY_NAME, { ...event, ...completeEventChanges(event, changes, getTimeZone(draft)) });
}

export const calendarEventMutationTypes = {
  ...recordMutations.types,
  'calendarEvents.update': {
    ...updateType,
    apply: (draft, { recordId, payload }) => putChangedEvent(draft, draft.getRecord(ENTITY_NAME, recordId), payload),
  },
  'calendarEvents.updateOccurrences': {
    ...updateType,
    buildRequest: (mutation) => {
      const { selection, ...changes } = mutation.payload;
      return { ...buildOccurrenceRequest('PATCH', mutation), data: changes };
    },
    apply: (draft, { recordId, payload: { selection, ...changes } }) =>
      putChangedEvent(draft, removeOccurrences(draft, recordId, selection), changes),
  },
  'calendarEvents.deleteOccurrences': {
    ...deleteType,
    buildRequest: (mutation) => buildOccurrenceRequest('DELETE', mutation),
    apply: (draft, { recordId, payload }) => removeOccurrences(draft, recordId, payload.selection),
  },
};

export const createCalendarEvent = recordMutations.createRecord;

/**
 * Part of a series becomes a new event that has `changes`.
 *
 * @param {EventSelection} selection
 */
export async function updateCalendarEvent(workspace, event, selection, changes) {
  if (selection.scope === 'all') {
    await recordMutations.updateRecord(workspace, event, changes);
  } else if (Object.keys(changes).length > 0) {
    await workspace.enqueueMutation({
      type: 'calendarEvents.updateOccurrences',
      recordId: event.id,
      payload: { ...changes, id: workspace.services.createId(), selection },
      label: changes.title ?? event.title,
    });
  }
}

/** @param {EventSelection} selection */
export function deleteCalendarEvent(workspace, event, selection) {
  if (selection.scope === 'all') return recordMutations.deleteRecord(workspace, event);
  return workspace.enqueueMutation({
    type: 'calendarEvents.deleteOccurrences',
    recordId: event.id,
    payload: { selection },
    label: event.title,
  });
}
