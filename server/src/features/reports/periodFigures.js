import { getDateRangeInterval } from '@truckside/domain/dates';
import { normalizeAmount } from '@truckside/domain/money';
import { count, eq, ne, sql } from 'drizzle-orm';
import { isInInterval, isInPeriod } from '../../db/conditions.js';
import { isRestrictedMember } from '../../db/entity.js';
import { scopeToCompany, scopeToViewer } from '../../db/records.js';
import { financialDocs, payments } from '../financialDocs/tables.js';
import { requests } from '../requests/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { isInvoicedInPeriod } from './conditions.js';
import { getWorkedHours } from './workedHours.js';

async function sumColumn(context, column, ...conditions) {
  const [figure] = await context.db
    .select({ count: count(), amount: sql`coalesce(sum(${column}), 0)`.mapWith(normalizeAmount) })
    .from(column.table)
    .where(scopeToCompany(context, column.table, ...conditions));
  return figure;
}

async function getWorkFigures(context, interval) {
  const countWorkOrders = (...conditions) =>
    context.db.$count(workOrders, scopeToViewer(context, workOrderEntity, ...conditions));
  const { status, start, closedAt } = workOrders;
  return {
    scheduledWorkOrderCount: await countWorkOrders(ne(status, 'cancelled'), isInInterval(start, interval)),
    completedWorkOrderCount: await countWorkOrders(eq(status, 'done'), isInInterval(closedAt, interval)),
    workedHours: await getWorkedHours(context, isInInterval(timeEntries.clockIn, interval)),
  };
}

async function getOfficeFigures(context, interval, period) {
  const { type, status, total, issueDate, answeredAt } = financialDocs;
  const sumEstimates = (...conditions) => sumColumn(context, total, eq(type, 'estimate'), ...conditions);
  const isNewRequest = scopeToCompany(context, requests, isInInterval(requests.createdAt, interval));
  return {
    newRequestCount: await context.db.$count(requests, isNewRequest),
    sentEstimates: await sumEstimates(isInPeriod(issueDate, period)),
    acceptedEstimates: await sumEstimates(eq(status, 'accepted'), isInInterval(answeredAt, interval)),
    issuedInvoices: await sumColumn(context, total, isInvoicedInPeriod(period)),
    receivedPayments: await sumColumn(context, payments.amount, isInPeriod(payments.paidOn, period)),
  };
}

/**
 * Returns the figures of the days from `firstDate` to `lastDate` inclusive. An employee gets only their own work
 * orders and hours. A time entry belongs to the day of its clock-in.
 *
 * @param {{ firstDate: string, lastDate: string, timeZone: string }} period
 */
export async function getPeriodFigures(context, period) {
  const interval = getDateRangeInterval(period.firstDate, period.lastDate, period.timeZone);
  const workFigures = await getWorkFigures(context, interval);
  if (isRestrictedMember(context.member)) return workFigures;
  return { ...workFigures, ...(await getOfficeFigures(context, interval, period)) };
}
