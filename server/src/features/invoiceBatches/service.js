import { randomUUID } from 'node:crypto';
import { getDateInZone, getDateRangeInterval } from '@truckside/domain/dates';
import { sumAmounts } from '@truckside/domain/money';
import { and, eq, inArray, isNotNull, lt, ne, not, or, sql } from 'drizzle-orm';
import { isInInterval, isReferencedBy } from '../../db/conditions.js';
import { scopeToCompany } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { insertWorkOrderLinks } from '../financialDocs/links.js';
import { insertFinancialDocs } from '../financialDocs/service.js';
import { financialDocs, workOrderLinks } from '../financialDocs/tables.js';
import { pricingEstimateId } from '../financialDocs/visitPricing.js';
import { isUninvoicedWorkOrder } from '../reports/conditions.js';
import { hasChildRowWhere } from '../workOrders/conditions.js';
import { workOrders } from '../workOrders/tables.js';
import { buildInvoices } from './invoices.js';

const isLinkedDocument = isReferencedBy(financialDocs, workOrderLinks.financialDocId);
// Such an estimate has one total for all its work orders, so they are billed by converting it.
const isConvertible = and(ne(financialDocs.status, 'declined'), not(financialDocs.isPerVisit));
// A scalar subquery, so that the planner cannot join every link and document after a large batch.
const isLinkConvertible = sql`(select ${isConvertible} from ${financialDocs} where ${isLinkedDocument})`;
const isEstimateLink = and(eq(workOrderLinks.financialDocType, 'estimate'), isLinkConvertible);
// Scalar too, so that the planner cannot hash every estimate in the company's history.
const hasEstimate = sql`(select ${hasChildRowWhere(workOrderLinks, isEstimateLink)})`;
const isBillable = and(or(isNotNull(workOrders.price), isNotNull(pricingEstimateId)), not(hasEstimate));

function selectUnbilledWorkOrders(context, ...conditions) {
  const { id, clientId, title, address, start, price, taxable } = workOrders;
  return context.db
    .select({ id, clientId, title, address, start, price, taxable, hasEstimate, pricingEstimateId })
    .from(workOrders)
    .where(scopeToCompany(context, workOrders, isUninvoicedWorkOrder, ...conditions))
    .orderBy(start, id);
}

export async function previewInvoiceBatch(context, { firstDate, lastDate }) {
  const { timeZone } = await getCompany(context);
  const interval = getDateRangeInterval(firstDate, lastDate, timeZone);
  const startsInPeriod = isInInterval(workOrders.start, interval);
  const invoices = await buildInvoices(context, await selectUnbilledWorkOrders(context, startsInPeriod, isBillable));
  const excludedRows = await selectUnbilledWorkOrders(context, startsInPeriod, not(isBillable));
  const [earlierRow] = await selectUnbilledWorkOrders(context, lt(workOrders.start, interval.start), isBillable).limit(
    1,
  );

  return {
    invoices: invoices.map((invoice) => {
      const { clientId, visitEstimateId, workOrderIds, total } = invoice;
      return { clientId, visitEstimateId, workOrderIds, total };
    }),
    excludedWorkOrders: excludedRows.map((row) => {
      const { id, clientId, title, start } = row;
      return { id, clientId, title, start, reason: row.hasEstimate ? 'has_estimate' : 'no_price' };
    }),
    earlierUnbilledDate: earlierRow ? getDateInZone(earlierRow.start, timeZone) : null,
  };
}

export async function createInvoiceBatch(context, { workOrderIds, expectedTotal, language }) {
  const rows = await selectUnbilledWorkOrders(context, inArray(workOrders.id, workOrderIds), isBillable);
  const invoices = await buildInvoices(context, rows, language);
  const total = sumAmounts(invoices.map((invoice) => invoice.total));
  if (rows.length !== workOrderIds.length || total !== expectedTotal) {
    const message = `${rows.length} of ${workOrderIds.length} workOrderIds are billable, for ${total}; expectedTotal is ${expectedTotal}`;
    throw new ApiError(409, 'invoice_batch_changed', message);
  }

  const newInvoices = invoices.map((invoice) => ({ ...invoice, id: randomUUID(), type: 'invoice' }));
  await insertFinancialDocs(context, 'invoice', newInvoices);
  await insertWorkOrderLinks(context, newInvoices);
  return { invoiceIds: newInvoices.map((invoice) => invoice.id) };
}
