import { groupByKey } from '@truckside/domain/collections';
import { MAX_LINE_COUNT } from '@truckside/domain/financialDocs';
import { calculateTotals } from '@truckside/domain/money';
import { buildWorkOrderLines } from '@truckside/domain/workOrderLines';
import { and, eq, inArray } from 'drizzle-orm';
import { selectRecords } from '../../db/records.js';
import { createFormatter } from '../../formatter.js';
import { getCompany } from '../companies/service.js';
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

/** Returns one invoice, or several when the lines exceed MAX_LINE_COUNT. */
function buildClientInvoices(workOrders, { formatter, materialsByWorkOrderId, priceListItemsById }) {
  const [{ clientId }] = workOrders;
  const header = { clientId, title: getCommonText(workOrders, 'title'), address: getCommonText(workOrders, 'address') };
  const invoices = [];
  for (const workOrder of workOrders) {
    const lines = buildWorkOrderLines(workOrder, {
      materials: materialsByWorkOrderId.get(workOrder.id) ?? [],
      priceListItemsById,
      dateText: formatter.formatInstantDate(workOrder.start),
      addressText: header.address ? '' : workOrder.address,
    });
    if (invoices.length === 0 || invoices.at(-1).lines.length + lines.length > MAX_LINE_COUNT) {
      invoices.push({ ...header, discount: '0', lines: [], workOrderIds: [] });
    }
    invoices.at(-1).lines.push(...lines);
    invoices.at(-1).workOrderIds.push(workOrder.id);
  }
  return invoices;
}

/** Returns the fields and `total` of the invoices that bill `workOrders`. */
export async function buildInvoices(context, workOrders, language = 'en') {
  const formatter = createFormatter(language, await getCompany(context));
  const lineSources = { formatter, ...(await selectMaterials(context, workOrders)) };
  const { taxRate } = await getInvoiceSettings(context);
  return [...groupByKey(workOrders, (workOrder) => workOrder.clientId).values()]
    .flatMap((clientWorkOrders) => buildClientInvoices(clientWorkOrders, lineSources))
    .map((invoice) => ({ ...invoice, total: calculateTotals({ ...invoice, taxRate }).total }));
}
