import { createSocketConnection } from '@network/socketConnection';
import { createApiClient } from '@services/api/apiClient';
import { concatenateObservables } from '@utils/observable';
import { createDeliveryLog } from './deliveryLog';
import { createMediaFiles } from './mediaFiles';
import { createMutationQueue } from './mutationQueue';
import { createOnlineRequestSender } from './onlineRequests';
import { createRecordCache } from './recordCache';
import { createRecordView } from './recordView';
import { createSyncEngine } from './syncEngine';
import { createUploadEngine } from './uploadEngine';

/** @typedef {Awaited<ReturnType<typeof openWorkspace>>} Workspace */

/**
 * Loads one member's cache and queues from the phone, and starts syncing them. It awaits no network request.
 *
 * @param {object} options
 * @param {import('@context/ServicesContext').Services} options.services
 * @param {string} options.token
 * @param {string} options.memberId
 * @param {Record<string, import('./recordView').MutationType>} options.mutationTypes
 * @param {{ onSyncError: Function, onMutationRefused: Function }} options.listeners
 */
export async function openWorkspace({ services, token, memberId, mutationTypes, listeners }) {
  const api = createApiClient({ apiUrl: services.apiUrl, token });
  const cache = createRecordCache(services.keyValueStorage, memberId);
  const queue = createMutationQueue(services, memberId);
  const uploadQueue = createMutationQueue(services, memberId, 'uploadQueue');
  const allMutations = concatenateObservables(queue, uploadQueue);
  const deliveryLog = createDeliveryLog(services, memberId, api);
  await Promise.all([cache.loadCache(), queue.loadQueue(), uploadQueue.loadQueue(), deliveryLog.loadLog()]);

  const socket = createSocketConnection(services, token);
  const engine = createSyncEngine({ api, socket, cache, queue, deliveryLog, mutationTypes, listeners });
  const { localFiles } = services;
  const mediaFiles = createMediaFiles({ localFiles, api, cache, memberId });
  const uploadEngine = createUploadEngine({
    api,
    cache,
    queue,
    uploadQueue,
    engine,
    mediaFiles,
    localFiles,
    listeners,
  });
  cache.subscribe(() => mediaFiles.deleteStaleCopies().catch(listeners.onSyncError));
  socket.subscribe({
    onOpen: engine.runSync,
    onFrame: (frame) => frame.type === 'sync_required' && engine.runSync(),
    // The pull's error tells a revoked session from a deactivation.
    onAccessEnded: engine.runSync,
  });
  const unsubscribeFromConnectivity = services.subscribeToConnectivity((isConnected) => {
    socket.handleConnectivityChange(isConnected);
    engine.handleConnectivityChange(isConnected);
  });

  function handleForeground() {
    socket.connect();
    engine.runSync();
    uploadEngine.runUploads();
  }
  handleForeground();

  return {
    services,
    memberId,
    api,
    cache,
    queue,
    uploadQueue,
    allMutations,
    engine,
    uploadEngine,
    mediaFiles,
    socket,
    handleForeground,
    handleBackground: socket.disconnect,
    view: createRecordView({ cache, queue: allMutations, mutationTypes, memberId }),
    sendOnlineRequest: createOnlineRequestSender({ api, queue, engine, createId: services.createId }),

    /** Resolves with the mutation once it is stored on the phone. */
    async enqueueMutation(fields) {
      const mutation = await queue.addMutation(fields);
      if (!fields.isHeld) engine.runSync();
      return mutation;
    },

    async updateMutation(mutationId, changes) {
      try {
        await Promise.all([queue, uploadQueue].map((candidate) => candidate.updateMutation(mutationId, changes)));
      } finally {
        engine.runSync();
        uploadEngine.runUploads();
      }
    },

    async closeWorkspace() {
      unsubscribeFromConnectivity();
      socket.disconnect();
      await Promise.all([engine.stopSync(), uploadEngine.stopUploads()]);
    },
  };
}
