import { waitFor } from '@testing-library/react-native';
import { buildClockIn, recordClockActions } from '@repositories/clockActions';
import { getDraftStore } from '@repositories/messageDrafts';
import { COMPANY_FIELDS } from '../../server/test/fixtures';
import { expectServerItems } from '../support/interactions';
import { expireSessions } from '../support/testServer';
import { signInAsHelper } from '../support/testWorkspace';

async function queueClockInOffline() {
  const setup = await signInAsHelper();
  const { network, workspace, workOrder } = setup;
  await network.setMode('offline');
  await recordClockActions(workspace, [buildClockIn(workspace, workOrder, new Date().toISOString())]);
  return setup;
}

const listStoredKeys = ({ keyValueStorage }) => [...keyValueStorage.values.keys()];

test('a keychain token left by an earlier install is ignored', async () => {
  const { services, store } = await signInAsHelper();
  services.keyValueStorage.values.clear();

  await store.restoreSession();

  expect(store.getValue().session).toBeNull();
});

test('a workspace that is opening when the store closes does not sync', async () => {
  const { owner, network, store } = await queueClockInOffline();

  await Promise.all([store.restoreSession(), store.closeStore()]);
  await network.setMode('online');
  await store.getValue().workspace.engine.runSync();

  expect((await owner.get('/time-entries')).items).toEqual([]);
});

test('after a token expires, the queue is sent when the same member signs in again', async () => {
  const { server, owner, helper, network, store } = await queueClockInOffline();
  await expireSessions(server, helper);
  await network.setMode('online');
  await waitFor(() => expect(store.getValue().session).toBeNull());

  await store.signIn();

  await expectServerItems(owner, '/time-entries', [{ memberId: helper.member.id }]);
});

describe('deactivation', () => {
  test('clears the cache', async () => {
    const { owner, helper, services, workspace } = await signInAsHelper();

    await owner.patch(`/members/${helper.member.id}`, { active: false });
    await workspace.engine.runSync();

    await waitFor(() => expect(listStoredKeys(services).filter((key) => key.includes('/cache/'))).toEqual([]));
  });

  test('still delivers queued clock actions for review', async () => {
    const { owner, helper, network } = await queueClockInOffline();
    await owner.patch(`/members/${helper.member.id}`, { active: false });

    await network.setMode('online');

    await expectServerItems(owner, '/time-entry-reviews', [{ actions: [{ rejectionCode: 'member_inactive' }] }]);
  });
});

test('deleting the account erases its unsent drafts and files', async () => {
  const { services, store, workspace } = await signInAsHelper();
  const listUnsentFiles = () => services.localFiles.listFileNames(`document/uploads/${workspace.memberId}`);
  const draftStore = getDraftStore(workspace, 'company');
  await draftStore.setText('The gate code is');
  await draftStore.appendPhotos([services.photoPicker.createPhoto()]);
  expect(listUnsentFiles()).toHaveLength(1);

  await store.deleteAccount();

  expect(listStoredKeys(services)).toEqual([]);
  expect(listUnsentFiles()).toEqual([]);
});

test("a deleted company is erased from a member's phone, queue included", async () => {
  const { owner, network, services } = await queueClockInOffline();
  await owner.post('/company/delete', { companyName: COMPANY_FIELDS.name });

  await network.setMode('online');

  await waitFor(() => expect(listStoredKeys(services)).toEqual([]));
});
