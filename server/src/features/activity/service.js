import { getActivityCategory } from '@truckside/domain/activity';
import { eq, gte, lt } from 'drizzle-orm';
import { v7 as createOrderedId } from 'uuid';
import { insertRows } from '../../db/bulkWrites.js';
import { defineListQuery } from '../../db/listQuery.js';
import { activityEventEntity } from './entity.js';
import { activityEvents } from './tables.js';

export const listActivityEvents = defineListQuery({
  entity: activityEventEntity,
  sortField: 'at',
  isDescending: true,
  filters: {
    type: (type) => eq(activityEvents.type, type),
    category: (category) => eq(activityEvents.category, category),
    atFrom: (instant) => gte(activityEvents.at, instant),
    atBefore: (instant) => lt(activityEvents.at, instant),
  },
});

/**
 * Writes an activity event in the mutation's transaction.
 *
 * @param {object} context
 * @param {object} event
 * @param {string} event.type One of ACTIVITY_EVENT_TYPES.
 * @param {string} event.targetId
 * @param {string} event.summary The target's name or number. It has no prose, so that readers can translate `type`.
 */
export function recordActivity(context, event) {
  return recordActivities(context, [event]);
}

export async function recordActivities(context, events) {
  const valuesList = events.map((event) => ({
    ...event,
    // The events of one mutation share `at`, so the id keeps their order.
    id: createOrderedId(),
    actorId: context.member?.id,
    category: getActivityCategory(event.type),
    at: context.now.toISOString(),
  }));
  await insertRows(context, activityEvents, valuesList);
}
