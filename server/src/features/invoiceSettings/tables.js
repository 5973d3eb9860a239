import { integer, numeric, text } from 'drizzle-orm/pg-core';
import { defineTenantTable } from '../../db/tenantTable.js';

/** At most one row per company, with the company's id. It is apart from `companies`, which employees can read. */
export const invoiceSettings = defineTenantTable('invoice_settings', {
  nextEstimateNumber: integer().notNull(),
  nextInvoiceNumber: integer().notNull(),
  taxRate: numeric().notNull(),
  termsDays: integer().notNull(),
  paymentInstructions: text().notNull(),
  paymentLink: text(),
});
