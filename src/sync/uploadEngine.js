import { getBackoffMilliseconds } from '@network/backoff';
import { sortByKey } from '@utils/collections';
import { AppError, isRefusal } from '@utils/errors';
import { createObservable } from '@utils/observable';

export const UPLOAD_MUTATION_TYPE = 'media.upload';
export const MOVE_MEDIA_MUTATION_TYPE = 'media.move';
export const DELETE_MEDIA_MUTATION_TYPE = 'media.delete';

// A large file on a weak signal may take any time, so only a transfer that stops advancing times out.
const STALL_TIMEOUT_MILLISECONDS = 90_000;

export function isUploadMutation(mutation) {
  return mutation.type === UPLOAD_MUTATION_TYPE;
}

/** Tells whether `mutation` is a refused upload that is retried once the company has free storage. */
export function isAwaitingStorage(mutation) {
  return mutation.failure?.code === 'storage_quota_exceeded';
}

/** Returns the fields of the media record that an upload mutation creates. */
export function getUploadedMedia({ recordId, payload, createdAt }) {
  return { ...payload, id: recordId, addedAt: createdAt };
}

/** A move must follow its photo's upload and earlier moves, which retries could otherwise reorder. */
function isBlockedMove({ type, recordId, sequence }, mutations) {
  const isBlocker = (other) => other.recordId === recordId && other.sequence < sequence && other.status !== 'sent';
  return type === MOVE_MEDIA_MUTATION_TYPE && mutations.some(isBlocker);
}

function getFreeStorageBytes(cache) {
  const [company] = cache.getValue().recordsByEntity.companies?.values() ?? [];
  return company ? company.storageQuotaBytes - company.storageUsedBytes : 0;
}

/**
 * Sends the upload queue, apart from the main queue so that a photo never delays hours. `progress` holds
 * `{ mediaId, ownerId, fraction }` during a transfer, and null otherwise.
 */
export function createUploadEngine({ api, cache, queue, uploadQueue, engine, mediaFiles, localFiles, listeners }) {
  const progress = createObservable(null);
  const attemptCounts = new Map();
  let abortController;
  let failureCount = 0;
  let retryTimerId = null;
  let freeStorageBytes = getFreeStorageBytes(cache);
  let isStopped = false;
  let lastCycle = Promise.resolve();

  function findNextMutation() {
    const unsentMutations = queue.getValue().filter(({ status }) => status !== 'sent');
    const unsentRecordIds = new Set(unsentMutations.map(({ recordId }) => recordId));
    const isOwnerUnsent = ({ messageId, ownerId = messageId }) =>
      unsentRecordIds.has(ownerId) && !cache.hasRecord(ownerId);
    const mutations = uploadQueue.getValue();
    const candidates = mutations.filter(
      (mutation) =>
        mutation.status === 'pending' && !isOwnerUnsent(mutation.payload) && !isBlockedMove(mutation, mutations),
    );
    // A file that keeps failing must not block the others.
    return sortByKey(candidates, ({ id }) => attemptCounts.get(id) ?? 0)[0];
  }

  async function sendUpload(mutation) {
    const media = getUploadedMedia(mutation);
    const { id, ownerType, ownerId, addedAt, phase, mime } = media;
    const uri = mediaFiles.findLocalUri(media);
    if (!uri) throw new AppError('file_missing', `mediaId ${id} has no local file`);
    const fields = { id, ownerType, ownerId, addedAt, ...(phase && { phase }) };
    const data = await localFiles.buildFormData(fields, 'file', [{ uri, mime }]);

    const transferController = abortController;
    const { signal } = transferController;
    const startStallTimer = () => setTimeout(() => transferController.abort(), STALL_TIMEOUT_MILLISECONDS);
    let stallTimerId = startStallTimer();
    function onUploadProgress(event) {
      if (signal.aborted) return;
      clearTimeout(stallTimerId);
      stallTimerId = startStallTimer();
      progress.setValue({ mediaId: id, ownerId, fraction: event.progress ?? 0 });
    }

    try {
      await api.sendRequest({
        method: 'POST',
        url: '/media',
        data,
        idempotencyKey: mutation.id,
        timeout: 0,
        signal,
        onUploadProgress,
      });
    } finally {
      // axios throttles progress events, so one can arrive after the response.
      transferController.abort();
      clearTimeout(stallTimerId);
      progress.setValue(null);
    }
  }

  async function sendMoveOrDeletion({ id, type, recordId, payload }) {
    const request =
      type === MOVE_MEDIA_MUTATION_TYPE ? { method: 'PATCH', data: payload } : { method: 'DELETE', params: payload };
    await api
      .sendRequest({ ...request, idempotencyKey: id, url: `/media/${recordId}`, signal: abortController.signal })
      .catch((error) => {
        // The file was deleted before its upload arrived, or by someone else.
        if (error.code !== 'not_found') throw error;
      });
  }

  async function sendMutation(mutation) {
    attemptCounts.set(mutation.id, (attemptCounts.get(mutation.id) ?? 0) + 1);
    abortController = new AbortController();
    try {
      await (isUploadMutation(mutation) ? sendUpload(mutation) : sendMoveOrDeletion(mutation));
    } catch (error) {
      if (!isRefusal(error) && error.code !== 'file_missing') throw error;
      const changes = { status: 'failed', failure: { status: error.status, code: error.code } };
      await uploadQueue.updateMutation(mutation.id, changes);
      if (uploadQueue.getValue().some(({ id }) => id === mutation.id))
        listeners.onMutationRefused({ ...mutation, ...changes });
      return;
    }
    await uploadQueue.updateMutation(mutation.id, { status: 'sent' });
  }

  /** Removes the sent mutations, once a pull has brought their effects. */
  async function removeSentMutations() {
    const sentMutations = uploadQueue.getValue().filter(({ status }) => status === 'sent');
    if (sentMutations.length === 0) return;
    await engine.runSync();
    if (isStopped || engine.status.getValue().errorCode) return;
    for (const upload of sentMutations.filter(isUploadMutation))
      await mediaFiles.convertUploadToCopy(getUploadedMedia(upload));
    await uploadQueue.removeMutations(sentMutations.map(({ id }) => id));
  }

  /** Queues the uploads that were refused for lack of storage again, when a pull shows more free space. */
  async function requeueOverQuotaUploads() {
    const previousFreeBytes = freeStorageBytes;
    freeStorageBytes = getFreeStorageBytes(cache);
    if (freeStorageBytes <= previousFreeBytes) return;
    for (const { id, payload } of uploadQueue.getValue().filter(isAwaitingStorage)) {
      if (freeStorageBytes >= (payload.sizeBytes ?? 1)) {
        await uploadQueue.updateMutation(id, { status: 'pending', failure: undefined });
      }
    }
  }

  async function runCycle() {
    if (isStopped || retryTimerId !== null) return;
    try {
      await removeSentMutations();
      await requeueOverQuotaUploads();
      for (let mutation = findNextMutation(); mutation && !isStopped; mutation = findNextMutation()) {
        await sendMutation(mutation);
        failureCount = 0;
        await removeSentMutations();
      }
    } catch (error) {
      if (isStopped) return;
      failureCount += 1;
      retryTimerId = setTimeout(runUploads, getBackoffMilliseconds(failureCount));
      // The failure may mean a lost connection or an ended session; a sync cycle reports each.
      if (error.code) engine.runSync();
      else listeners.onSyncError(error);
    }
  }

  function scheduleCycle() {
    lastCycle = lastCycle.then(runCycle);
    return lastCycle;
  }

  /** Ends any backoff, and resolves after a cycle that started after this call. It never rejects. */
  function runUploads() {
    clearTimeout(retryTimerId);
    retryTimerId = null;
    return scheduleCycle();
  }

  // An owner reaches the server through the main queue or, when the office accepts reviewed hours, appears in a pull.
  queue.subscribe(scheduleCycle);
  cache.subscribe(scheduleCycle);
  engine.status.subscribe(() => engine.status.getValue().errorCode === null && runUploads());

  /** Resolves when the engine has made its last storage write. */
  async function stopUploads() {
    isStopped = true;
    abortController?.abort();
    clearTimeout(retryTimerId);
    await lastCycle;
  }

  return { progress, runUploads, stopUploads };
}
