import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { workOrders } from './tables.js';

export function hasCrewMember(memberId) {
  return or(eq(workOrders.leadId, memberId), sql`${workOrders.helperIds} ? ${memberId}`);
}

export function isWorkOrderInWorkingSet(cutoff) {
  return or(isNull(workOrders.closedAt), gte(workOrders.closedAt, cutoff), gte(workOrders.end, cutoff));
}

/** Matches the rows of `table` whose company has an undeleted work order that satisfies `conditions`. */
export function hasWorkOrderWhere(table, ...conditions) {
  const condition = and(eq(workOrders.companyId, table.companyId), isNull(workOrders.deletedAt), ...conditions);
  return sql`exists (select from ${workOrders} where ${condition})`;
}

/** Matches the rows of `table` whose `workOrderId` references a work order that satisfies `condition`. */
export function hasParentWorkOrderWhere(table, condition) {
  return hasWorkOrderWhere(table, eq(workOrders.id, table.workOrderId), condition);
}
