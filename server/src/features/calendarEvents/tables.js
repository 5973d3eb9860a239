import { sql } from 'drizzle-orm';
import { date, index, jsonb, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { workOrders } from '../workOrders/tables.js';

export const calendarEvents = defineTenantTable(
  'calendar_events',
  {
    title: text().notNull(),
    start: instantColumn().notNull(),
    end: instantColumn().notNull(),
    repeat: text().notNull(),
    repeatUntil: date(),
    dayOfMonth: smallint(),
    startTime: text(),
    endTime: text(),
    excludedDates: jsonb().notNull(),
    memberIds: jsonb().notNull(),
    notes: text().notNull(),
    workOrderId: uuid(),
  },
  (table) => [
    defineTenantReference('calendar_events_work_order_fk', table, 'workOrderId', workOrders),
    index('calendar_events_work_order_fk_index').on(table.companyId, table.workOrderId),
    index('calendar_events_start_index').on(table.companyId, table.start, table.id),
    index('calendar_events_end_index').on(table.companyId, table.end),
    index('calendar_events_repeating_index')
      .on(table.companyId)
      .where(sql`repeat <> 'none'`),
  ],
);
