import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { sql } from 'drizzle-orm';
import { index, integer, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCounterColumn, defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';
import { workOrders } from '../workOrders/tables.js';

const defineThreadColumns = () => ({
  workOrderId: uuid(),
  threadId: text()
    .notNull()
    .generatedAlwaysAs(sql.raw(`coalesce(work_order_id::text, '${COMPANY_THREAD_ID}')`)),
});

export const messages = defineTenantTable(
  'messages',
  {
    ...defineThreadColumns(),
    senderId: uuid().notNull(),
    text: text().notNull(),
    expectedPhotoCount: integer().notNull(),
    sentAt: defineInstantColumn().notNull(),
    // The syncVersion of the insert, which orders a company's messages by commit.
    sequence: defineCounterColumn().notNull(),
  },
  (table) => [
    defineTenantReference('messages_work_order_fk', table, 'workOrderId', workOrders),
    index('messages_work_order_fk_index').on(table.companyId, table.workOrderId),
    defineTenantReference('messages_sender_fk', table, 'senderId', members),
    index('messages_thread_index').on(table.companyId, table.threadId, table.sequence, table.id),
  ],
);

export const readMarkers = defineTenantTable(
  'read_markers',
  {
    ...defineThreadColumns(),
    memberId: uuid().notNull(),
    lastReadSequence: defineCounterColumn().notNull(),
    readAt: defineInstantColumn().notNull(),
  },
  (table) => [
    defineTenantReference('read_markers_work_order_fk', table, 'workOrderId', workOrders),
    index('read_markers_work_order_fk_index').on(table.companyId, table.workOrderId),
    defineTenantReference('read_markers_member_fk', table, 'memberId', members),
    uniqueIndex('read_markers_thread_index').on(table.companyId, table.threadId, table.memberId),
  ],
);
