import { mutationTypes } from '@repositories/mutationTypes';
import { openWorkspace } from '@sync/workspace';
import { addCleanup } from './cleanup';
import { startTestNetwork } from './testNetwork';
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
