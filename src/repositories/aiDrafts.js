import { AI_TIMEOUT_MILLISECONDS } from '@truckside/domain/aiDrafts';
import { createJsonStorage } from '@services/storage/jsonStorage';
import { sortByKey } from '@utils/collections';
import { defineSearchText } from '@utils/search';
import { defineRecordMutations } from './recordMutations';

// Longer than the server's wait for the model, so that the server's answer arrives first.
const REQUEST_TIMEOUT_MILLISECONDS = AI_TIMEOUT_MILLISECONDS + 15_000;

const { types, updateRecord, deleteRecord } = defineRecordMutations({
  entityName: 'aiDrafts',
  path: '/ai/drafts',
  namespace: 'assistant',
  contentFields: ['output'],
  getLabel: (aiDraft) => aiDraft.title,
});

export { updateRecord as updateAiDraft, deleteRecord as deleteAiDraft };

// A draft is created online, so there is no queued create.
export const aiDraftMutationTypes = {
  'aiDrafts.update': types['aiDrafts.update'],
  'aiDrafts.delete': types['aiDrafts.delete'],
};

/** @returns {Promise<import('@services/api/apiClient').ApiSchemas['AiDraft']>} */
export async function createAiDraft(workspace, data) {
  const aiDraft = await workspace.sendOnlineRequest({
    method: 'POST',
    url: '/ai/draft',
    data,
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
    recordId: data.workOrderId ?? data.requestId ?? data.clientId,
  });
  // The draft is paid for, so it must open even if the pull after the request failed.
  workspace.cache.addOlderRecords('aiDrafts', [aiDraft]);
  return aiDraft;
}

export function saveAiDraftAsDocument(workspace, aiDraftId) {
  return workspace.sendOnlineRequest({ method: 'POST', url: `/ai/drafts/${aiDraftId}/document`, recordId: aiDraftId });
}

export function sortAiDrafts(aiDrafts) {
  return sortByKey(aiDrafts, (aiDraft) => aiDraft.createdAt, { isDescending: true });
}

export const getAiDraftSearchText = defineSearchText((aiDraft) => [aiDraft.title, aiDraft.prompt, aiDraft.output]);

/** Holds the member's unsent prompts and their `hasAcceptedDisclosure`. */
export function getAssistantStorage({ services, memberId }) {
  return createJsonStorage(services.keyValueStorage, `assistant/v1/${memberId}`);
}
