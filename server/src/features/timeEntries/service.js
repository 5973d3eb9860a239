import { addFlags, closeOpenBreak, findClockActionConflict, isFutureInstant } from '@truckside/domain/clock';
import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, updateRecord } from '../../db/records.js';
import { ApiError, createValidationError } from '../../errors.js';
import { recordActivity } from '../activity/service.js';
import { memberEntity } from '../members/entity.js';
import { timeEntryEntity } from './entity.js';
import { timeEntries } from './tables.js';

export const listTimeEntries = defineListQuery({
  entity: timeEntryEntity,
  sortField: 'clockIn',
  isDescending: true,
  filters: {
    workOrderId: (workOrderId) => eq(timeEntries.workOrderId, workOrderId),
    memberId: (memberId) => eq(timeEntries.memberId, memberId),
  },
});

/** Clocks a member out on their behalf, and keeps the previous values with the admin's `reason`. */
export async function closeTimeEntry(context, timeEntryId, { clockOut, reason }) {
  const timeEntry = await getRecord(context, timeEntryEntity, timeEntryId);
  if (isFutureInstant(clockOut, context.now)) {
    throw createValidationError({ clockOut: `Expected an instant before ${context.now.toISOString()}` });
  }
  const conflictCode = findClockActionConflict(timeEntry, { type: 'clock_out', occurredAt: clockOut });
  if (conflictCode) throw new ApiError(409, conflictCode, `timeEntryId ${timeEntryId} cannot be closed at ${clockOut}`);

  const correction = {
    correctedAt: context.now.toISOString(),
    correctedBy: context.member.id,
    reason,
    previous: { clockIn: timeEntry.clockIn, clockOut: null, breaks: timeEntry.breaks },
  };
  const { name } = await getRecord(context, memberEntity, timeEntry.memberId);
  await recordActivity(context, { type: 'time_entry.corrected', targetId: timeEntryId, summary: name });
  return updateRecord(context, timeEntryEntity, timeEntryId, {
    clockOut,
    breaks: closeOpenBreak(timeEntry.breaks, clockOut, null),
    flags: addFlags(timeEntry, ['corrected']).flags,
    corrections: [...timeEntry.corrections, correction],
  });
}
