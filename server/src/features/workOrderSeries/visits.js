import { and, eq, inArray, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { hasRows } from '../../db/records.js';
import { checklistItems } from '../checklists/tables.js';
import { clients } from '../clients/tables.js';
import { materials } from '../materials/tables.js';
import { isMediaOfOwnerRow } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';
import { signatures } from '../signatures/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { isOpenReview } from '../timeEntryReviews/entity.js';
import { timeEntryReviews } from '../timeEntryReviews/tables.js';
import { hasChildRowWhere, hasCrewMember } from '../workOrders/conditions.js';
import { workOrders } from '../workOrders/tables.js';
import { restoreWorkOrder } from '../workOrders/writes.js';

const isLocked = or(
  isNotNull(workOrders.deletedAt),
  ne(workOrders.status, 'scheduled'),
  hasChildRowWhere(timeEntries),
  hasChildRowWhere(timeEntryReviews, isOpenReview),
  hasChildRowWhere(materials),
  hasChildRowWhere(signatures),
  hasChildRowWhere(checklistItems, isNotNull(checklistItems.checkedAt)),
  workOrders.hasInvoice,
  sql`exists (select from ${media} where ${isMediaOfOwnerRow('workOrder', workOrders)})`,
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

/**
 * Call it before saving the context member's work on `workOrderId`. A series change cannot see work that is queued on
 * a phone, so a visit that it removed is restored, as a work order outside the series.
 */
export async function restoreRemovedVisit(context, workOrderId) {
  const { db, companyId, member } = context;
  const { id, clientId, deletedAt } = workOrders;
  const [visit] = await db
    .select({ id, clientId, deletedAt })
    .from(workOrders)
    .where(and(eq(workOrders.companyId, companyId), eq(id, workOrderId), isRemovedBySeries, hasCrewMember(member.id)));
  if (visit && member.active && (await hasRows(context, clients, eq(clients.id, visit.clientId)))) {
    await restoreWorkOrder(context, visit);
  }
}
