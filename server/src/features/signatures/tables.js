import { index, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';
import { workOrders } from '../workOrders/tables.js';

// A signature is a path and not a media file, so it is queued with the completion and needs no storage quota.
export const signatures = defineTenantTable(
  'signatures',
  {
    workOrderId: uuid().notNull(),
    signerName: text().notNull(),
    path: text().notNull(),
    signedAt: defineInstantColumn().notNull(),
    collectedBy: uuid().notNull(),
  },
  (table) => [
    defineTenantReference('signatures_work_order_fk', table, 'workOrderId', workOrders),
    defineTenantReference('signatures_member_fk', table, 'collectedBy', members),
    index('signatures_work_order_index').on(table.companyId, table.workOrderId),
  ],
);
