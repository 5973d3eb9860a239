import { enqueueUpload } from './media';

/** @typedef {import('@services/api/apiClient').ApiSchemas['Message']} Message A queued one has a null `sequence`. */

function getMessageFields({ recordId, payload, createdAt }) {
  return { ...payload, id: recordId, sentAt: createdAt };
}

export const messageMutationTypes = {
  'messages.create': {
    titleKey: 'messages:message',
    contentFields: ['text'],
    buildFrame: (mutation) => ({ type: 'message', ...getMessageFields(mutation) }),
    buildRequest: (mutation) => ({ method: 'POST', url: '/messages', data: getMessageFields(mutation) }),
    apply: (draft, mutation) =>
      draft.insertRecord('messages', {
        ...getMessageFields(mutation),
        senderId: draft.memberId,
        pendingPhotoCount: 0,
        createdAt: mutation.createdAt,
        sequence: null,
      }),
  },
  'readMarkers.save': {
    isSilent: true,
    buildRequest: ({ payload }) => ({ method: 'POST', url: '/read-markers', data: payload }),
    apply: (draft, { recordId, payload }) => draft.insertRecord('readMarkers', { ...payload, id: recordId }),
  },
};

/** @typedef {import('./messageDrafts').MessageDraft & { id: string, threadId: string, label: string }} OutgoingMessage */

/** @param {OutgoingMessage} message */
export function enqueueMessage(workspace, { id, threadId, label, text, photos }) {
  const payload = { threadId, text: text.trim(), photoIds: photos.map((photo) => photo.id) };
  return workspace.enqueueMutation({ type: 'messages.create', recordId: id, payload, label });
}

/**
 * Queues the photos of a queued message, except those that are already queued or uploaded.
 *
 * @param {OutgoingMessage} message
 */
export async function enqueueMessagePhotos(workspace, { id, label, photos }) {
  const target = { ownerType: 'message', ownerId: id, label };
  for (const photo of photos) {
    if (!workspace.view.getRecord('media', photo.id)) await enqueueUpload(workspace, target, photo);
  }
}

export function markThreadRead(workspace, threadId, lastReadSequence) {
  return workspace.enqueueMutation({
    type: 'readMarkers.save',
    recordId: workspace.services.createId(),
    payload: { threadId, lastReadSequence },
  });
}

/** Shows the thread's messages as their frames arrive, before a pull caches them. Returns the unsubscribe function. */
export function subscribeToThread({ socket, cache }, threadId) {
  const joinThread = () => socket.sendFrame({ type: 'join', threadId });
  joinThread();
  return socket.subscribe({
    onOpen: joinThread,
    onFrame({ type, ...message }) {
      if (type === 'message' && message.threadId === threadId) cache.addOlderRecords('messages', [message]);
    },
  });
}
