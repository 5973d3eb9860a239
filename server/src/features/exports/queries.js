import { getDateRangeInterval } from '@truckside/domain/dates';
import { isInInterval, isReferencedBy } from '../../db/conditions.js';
import { scopeToCompany } from '../../db/records.js';
import { clients } from '../clients/tables.js';
import { financialDocs } from '../financialDocs/tables.js';
import { members } from '../members/tables.js';
import { isInvoicedInPeriod } from '../reports/conditions.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrders } from '../workOrders/tables.js';

export function selectInvoices(context, period, extraColumns) {
  const { number, title, issueDate, dueDate, subtotal, discount, tax, total } = financialDocs;
  const columns = { number, title, issueDate, dueDate, subtotal, discount, tax, total, clientName: clients.name };
  return context.db
    .select({ ...columns, ...extraColumns })
    .from(financialDocs)
    .innerJoin(clients, isReferencedBy(clients, financialDocs.clientId))
    .where(scopeToCompany(context, financialDocs, isInvoicedInPeriod(period)))
    .orderBy(number);
}

/** Selects the entries whose clock-in is in the period, open ones included. */
export function selectTimeEntries(context, { firstDate, lastDate, company }, extraColumns) {
  const { memberId, clockIn } = timeEntries;
  const interval = getDateRangeInterval(firstDate, lastDate, company.timeZone);
  return context.db
    .select({ memberName: members.name, clockIn, clockOut: timeEntries.clockOut, ...extraColumns })
    .from(timeEntries)
    .innerJoin(members, isReferencedBy(members, memberId))
    .leftJoin(workOrders, isReferencedBy(workOrders, timeEntries.workOrderId))
    .where(scopeToCompany(context, timeEntries, isInInterval(clockIn, interval)))
    .orderBy(members.name, memberId, clockIn);
}
