import { isAdmin } from '@truckside/domain/members';
import { ApiError } from '../../errors.js';

/**
 * Each level includes the requirements of the previous one. `user` needs a session, `any_member` a company, and
 * `member` an active membership.
 *
 * @typedef {'public' | 'user' | 'any_member' | 'member' | 'admin' | 'owner'} AccessLevel
 */

export function assertActiveMember(member) {
  if (!member.active) throw new ApiError(403, 'member_inactive', `memberId ${member.id} is deactivated`);
}

export function assertAccess({ userId, member }, access) {
  if (access === 'user') return;
  if (!member) throw new ApiError(403, 'no_company', `userId ${userId} is not a member of a company`);
  if (access === 'any_member') return;
  assertActiveMember(member);
  if (access === 'member') return;

  const hasRequiredRole = access === 'admin' ? isAdmin(member) : member.role === 'owner';
  if (!hasRequiredRole) {
    throw new ApiError(403, 'forbidden', `memberId ${member.id} has role "${member.role}"; expected "${access}"`);
  }
}
