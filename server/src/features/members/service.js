import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, hasRows, insertRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { assertCurrentOwner, lockActiveMembership } from '../auth/memberships.js';
import { getUser } from '../auth/users.js';
import { normalizePhoneField } from '../companies/phoneField.js';
import { applyMemberRate } from '../payProfiles/service.js';
import { recordMemberActivity } from './activity.js';
import { memberEntity } from './entity.js';
import { assertSeatAvailable } from './seats.js';
import { members } from './tables.js';
import { invalidateCaches } from './visibility.js';

const DEACTIVATED_FIELDS = { active: false, inviteCode: null, inviteExpiresAt: null };

export const listMembers = defineListQuery({ entity: memberEntity, sortField: 'name' });

export async function insertOwner(context) {
  const { id: userId, name } = await getUser(context);
  const owner = await insertRecord(context, memberEntity, { userId, name, role: 'owner' });
  await recordMemberActivity({ ...context, member: owner }, 'joined', owner);
  return owner;
}

function assertHasJoined(member) {
  if (!member.userId) throw new ApiError(409, 'member_not_joined', `memberId ${member.id} has not accepted an invite`);
}

function assertOwnerChangeAllowed(context, owner, changes) {
  if (context.member.id !== owner.id) {
    throw new ApiError(403, 'forbidden', `memberId ${owner.id} is the owner; only the owner can change that record`);
  }
  if (changes.role || changes.active === false) {
    throw new ApiError(409, 'owner_must_transfer', `memberId ${owner.id} is the owner; transfer ownership first`);
  }
}

async function assertReactivationAllowed(context, member) {
  assertHasJoined(member);
  await assertSeatAvailable(context);
  if (await lockActiveMembership({ ...context, userId: member.userId })) {
    throw new ApiError(409, 'member_active_elsewhere', `The user of memberId ${member.id} has an active membership`);
  }
}

export async function updateMember(context, memberId, changes) {
  const previous = await getRecord(context, memberEntity, memberId);
  const isRoleChanged = changes.role !== undefined && changes.role !== previous.role;
  if (previous.role === 'owner') assertOwnerChangeAllowed(context, previous, changes);
  if (isRoleChanged) assertHasJoined(previous);
  if (changes.active && !previous.active) await assertReactivationAllowed(context, previous);

  const member = await updateRecord(context, memberEntity, memberId, {
    ...changes,
    ...(changes.active === false && DEACTIVATED_FIELDS),
    phone: normalizePhoneField(changes.phone, context.country),
  });

  const isActiveChanged = member.active !== previous.active;
  if (isRoleChanged || isActiveChanged) await invalidateCaches(context, eq(members.id, memberId));
  const activationEventName = member.active ? 'reactivated' : 'deactivated';
  await recordMemberActivity(context, isActiveChanged ? activationEventName : 'updated', member);
  if ('hourlyRate' in changes) {
    await applyMemberRate(context, member);
    await recordMemberActivity(context, 'rate_changed', member);
  }
  return member;
}

export async function transferOwnership(context, memberId) {
  await assertCurrentOwner(context);
  const recipient = await getRecord(context, memberEntity, memberId);
  assertHasJoined(recipient);
  if (!recipient.active) throw new ApiError(409, 'member_unavailable', `memberId ${memberId} is deactivated`);

  await updateRecord(context, memberEntity, context.member.id, { role: 'admin' });
  const owner = await updateRecord(context, memberEntity, memberId, { role: 'owner' });
  await invalidateCaches(context, eq(members.id, memberId));
  await recordMemberActivity(context, 'became_owner', owner);
  return owner;
}

export async function assertSoleMember(context) {
  const isOtherActiveMember = and(eq(members.active, true), ne(members.id, context.member.id));
  if (await hasRows(context, members, isOtherActiveMember, isNotNull(members.userId))) {
    const message = `memberId ${context.member.id} owns a company with other active members; transfer ownership first`;
    throw new ApiError(409, 'owner_must_transfer', message);
  }
}

/** Deactivates the context's member and removes its link to the user, whose account is being deleted. */
export async function detachMemberFromUser(context) {
  const member = await updateRecord(context, memberEntity, context.member.id, {
    ...DEACTIVATED_FIELDS,
    userId: null,
    accountDeletedAt: context.now.toISOString(),
  });
  if (member.role === 'owner') {
    throw new ApiError(409, 'owner_must_transfer', `memberId ${member.id} became the owner during this request`);
  }
  await recordMemberActivity(context, 'account_deleted', member);
}
