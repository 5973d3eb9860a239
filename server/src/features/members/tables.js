import { sql } from 'drizzle-orm';
import { boolean, index, integer, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineMoneyColumn } from '../../db/columns.js';
import { defineTenantTable } from '../../db/tenantTable.js';
import { users } from '../auth/tables.js';

export const members = defineTenantTable(
  'members',
  {
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    phone: text(),
    role: text().notNull(),
    hourlyRate: defineMoneyColumn(),
    active: boolean().notNull().default(true),
    inviteCode: text().unique('members_invite_code_unique'),
    inviteExpiresAt: defineInstantColumn(),
    // Lets the user who accepted the invite repeat that request after a lost response.
    acceptedInviteCode: text(),
    accountDeletedAt: defineInstantColumn(),
    visibilityVersion: integer().notNull().default(0),
  },
  (table) => [
    index('members_user_index').on(table.userId),
    uniqueIndex('members_one_active_per_user_index')
      .on(table.userId)
      .where(sql`active`),
    uniqueIndex('members_one_owner_index')
      .on(table.companyId)
      .where(sql`role = 'owner'`),
  ],
);
