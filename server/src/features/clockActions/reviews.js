import { gt, inArray, isNotNull } from 'drizzle-orm';
import { scopeToCompany } from '../../db/records.js';
import { clockActions } from './tables.js';

const isRejected = isNotNull(clockActions.rejection);

function buildReview(rows) {
  return {
    timeEntryId: rows[0].timeEntryId,
    memberId: rows[0].memberId,
    workOrderId: rows.find((row) => row.workOrderId)?.workOrderId ?? null,
    actions: rows.map(({ type, occurredAt, location, note, rejection }) => ({
      type,
      occurredAt,
      location,
      note,
      rejectionCode: rejection.code,
    })),
  };
}

/** Lists rejected clock actions, grouped by time entry. `cursor` is the last `timeEntryId` of the previous page. */
export async function listTimeEntryReviews(context, { cursor, limit }) {
  const idRows = await context.db
    .selectDistinct({ timeEntryId: clockActions.timeEntryId })
    .from(clockActions)
    .where(scopeToCompany(context, clockActions, isRejected, cursor ? gt(clockActions.timeEntryId, cursor) : undefined))
    .orderBy(clockActions.timeEntryId)
    .limit(limit + 1);
  const timeEntryIds = idRows.slice(0, limit).map((row) => row.timeEntryId);

  const rows = await context.db
    .select()
    .from(clockActions)
    .where(scopeToCompany(context, clockActions, isRejected, inArray(clockActions.timeEntryId, timeEntryIds)))
    .orderBy(clockActions.syncVersion);

  return {
    items: timeEntryIds.map((timeEntryId) => buildReview(rows.filter((row) => row.timeEntryId === timeEntryId))),
    nextCursor: idRows.length > limit ? timeEntryIds.at(-1) : null,
  };
}
