import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  googleSub: text().notNull().unique('users_google_sub_unique'),
  name: text().notNull(),
  email: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    // Null after account deletion. The row stays, so that its phone is told to erase its data however late it connects.
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    // A session stays bound to its member after deactivation, so that it can still deliver clock actions for review.
    memberId: uuid(),
    lastUsedAt: defineInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);
