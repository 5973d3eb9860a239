import { createClient, updateClient } from '@repositories/clients';
import { updateCompany } from '@repositories/company';
import { retryMutations, skipBlockedMutation } from '@repositories/failedMutations';
import { inviteMember } from '@repositories/members';
import { buildErrorResponse } from '../support/testNetwork';
import { openOwnerWorkspace } from '../support/testWorkspace';

async function listServerNames(owner, path = '/clients') {
  return (await owner.get(path)).items.map((item) => item.name);
}

const listQueueStatuses = (workspace) => workspace.queue.getValue().map((mutation) => mutation.status);

test.each([
  ['no response', 'offline'],
  ['a Wi-Fi login page', { status: 200, contentType: 'text/html', body: '<h1>Accept the terms</h1>' }],
  ["a proxy's 403 page", { status: 403, contentType: 'text/html', body: '<h1>Forbidden</h1>' }],
  ['a 401', buildErrorResponse(401, 'unauthenticated')],
  ['a 429', buildErrorResponse(429, 'rate_limited')],
  ['a 503', buildErrorResponse(503, 'database_unavailable')],
])('a mutation stays queued after %s', async (description, networkMode) => {
  const { workspace, network } = await openOwnerWorkspace();
  await network.setMode(networkMode);

  await createClient(workspace, { name: 'Elm' });
  await workspace.engine.runSync();

  expect(listQueueStatuses(workspace)).toEqual(['pending']);
});

test('mutations keep their order across a restart', async () => {
  const { owner, workspace, network, reopenWorkspace } = await openOwnerWorkspace();
  await network.setMode('offline');
  const id = await createClient(workspace, { name: 'Name 0' });
  for (let index = 1; index <= 11; index += 1) await updateClient(workspace, { id }, { name: `Name ${index}` });
  const restartedWorkspace = await reopenWorkspace();

  await network.setMode('online');
  await restartedWorkspace.engine.runSync();

  expect(await listServerNames(owner)).toEqual(['Name 11']);
  expect(listQueueStatuses(restartedWorkspace)).toEqual([]);
});

test('resending a create after a lost response does not restore the deleted record', async () => {
  const { owner, workspace, network } = await openOwnerWorkspace();
  await network.setMode('losesResponses');
  const id = await createClient(workspace, { name: 'Elm' });
  await workspace.engine.runSync();
  await owner.delete(`/clients/${id}`);

  await network.setMode('online');
  await workspace.engine.runSync();

  expect(workspace.view.getRecord('clients', id)).toBeUndefined();
  expect(await listServerNames(owner)).toEqual([]);
});

test('a refusal does not block later mutations', async () => {
  const { owner, workspace } = await openOwnerWorkspace();

  await createClient(workspace, { name: '' });
  await createClient(workspace, { name: 'Elm' });
  await workspace.engine.runSync();

  expect(listQueueStatuses(workspace)).toEqual(['failed']);
  expect(await listServerNames(owner)).toEqual(['Elm']);
});

test('a mutation skipped after repeated 500s can be retried', async () => {
  const { owner, workspace, network } = await openOwnerWorkspace();
  await network.setMode(buildErrorResponse(500, 'internal_error'));
  await createClient(workspace, { name: 'Elm' });
  for (let attemptCount = 0; attemptCount < 3; attemptCount += 1) await workspace.engine.runSync();
  await skipBlockedMutation(workspace, workspace.engine.status.getValue().blockedMutationId);
  await network.setMode('online');
  expect(listQueueStatuses(workspace)).toEqual(['failed']);

  await retryMutations(workspace, workspace.queue.getValue());
  await workspace.engine.runSync();

  expect(await listServerNames(owner)).toEqual(['Elm']);
});

test('retrying an online request after a lost response applies it once', async () => {
  const { owner, workspace, network } = await openOwnerWorkspace();
  await network.setMode('losesResponses');
  await expect(inviteMember(workspace, { name: 'Sam' })).rejects.toMatchObject({ code: 'unreachable' });

  await network.setMode('online');
  await inviteMember(workspace, { name: 'Sam' });

  expect(await listServerNames(owner, '/members')).toEqual(['Maya Ortiz', 'Sam']);
});

test('an online request with a lost response is applied again when repeated after another one', async () => {
  const { owner, workspace, network } = await openOwnerWorkspace();
  await network.setMode('losesResponses');
  await expect(updateCompany(workspace, { city: 'Salem' })).rejects.toMatchObject({ code: 'unreachable' });
  await network.setMode('online');
  await updateCompany(workspace, { city: 'Bend' });

  await updateCompany(workspace, { city: 'Salem' });

  expect((await owner.get('/company')).city).toBe('Salem');
});
