import { boolean, date, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { defineCounterColumn, defineInstantColumn, defineSearchTextColumn } from '../../db/columns.js';

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  trades: text().array().notNull(),
  city: text().notNull(),
  slug: text().notNull().unique(),
  phone: text(),
  email: text(),
  address: text().notNull().default(''),
  country: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  weekStartsOn: smallint().notNull(),
  portalEnabled: boolean().notNull().default(true),
  onboardingDismissed: boolean().notNull().default(false),
  planTier: text().notNull(),
  planExpiresAt: defineInstantColumn(),
  seatLimit: integer().notNull(),
  aiQuotaMonthly: integer().notNull(),
  aiUsedThisMonth: integer().notNull().default(0),
  aiTopupBalance: integer().notNull().default(0),
  storageQuotaBytes: defineCounterColumn().notNull(),
  storageUsedBytes: defineCounterColumn().notNull().default(0),
  periodStart: date().notNull(),
  // The day of the month on which periods start. periodStart loses it in a shorter month.
  periodDay: smallint().notNull(),
  nextWorkOrderNumber: integer().notNull().default(1001),
  // Null until the company has a work order series.
  visitsGeneratedThrough: date(),
  searchText: defineSearchTextColumn(`name || ' ' || city`),
  createdAt: defineInstantColumn().notNull(),
  syncVersion: defineCounterColumn().notNull().default(0),
  // Random for each syncVersion. It reveals a cursor from a history that a database restore discarded.
  syncNonce: uuid().notNull().defaultRandom(),
});
