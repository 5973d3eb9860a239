import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord, softDeleteRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { recordActivityWithMemberName } from '../members/activity.js';
import { memberEntity } from '../members/entity.js';
import { payAdjustmentEntity } from './entity.js';
import { payAdjustments } from './tables.js';

export const listPayAdjustments = defineListQuery({
  entity: payAdjustmentEntity,
  sortField: 'createdAt',
  isDescending: true,
  filters: { memberId: (memberId) => eq(payAdjustments.memberId, memberId) },
});

// The target is the member, because an adjustment is shown only with its member's pay.
function recordAdjustmentActivity(context, eventName, { memberId }) {
  return recordActivityWithMemberName(context, `pay_adjustment.${eventName}`, { id: memberId, memberId });
}

export async function createPayAdjustment(context, fields) {
  await getRecord(context, memberEntity, fields.memberId);
  const adjustment = await insertRecord(context, payAdjustmentEntity, fields);
  await recordAdjustmentActivity(context, 'created', adjustment);
  return adjustment;
}

export async function deletePayAdjustment(context, adjustmentId) {
  const adjustment = await getRecord(context, payAdjustmentEntity, adjustmentId);
  if (adjustment.paycheckId) {
    throw new ApiError(
      409,
      'adjustment_paid',
      `adjustmentId ${adjustmentId} is on paycheckId ${adjustment.paycheckId}`,
    );
  }
  await recordAdjustmentActivity(context, 'deleted', adjustment);
  return softDeleteRecord(context, payAdjustmentEntity, adjustmentId);
}
