import { index, integer, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';
import { workOrders } from '../workOrders/tables.js';

// An item is a row of its own, so that changes to different items never overwrite each other.
export const checklistItems = defineTenantTable(
  'checklist_items',
  {
    workOrderId: uuid().notNull(),
    text: text().notNull(),
    position: integer().notNull(),
    checkedAt: defineInstantColumn(),
    checkedBy: uuid(),
  },
  (table) => [
    defineTenantReference('checklist_items_work_order_fk', table, 'workOrderId', workOrders),
    defineTenantReference('checklist_items_member_fk', table, 'checkedBy', members),
    index('checklist_items_work_order_index').on(table.companyId, table.workOrderId),
  ],
);

export const checklistTemplates = defineTenantTable('checklist_templates', {
  name: text().notNull(),
  itemTexts: jsonb().notNull(),
});
