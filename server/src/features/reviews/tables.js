import { boolean, index, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineTenantTable } from '../../db/tenantTable.js';

export const reviews = defineTenantTable(
  'reviews',
  {
    stars: smallint().notNull(),
    text: text().notNull(),
    authorName: text().notNull(),
    hidden: boolean().notNull().default(false),
    invoiceId: uuid(),
  },
  (table) => [
    uniqueIndex('reviews_invoice_index').on(table.companyId, table.invoiceId),
    index('reviews_created_index').on(table.companyId, table.createdAt, table.id),
  ],
);
