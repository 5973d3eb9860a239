import { isNull, sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineMoneyColumn, defineSearchTextColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { clients } from '../clients/tables.js';
import { requests } from '../requests/tables.js';
import { workOrders } from '../workOrders/tables.js';

export const financialDocs = defineTenantTable(
  'financial_docs',
  {
    type: text().notNull(),
    number: integer().notNull(),
    clientId: uuid().notNull(),
    requestId: uuid(),
    estimateId: uuid(),
    title: text().notNull().default(''),
    address: text().notNull().default(''),
    lines: jsonb().notNull(),
    taxRate: numeric().notNull(),
    discount: defineMoneyColumn().notNull(),
    discountRate: numeric(),
    subtotal: defineMoneyColumn().notNull(),
    tax: defineMoneyColumn().notNull(),
    total: defineMoneyColumn().notNull(),
    notes: text().notNull().default(''),
    termsDays: integer().notNull(),
    issueDate: date(),
    dueDate: date(),
    status: text().notNull().default('draft'),
    version: integer().notNull().default(1),
    revisionId: uuid(),
    portalToken: text().unique(),
    answeredBy: text(),
    answeredAt: defineInstantColumn(),
    closedAt: defineInstantColumn(),
    isPerVisit: boolean().notNull().default(false),
    isDeliveryPending: boolean().notNull().default(false),
    aiDrafted: boolean().notNull().default(false),
    searchText: defineSearchTextColumn(`'#' || number::text || ' ' || title || ' ' || address`),
  },
  (table) => [
    defineTenantReference('financial_docs_client_fk', table, 'clientId', clients),
    defineTenantReference('financial_docs_request_fk', table, 'requestId', requests),
    defineTenantReference('financial_docs_estimate_fk', table, 'estimateId', table),
    index('financial_docs_estimate_fk_index').on(table.companyId, table.estimateId),
    uniqueIndex('financial_docs_number_index').on(table.companyId, table.type, table.number),
    uniqueIndex('financial_docs_estimate_index')
      .on(table.companyId, table.estimateId)
      .where(sql`${table.deletedAt} is null and ${table.status} <> 'void'`),
    index('financial_docs_created_index').on(table.companyId, table.createdAt, table.id),
    index('financial_docs_issue_date_index').on(table.companyId, table.issueDate),
    index('financial_docs_status_index').on(table.companyId, table.type, table.status),
    index('financial_docs_request_index').on(table.companyId, table.requestId),
    index('financial_docs_client_index').on(table.companyId, table.clientId, table.createdAt),
  ],
);

/** A reversed payment is a tombstone. */
export const payments = defineTenantTable(
  'payments',
  {
    invoiceId: uuid().notNull(),
    amount: defineMoneyColumn().notNull(),
    paidOn: date().notNull(),
    paymentMethod: text().notNull(),
  },
  (table) => [
    defineTenantReference('payments_invoice_fk', table, 'invoiceId', financialDocs),
    index('payments_paid_on_index').on(table.companyId, table.paidOn),
    index('payments_invoice_index').on(table.companyId, table.invoiceId),
  ],
);

/** Links a work order to the one estimate that prices it, and to the one invoice that bills it. */
export const workOrderLinks = defineTenantTable(
  'work_order_links',
  {
    financialDocId: uuid().notNull(),
    financialDocType: text().notNull(),
    workOrderId: uuid().notNull(),
  },
  (table) => [
    defineTenantReference('work_order_links_doc_fk', table, 'financialDocId', financialDocs),
    defineTenantReference('work_order_links_work_order_fk', table, 'workOrderId', workOrders),
    index('work_order_links_work_order_fk_index').on(table.companyId, table.workOrderId),
    uniqueIndex('work_order_links_work_order_index')
      .on(table.companyId, table.workOrderId, table.financialDocType)
      .where(isNull(table.deletedAt)),
    index('work_order_links_doc_index').on(table.companyId, table.financialDocId),
  ],
);
