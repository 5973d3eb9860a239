import { canDeleteRequest } from '@truckside/domain/requests';
import { eq } from 'drizzle-orm';
import { matchesSearchQuery } from '../../db/conditions.js';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord, selectRecords, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { createLinkToken } from '../../linkToken.js';
import { clientEntity } from '../clients/entity.js';
import { changeRequestClient } from './clientChange.js';
import { requestEntity } from './entity.js';
import { deleteRequestPhotos } from './photos.js';
import { createRequestHasWorkError, recordRequestActivity } from './status.js';
import { requests } from './tables.js';

export const listRequests = defineListQuery({
  entity: requestEntity,
  sortField: 'createdAt',
  isDescending: true,
  filters: {
    status: (status) => eq(requests.status, status),
    query: (query) => matchesSearchQuery(requests.searchText, query),
  },
});

export async function insertRequest(context, fields) {
  const statusToken = createLinkToken();
  const request = await insertRecord(context, requestEntity, { ...fields, status: 'new', statusToken });
  await recordRequestActivity(context, 'created', request);
  return request;
}

export async function createOfficeRequest(context, fields) {
  const { name, phone, address } = await getRecord(context, clientEntity, fields.clientId);
  return insertRequest(context, { name, phone, address, ...fields, source: 'admin' });
}

export async function updateRequest(context, requestId, { clientId, ...changes }) {
  if (clientId) await changeRequestClient(context, requestId, clientId);
  const request = await updateRecord(context, requestEntity, requestId, changes);
  await recordRequestActivity(context, 'updated', request);
  return request;
}

export async function deleteRequest(context, requestId) {
  const request = await getRecord(context, requestEntity, requestId);
  if (!canDeleteRequest(request)) throw createRequestHasWorkError(request);
  await deleteRequestPhotos(context, requestId);
  await recordRequestActivity(context, 'deleted', request);
  return softDeleteRecord(context, requestEntity, requestId);
}

/** Deletes the requests of a client that is being deleted. Throws a 409 unless all of them are declined. */
export async function deleteClientRequests(context, clientId) {
  for (const { id, status } of await selectRecords(context, requestEntity, eq(requests.clientId, clientId))) {
    if (status !== 'declined') {
      throw new ApiError(
        409,
        'client_has_requests',
        `clientId ${clientId} has requestId ${id} with status "${status}"`,
      );
    }
    await deleteRequest(context, id);
  }
}
