import { mutationTypes } from '@repositories/mutationTypes';
import { createSessionStore } from '@repositories/session';
import { openWorkspace } from '@sync/workspace';
import { createCrew, createOwner } from '../../server/test/fixtures';
import { addCleanup } from './cleanup';
import { startTestNetwork } from './testNetwork';
import { startTestServer } from './testServer';
import { createTestServices } from './testServices';

/** Opens the app's sync code, with no screens, for an API `session`. `reopenWorkspace` simulates an app restart. */
export async function openTestWorkspace(server, session) {
  const network = await startTestNetwork(server.port);
  const services = createTestServices(network);
  const listeners = { onSyncError: jest.fn(), onMutationRefused: jest.fn() };
  let workspace;

  async function reopenWorkspace() {
    await workspace?.closeWorkspace();
    workspace = await openWorkspace({
      services,
      token: session.token,
      memberId: session.member.id,
      mutationTypes,
      listeners,
    });
    await workspace.engine.runSync();
    return workspace;
  }

  addCleanup(() => workspace.closeWorkspace());
  return { workspace: await reopenWorkspace(), network, services, listeners, reopenWorkspace };
}

/** Starts a server, and opens the workspace of a new company's `owner`. */
export async function openOwnerWorkspace() {
  const server = await startTestServer();
  const owner = await createOwner(server);
  return { owner, ...(await openTestWorkspace(server, owner)) };
}

/** Starts a server with the company of `createCrew`, and opens its helper's workspace. */
export async function openHelperWorkspace() {
  const server = await startTestServer();
  const crew = await createCrew(server);
  return { server, ...crew, ...(await openTestWorkspace(server, crew.helper)) };
}

/** Like `openHelperWorkspace`, but signs in through the app's session `store`. */
export async function signInAsHelper() {
  const server = await startTestServer();
  const crew = await createCrew(server);
  const network = await startTestNetwork(server.port);
  const services = createTestServices(network);
  services.googleSignIn.requestIdToken.mockResolvedValue(`dev:${crew.helper.email}`);
  const store = createSessionStore(services, { onError: console.error, onMutationRefused: jest.fn() });
  addCleanup(store.closeStore);
  await store.restoreSession();
  await store.signIn();
  const { workspace } = store.getValue();
  await workspace.engine.runSync();
  return { server, ...crew, network, services, store, workspace };
}
