import { insertRecord } from '../../db/records.js';
import { getWorkOrderAsLead } from '../workOrders/access.js';
import { restoreRemovedVisit } from '../workOrderSeries/visits.js';
import { signatureEntity } from './entity.js';

export async function createSignature(context, fields) {
  await restoreRemovedVisit(context, fields.workOrderId);
  await getWorkOrderAsLead(context, fields.workOrderId);
  return insertRecord(context, signatureEntity, { ...fields, collectedBy: context.member.id });
}
