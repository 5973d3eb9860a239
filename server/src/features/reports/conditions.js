import { and, between, eq, gte, lt, ne, not } from 'drizzle-orm';
import { financialDocs } from '../financialDocs/tables.js';
import { workOrders } from '../workOrders/tables.js';

export function isInInterval(column, { start, end }) {
  return and(gte(column, start), lt(column, end));
}

export function isInPeriod(dateColumn, { firstDate, lastDate }) {
  return between(dateColumn, firstDate, lastDate);
}

/** Matches the invoices that count as invoiced in `period`. A draft has no `issueDate`. */
export function isInvoicedInPeriod(period) {
  const { type, status, issueDate } = financialDocs;
  return and(eq(type, 'invoice'), ne(status, 'void'), isInPeriod(issueDate, period));
}

/** The join condition for the row of `table` that `referenceColumn` references. */
export function isReferencedBy(table, referenceColumn) {
  return and(eq(table.companyId, referenceColumn.table.companyId), eq(table.id, referenceColumn));
}

export const isUninvoicedWorkOrder = and(
  eq(workOrders.status, 'done'),
  workOrders.billable,
  not(workOrders.hasInvoice),
);
