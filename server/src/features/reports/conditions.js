import { and, eq, ne, not } from 'drizzle-orm';
import { isInPeriod } from '../../db/conditions.js';
import { financialDocs } from '../financialDocs/tables.js';
import { workOrders } from '../workOrders/tables.js';

/** Matches the invoices that count as invoiced in `period`. A draft has no `issueDate`. */
export function isInvoicedInPeriod(period) {
  const { type, status, issueDate } = financialDocs;
  return and(eq(type, 'invoice'), ne(status, 'void'), isInPeriod(issueDate, period));
}

export const isUninvoicedWorkOrder = and(
  eq(workOrders.status, 'done'),
  workOrders.billable,
  not(workOrders.hasInvoice),
);
