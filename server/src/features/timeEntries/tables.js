import { sql } from 'drizzle-orm';
import { check, index, jsonb, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';
import { paychecks } from '../paychecks/tables.js';
import { workOrders } from '../workOrders/tables.js';

export const timeEntries = defineTenantTable(
  'time_entries',
  {
    entryType: text().notNull().default('job'),
    workOrderId: uuid(),
    memberId: uuid().notNull(),
    clockIn: defineInstantColumn().notNull(),
    clockInLoc: jsonb(),
    clockOut: defineInstantColumn(),
    clockOutLoc: jsonb(),
    breaks: jsonb().notNull(),
    note: text().notNull(),
    flags: jsonb().notNull(),
    corrections: jsonb().notNull().default([]),
    paycheckId: uuid(),
  },
  (table) => [
    defineTenantReference('time_entries_work_order_fk', table, 'workOrderId', workOrders),
    defineTenantReference('time_entries_member_fk', table, 'memberId', members),
    defineTenantReference('time_entries_paycheck_fk', table, 'paycheckId', paychecks),
    check('time_entries_work_order_check', sql`(entry_type = 'shop') = (work_order_id is null)`),
    check('time_entries_order_check', sql`clock_out >= clock_in`),
    uniqueIndex('time_entries_one_open_index')
      .on(table.companyId, table.memberId)
      .where(sql`clock_out is null and deleted_at is null`),
    index('time_entries_clock_in_index').on(table.companyId, table.clockIn, table.id),
    index('time_entries_member_index').on(table.companyId, table.memberId, table.clockOut),
    index('time_entries_member_clock_in_index').on(table.companyId, table.memberId, table.clockIn, table.id),
    index('time_entries_paycheck_index').on(table.companyId, table.paycheckId),
    index('time_entries_work_order_index').on(table.companyId, table.workOrderId),
  ],
);
