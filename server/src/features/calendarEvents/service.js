import {
  CALENDAR_EVENT_DEFAULTS,
  completeEventChanges,
  copyOccurrences,
  findOccurrence,
  getRemovalChanges,
} from '@truckside/domain/calendarEvents';
import { getDateInZone } from '@truckside/domain/dates';
import { inArray, lt } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord, selectRecords, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { memberEntity } from '../members/entity.js';
import { members } from '../members/tables.js';
import { assertEndAfterStart, assertSupportedYears } from '../workOrders/validation.js';
import { calendarEventEntity, mayEndAfter } from './entity.js';
import { calendarEvents } from './tables.js';

export const listCalendarEvents = defineListQuery({
  entity: calendarEventEntity,
  sortField: 'start',
  filters: { endsAfter: mayEndAfter, startsBefore: (instant) => lt(calendarEvents.start, instant) },
});

async function assertValidEvent(context, event) {
  assertEndAfterStart(event);
  assertSupportedYears({ start: event.start, end: event.end, excludedDates: event.excludedDates });
  const startDate = getDateInZone(event.start, context.timeZone);
  if (event.repeatUntil && event.repeatUntil < startDate) {
    throw createValidationError({ repeatUntil: `Expected a date on or after the start date ${startDate}` });
  }
  const knownMembers = await selectRecords(context, memberEntity, inArray(members.id, event.memberIds));
  if (knownMembers.length !== event.memberIds.length) {
    throw createValidationError({ memberIds: "Expected distinct ids of this company's members" });
  }
}

async function getEditableEvent(context, eventId) {
  const event = await getRecord(context, calendarEventEntity, eventId);
  if (event.workOrderId) {
    throw new ApiError(409, 'work_order_event', `eventId ${eventId} follows its work order; change that instead`);
  }
  return event;
}

/** Creates an event from `fields`, and takes the omitted ones from `baseEvent`. */
export async function createCalendarEvent(context, fields, baseEvent = { ...CALENDAR_EVENT_DEFAULTS, ...fields }) {
  const event = { ...baseEvent, ...completeEventChanges(baseEvent, fields, context.timeZone) };
  await assertValidEvent(context, event);
  return insertRecord(context, calendarEventEntity, event);
}

export async function updateCalendarEvent(context, eventId, requestedChanges) {
  const event = await getEditableEvent(context, eventId);
  const changes = completeEventChanges(event, requestedChanges, context.timeZone);
  await assertValidEvent(context, { ...event, ...changes });
  return updateRecord(context, calendarEventEntity, eventId, changes);
}

export async function deleteCalendarEvent(context, eventId) {
  await getEditableEvent(context, eventId);
  return softDeleteRecord(context, calendarEventEntity, eventId);
}

/** Takes `selection` out of a series, and returns it as the fields of a separate event. */
export async function removeOccurrences(context, seriesId, selection) {
  const { timeZone } = context;
  const series = await getEditableEvent(context, seriesId);
  if (!findOccurrence(series, selection.date, timeZone)) {
    throw new ApiError(404, 'not_found', `eventId ${seriesId} has no occurrence on date ${selection.date}`);
  }
  const changes = getRemovalChanges(series, selection, timeZone);
  if (changes) await updateRecord(context, calendarEventEntity, seriesId, changes);
  else await softDeleteRecord(context, calendarEventEntity, seriesId);
  return copyOccurrences(series, selection, timeZone);
}

export async function updateOccurrences(context, seriesId, selection, changes) {
  return createCalendarEvent(context, changes, await removeOccurrences(context, seriesId, selection));
}
