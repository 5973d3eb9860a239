import { sortByKey } from '@utils/collections';
import { defineSearchText, filterByQuery } from '@utils/search';
import { defineRecordMutations } from './recordMutations';

/** @typedef {import('@services/api/apiClient').ApiSchemas['Client']} Client */

export const {
  types: clientMutationTypes,
  createRecord: createClient,
  updateRecord: updateClient,
  deleteRecord: deleteClient,
} = defineRecordMutations({
  entityName: 'clients',
  path: '/clients',
  defaults: { phone: null, email: null, address: '', additionalAddresses: [], notes: '' },
  contentFields: ['phone', 'email', 'address', 'additionalAddresses', 'notes'],
  getLabel: (client) => client.name,
});

/** @param {Client} client */
export function getClientAddresses(client) {
  return [...new Set([client.address, ...client.additionalAddresses])].filter(Boolean);
}

/** Returns the error code with which the server would refuse the deletion, as far as the phone's records show. */
export function findClientDeletionErrorCode(view, clientId) {
  const listClientRecords = (entityName) =>
    view.listRecords(entityName).filter((record) => record.clientId === clientId);
  if (['workOrders', 'financialDocs'].flatMap(listClientRecords).length > 0) return 'client_in_use';
  return listClientRecords('requests').some(({ status }) => status !== 'declined') ? 'client_has_requests' : undefined;
}

export const getClientSearchText = defineSearchText((client) => [
  client.name,
  client.phone,
  client.email,
  ...getClientAddresses(client),
]);

export function getSearchTextWithClient(record, getSearchText, clientsById) {
  const client = clientsById.get(record.clientId);
  return `${getSearchText(record)} ${client ? getClientSearchText(client) : ''}`;
}

/** Returns the records whose own search text, joined with their client's, matches `query`. */
export function searchWithClients(records, query, getSearchText, clientsById) {
  return filterByQuery(records, query, (record) => getSearchTextWithClient(record, getSearchText, clientsById));
}

/** @param {Client[]} clients */
export function sortClients(clients) {
  // The search text starts with the name, without case or accents.
  return sortByKey(clients, getClientSearchText);
}
