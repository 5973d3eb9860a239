import { index, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { priceListItems } from '../priceListItems/tables.js';
import { workOrders } from '../workOrders/tables.js';

// A material has no price, so none can reach the crew. Invoices read it from the price list.
export const materials = defineTenantTable(
  'materials',
  {
    workOrderId: uuid().notNull(),
    priceListItemId: uuid().notNull(),
    name: text().notNull(),
    qty: numeric().notNull(),
  },
  (table) => [
    defineTenantReference('materials_work_order_fk', table, 'workOrderId', workOrders),
    defineTenantReference('materials_price_list_item_fk', table, 'priceListItemId', priceListItems),
    index('materials_price_list_item_fk_index').on(table.companyId, table.priceListItemId),
    index('materials_work_order_index').on(table.companyId, table.workOrderId),
  ],
);
