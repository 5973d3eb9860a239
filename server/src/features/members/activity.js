import { getRecord } from '../../db/records.js';
import { recordActivity } from '../activity/service.js';
import { memberEntity } from './entity.js';

/** Writes an activity event for a record that has no name of its own, under the name of its `memberId`. */
export async function recordActivityForMember(context, type, { id, memberId }) {
  const { name } = await getRecord(context, memberEntity, memberId);
  await recordActivity(context, { type, targetId: id, summary: name });
}
