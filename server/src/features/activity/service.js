import { buildNewRow } from '../../db/records.js';
import { activityEvents } from './tables.js';

/**
 * Writes an activity event in the mutation's transaction.
 *
 * @param {object} context
 * @param {object} event
 * @param {string} event.type `<entity>.<past participle>`, such as `work_order.created`.
 * @param {string} event.targetId
 * @param {string} event.summary The target's name or number. It has no prose, so that readers can translate `type`.
 */
export async function recordActivity(context, event) {
  await context.db.insert(activityEvents).values(buildNewRow(context, { ...event, actorId: context.member?.id }));
}
