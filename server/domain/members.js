export const ROLES = ['owner', 'admin', 'employee'];
export const ADMIN_ROLES = ['owner', 'admin'];

export function isAdmin(member) {
  return ADMIN_ROLES.includes(member.role);
}

/** @returns {'active' | 'invited' | 'invite_expired' | 'inactive'} */
export function getMemberStatus(member, now) {
  if (!member.active) return 'inactive';
  if (!member.inviteExpiresAt) return 'active';
  return new Date(member.inviteExpiresAt) > now ? 'invited' : 'invite_expired';
}

export function occupiesSeat(member, now) {
  return ['active', 'invited'].includes(getMemberStatus(member, now));
}

export function countOccupiedSeats(members, now) {
  return members.filter((member) => occupiesSeat(member, now)).length;
}
