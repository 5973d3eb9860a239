import { desc, eq } from 'drizzle-orm';
import { getRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { memberEntity } from '../members/entity.js';
import { members } from '../members/tables.js';
import { assertAccess } from './access.js';
import { users } from './tables.js';

/** Selects the `companyId` and `member` fields of a request context. */
export const membershipColumns = {
  companyId: members.companyId,
  member: { id: members.id, role: members.role, active: members.active },
};

/** Returns the user's active membership, or else the newest inactive one. */
export async function findLatestMembership({ db, userId }) {
  const [membership] = await db
    .select(membershipColumns)
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(desc(members.active), desc(members.createdAt))
    .limit(1);
  return membership;
}

/** Returns the user's active membership, if any. No other transaction can give the user one until this one ends. */
export async function lockActiveMembership({ db, userId }) {
  await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  const membership = await findLatestMembership({ db, userId });
  return membership?.member.active ? membership : undefined;
}

/** Call it under the company's lock: `context.member` was read earlier, and a transfer may have changed its role. */
export async function assertCurrentOwner(context) {
  assertAccess({ member: await getRecord(context, memberEntity, context.member.id) }, 'owner');
}

export function createAlreadyMemberError(userId) {
  return new ApiError(409, 'already_member', `userId ${userId} is already an active member of a company`);
}

/** Returns the API records of the context's member and company. A deactivated member gets no company. */
export async function getMembership(context) {
  if (!context.member) return { member: null, company: null };
  return {
    member: await getRecord(context, memberEntity, context.member.id),
    company: context.member.active ? await getCompany(context) : null,
  };
}
