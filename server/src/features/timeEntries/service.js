import { randomUUID } from 'node:crypto';
import { addFlags, closeOpenBreak } from '@truckside/domain/clock';
import { findTimeEntryError, listClockEvents } from '@truckside/domain/timeEntries';
import { and, eq, gt, gte, isNull, lt, ne, or } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, hasRows, insertRecord, softDeleteRecord, upsertRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { deleteOwnerMedia } from '../media/attachments.js';
import { recordActivityWithMemberName } from '../members/activity.js';
import { memberEntity } from '../members/entity.js';
import { timeEntryRemovalEntity } from '../timeEntryRemovals/entity.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { applyClockInToWorkOrder } from '../workOrders/status.js';
import { timeEntryEntity } from './entity.js';
import { timeEntries } from './tables.js';

const INSTANT_ERROR_MESSAGES = {
  missing: 'Required',
  in_future: 'Expected an instant in the past',
  out_of_order: 'Expected clockIn, each break and clockOut in chronological order',
};

export const listTimeEntries = defineListQuery({
  entity: timeEntryEntity,
  sortField: 'clockIn',
  isDescending: true,
  filters: {
    workOrderId: (workOrderId) => eq(timeEntries.workOrderId, workOrderId),
    memberId: (memberId) => eq(timeEntries.memberId, memberId),
    clockInFrom: (instant) => gte(timeEntries.clockIn, instant),
    clockInBefore: (instant) => lt(timeEntries.clockIn, instant),
  },
});

/** An open entry has no end yet, so it overlaps every entry that ends after its start. */
export async function assertNoOverlap(context, { id, memberId, clockIn, clockOut }) {
  const isOtherEntry = and(eq(timeEntries.memberId, memberId), ne(timeEntries.id, id));
  const isOpen = isNull(timeEntries.clockOut);
  if (!clockOut && (await hasRows(context, timeEntries, isOtherEntry, isOpen))) {
    throw new ApiError(409, 'entry_already_open', `memberId ${memberId} already has an open time entry`);
  }
  const endsAfterStart = or(isOpen, gt(timeEntries.clockOut, clockIn));
  const startsBeforeEnd = clockOut ? lt(timeEntries.clockIn, clockOut) : undefined;
  if (await hasRows(context, timeEntries, isOtherEntry, endsAfterStart, startsBeforeEnd)) {
    const message = `memberId ${memberId} has a time entry that overlaps clockIn ${clockIn} to clockOut ${clockOut}`;
    throw new ApiError(409, 'entry_overlap', message);
  }
}

function assertUnpaid({ id, paycheckId }) {
  if (paycheckId) throw new ApiError(409, 'entry_paid', `timeEntryId ${id} is locked by paycheckId ${paycheckId}`);
}

function assertValidFields(context, timeEntry) {
  const error = findTimeEntryError(timeEntry, context.now);
  if (error) throw createValidationError({ [error.path]: INSTANT_ERROR_MESSAGES[error.code] });
  if ((timeEntry.entryType === 'shop') !== !timeEntry.workOrderId) {
    throw createValidationError({ workOrderId: 'Expected null when entryType is "shop", and an id otherwise' });
  }
}

/** Returns the corrections of `previous` (undefined for a new entry), with one more that keeps its values. */
function appendCorrection(context, previous, reason) {
  const correction = { correctedAt: context.now.toISOString(), correctedBy: context.member.id, reason };
  if (!previous) return [{ ...correction, previous: null }];
  const { entryType, workOrderId, clockIn, clockOut, breaks, corrections } = previous;
  return [...corrections, { ...correction, previous: { entryType, workOrderId, clockIn, clockOut, breaks } }];
}

/** A break keeps the location of each instant that did not change. A clock-out ends an open break. */
export function mergeTimeEntryChanges(timeEntry, changes) {
  const locations = new Map(listClockEvents(timeEntry).map(({ occurredAt, location }) => [occurredAt, location]));
  const addLocations = ({ start, end }) => ({
    start,
    startLoc: locations.get(start) ?? null,
    end,
    endLoc: locations.get(end) ?? null,
  });
  const merged = { ...timeEntry, ...changes, breaks: changes.breaks?.map(addLocations) ?? timeEntry.breaks };
  return { ...merged, breaks: closeOpenBreak(merged.breaks, merged.clockOut, null) };
}

/** Validates and stores an admin's version of an entry. `previous` is the stored entry, if there is one. */
export async function saveTimeEntry(context, timeEntry, { previous, reason }) {
  assertUnpaid(timeEntry);
  assertValidFields(context, timeEntry);
  const workOrder = timeEntry.workOrderId && (await getRecord(context, workOrderEntity, timeEntry.workOrderId));
  await assertNoOverlap(context, timeEntry);

  // A corrected entry may have been clocked at another site, so its location is not given to the work order.
  if (timeEntry.entryType === 'job') await applyClockInToWorkOrder(context, workOrder, null);
  await recordActivityWithMemberName(context, previous ? 'time_entry.corrected' : 'time_entry.created', timeEntry);
  const corrections = appendCorrection(context, previous, reason);
  return upsertRecord(context, timeEntryEntity, { ...timeEntry, corrections });
}

export async function createTimeEntry(context, { id = randomUUID(), reason, ...fields }) {
  await getRecord(context, memberEntity, fields.memberId);
  // Deleted entries count too, since saving would restore one.
  if (await context.db.$count(timeEntries, and(eq(timeEntries.companyId, context.companyId), eq(timeEntries.id, id)))) {
    throw new ApiError(409, 'id_in_use', `timeEntries already has a record with id ${id}`);
  }
  const timeEntry = mergeTimeEntryChanges({ id, breaks: [], note: '', flags: ['manual_entry'] }, fields);
  return saveTimeEntry(context, timeEntry, { reason });
}

export async function correctTimeEntry(context, timeEntryId, { reason, ...changes }) {
  const previous = await getRecord(context, timeEntryEntity, timeEntryId);
  const timeEntry = addFlags(mergeTimeEntryChanges(previous, changes), ['corrected']);
  return saveTimeEntry(context, timeEntry, { previous, reason });
}

export async function removeTimeEntry(context, timeEntryId, { reason }) {
  const timeEntry = await getRecord(context, timeEntryEntity, timeEntryId);
  assertUnpaid(timeEntry);
  const { memberId, clockIn, clockOut } = timeEntry;
  const removal = { memberId, clockIn, clockOut, removedBy: context.member.id, reason };
  await insertRecord(context, timeEntryRemovalEntity, removal);
  await deleteOwnerMedia(context, { ownerType: 'timeEntry', ownerId: timeEntryId });
  await recordActivityWithMemberName(context, 'time_entry.deleted', timeEntry);
  return softDeleteRecord(context, timeEntryEntity, timeEntryId);
}
