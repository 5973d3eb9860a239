// A sign-out keeps a member's queues, delivery log, drafts and unsent files. These functions erase them.
import { createJsonStorage, removeMemberKeys } from '@services/storage/jsonStorage';
import { createMediaFiles } from '@sync/mediaFiles';

/** Maps each `memberId` that has data on the phone to the `userId` that wrote it. */
const getUserIdStorage = ({ keyValueStorage }) => createJsonStorage(keyValueStorage, 'memberUserIds/v1');

export async function eraseMemberData({ keyValueStorage, localFiles }, memberId) {
  createMediaFiles({ localFiles, memberId }).deleteAllFiles();
  await removeMemberKeys(keyValueStorage, memberId);
}

/** Erases the data of every membership of `userId`, including those in companies that the user has left. */
export async function eraseUserData(services, userId) {
  const storage = getUserIdStorage(services);
  for (const [memberId, storedUserId] of await storage.readEntries(await storage.listKeys())) {
    if (storedUserId === userId) await eraseMemberData(services, memberId);
  }
}

/**
 * Records that the phone's data of `member` belongs to `user`. A member whose account was deleted can be invited again,
 * so the data that a signed-out phone kept from that account is erased first.
 */
export async function assignMemberData(services, { user, member }) {
  if (!member) return;
  const storage = getUserIdStorage(services);
  const previousUserId = await storage.readValue(member.id);
  if (previousUserId === user.id) return;
  // Without accountDeletedAt, a database restore changed the userId, and the unsent hours must be kept.
  if (previousUserId && member.accountDeletedAt) await eraseMemberData(services, member.id);
  await storage.writeValue(member.id, user.id);
}
