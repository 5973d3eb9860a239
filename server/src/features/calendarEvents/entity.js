import { gte, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { calendarEventSchema } from './schemas.js';
import { calendarEvents } from './tables.js';

/** Matches the events that may have an occurrence that ends after `instant`. */
export function mayEndAfter(instant) {
  return gte(calendarEvents.latestEnd, instant);
}

export const calendarEventEntity = defineEntity({
  name: 'calendarEvents',
  table: calendarEvents,
  schema: calendarEventSchema,
  getEmployeeCondition: () => sql`true`,
  getWorkingSetCondition: mayEndAfter,
  // An admin's calendar shows the work order itself. A tombstone still removes an older event that the list route sent.
  adminSyncCondition: or(isNull(calendarEvents.workOrderId), isNotNull(calendarEvents.deletedAt)),
});
