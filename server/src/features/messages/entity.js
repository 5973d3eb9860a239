import { eq, gte, isNull, or } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { photoIdsColumn } from '../media/ownerColumns.js';
import { hasCrewMember, hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from '../workOrders/conditions.js';
import { messageSchema, readMarkerSchema } from './schemas.js';
import { messages, readMarkers } from './tables.js';

function defineThreadConditions(table, activityInstant) {
  return {
    getEmployeeCondition: (memberId) =>
      or(isNull(table.workOrderId), hasParentWorkOrderWhere(table, hasCrewMember(memberId))),
    getWorkingSetCondition: (cutoff) =>
      or(gte(activityInstant, cutoff), hasParentWorkOrderWhere(table, isWorkOrderInWorkingSet(cutoff))),
  };
}

export const messageEntity = defineEntity({
  name: 'messages',
  table: messages,
  schema: messageSchema,
  computedColumns: { photoIds: photoIdsColumn('message', messages) },
  ...defineThreadConditions(messages, messages.createdAt),
});

export const readMarkerEntity = defineEntity({
  name: 'readMarkers',
  table: readMarkers,
  schema: readMarkerSchema,
  getMemberCondition: (memberId) => eq(readMarkers.memberId, memberId),
  ...defineThreadConditions(readMarkers, readMarkers.readAt),
});
