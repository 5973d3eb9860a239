import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';
import { payrollRuns } from '../payrollRuns/tables.js';

export const paychecks = defineTenantTable(
  'paychecks',
  {
    memberId: uuid().notNull(),
    payrollRunId: uuid().notNull(),
    sequenceNumber: integer().notNull(),
    status: text().notNull(),
    periodStart: date().notNull(),
    periodEnd: date().notNull(),
    payDate: date().notNull(),
    hours: numeric().notNull(),
    regularHours: numeric().notNull(),
    overtimeHours: numeric().notNull(),
    gross: numeric().notNull(),
    deductions: numeric().notNull(),
    net: numeric().notNull(),
    ytdGross: numeric().notNull(),
    ytdNet: numeric().notNull(),
    earningLines: jsonb().notNull(),
    deductionLines: jsonb().notNull(),
    entries: jsonb().notNull(),
    issuedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    defineTenantReference('paychecks_member_fk', table, 'memberId', members),
    defineTenantReference('paychecks_payroll_run_fk', table, 'payrollRunId', payrollRuns),
    index('paychecks_payroll_run_fk_index').on(table.companyId, table.payrollRunId),
    uniqueIndex('paychecks_sequence_index')
      .on(table.companyId, table.memberId, table.sequenceNumber)
      .where(sql`status = 'issued'`),
    index('paychecks_pay_date_index').on(table.companyId, table.payDate, table.id),
  ],
);
