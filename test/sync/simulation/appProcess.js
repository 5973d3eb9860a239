import { createSessionStore } from '@repositories/session';
import { AppError } from '@utils/errors';

const waitForever = () => new Promise(() => {});

/**
 * One run of the app, with no screens. `pickStorageFault` returns 'crash', 'writeError' or nothing for each write. A
 * faulty write of several keys stores only some of them. After `kill`, no write starts or completes.
 */
export function createAppProcess(services, { random, pickStorageFault, onError }) {
  const { keyValueStorage, tokenStorage } = services;
  let isAlive = true;
  let resolveExit;
  const exitPromise = new Promise((resolve) => (resolveExit = resolve));

  function killProcess() {
    isAlive = false;
    store.closeStore();
    resolveExit();
  }

  async function writeItems(items, write) {
    if (!isAlive) return waitForever();
    const fault = pickStorageFault();
    await write(fault ? items.slice(0, random.pickIndex(items.length + 1)) : items);
    if (fault === 'writeError') throw new AppError('storage_failed', 'Simulated storage failure');
    if (fault === 'crash') killProcess();
    return isAlive ? undefined : waitForever();
  }

  const wrapTokenWrite = (write) => (token) => writeItems([token], (tokens) => Promise.all(tokens.map(write)));
  const faultyServices = {
    ...services,
    keyValueStorage: {
      ...keyValueStorage,
      multiSet: (pairs) => writeItems(pairs, keyValueStorage.multiSet),
      multiRemove: (keys) => writeItems(keys, keyValueStorage.multiRemove),
    },
    tokenStorage: {
      ...tokenStorage,
      setToken: wrapTokenWrite(tokenStorage.setToken),
      deleteToken: wrapTokenWrite(tokenStorage.deleteToken),
    },
  };
  const store = createSessionStore(faultyServices, { onError, onMutationRefused: () => {} });

  return {
    store,
    kill: killProcess,
    isAlive: () => isAlive,
    /** Resolves with true when `promise` fulfills, and with undefined when it rejects or the process dies first. */
    waitForSuccess: (promise) => Promise.race([promise.then(() => true, onError), exitPromise]),
  };
}
