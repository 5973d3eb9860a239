import { and, eq, inArray, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { hasRows } from '../../db/records.js';
import { checklistItems } from '../checklists/tables.js';
import { clients } from '../clients/tables.js';
import { materials } from '../materials/tables.js';
import { isMediaOfOwnerRow } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';
import { messages } from '../messages/tables.js';
import { signatures } from '../signatures/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { isOpenReview } from '../timeEntryReviews/entity.js';
import { timeEntryReviews } from '../timeEntryReviews/tables.js';
import { hasChildRowWhere, hasCrewMember } from '../workOrders/conditions.js';
import { workOrders } from '../workOrders/tables.js';
import { restoreWorkOrder } from '../workOrders/writes.js';

const { placeholder } = sql;

const hasMedia = (ownerType, table) => sql`exists (select from ${media} where ${isMediaOfOwnerRow(ownerType, table)})`;

const isLocked = or(
  isNotNull(workOrders.deletedAt),
  ne(workOrders.status, 'scheduled'),
  hasChildRowWhere(timeEntries),
  hasChildRowWhere(timeEntryReviews, isOpenReview),
  hasChildRowWhere(materials),
  hasChildRowWhere(signatures),
  hasChildRowWhere(checklistItems, isNotNull(checklistItems.checkedAt)),
  workOrders.hasInvoice,
  hasMedia('workOrder', workOrders),
  // Removing the visit would delete these files, and restoring it could not recover them.
  hasChildRowWhere(messages, hasMedia('message', messages)),
);

// A visit that an admin deleted keeps its occurrenceDate.
const isRemovedBySeries = and(isNotNull(workOrders.seriesId), isNull(workOrders.occurrenceDate));

/** Returns the input of SERIES_PLANNERS. It includes deleted visits, which still hold their occurrence dates. */
export function selectPlannedVisits({ db, companyId }, seriesIds) {
  const { id, start, occurrenceDate } = workOrders;
  return db
    .select({ id, seriesId: workOrders.seriesId, start, occurrenceDate, isLocked })
    .from(workOrders)
    .where(and(eq(workOrders.companyId, companyId), inArray(workOrders.seriesId, seriesIds), isNotNull(occurrenceDate)))
    .orderBy(occurrenceDate);
}

const selectRemovedVisit = definePreparedQuery((db) =>
  db
    .select({ id: workOrders.id, clientId: workOrders.clientId, deletedAt: workOrders.deletedAt })
    .from(workOrders)
    .where(
      and(
        eq(workOrders.companyId, placeholder('companyId')),
        eq(workOrders.id, placeholder('workOrderId')),
        isRemovedBySeries,
        hasCrewMember(placeholder('memberId')),
      ),
    ),
);

/**
 * Call it before saving the context member's work on `workOrderId`. A series change cannot see work that is queued on
 * a phone, so a visit that it removed is restored, as a work order outside the series.
 */
export async function restoreRemovedVisit(context, workOrderId) {
  const { db, companyId, member } = context;
  const [visit] = await selectRemovedVisit(db, { companyId, workOrderId, memberId: member.id });
  if (visit && member.active && (await hasRows(context, clients, eq(clients.id, visit.clientId)))) {
    await restoreWorkOrder(context, visit);
  }
}

/** Like `restoreRemovedVisit`, for work on the row `childId` of `childTable`, which was deleted with its visit. */
export async function restoreVisitOfChildRow(context, childTable, childId) {
  const { companyId, id, workOrderId, deletedAt } = childTable;
  const [row] = await context.db
    .select({ workOrderId })
    .from(childTable)
    .where(and(eq(companyId, context.companyId), eq(id, childId), isNotNull(deletedAt)));
  if (row) await restoreRemovedVisit(context, row.workOrderId);
}
