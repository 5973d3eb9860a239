import { groupByKey } from '@truckside/domain/collections';
import { getDateRangeInterval } from '@truckside/domain/dates';
import { buildPaycheckEntry, calculateEarnings } from '@truckside/domain/earnings';
import { isPositiveAmount, subtractAmounts, sumAmounts } from '@truckside/domain/money';
import { allocateAmount } from '@truckside/domain/reports';
import { and, eq, gte, inArray, isNotNull, lt, ne } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { defineListQuery } from '../../db/listQuery.js';
import { scopeToCompany, selectRecords } from '../../db/records.js';
import { financialDocs, workOrderLinks } from '../financialDocs/tables.js';
import { payProfileEntity } from '../payProfiles/entity.js';
import { getPayrollRules } from '../payrollSettings/service.js';
import { timeEntries } from '../timeEntries/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';

const listWorkOrdersByStart = defineListQuery({
  entity: workOrderEntity,
  sortField: 'start',
  isDescending: true,
  filters: {
    status: (status) => eq(workOrders.status, status),
    startFrom: (instant) => gte(workOrders.start, instant),
    startBefore: (instant) => lt(workOrders.start, instant),
  },
});

/** Splits an invoice among its work orders by their agreed prices, or equally when one of them has none. */
function allocateRevenue(rows) {
  const [{ subtotal, discount }] = rows;
  const hasPrices = rows.every(({ price }) => price && isPositiveAmount(price));
  const weights = rows.map(({ price }) => (hasPrices ? price : 1));
  const shares = allocateAmount(subtractAmounts(subtotal, discount), weights);
  return rows.map(({ workOrderId }, index) => [workOrderId, shares[index]]);
}

async function getRevenueByWorkOrder(context, workOrderIds) {
  const { subtotal, discount, type, issueDate } = financialDocs;
  const { financialDocId, workOrderId } = workOrderLinks;
  const pageDocIds = context.db
    .select({ financialDocId })
    .from(workOrderLinks)
    .where(scopeToCompany(context, workOrderLinks, inArray(workOrderId, workOrderIds)));
  const isPageInvoice = and(inArray(financialDocId, pageDocIds), eq(type, 'invoice'), isNotNull(issueDate));
  const rows = await context.db
    .select({ financialDocId, subtotal, discount, workOrderId, price: workOrders.price })
    .from(workOrderLinks)
    .innerJoin(financialDocs, isReferencedBy(financialDocs, financialDocId))
    .innerJoin(workOrders, isReferencedBy(workOrders, workOrderId))
    .where(scopeToCompany(context, workOrderLinks, isPageInvoice, ne(workOrders.status, 'cancelled')))
    .orderBy(workOrderId);
  return new Map([...groupByKey(rows, (row) => row.financialDocId).values()].flatMap(allocateRevenue));
}

async function getRatedEntriesByWorkOrder(context, workOrderIds, rules) {
  const payProfiles = await selectRecords(context, payProfileEntity);
  const ratesByMember = new Map(payProfiles.map(({ id, rates }) => [id, rates]));
  const { workOrderId, memberId, clockIn, clockOut, breaks } = timeEntries;
  const rows = await context.db
    .select({ workOrderId, memberId, clockIn, clockOut, breaks })
    .from(timeEntries)
    .where(scopeToCompany(context, timeEntries, inArray(workOrderId, workOrderIds), isNotNull(clockOut)));
  const ratedEntries = rows.map((row) => ({
    workOrderId: row.workOrderId,
    ...buildPaycheckEntry(row, ratesByMember.get(row.memberId) ?? [], rules),
  }));
  return groupByKey(ratedEntries, (entry) => entry.workOrderId);
}

// Overtime belongs to a workweek and not to one job, so labor is priced at straight time.
function calculateLabor(ratedEntries, rules) {
  const entries = ratedEntries.map((entry) => ({ ...entry, hourlyRate: entry.hourlyRate ?? '0' }));
  const { hours, lines } = calculateEarnings(entries, [], { ...rules, overtimeEnabled: false });
  return {
    laborHours: hours,
    laborCost: sumAmounts(lines.map((line) => line.amount)),
    hasUnratedHours: ratedEntries.some((entry) => entry.hourlyRate === null),
  };
}

export async function listJobCosts(context, { firstDate, lastDate, ...pageQuery }) {
  const rules = await getPayrollRules(context);
  const interval = getDateRangeInterval(firstDate, lastDate, rules.timeZone);
  const filterValues = { status: 'done', startFrom: interval.start, startBefore: interval.end };
  const page = await listWorkOrdersByStart(context, { ...pageQuery, ...filterValues });
  const workOrderIds = page.items.map((workOrder) => workOrder.id);
  const revenueByWorkOrder = await getRevenueByWorkOrder(context, workOrderIds);
  const entriesByWorkOrder = await getRatedEntriesByWorkOrder(context, workOrderIds, rules);

  const items = page.items.map(({ id, number, title, clientId, start, billable }) => {
    const revenue = revenueByWorkOrder.get(id) ?? (billable ? null : '0.00');
    const labor = calculateLabor(entriesByWorkOrder.get(id) ?? [], rules);
    const margin = revenue && subtractAmounts(revenue, labor.laborCost);
    return { id, number, title, clientId, start, revenue, margin, ...labor };
  });
  return { ...page, items };
}
