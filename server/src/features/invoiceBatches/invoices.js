import { groupByKey } from '@truckside/domain/collections';
import { MAX_LINE_COUNT } from '@truckside/domain/financialDocs';
import { calculateTotals } from '@truckside/domain/money';
import { buildPerVisitContent, buildWorkOrderLines } from '@truckside/domain/workOrderLines';
import { and, eq, inArray } from 'drizzle-orm';
import { selectRecords } from '../../db/records.js';
import { createFormatter } from '../../formatter.js';
import { getCompany } from '../companies/service.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { financialDocs } from '../financialDocs/tables.js';
import { getInvoiceSettings } from '../invoiceSettings/service.js';
import { materialEntity } from '../materials/entity.js';
import { materials } from '../materials/tables.js';
import { priceListItems } from '../priceListItems/tables.js';

/** Returns the value of `field` when all `records` have the same one, and an empty string otherwise. */
function getCommonText(records, field) {
  return records.every((record) => record[field] === records[0][field]) ? records[0][field] : '';
}

async function selectMaterials(context, workOrders) {
  const workOrderIds = workOrders.map((workOrder) => workOrder.id);
  const records = await selectRecords(context, materialEntity, inArray(materials.workOrderId, workOrderIds));
  const itemIds = [...new Set(records.map((material) => material.priceListItemId))];
  // Deleted items are read too, so that a material is billed at the last price it had.
  const items = await context.db
    .select()
    .from(priceListItems)
    .where(and(eq(priceListItems.companyId, context.companyId), inArray(priceListItems.id, itemIds)));
  return {
    materialsByWorkOrderId: groupByKey(records, (material) => material.workOrderId),
    priceListItemsById: new Map(items.map((item) => [item.id, item])),
  };
}

async function selectEstimatesById(context, workOrders) {
  const estimateIds = [...new Set(workOrders.map((workOrder) => workOrder.pricingEstimateId))].filter(Boolean);
  const estimates = await selectRecords(context, financialDocEntity, inArray(financialDocs.id, estimateIds));
  return new Map(estimates.map((estimate) => [estimate.id, estimate]));
}

/** Splits `visits` into consecutive chunks, each with at most MAX_LINE_COUNT `lines`. */
function splitByLineCount(visits) {
  const chunks = [];
  let lineCount = Infinity;
  for (const visit of visits) {
    if (lineCount + visit.lines.length > MAX_LINE_COUNT) {
      chunks.push([]);
      lineCount = 0;
    }
    chunks.at(-1).push(visit);
    lineCount += visit.lines.length;
  }
  return chunks;
}

/** Returns one invoice, or several when the lines exceed MAX_LINE_COUNT. `workOrders` have one `getInvoiceKey`. */
function buildGroupInvoices(workOrders, sources) {
  const { formatter, taxRate, estimatesById, materialsByWorkOrderId, priceListItemsById } = sources;
  const [{ clientId, pricingEstimateId }] = workOrders;
  const estimate = estimatesById.get(pricingEstimateId);
  const header = { clientId, title: getCommonText(workOrders, 'title'), address: getCommonText(workOrders, 'address') };

  const visits = workOrders.map((workOrder) => {
    const { id, start, address } = workOrder;
    const label = { dateText: formatter.formatInstantDate(start), addressText: header.address ? '' : address };
    const lineOptions = { ...label, materials: materialsByWorkOrderId.get(id) ?? [], priceListItemsById };
    return { id, ...label, lines: estimate ? estimate.lines : buildWorkOrderLines(workOrder, lineOptions) };
  });

  return splitByLineCount(visits).map((chunk) => {
    const content = estimate
      ? buildPerVisitContent(estimate, chunk)
      : { lines: chunk.flatMap((visit) => visit.lines), taxRate, discount: '0' };
    const { total } = calculateTotals(content);
    return {
      ...header,
      ...content,
      total,
      visitEstimateId: pricingEstimateId,
      workOrderIds: chunk.map(({ id }) => id),
    };
  });
}

// An invoice has one tax rate and one discount, so an estimate's visits cannot share one with other work.
function getInvoiceKey({ clientId, pricingEstimateId }) {
  return pricingEstimateId ?? clientId;
}

/** Returns the fields and `total` of the invoices that bill `workOrders`. */
export async function buildInvoices(context, workOrders, language = 'en') {
  const sources = {
    formatter: createFormatter(language, await getCompany(context)),
    taxRate: (await getInvoiceSettings(context)).taxRate,
    estimatesById: await selectEstimatesById(context, workOrders),
    ...(await selectMaterials(context, workOrders)),
  };
  return [...groupByKey(workOrders, getInvoiceKey).values()].flatMap((group) => buildGroupInvoices(group, sources));
}
