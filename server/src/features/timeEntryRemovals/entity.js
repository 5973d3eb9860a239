import { eq } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { timeEntryRemovalSchema } from './schemas.js';
import { timeEntryRemovals } from './tables.js';

export const timeEntryRemovalEntity = defineEntity({
  name: 'timeEntryRemovals',
  table: timeEntryRemovals,
  schema: timeEntryRemovalSchema,
  getEmployeeCondition: (memberId) => eq(timeEntryRemovals.memberId, memberId),
});
