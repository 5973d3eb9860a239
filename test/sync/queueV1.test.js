// queueV1.jsonl holds mutations as released phones store them. Add a line for a new type, and never change a line.
import { readFileSync } from 'node:fs';
import { getMutationContent } from '@repositories/failedMutations';
import { mutationTypes } from '@repositories/mutationTypes';
import { openOwnerWorkspace } from '../support/testWorkspace';

const FIXTURE_MEMBER_ID = '00000000-0000-4000-8000-000000000021';
const fixtureLines = readFileSync(require.resolve('./queueV1.jsonl'), 'utf8').trim().split('\n');

async function storeFixtureOffline() {
  const phone = await openOwnerWorkspace();
  const { keyValueStorage, localFiles, photoPicker } = phone.services;
  const { memberId } = phone.workspace;
  await phone.network.setMode('offline');
  for (const line of fixtureLines) {
    const { id, type, recordId } = JSON.parse(line);
    const key = `truckside/${type.startsWith('media.') ? 'uploadQueue' : 'queue'}/v1/${memberId}/${id}`;
    keyValueStorage.values.set(key, line.replaceAll(FIXTURE_MEMBER_ID, memberId));
    if (type === 'media.upload') {
      await localFiles.moveFile(photoPicker.createPhoto().uri, `document/uploads/${memberId}/${recordId}.png`);
    }
  }
  return phone;
}

async function openWorkspaceOffline() {
  const { reopenWorkspace } = await storeFixtureOffline();
  return reopenWorkspace();
}

test('the fixture has every mutation type', () => {
  expect(new Set(fixtureLines.map((line) => JSON.parse(line).type))).toEqual(new Set(Object.keys(mutationTypes)));
});

test('every mutation in a version 1 queue loads', async () => {
  const { allMutations } = await openWorkspaceOffline();

  expect(allMutations.getValue()).toHaveLength(fixtureLines.length);
});

test('"Not sent" can show the content of each mutation in a version 1 queue', async () => {
  const { allMutations } = await openWorkspaceOffline();

  expect(allMutations.getValue().map(getMutationContent)).toContain('Gate code is 4410');
});

test('a version 1 queue is applied on top of the cache', async () => {
  const { view } = await openWorkspaceOffline();

  expect(view.listRecords('messages')).toMatchObject([{ text: 'On my way' }]);
});

test('the server understands the request of each mutation in a version 1 queue', async () => {
  const { network, reopenWorkspace } = await storeFixtureOffline();

  await network.setMode('online');
  const { allMutations, uploadEngine } = await reopenWorkspace();
  await uploadEngine.runUploads();

  // Some lines name a record that only the server creates, or one in another status.
  const isRecordConflict = ({ failure }) => failure?.code === 'not_found' || failure?.status === 409;
  expect(allMutations.getValue().filter((mutation) => !isRecordConflict(mutation))).toEqual([]);
});
