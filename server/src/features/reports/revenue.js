import { sumAmounts } from '@truckside/domain/money';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { sql, sum } from 'drizzle-orm';
import { isInPeriod, isReferencedBy } from '../../db/conditions.js';
import { scopeToCompany } from '../../db/records.js';
import { financialDocs, payments } from '../financialDocs/tables.js';
import { isInvoicedInPeriod } from './conditions.js';

const ZERO_AMOUNTS = { invoiced: '0.00', collected: '0.00', taxInvoiced: '0.00', taxCollected: '0.00' };

const { tax, total } = financialDocs;

/** A payment's share of its invoice's tax. Running totals are rounded, so the shares add up to that tax. */
export const paymentTax = sql`case when ${payments.amount} = ${total} or ${tax} = 0 then ${tax} else (
  select round(${tax} * (coalesce(sum(earlier.amount), 0) + ${payments.amount}) / ${total}, 2)
    - round(${tax} * coalesce(sum(earlier.amount), 0) / ${total}, 2)
  from payments as earlier
  where earlier.company_id = ${payments.companyId} and earlier.invoice_id = ${payments.invoiceId}
    and earlier.deleted_at is null and earlier.sync_version < ${payments.syncVersion}
) end`;

function getMonthExpression(dateColumn) {
  return sql`to_char(${dateColumn}::timestamp, 'YYYY-MM')`;
}

function selectInvoicedMonths(context, period) {
  const month = getMonthExpression(financialDocs.issueDate);
  return context.db
    .select({ month, invoiced: sum(total), taxInvoiced: sum(tax) })
    .from(financialDocs)
    .where(scopeToCompany(context, financialDocs, isInvoicedInPeriod(period)))
    .groupBy(month);
}

function selectCollectedMonths(context, period) {
  const month = getMonthExpression(payments.paidOn);
  return context.db
    .select({ month, collected: sum(payments.amount), taxCollected: sum(paymentTax) })
    .from(payments)
    .innerJoin(financialDocs, isReferencedBy(financialDocs, payments.invoiceId))
    .where(scopeToCompany(context, payments, isInPeriod(payments.paidOn, period)))
    .groupBy(month);
}

export async function getRevenueReport(context, period) {
  const [invoicedMonths, collectedMonths] = await Promise.all([
    selectInvoicedMonths(context, period),
    selectCollectedMonths(context, period),
  ]);
  const months = eachMonthOfInterval({ start: parseISO(period.firstDate), end: parseISO(period.lastDate) })
    .map((localDate) => lightFormat(localDate, 'yyyy-MM'))
    .map((month) => ({
      month,
      ...ZERO_AMOUNTS,
      ...invoicedMonths.find((row) => row.month === month),
      ...collectedMonths.find((row) => row.month === month),
    }));
  const totals = Object.keys(ZERO_AMOUNTS).map((field) => [field, sumAmounts(months.map((row) => row[field]))]);
  return { months, totals: Object.fromEntries(totals) };
}
