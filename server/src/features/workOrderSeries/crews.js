import { getCrewIds } from '@truckside/domain/workOrders';
import { eq } from 'drizzle-orm';
import { selectRecords } from '../../db/records.js';
import { memberEntity } from '../members/entity.js';
import { members } from '../members/tables.js';

export function selectActiveMembers(context) {
  return selectRecords(context, memberEntity, eq(members.active, true));
}

function listActiveCrewIds(series, activeMembers) {
  return getCrewIds(series).filter((memberId) => activeMembers.some((member) => member.id === memberId));
}

/** Leaves out deactivated members. The owner gets the visit when nobody remains, so that the client is still served. */
export function getActiveCrew(series, activeMembers) {
  const ownerId = activeMembers.find((member) => member.role === 'owner').id;
  const [leadId = ownerId, ...helperIds] = listActiveCrewIds(series, activeMembers);
  return { leadId, helperIds };
}

/**
 * Returns `changes` with the whole active crew, if they change a crew that has a deactivated member. The visits of such
 * a series have other roles than the series, so writing `leadId` or `helperIds` alone would lose or restore a member.
 */
export async function completeCrewChanges(context, series, changes) {
  if (!changes.leadId && !changes.helperIds) return changes;
  const activeMembers = await selectActiveMembers(context);
  const isCrewActive = listActiveCrewIds(series, activeMembers).length === getCrewIds(series).length;
  return isCrewActive ? changes : { ...changes, ...getActiveCrew({ ...series, ...changes }, activeMembers) };
}
