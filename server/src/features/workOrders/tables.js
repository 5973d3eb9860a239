import { isNotNull, sql } from 'drizzle-orm';
import { boolean, date, doublePrecision, index, integer, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineSearchTextColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { clients } from '../clients/tables.js';
import { members } from '../members/tables.js';
import { requests } from '../requests/tables.js';
import { workOrderSeries } from '../workOrderSeries/tables.js';
import { defineTemplateColumns } from './templateColumns.js';

export const workOrders = defineTenantTable(
  'work_orders',
  {
    ...defineTemplateColumns(),
    number: integer().notNull(),
    requestId: uuid(),
    seriesId: uuid(),
    occurrenceDate: date(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    status: text().notNull().default('scheduled'),
    closedAt: defineInstantColumn(),
    // Derived from work_order_links by financialDocs/links.js, so that an index can find the uninvoiced work.
    hasInvoice: boolean().notNull().default(false),
    searchText: defineSearchTextColumn(`number::text || ' ' || title || ' ' || address`),
  },
  (table) => [
    defineTenantReference('work_orders_client_fk', table, 'clientId', clients),
    defineTenantReference('work_orders_lead_fk', table, 'leadId', members),
    defineTenantReference('work_orders_request_fk', table, 'requestId', requests),
    defineTenantReference('work_orders_series_fk', table, 'seriesId', workOrderSeries),
    uniqueIndex('work_orders_occurrence_index').on(table.companyId, table.seriesId, table.occurrenceDate),
    index('work_orders_request_index').on(table.companyId, table.requestId),
    index('work_orders_visit_estimate_index')
      .on(table.companyId, table.visitEstimateId)
      .where(isNotNull(table.visitEstimateId)),
    uniqueIndex('work_orders_number_index').on(table.companyId, table.number),
    index('work_orders_start_index').on(table.companyId, table.start, table.id),
    index('work_orders_status_index').on(table.companyId, table.status, table.start, table.id),
    index('work_orders_uninvoiced_index')
      .on(table.companyId, table.start, table.id)
      .where(sql`status = 'done' and billable and not has_invoice`),
    index('work_orders_end_index').on(table.companyId, table.end),
    index('work_orders_closed_index').on(table.companyId, table.closedAt),
    index('work_orders_lead_index').on(table.companyId, table.leadId),
    index('work_orders_helpers_index').using('gin', table.helperIds),
    index('work_orders_client_index').on(table.companyId, table.clientId, table.start),
  ],
);

export const workOrderNotes = defineTenantTable(
  'work_order_notes',
  {
    workOrderId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    writtenAt: defineInstantColumn().notNull(),
  },
  (table) => [
    defineTenantReference('work_order_notes_work_order_fk', table, 'workOrderId', workOrders),
    defineTenantReference('work_order_notes_author_fk', table, 'authorId', members),
    index('work_order_notes_work_order_index').on(table.companyId, table.workOrderId),
  ],
);
