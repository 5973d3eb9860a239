// 0, O, 1, I and L are excluded because they are confused with each other when typed.
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;

export function normalizeInviteCode(text) {
  return text.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

export function formatInviteCode(inviteCode) {
  return `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}`;
}
