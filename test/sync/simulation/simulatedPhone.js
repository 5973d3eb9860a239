import { addCleanup } from '../../support/cleanup';
import { startTestNetwork } from '../../support/testNetwork';
import { expireSessions } from '../../support/testServer';
import { createTestServices } from '../../support/testServices';
import { createAppProcess } from './appProcess';

const NETWORK_FAULT_PROBABILITY = 0.2;
const STORAGE_FAULT_PROBABILITY = 0.05;
const INJECTED_ERROR_CODES = ['storage_failed', 'unreachable'];
const NETWORK_MODES_BY_FAULT = {
  lostRequest: 'offline',
  lostResponse: 'losesResponses',
  duplicateRequest: 'duplicatesRequests',
  loginPage: { status: 200, contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' },
};

/** A phone whose network and storage fail at random while `faults.isEnabled`. It adds each fault to `faults.names`. */
export async function createSimulatedPhone(server, session, { random, faults }) {
  const network = await startTestNetwork(server.port);
  const services = createTestServices(network);
  services.googleSignIn.requestIdToken.mockResolvedValue(`dev:${session.email}`);
  let appProcess;
  let isOffline = false;
  addCleanup(() => appProcess?.kill());

  function pickFault(probability, faultNames) {
    if (!faults.isEnabled || !random.pickBoolean(probability)) return undefined;
    faults.names.push(random.pickItem(faultNames));
    return faults.names.at(-1);
  }

  const pickStorageFault = () => pickFault(STORAGE_FAULT_PROBABILITY, ['crash', 'writeError']);
  const pickNetworkMode = () =>
    NETWORK_MODES_BY_FAULT[pickFault(NETWORK_FAULT_PROBABILITY, Object.keys(NETWORK_MODES_BY_FAULT))] ?? 'online';

  function reportUnexpectedError(error) {
    if (!INJECTED_ERROR_CODES.includes(error.code)) console.error(error);
  }

  /** Starts the app and signs in, where needed. Returns nothing when a fault prevented either. */
  async function openWorkspace() {
    if (!appProcess?.isAlive()) {
      appProcess = createAppProcess(services, { random, pickStorageFault, onError: reportUnexpectedError });
      await appProcess.waitForSuccess(appProcess.store.restoreSession());
    }
    const { store, isAlive, waitForSuccess } = appProcess;
    if (isAlive() && !store.getValue().session) await waitForSuccess(store.signIn());
    return isAlive() ? store.getValue().workspace : undefined;
  }

  await network.setMode(pickNetworkMode);
  return {
    session,
    openWorkspace,
    killApp: () => appProcess.kill(),
    waitForSuccess: (promise) => appProcess.waitForSuccess(promise),
    expireToken: () => expireSessions(server, session),
    isOffline: () => isOffline,

    setOffline(value) {
      isOffline = value;
      return network.setMode(isOffline ? 'offline' : pickNetworkMode);
    },
  };
}
