import { sortByText } from '@utils/search';

/** @typedef {import('@services/api/apiClient').ApiSchemas['Member']} Member */

/** @param {Member[]} members */
export function sortMembers(members) {
  return sortByText(members, (member) => member.name);
}

/** Tells whether the admin `editorId` may edit `member` and their pay. Only the owner edits the owner. */
export function canEditMember(member, editorId) {
  return member.role !== 'owner' || member.id === editorId;
}

/** Returns picker options for the active members, and for any inactive ones in `selectedIds`. */
export function getMemberOptions(members, selectedIds = []) {
  const listedMembers = members.filter((member) => member.active || selectedIds.includes(member.id));
  return sortMembers(listedMembers).map((member) => ({ value: member.id, label: member.name }));
}

/** @returns {Promise<Member>} */
export function inviteMember(workspace, data) {
  return workspace.sendOnlineRequest({ method: 'POST', url: '/members', data });
}

export function updateMember(workspace, memberId, data) {
  return workspace.sendOnlineRequest({ method: 'PATCH', url: `/members/${memberId}`, data });
}

export function renewInvite(workspace, memberId) {
  return workspace.sendOnlineRequest({ method: 'POST', url: `/members/${memberId}/renew-invite` });
}

export function transferOwnership(workspace, memberId) {
  return workspace.sendOnlineRequest({ method: 'POST', url: `/members/${memberId}/transfer-ownership` });
}
