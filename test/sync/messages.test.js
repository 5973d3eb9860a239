import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { discardMutations } from '@repositories/failedMutations';
import { deleteMedia } from '@repositories/media';
import { getDraftStore } from '@repositories/messageDrafts';
import { enqueueMessage, markThreadRead, subscribeToThread } from '@repositories/messages';
import { listThreadMessages } from '@repositories/threads';
import { createClient } from '../../server/test/fixtures';
import { setStorageQuota } from '../../server/test/planFixtures';
import { openHelperWorkspace, openOwnerWorkspace } from '../support/testWorkspace';

function reconnectSocket({ socket }) {
  socket.disconnect();
  socket.connect();
  return new Promise((resolve) => socket.subscribe({ onOpen: resolve }));
}

function sendText(workspace, text, threadId = 'company') {
  return enqueueMessage(workspace, { id: randomUUID(), threadId, label: 'Thread', text, photos: [] });
}

const listTexts = ({ view }) => listThreadMessages(view, 'company').map((message) => message.text);

test("another phone's change arrives with no poll", async () => {
  const { owner, workspace } = await openOwnerWorkspace();
  await reconnectSocket(workspace);
  await workspace.engine.runSync();

  const client = await createClient(owner);

  await waitFor(() => expect(workspace.view.getRecord('clients', client.id)).toEqual(client));
});

test.each([
  ['on the socket when it is open', reconnectSocket, 0],
  ['by POST when the socket is closed', (workspace) => workspace.handleBackground(), 1],
])('a message is sent %s', async (description, setUpSocket, expectedPostCount) => {
  const { owner, workspace } = await openOwnerWorkspace();
  await setUpSocket(workspace);
  const sendRequest = jest.spyOn(workspace.api, 'sendRequest');

  await sendText(workspace, 'On my way');
  await workspace.engine.runSync();

  expect((await owner.get('/messages?threadId=company')).items).toMatchObject([{ text: 'On my way' }]);
  expect(sendRequest.mock.calls.filter(([{ method }]) => method === 'POST')).toHaveLength(expectedPostCount);
});

test('after a reconnect, a subscribed thread shows new messages with no pull', async () => {
  const { owner, workspace } = await openOwnerWorkspace();
  subscribeToThread(workspace, 'company');
  await workspace.engine.stopSync();
  await reconnectSocket(workspace);

  await owner.post('/messages', { threadId: 'company', text: 'Rain after 3' });

  await waitFor(() => expect(listTexts(workspace)).toEqual(['Rain after 3']));
});

test('a message refused on the socket keeps its text as a failed mutation', async () => {
  const { workspace } = await openOwnerWorkspace();
  await reconnectSocket(workspace);

  await sendText(workspace, 'Gate code is 4410', randomUUID());
  await workspace.engine.runSync();

  expect(workspace.queue.getValue()).toMatchObject([
    { status: 'failed', failure: { code: 'not_found' }, payload: { text: 'Gate code is 4410' } },
  ]);
});

test('a refused read marker is dropped silently', async () => {
  const { workspace, listeners } = await openOwnerWorkspace();

  await markThreadRead(workspace, randomUUID(), 1);
  await workspace.engine.runSync();

  expect(workspace.queue.getValue()).toEqual([]);
  expect(listeners.onMutationRefused).not.toHaveBeenCalled();
});

test('a draft stays when its message cannot be stored', async () => {
  const { workspace, services } = await openOwnerWorkspace();
  const draftStore = getDraftStore(workspace, 'company');
  await draftStore.setText('Gate code is 4410');
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('ENOSPC'));

  await expect(draftStore.sendDraft('Thread')).rejects.toMatchObject({ code: 'storage_failed' });

  expect(draftStore.getValue().text).toBe('Gate code is 4410');
});

describe('a send that stops between the message and its photo', () => {
  async function interruptSend() {
    const phone = await openOwnerWorkspace();
    const draftStore = getDraftStore(phone.workspace, 'company');
    await draftStore.setText('Flat tire');
    await draftStore.appendPhotos([phone.services.photoPicker.createPhoto()]);
    jest.spyOn(phone.workspace.uploadQueue, 'addMutation').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(draftStore.sendDraft('Thread')).rejects.toThrow('ENOSPC');
    return phone;
  }

  async function expectOneMessageWithPhoto(owner, workspace) {
    await workspace.engine.runSync();
    await workspace.uploadEngine.runUploads();
    const { items } = await owner.get('/messages?threadId=company');
    expect(items).toMatchObject([{ text: 'Flat tire', photoIds: [expect.any(String)] }]);
    expect(getDraftStore(workspace, 'company').getValue()).toMatchObject({ text: '', photos: [] });
  }

  test('is completed after a restart', async () => {
    const { owner, reopenWorkspace } = await interruptSend();

    const workspace = await reopenWorkspace();
    await getDraftStore(workspace, 'company').loadDraft();

    await expectOneMessageWithPhoto(owner, workspace);
  });

  test('is completed, not repeated, by sending again', async () => {
    const { owner, workspace } = await interruptSend();

    await getDraftStore(workspace, 'company').sendDraft('Thread');

    await expectOneMessageWithPhoto(owner, workspace);
  });
});

describe('a photo stops being pending', () => {
  const NO_PHOTOS = { photoIds: [], pendingPhotoCount: 0 };

  async function sendPhoto(workspace) {
    const draftStore = getDraftStore(workspace, 'company');
    await draftStore.appendPhotos([workspace.services.photoPicker.createPhoto()]);
    await draftStore.sendDraft('Thread');
  }

  async function sendQueues({ engine, uploadEngine }) {
    await engine.runSync();
    await uploadEngine.runUploads();
  }

  test('when its refused upload is discarded', async () => {
    const { server, owner, workspace, network } = await openHelperWorkspace();
    await setStorageQuota(server.queryRows, owner, 10);
    await sendPhoto(workspace);
    await sendQueues(workspace);
    await network.setMode('offline');

    await discardMutations(workspace, workspace.uploadQueue.getValue());
    expect(workspace.view.listRecords('messages')).toMatchObject([NO_PHOTOS]);
    await network.setMode('online');
    await sendQueues(workspace);

    expect((await owner.get('/messages?threadId=company')).items).toMatchObject([NO_PHOTOS]);
    expect(workspace.allMutations.getValue()).toEqual([]);
  });

  test('when it is deleted before its message is sent', async () => {
    const { owner, workspace, network } = await openHelperWorkspace();
    await network.setMode('offline');
    await sendPhoto(workspace);

    await deleteMedia(workspace, workspace.view.listRecords('media')[0]);
    expect(workspace.view.listRecords('messages')).toMatchObject([NO_PHOTOS]);
    await network.setMode('online');
    await sendQueues(workspace);

    expect((await owner.get('/messages?threadId=company')).items).toMatchObject([NO_PHOTOS]);
  });
});

test('a draft recovers the photo of a camera that was open when the app was killed', async () => {
  const { workspace, services, reopenWorkspace } = await openOwnerWorkspace();
  getDraftStore(workspace, 'company').runPicker(() => new Promise(() => {}));
  services.photoPicker.getPendingPhotos.mockResolvedValueOnce([services.photoPicker.createPhoto()]);

  const draftStore = getDraftStore(await reopenWorkspace(), 'company');
  await draftStore.loadDraft();

  expect(draftStore.getValue().photos).toHaveLength(1);
});
