import { getRecord } from '../../db/records.js';
import { recordActivity } from '../activity/service.js';
import { memberEntity } from './entity.js';

export async function recordMemberActivity(context, eventName, member) {
  await recordActivity(context, { type: `member.${eventName}`, targetId: member.id, summary: member.name });
}

/** Writes an activity event for a record that has no name of its own, under the name of its `memberId`. */
export async function recordActivityWithMemberName(context, type, { id, memberId }) {
  const { name } = await getRecord(context, memberEntity, memberId);
  await recordActivity(context, { type, targetId: id, summary: name });
}
