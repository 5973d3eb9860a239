import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { companies } from '../companies/tables.js';

/** The key spans all companies, and a row outlives its company, so that a store transaction counts once. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    companyId: uuid().references(() => companies.id, { onDelete: 'set null' }),
    productId: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index('purchases_company_index').on(table.companyId)],
);
