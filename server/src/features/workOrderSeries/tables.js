import { date, index, jsonb, text } from 'drizzle-orm/pg-core';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { clients } from '../clients/tables.js';
import { members } from '../members/tables.js';
import { defineTemplateColumns } from '../workOrders/templateColumns.js';

export const workOrderSeries = defineTenantTable(
  'work_order_series',
  {
    ...defineTemplateColumns(),
    checklistTexts: jsonb().notNull(),
    repeat: text().notNull(),
    repeatUntil: date(),
    startTime: text(),
    endTime: text(),
    pauses: jsonb().notNull(),
  },
  (table) => [
    defineTenantReference('work_order_series_client_fk', table, 'clientId', clients),
    index('work_order_series_client_fk_index').on(table.companyId, table.clientId),
    defineTenantReference('work_order_series_lead_fk', table, 'leadId', members),
  ],
);
