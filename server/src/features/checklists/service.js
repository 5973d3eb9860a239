import { MAX_CHECKLIST_ITEM_COUNT, sortChecklistItems } from '@truckside/domain/proofOfWork';
import { eq } from 'drizzle-orm';
import { insertRows } from '../../db/bulkWrites.js';
import { getRecord, selectRecords, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { getWorkOrderAsLead } from '../workOrders/access.js';
import { restoreRemovedVisit, restoreVisitOfChildRow } from '../workOrderSeries/visits.js';
import { checklistItemEntity } from './entity.js';
import { checklistItems } from './tables.js';

export async function selectChecklistItems(context, workOrderId) {
  const items = await selectRecords(context, checklistItemEntity, eq(checklistItems.workOrderId, workOrderId));
  return sortChecklistItems(items);
}

export async function addChecklistItems(context, { workOrderId, items }) {
  await restoreRemovedVisit(context, workOrderId);
  await getWorkOrderAsLead(context, workOrderId);
  const existingItems = await selectChecklistItems(context, workOrderId);
  const itemCount = existingItems.length + items.length;
  if (itemCount > MAX_CHECKLIST_ITEM_COUNT) {
    const message = `workOrderId ${workOrderId} would have ${itemCount} items; expected at most ${MAX_CHECKLIST_ITEM_COUNT}`;
    throw new ApiError(409, 'checklist_full', message);
  }
  const firstPosition = (existingItems.at(-1)?.position ?? -1) + 1;
  const valuesList = items.map((item, index) => ({ ...item, workOrderId, position: firstPosition + index }));
  return { items: await insertRows(context, checklistItems, valuesList, checklistItemEntity.columns) };
}

export async function updateChecklistItem(context, itemId, { checkedAt }) {
  if (checkedAt) await restoreVisitOfChildRow(context, checklistItems, itemId);
  const item = await getRecord(context, checklistItemEntity, itemId);
  // Two phones can check the same item offline; the first checkedAt and checkedBy are kept.
  if (checkedAt && item.checkedAt) return item;
  return updateRecord(context, checklistItemEntity, itemId, { checkedAt, checkedBy: checkedAt && context.member.id });
}

export async function deleteChecklistItem(context, itemId) {
  const item = await getRecord(context, checklistItemEntity, itemId);
  await getWorkOrderAsLead(context, item.workOrderId);
  return softDeleteRecord(context, checklistItemEntity, itemId);
}
