import { boolean, index, jsonb, text, uuid } from 'drizzle-orm/pg-core';
import { defineTenantReference, defineTenantTable } from '../../db/tenantTable.js';
import { members } from '../members/tables.js';

export const aiDrafts = defineTenantTable(
  'ai_drafts',
  {
    memberId: uuid().notNull(),
    docType: text().notNull(),
    language: text().notNull(),
    prompt: text().notNull(),
    title: text().notNull(),
    output: text().notNull(),
    lines: jsonb().notNull(),
    clientId: uuid(),
    requestId: uuid(),
    workOrderId: uuid(),
    financialDocId: uuid(),
    // An admin's draft can hold prices and revenue, so its author loses it on becoming an employee.
    isAdminOnly: boolean().notNull(),
  },
  (table) => [
    defineTenantReference('ai_drafts_member_fk', table, 'memberId', members),
    index('ai_drafts_member_index').on(table.companyId, table.memberId, table.createdAt, table.id),
  ],
);
