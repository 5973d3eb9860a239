import { eraseUserData } from '@repositories/memberData';
import { getDraftStore } from '@repositories/messageDrafts';
import { expectServerItems } from '../support/interactions';
import { storeV1Values } from '../support/storageV1';
import { openHelperWorkspace } from '../support/testWorkspace';

const FIXTURE_USER_ID = 'f5607102-c651-4ae5-9c4c-9292f3abce15';
const DRAFT_PHOTO_IDS = ['1f5f74e4-719e-47a5-adb7-4c6a9f97cd8c', '327c8a82-cb84-4ab7-b6c7-671111f296ed'];

test('a version 1 delivery log resends the hours that the server lacks', async () => {
  const { server, owner, helper, workOrder, services, workspace, reopenWorkspace } = await openHelperWorkspace();
  await server.setCurrentTime('13:00');
  await workspace.closeWorkspace();
  await storeV1Values(services, 'deliveryLog', { helper, workOrder });
  // The log is compared with the server at a reset.
  await workspace.cache.clearCache();

  await reopenWorkspace();

  await expectServerItems(owner, '/time-entries', [{ workOrderId: workOrder.id, workedHours: '4.00' }]);
});

test('a version 1 message draft is sent with its text and photos', async () => {
  const { owner, helper, workOrder, services, reopenWorkspace } = await openHelperWorkspace();
  await storeV1Values(services, 'messageDrafts', { helper, workOrder });
  for (const photoId of DRAFT_PHOTO_IDS) {
    const path = `document/uploads/${helper.member.id}/${photoId}.png`;
    await services.localFiles.moveFile(services.photoPicker.createPhoto().uri, path);
  }
  const draftStore = getDraftStore(await reopenWorkspace(), 'company');

  await draftStore.loadDraft();
  await draftStore.sendDraft('Whole company');

  await expectServerItems(owner, '/messages?threadId=company', [
    { text: 'The gate code is', photoIds: DRAFT_PHOTO_IDS },
  ]);
});

test("a version 1 user id identifies the member whose data is erased with that user's account", async () => {
  const { helper, workOrder, services, workspace } = await openHelperWorkspace();
  await workspace.closeWorkspace();
  await storeV1Values(services, 'memberUserIds', { helper, workOrder });

  await eraseUserData(services, FIXTURE_USER_ID);

  expect([...services.keyValueStorage.values.keys()]).toEqual([]);
});
