import { groupByKey } from '@truckside/domain/collections';
import { getDateRangeInterval } from '@truckside/domain/dates';
import { buildPaycheckEntry, calculateEarnings } from '@truckside/domain/earnings';
import { subtractAmounts, sumAmounts } from '@truckside/domain/money';
import { allocateAmount } from '@truckside/domain/reports';
import { eq, gte, inArray, isNotNull, lt } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { defineListQuery } from '../../db/listQuery.js';
import { scopeToCompany, selectRecords } from '../../db/records.js';
import { financialDocEntity } from '../financialDocs/entity.js';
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

/** An invoice that bills several work orders is split equally among them. */
async function getRevenueByWorkOrder(context, workOrderIds) {
  const { subtotal, discount, type, issueDate } = financialDocEntity.columns;
  const isPageLink = inArray(workOrderLinks.workOrderId, workOrderIds);
  const invoices = await context.db
    .select({ subtotal, discount, workOrderIds: financialDocEntity.columns.workOrderIds })
    .from(workOrderLinks)
    .innerJoin(financialDocs, isReferencedBy(financialDocs, workOrderLinks.financialDocId))
    .where(scopeToCompany(context, workOrderLinks, isPageLink, eq(type, 'invoice'), isNotNull(issueDate)));

  return new Map(
    invoices.flatMap((invoice) => {
      const weights = invoice.workOrderIds.map(() => 1);
      const shares = allocateAmount(subtractAmounts(invoice.subtotal, invoice.discount), weights);
      return invoice.workOrderIds.map((workOrderId, index) => [workOrderId, shares[index]]);
    }),
  );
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
