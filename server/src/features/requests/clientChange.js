import { canChangeRequestClient, getRequestClientFields, selectRequestWork } from '@truckside/domain/requests';
import { eq } from 'drizzle-orm';
import { getRecord, selectRecords, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { clientEntity } from '../clients/entity.js';
import { financialDocEntity } from '../financialDocs/entity.js';
import { unlinkWorkOrders } from '../financialDocs/links.js';
import { saveFinancialDocChanges } from '../financialDocs/records.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { requestEntity } from './entity.js';

/** Moves a request and its unsent documents to `clientId`. */
export async function changeRequestClient(context, requestId, clientId) {
  const request = await getRecord(context, requestEntity, requestId);
  if (request.clientId === clientId) return;
  const client = await getRecord(context, clientEntity, clientId);

  const selectLinkedRecords = (entity) => selectRecords(context, entity, eq(entity.table.requestId, requestId));
  const workOrders = await selectLinkedRecords(workOrderEntity);
  const financialDocs = await selectLinkedRecords(financialDocEntity);
  if (!canChangeRequestClient(request, { workOrders, financialDocs })) {
    const message = `requestId ${requestId} has a work order or a sent document for clientId ${request.clientId}`;
    throw new ApiError(409, 'request_client_locked', message);
  }

  for (const { id, type, workOrderIds } of selectRequestWork(request, financialDocs)) {
    // Its work orders stay with the previous client, and a document links only to its own client's.
    await unlinkWorkOrders(context, workOrderIds, [type]);
    await saveFinancialDocChanges(context, id, { clientId }, 'updated');
  }
  await updateRecord(context, requestEntity, requestId, getRequestClientFields(request, client));
}
