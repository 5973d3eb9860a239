import { and, eq } from 'drizzle-orm';
import { getRecord, insertRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { priceListItems } from '../priceListItems/tables.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { restoreRemovedVisit } from '../workOrderSeries/visits.js';
import { materialEntity } from './entity.js';

export async function createMaterial(context, fields) {
  await restoreRemovedVisit(context, fields.workOrderId);
  await getRecord(context, workOrderEntity, fields.workOrderId);
  // A deleted item is accepted, because an offline phone still offers it.
  const [item] = await context.db
    .select({ name: priceListItems.name })
    .from(priceListItems)
    .where(and(eq(priceListItems.companyId, context.companyId), eq(priceListItems.id, fields.priceListItemId)));
  if (!item) throw new ApiError(404, 'not_found', `priceListItemId ${fields.priceListItemId} does not exist`);
  return insertRecord(context, materialEntity, { ...fields, name: item.name });
}

export async function updateMaterial(context, materialId, changes) {
  await getRecord(context, materialEntity, materialId);
  return updateRecord(context, materialEntity, materialId, changes);
}

export async function deleteMaterial(context, materialId) {
  await getRecord(context, materialEntity, materialId);
  return softDeleteRecord(context, materialEntity, materialId);
}
