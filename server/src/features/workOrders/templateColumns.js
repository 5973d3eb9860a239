import { boolean, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, moneyColumn } from '../../db/columns.js';

/** The columns that a work order shares with a series; see `getTemplateFields`. */
export const templateColumns = () => ({
  clientId: uuid().notNull(),
  title: text().notNull(),
  address: text().notNull(),
  start: instantColumn().notNull(),
  end: instantColumn().notNull(),
  leadId: uuid().notNull(),
  helperIds: jsonb().notNull(),
  notes: text().notNull().default(''),
  price: moneyColumn(),
  taxable: boolean().notNull().default(true),
  billable: boolean().notNull().default(true),
});
