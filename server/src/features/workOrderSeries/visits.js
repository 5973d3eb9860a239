import { checklistItems } from '../checklists/tables.js';
import { materials } from '../materials/tables.js';
import { signatures } from '../signatures/tables.js';
import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';
import { workOrderLinks } from '../financialDocs/tables.js';
import { isMediaOfOwnerRow } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { hasChildRowWhere } from '../workOrders/conditions.js';
import { workOrders } from '../workOrders/tables.js';

const isLocked = or(
  isNotNull(workOrders.deletedAt),
  ne(workOrders.status, 'scheduled'),
  hasChildRowWhere(timeEntries),
  hasChildRowWhere(materials),
  hasChildRowWhere(signatures),
  hasChildRowWhere(checklistItems, isNotNull(checklistItems.checkedAt)),
  hasChildRowWhere(workOrderLinks, eq(workOrderLinks.financialDocType, 'invoice')),
  sql`exists (select from ${media} where ${isMediaOfOwnerRow('workOrder', workOrders)})`,
);

/** Returns the input of SERIES_PLANNERS. It includes deleted visits, which still hold their occurrence dates. */
export function selectPlannedVisits({ db, companyId }, seriesId) {
  const { id, start, occurrenceDate } = workOrders;
  return db
    .select({ id, seriesId: workOrders.seriesId, start, occurrenceDate, isLocked })
    .from(workOrders)
    .where(and(eq(workOrders.companyId, companyId), eq(workOrders.seriesId, seriesId), isNotNull(occurrenceDate)))
    .orderBy(occurrenceDate);
}
