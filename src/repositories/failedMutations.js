import { isUploadMutation } from '@sync/uploadEngine';
import { groupByKey } from '@utils/collections';
import { isClockMutation, isStoredForReview } from './clockActions';
import { deleteDocument } from './documents';
import { discardUploads } from './media';
import { mutationTypes } from './mutationTypes';

const PERMANENT_FAILURE_CODES = ['file_missing', 'unsupported_file_type', 'corrupt_file'];

function getGroupKey(mutation) {
  if (isClockMutation(mutation)) return `${mutation.recordId} ${isStoredForReview(mutation)}`;
  if (isUploadMutation(mutation)) return `${mutation.payload.ownerId} ${mutation.failure?.code}`;
  return mutation.id;
}

/** Groups the clock actions of each time entry, and the uploads of each owner. Any other mutation is its own group. */
export function groupMutations(mutations) {
  return [...groupByKey(mutations, getGroupKey).values()];
}

/** Returns the mutations with `status` that screens list and count. */
export function selectVisibleMutations(mutations, status) {
  return mutations.filter((mutation) => mutation.status === status && !mutationTypes[mutation.type].isSilent);
}

export function getMutationTitleKey(mutation) {
  return mutationTypes[mutation.type].titleKey;
}

/** Returns the text that the user typed into `mutation`. */
export function getMutationContent({ type, payload }) {
  const { contentFields = [], listContent } = mutationTypes[type];
  const texts = listContent?.(payload) ?? contentFields.flatMap((field) => payload[field]);
  return texts.filter(Boolean).join('\n');
}

export function canRetryMutation({ failure }) {
  return !PERMANENT_FAILURE_CODES.includes(failure.code);
}

export async function retryMutations(workspace, mutations) {
  await Promise.all(mutations.map(({ id }) => workspace.updateMutation(id, { status: 'pending', failure: undefined })));
}

export async function discardMutations(workspace, mutations) {
  const mutationIds = mutations.map((mutation) => mutation.id);
  await workspace.queue.removeMutations(mutationIds);
  await discardUploads(workspace, ({ id }) => mutationIds.includes(id));
  // A document whose only upload is discarded would never get a mediaId.
  for (const { payload } of mutations.filter(isUploadMutation)) {
    const document = workspace.view.getRecord('documents', payload.ownerId);
    if (document && !document.mediaId) await deleteDocument(workspace, document);
  }
}

/** Moves a mutation that keeps getting 500s to "Not sent", so that those after it can be sent. */
export function skipBlockedMutation(workspace, mutationId) {
  return workspace.updateMutation(mutationId, { status: 'failed', failure: { status: 500, code: 'internal_error' } });
}
