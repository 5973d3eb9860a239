import { boolean, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineMoneyColumn } from '../../db/columns.js';

/** The columns that a work order shares with a series; see `getTemplateFields`. */
export const defineTemplateColumns = () => ({
  clientId: uuid().notNull(),
  title: text().notNull(),
  address: text().notNull(),
  start: defineInstantColumn().notNull(),
  end: defineInstantColumn().notNull(),
  leadId: uuid().notNull(),
  helperIds: jsonb().notNull(),
  notes: text().notNull().default(''),
  price: defineMoneyColumn(),
  taxable: boolean().notNull().default(true),
  billable: boolean().notNull().default(true),
  // Not a foreign key, because financialDocs/tables.js imports the tables that have these columns.
  visitEstimateId: uuid(),
});
