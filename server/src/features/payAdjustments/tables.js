import { index, text, uuid } from 'drizzle-orm/pg-core';
import { defineMoneyColumn } from '../../db/columns.js';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';
import { paychecks } from '../paychecks/tables.js';

export const payAdjustments = defineTenantTable(
  'pay_adjustments',
  { memberId: uuid().notNull(), amount: defineMoneyColumn().notNull(), reason: text().notNull(), paycheckId: uuid() },
  (table) => [
    defineTenantReference('pay_adjustments_member_fk', table, 'memberId', members),
    defineTenantReference('pay_adjustments_paycheck_fk', table, 'paycheckId', paychecks),
    index('pay_adjustments_paycheck_index').on(table.companyId, table.paycheckId),
  ],
);
