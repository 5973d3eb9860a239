import { boolean, index, text } from 'drizzle-orm/pg-core';
import { defineMoneyColumn } from '../../db/columns.js';
import { defineTenantTable } from '../../db/tenantTable.js';

export const priceListItems = defineTenantTable(
  'price_list_items',
  {
    name: text().notNull(),
    description: text().notNull().default(''),
    unitPrice: defineMoneyColumn().notNull(),
    taxable: boolean().notNull().default(true),
  },
  (table) => [index('price_list_items_name_index').on(table.companyId, table.name, table.id)],
);
