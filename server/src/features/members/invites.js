import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  normalizeInviteCode,
} from '@truckside/domain/inviteCodes';
import { occupiesSeat } from '@truckside/domain/members';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import { defineRateLimit } from '../../db/rateLimit.js';
import { getRecord, hasRows, insertRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { createAlreadyMemberError, getMembership, lockActiveMembership } from '../auth/memberships.js';
import { bindSessionsToMember } from '../auth/sessions.js';
import { normalizePhoneField } from '../companies/phoneField.js';
import { applyMemberRate } from '../payProfiles/service.js';
import { recordMemberActivity } from './activity.js';
import { memberEntity } from './entity.js';
import { assertSeatAvailable } from './seats.js';
import { members } from './tables.js';

const consumeInviteLimit = defineRateLimit({ name: 'invite_attempts', maxCount: 10, windowSeconds: 15 * 60 });

function createInviteFields(now) {
  const pickCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  return {
    role: 'employee',
    active: true,
    inviteCode: Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join(''),
    inviteExpiresAt: addDays(now, INVITE_LIFETIME_DAYS).toISOString(),
  };
}

export async function inviteMember(context, fields) {
  const phone = normalizePhoneField(fields.phone, context.country);
  await assertSeatAvailable(context);
  const member = await insertRecord(context, memberEntity, { ...fields, phone, ...createInviteFields(context.now) });
  if (member.hourlyRate) await applyMemberRate(context, member);
  await recordMemberActivity(context, 'invited', member);
  return member;
}

/** Gives a member with no user a new invite code, which invalidates the previous one. */
export async function renewInvite(context, memberId) {
  const previous = await getRecord(context, memberEntity, memberId);
  if (previous.userId) throw new ApiError(409, 'member_already_joined', `memberId ${memberId} already has a user`);
  if (!occupiesSeat(previous, context.now)) await assertSeatAvailable(context);
  const member = await updateRecord(context, memberEntity, memberId, createInviteFields(context.now));
  await recordMemberActivity(context, 'invited', member);
  return member;
}

async function getOpenInvite({ db, now }, inviteCode) {
  const [invite] = await db
    .select({ companyId: members.companyId, memberId: members.id })
    .from(members)
    .where(and(eq(members.inviteCode, inviteCode), gt(members.inviteExpiresAt, now.toISOString())));
  if (!invite) throw new ApiError(404, 'invite_not_found', 'inviteCode is unknown, used, revoked or expired');
  return invite;
}

async function redeemInvite(context, inviteCode) {
  // Read again under the company lock: another user may have redeemed the code.
  const { memberId } = await getOpenInvite(context, inviteCode);
  if (await lockActiveMembership(context)) throw createAlreadyMemberError(context.userId);

  const member = await updateRecord(context, memberEntity, memberId, {
    userId: context.userId,
    inviteCode: null,
    inviteExpiresAt: null,
    acceptedInviteCode: inviteCode,
  });
  await bindSessionsToMember(context, memberId);
  await recordMemberActivity({ ...context, member }, 'joined', member);
  return getMembership({ ...context, member });
}

export async function acceptInvite(context, typedInviteCode) {
  await consumeInviteLimit(context, context.userId);
  const inviteCode = normalizeInviteCode(typedInviteCode);
  if (context.member?.active) {
    const isOwnInvite = and(eq(members.id, context.member.id), eq(members.acceptedInviteCode, inviteCode));
    if (await hasRows(context, members, isOwnInvite)) return getMembership(context);
  }
  const { companyId } = await getOpenInvite(context, inviteCode);
  return executeMutation({ ...context, companyId, member: null }, (mutationContext) =>
    redeemInvite(mutationContext, inviteCode),
  );
}
