import { waitFor } from '@testing-library/react-native';
import { attachFiles } from '@repositories/media';
import { enqueueMessage } from '@repositories/messages';
import { createOwner } from '../../server/test/fixtures';
import { signInAsHelper } from '../support/testWorkspace';

/** Signs the helper in on a second phone, which goes offline and queues a message and a photo. */
async function queueWorkOnSecondPhone() {
  const { server, owner, helper, workOrder, network, services, store, workspace } = await signInAsHelper();
  await network.setMode('offline');
  await enqueueMessage(workspace, { id: services.createId(), threadId: 'company', text: 'Flat tire', photos: [] });
  await attachFiles(workspace, { ownerType: 'workOrder', ownerId: workOrder.id }, [services.photoPicker.createPhoto()]);
  const listUnsentFiles = () => services.localFiles.listFileNames(`document/uploads/${helper.member.id}`);
  const listStoredData = () => [...services.keyValueStorage.values.keys(), ...listUnsentFiles()];
  return { server, owner, helper, network, store, listUnsentFiles, listStoredData };
}

async function rejoinAsSameMember({ owner, helper, network, store }) {
  const { inviteCode } = await owner.post(`/members/${helper.member.id}/renew-invite`);
  await network.setMode('online');
  await store.signIn();
  await store.acceptInvite(inviteCode);
  await store.getValue().workspace.engine.runSync();
}

test('a second phone erases its unsent work when it connects', async () => {
  const { helper, network, store, listStoredData } = await queueWorkOnSecondPhone();
  await helper.delete('/me');

  await network.setMode('online');

  await waitFor(() => expect(store.getValue().signOutCode).toBe('account_deleted'));
  expect(listStoredData()).toEqual([]);
});

test('the work kept for a company that the user has left is erased too', async () => {
  const { server, owner, helper, network, store, listStoredData } = await queueWorkOnSecondPhone();
  await owner.patch(`/members/${helper.member.id}`, { active: false });
  const { inviteCode } = await (await createOwner(server)).post('/members', { name: 'Dana Cole' });
  await network.setMode('online');
  await store.acceptInvite(inviteCode);

  await store.deleteAccount();

  expect(listStoredData()).toEqual([]);
});

test('a signed-out phone sends nothing of the deleted account when its member is invited again', async () => {
  const phone = await queueWorkOnSecondPhone();
  await phone.store.signOut();
  await phone.helper.delete('/me');

  await rejoinAsSameMember(phone);

  expect((await phone.owner.get('/messages?threadId=company')).items).toEqual([]);
  expect(phone.listUnsentFiles()).toEqual([]);
});

test('unsent work is delivered when a database restore, not a deletion, removed the user', async () => {
  const phone = await queueWorkOnSecondPhone();
  await phone.store.signOut();
  await phone.server.queryRows('delete from users where id = $1', [phone.helper.member.userId]);

  await rejoinAsSameMember(phone);

  expect((await phone.owner.get('/messages?threadId=company')).items).toMatchObject([{ text: 'Flat tire' }]);
});
