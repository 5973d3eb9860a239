import { groupByKey } from '@truckside/domain/collections';
import { getDateInZone } from '@truckside/domain/dates';
import { calculateBalanceDue } from '@truckside/domain/financialDocs';
import { sumAmounts } from '@truckside/domain/money';
import { AGING_BUCKETS } from '@truckside/domain/reports';
import { eq, sql } from 'drizzle-orm';
import { scopeToCompany } from '../../db/records.js';
import { getCompany } from '../companies/service.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { financialDocs } from '../financialDocs/tables.js';

function getBucketName({ daysOverdue }) {
  return AGING_BUCKETS.find(({ maxDaysOverdue }) => daysOverdue <= maxDaysOverdue).name;
}

export async function getAgingReport(context) {
  const today = getDateInZone(context.now, (await getCompany(context)).timeZone);
  const { type, status, total, payments, dueDate } = financialDocEntity.columns;
  const invoices = await context.db
    .select({ type, status, total, payments, daysOverdue: sql`${today}::date - ${dueDate}` })
    .from(financialDocs)
    .where(scopeToCompany(context, financialDocs, eq(type, 'invoice'), eq(status, 'sent')));

  const invoicesByBucket = groupByKey(invoices, getBucketName);
  const buckets = AGING_BUCKETS.map(({ name }) => {
    const balances = (invoicesByBucket.get(name) ?? []).map(calculateBalanceDue);
    return { name, invoiceCount: balances.length, balance: sumAmounts(balances) };
  });
  return { buckets, total: sumAmounts(buckets.map((bucket) => bucket.balance)) };
}
