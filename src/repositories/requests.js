import { getRequestClientFields, selectRequestWork } from '@truckside/domain/requests';
import { hasSameSearchTerms } from '@truckside/domain/search';
import { memoizeByReference } from '@utils/collections';
import { defineSearchText } from '@utils/search';
import { defineRecordMutations } from './recordMutations';

const MAX_TITLE_LENGTH = 60;
// Punctuation within the first 12 characters usually ends a greeting or an abbreviation.
const FIRST_SENTENCE_PATTERN = /^.{12,}?(?=[.!?](\s|$))|^.*/;

const recordMutations = defineRecordMutations({
  entityName: 'requests',
  path: '/requests',
  defaults: { status: 'new', source: 'admin', statusToken: null, photoIds: [], unsavedPhotoCount: 0, closedAt: null },
  contentFields: ['address', 'details'],
  getLabel: (request) => request.name,
});

export const { updateRecord: updateRequest, deleteRecord: deleteRequest } = recordMutations;

export function createRequest(workspace, fields) {
  const { name, phone } = workspace.view.getRecord('clients', fields.clientId);
  return recordMutations.createRecord(workspace, { ...fields, name, phone, createdAt: new Date().toISOString() });
}

/** `getChanges(request, payload)` predicts the server's result. */
function defineTransition(transition, getChanges) {
  return {
    titleKey: `requests:mutations.${transition}`,
    buildRequest: ({ recordId, payload }) => ({
      method: 'POST',
      url: `/requests/${recordId}/${transition}`,
      params: payload,
    }),
    apply(draft, { recordId, payload }) {
      const request = draft.getRecord('requests', recordId);
      if (request) draft.patchRecord('requests', recordId, getChanges(request, payload));
    },
  };
}

function predictReviewing(previousStatus) {
  return ({ status }) => ({ status: status === previousStatus ? 'reviewing' : status });
}

function applyRequestUpdate(draft, { recordId, payload }) {
  const request = draft.getRecord('requests', recordId);
  const client = draft.getRecord('clients', payload.clientId);
  draft.patchRecord('requests', recordId, payload);
  if (!request || !client || client.id === request.clientId) return;
  draft.patchRecord('requests', recordId, getRequestClientFields(request, client));
  for (const { id } of selectRequestWork(request, draft.listRecords('financialDocs'))) {
    draft.patchRecord('financialDocs', id, { clientId: client.id, workOrderIds: [] });
  }
}

export const requestMutationTypes = {
  ...recordMutations.types,
  'requests.update': { ...recordMutations.types['requests.update'], apply: applyRequestUpdate },
  'requests.open': defineTransition('open', predictReviewing('new')),
  'requests.reopen': defineTransition('reopen', predictReviewing('declined')),
  'requests.decline': defineTransition('decline', ({ photoIds }, { deletePhotos }) => ({
    status: 'declined',
    photoIds: deletePhotos ? [] : photoIds,
  })),
};

/** @param {'open' | 'decline' | 'reopen'} transition */
export function transitionRequest(workspace, request, transition, payload) {
  return workspace.enqueueMutation({
    type: `requests.${transition}`,
    recordId: request.id,
    payload,
    label: request.name,
  });
}

const countNewRecords = memoizeByReference(
  (requestsById) => [...requestsById.values()].filter((request) => request.status === 'new').length,
);

export function countNewRequests(view) {
  return countNewRecords(view.getRecords('requests'));
}

/**
 * A portal request joins a client by an unverified phone number. Returns that client when its documents would show a
 * name or an address that the requester did not type.
 */
export function findMismatchedClient(view, request) {
  const client = view.getRecord('clients', request.clientId);
  if (!client || request.source === 'admin') return undefined;
  const isMismatched = (field) => client[field] !== '' && !hasSameSearchTerms(client[field], request[field]);
  return ['name', 'address'].some(isMismatched) ? client : undefined;
}

export const getRequestSearchText = defineSearchText(({ name, phone, address, details }) => [
  name,
  phone,
  address,
  details,
]);

/** Returns the first sentence of the details, shortened to serve as the title of a work order or an estimate. */
export function getRequestTitle({ details }) {
  const characters = [...details.match(FIRST_SENTENCE_PATTERN)[0].trim()];
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + (characters.length > MAX_TITLE_LENGTH ? '…' : '');
}

export function getWorkOrderValuesFromRequest(request) {
  const { id, clientId, address, details } = request;
  return { requestId: id, clientId, address, title: getRequestTitle(request), notes: details };
}
