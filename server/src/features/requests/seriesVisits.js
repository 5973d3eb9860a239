// Only a series' first visit has the requestId. When that visit is skipped or removed, the next one replaces it.
import { and, eq, inArray, ne } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { scopeToCompany } from '../../db/records.js';
import { workOrders } from '../workOrders/tables.js';
import { requests } from './tables.js';

const OPENED_STATUSES = ['reviewing', 'estimated', 'scheduled'];

/** Returns the earliest uncancelled visit of each series that started from `requestId`. */
export function selectFirstVisits(context, requestId) {
  const { db, companyId } = context;
  const { seriesId, status, occurrenceDate } = workOrders;
  const seriesIds = db
    .select({ seriesId })
    .from(workOrders)
    .where(and(eq(workOrders.companyId, companyId), eq(workOrders.requestId, requestId)));
  return db
    .selectDistinctOn([seriesId], { status })
    .from(workOrders)
    .where(scopeToCompany(context, workOrders, inArray(seriesId, seriesIds), ne(status, 'cancelled')))
    .orderBy(seriesId, occurrenceDate);
}

/** Returns the ids of the unclosed requests from which one of `seriesIds` started. */
export async function selectSeriesRequestIds(context, seriesIds) {
  if (seriesIds.length === 0) return [];
  const isOpened = inArray(requests.status, OPENED_STATUSES);
  const rows = await context.db
    .select({ id: requests.id })
    .from(requests)
    .innerJoin(workOrders, isReferencedBy(requests, workOrders.requestId))
    .where(scopeToCompany(context, requests, isOpened, inArray(workOrders.seriesId, seriesIds)));
  return rows.map((row) => row.id);
}
