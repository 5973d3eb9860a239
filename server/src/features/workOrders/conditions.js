import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { workOrders } from './tables.js';

export function hasCrewMember(memberId) {
  return or(eq(workOrders.leadId, memberId), sql`${workOrders.helperIds} ? ${memberId}`);
}

export function isWorkOrderInWorkingSet(cutoff) {
  return or(isNull(workOrders.closedAt), gte(workOrders.closedAt, cutoff), gte(workOrders.end, cutoff));
}

/** Is true when the company has an undeleted work order that satisfies `conditions`. */
export function hasWorkOrderWhere(companyId, ...conditions) {
  const condition = and(eq(workOrders.companyId, companyId), isNull(workOrders.deletedAt), ...conditions);
  return sql`exists (select from ${workOrders} where ${condition})`;
}

/** Matches the rows of `table` whose `workOrderId` references a work order that satisfies `condition`. */
export function hasParentWorkOrderWhere(table, condition, companyId) {
  return hasWorkOrderWhere(companyId, eq(workOrders.id, table.workOrderId), condition);
}

/** Matches the work orders that have an undeleted row of `table` which satisfies `condition` (optional). */
export function hasChildRowWhere(table, condition) {
  const isChildRow = and(eq(table.companyId, workOrders.companyId), eq(table.workOrderId, workOrders.id));
  return sql`exists (select from ${table} where ${and(isChildRow, isNull(table.deletedAt), condition)})`;
}
