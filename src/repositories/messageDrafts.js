import { createJsonStorage } from '@services/storage/jsonStorage';
import { memoizeByReference } from '@utils/collections';
import { createObservable } from '@utils/observable';
import { enqueueMessage, enqueueMessagePhotos } from './messages';

/** @typedef {{ text: string, photos: { id: string, mime: string, width: number, height: number }[] }} MessageDraft */

const EMPTY_DRAFT = { text: '', photos: [], isPickerOpen: false, outgoingMessage: null };

function createDraftStore(workspace, threadId) {
  const { services, memberId, mediaFiles } = workspace;
  const storage = createJsonStorage(services.keyValueStorage, `messageDrafts/v1/${memberId}`);
  const { getValue, setValue, subscribe } = createObservable(EMPTY_DRAFT);

  function updateDraft(changes) {
    const draft = { ...getValue(), ...changes };
    setValue(draft);
    const isEmpty = draft.text === '' && draft.photos.length === 0 && !draft.isPickerOpen;
    return isEmpty ? storage.removeKeys([threadId]) : storage.writeValue(threadId, draft);
  }

  async function appendPhotos(files) {
    for (const { uri, mime, width, height } of files) {
      const photo = { id: services.createId(), mime, width, height };
      await mediaFiles.storeUpload(photo, uri);
      await updateDraft({ photos: [...getValue().photos, photo] });
    }
  }

  // Sending takes several writes. `outgoingMessage` is stored first, so that an interrupted send is completed, not repeated.
  const hasUnfinishedSend = () => Boolean(workspace.view.getRecord('messages', getValue().outgoingMessage?.id));

  /** Queues the outgoing message's photos, then clears the draft except for what was added in the meantime. */
  async function finishSend() {
    const { outgoingMessage } = getValue();
    await enqueueMessagePhotos(workspace, outgoingMessage);
    const { text, photos } = getValue();
    await updateDraft({
      text: text.startsWith(outgoingMessage.text) ? text.slice(outgoingMessage.text.length) : '',
      photos: photos.filter((photo) => !outgoingMessage.photos.some(({ id }) => id === photo.id)),
      outgoingMessage: null,
    });
  }

  return {
    getValue,
    subscribe,
    appendPhotos,
    setText: (text) => updateDraft({ text }),

    async loadDraft() {
      const storedDraft = await storage.readValue(threadId);
      if (!storedDraft || getValue() !== EMPTY_DRAFT) return;
      await updateDraft({ ...storedDraft, isPickerOpen: false });
      if (hasUnfinishedSend()) await finishSend();
      // Android may kill the app while the camera is open.
      if (storedDraft.isPickerOpen) await appendPhotos(await services.photoPicker.getPendingPhotos());
    },

    async runPicker(pickPhotos) {
      await updateDraft({ isPickerOpen: true });
      return pickPhotos().finally(() => updateDraft({ isPickerOpen: false }));
    },

    async discardPhoto(photo) {
      await updateDraft({ photos: getValue().photos.filter(({ id }) => id !== photo.id) });
      mediaFiles.deleteUpload(photo);
    },

    async sendDraft(label) {
      if (!hasUnfinishedSend()) {
        const { text, photos } = getValue();
        const outgoingMessage = { id: services.createId(), threadId, label, text, photos };
        await updateDraft({ outgoingMessage });
        await enqueueMessage(workspace, outgoingMessage);
      }
      await finishSend();
    },
  };
}

const getStoresByThreadId = memoizeByReference(() => new Map());

/** Returns the thread's unsent MessageDraft as an observable with its actions. Every change is stored on the phone. */
export function getDraftStore(workspace, threadId) {
  const storesByThreadId = getStoresByThreadId(workspace);
  if (!storesByThreadId.has(threadId)) storesByThreadId.set(threadId, createDraftStore(workspace, threadId));
  return storesByThreadId.get(threadId);
}
