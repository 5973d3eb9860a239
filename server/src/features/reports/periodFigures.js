import { getDateRangeInterval } from '@truckside/domain/dates';
import { normalizeAmount } from '@truckside/domain/money';
import { and, between, count, eq, gte, lt, ne, sql } from 'drizzle-orm';
import { isRestrictedMember } from '../../db/entity.js';
import { scopeToCompany, scopeToViewer } from '../../db/records.js';
import { financialDocs, payments } from '../financialDocs/tables.js';
import { requests } from '../requests/tables.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { getWorkedHours } from './workedHours.js';

function isInInterval(column, { start, end }) {
  return and(gte(column, start), lt(column, end));
}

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

async function getOfficeFigures(context, interval, { firstDate, lastDate }) {
  const { type, status, total, issueDate, answeredAt } = financialDocs;
  const sumDocs = (docType, ...conditions) => sumColumn(context, total, eq(type, docType), ...conditions);
  const isIssuedInPeriod = between(issueDate, firstDate, lastDate);
  const isNewRequest = scopeToCompany(context, requests, isInInterval(requests.createdAt, interval));
  return {
    newRequestCount: await context.db.$count(requests, isNewRequest),
    sentEstimates: await sumDocs('estimate', isIssuedInPeriod),
    acceptedEstimates: await sumDocs('estimate', eq(status, 'accepted'), isInInterval(answeredAt, interval)),
    issuedInvoices: await sumDocs('invoice', ne(status, 'void'), isIssuedInPeriod),
    receivedPayments: await sumColumn(context, payments.amount, between(payments.paidOn, firstDate, lastDate)),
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
