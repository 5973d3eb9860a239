import { boolean, date, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { counterColumn, instantColumn, searchTextColumn } from '../../db/columns.js';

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
  planTier: text().notNull(),
  planExpiresAt: instantColumn(),
  seatLimit: integer().notNull(),
  aiQuotaMonthly: integer().notNull(),
  aiUsedThisMonth: integer().notNull().default(0),
  aiTopupBalance: integer().notNull().default(0),
  storageQuotaBytes: counterColumn().notNull(),
  storageUsedBytes: counterColumn().notNull().default(0),
  periodStart: date().notNull(),
  // The day of the month on which periods start. periodStart loses it in a shorter month.
  periodDay: smallint().notNull(),
  nextWorkOrderNumber: integer().notNull().default(1001),
  // Null until the company has a work order series.
  visitsGeneratedThrough: date(),
  searchText: searchTextColumn(`name || ' ' || city`),
  createdAt: instantColumn().notNull(),
  syncVersion: counterColumn().notNull().default(0),
  // Random for each syncVersion. It reveals a cursor from a history that a database restore discarded.
  syncNonce: uuid().notNull().defaultRandom(),
});
