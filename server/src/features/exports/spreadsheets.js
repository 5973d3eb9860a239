import { getDateTimeInZone } from '@truckside/domain/dates';
import { sumPayments } from '@truckside/domain/financialDocs';
import { subtractAmounts } from '@truckside/domain/money';
import { sql } from 'drizzle-orm';
import { isInPeriod, isReferencedBy } from '../../db/conditions.js';
import { scopeToCompany } from '../../db/records.js';
import { clients } from '../clients/tables.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { financialDocs, payments } from '../financialDocs/tables.js';
import { members } from '../members/tables.js';
import { isIssuedPaycheck } from '../paychecks/entity.js';
import { paychecks } from '../paychecks/tables.js';
import { paymentTax } from '../reports/revenue.js';
import { workedInterval } from '../reports/workedHours.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrders } from '../workOrders/tables.js';
import { selectInvoices, selectTimeEntries } from './queries.js';

function buildSingleTable(headerLine, rows) {
  return [{ header: headerLine.split(','), rows }];
}

export async function buildInvoiceTables(context, { company, texts, ...period }) {
  const extraColumns = { status: financialDocs.status, payments: financialDocEntity.columns.payments };
  const rows = (await selectInvoices(context, period, extraColumns)).map((invoice) => {
    const { number, clientName, title, issueDate, dueDate, status, subtotal, discount, tax, total } = invoice;
    const paidAmount = sumPayments(invoice.payments);
    const amounts = [subtotal, discount, tax, total, paidAmount, subtractAmounts(total, paidAmount)];
    return [number, clientName, title, issueDate, dueDate, texts.invoiceStatuses[status], ...amounts, company.currency];
  });
  return buildSingleTable(texts.headers.invoices, rows);
}

export async function buildPaymentTables(context, { company, texts, ...period }) {
  const { paidOn, paymentMethod, amount } = payments;
  const { number, status } = financialDocs;
  const periodPayments = await context.db
    .select({ paidOn, number, clientName: clients.name, paymentMethod, amount, tax: paymentTax, status })
    .from(payments)
    .innerJoin(financialDocs, isReferencedBy(financialDocs, payments.invoiceId))
    .innerJoin(clients, isReferencedBy(clients, financialDocs.clientId))
    .where(scopeToCompany(context, payments, isInPeriod(paidOn, period)))
    .orderBy(paidOn, payments.syncVersion);
  const rows = periodPayments.map((payment) => [
    payment.paidOn,
    payment.number,
    payment.clientName,
    texts.paymentMethods[payment.paymentMethod],
    payment.amount,
    payment.tax,
    texts.invoiceStatuses[payment.status],
    company.currency,
  ]);
  return buildSingleTable(texts.headers.payments, rows);
}

function getHoursExpression(interval) {
  return sql`round(extract(epoch from ${interval}) / 3600, 2)`;
}

export async function buildTimesheetTables(context, options) {
  const { company, texts } = options;
  const entries = await selectTimeEntries(context, options, {
    entryType: timeEntries.entryType,
    number: workOrders.number,
    title: workOrders.title,
    breakHours: getHoursExpression(sql`${timeEntries.clockOut} - ${timeEntries.clockIn} - (${workedInterval})`),
    workedHours: getHoursExpression(workedInterval),
    note: timeEntries.note,
  });
  const rows = entries.map((entry) => {
    const { memberName, entryType, number, title, clockIn, clockOut, breakHours, workedHours, note } = entry;
    const times = [clockIn, clockOut].map((instant) => instant && getDateTimeInZone(instant, company.timeZone));
    return [memberName, texts.entryTypes[entryType], number, title, ...times, breakHours, workedHours, note];
  });
  return buildSingleTable(texts.headers.timesheets, rows);
}

export async function buildPaycheckTables(context, { company, texts, ...period }) {
  const { payDate, periodStart, periodEnd, regularHours, overtimeHours } = paychecks;
  const { gross, deductions, net, ytdGross, ytdNet } = paychecks;
  const amountColumns = { gross, deductions, net, ytdGross, ytdNet };
  const periodPaychecks = await context.db
    .select({ name: members.name, payDate, periodStart, periodEnd, regularHours, overtimeHours, ...amountColumns })
    .from(paychecks)
    .innerJoin(members, isReferencedBy(members, paychecks.memberId))
    .where(scopeToCompany(context, paychecks, isIssuedPaycheck, isInPeriod(payDate, period)))
    .orderBy(payDate, members.name, paychecks.sequenceNumber);
  const rows = periodPaychecks.map((paycheck) => [...Object.values(paycheck), company.currency]);
  return buildSingleTable(texts.headers.paychecks, rows);
}
