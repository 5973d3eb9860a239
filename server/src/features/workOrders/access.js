import { canCompleteWorkOrder } from '@truckside/domain/workOrders';
import { getRecord } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { workOrderEntity } from './entity.js';

/** Returns the work order, or throws a 403 unless the context's member is its lead or an admin. */
export async function getWorkOrderAsLead(context, workOrderId) {
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  if (!canCompleteWorkOrder(workOrder, context.member)) {
    throw new ApiError(403, 'not_lead', `memberId ${context.member.id} is not the lead of workOrderId ${workOrderId}`);
  }
  return workOrder;
}
