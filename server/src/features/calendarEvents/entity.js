import { and, gte, isNull, ne, or, sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { calendarEventSchema } from './schemas.js';
import { calendarEvents } from './tables.js';

/** Matches the events that may have an occurrence that ends after `instant`. */
export function mayEndAfter(instant) {
  const { start, end, repeat, repeatUntil } = calendarEvents;
  // Two days cover any start time on repeatUntil, in any time zone.
  const latestEnd = sql`(${repeatUntil}::timestamptz + interval '2 days' + (${end} - ${start}))`;
  return or(gte(end, instant), and(ne(repeat, 'none'), or(isNull(repeatUntil), gte(latestEnd, instant))));
}

export const calendarEventEntity = defineEntity({
  name: 'calendarEvents',
  table: calendarEvents,
  schema: calendarEventSchema,
  getEmployeeCondition: () => sql`true`,
  getWorkingSetCondition: mayEndAfter,
});
