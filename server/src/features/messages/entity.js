import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';
import { defineEntity } from '../../db/entity.js';
import { definePhotoIdsColumn } from '../media/ownerColumns.js';
import { media } from '../media/tables.js';
import { hasCrewMember, hasParentWorkOrderWhere, isWorkOrderInWorkingSet } from '../workOrders/conditions.js';
import { messageSchema, readMarkerSchema } from './schemas.js';
import { messages, readMarkers } from './tables.js';

function defineThreadConditions(table, activityInstant) {
  return {
    getEmployeeCondition: (memberId, companyId) =>
      or(isNull(table.workOrderId), hasParentWorkOrderWhere(table, hasCrewMember(memberId), companyId)),
    getWorkingSetCondition: (cutoff, companyId) =>
      or(gte(activityInstant, cutoff), hasParentWorkOrderWhere(table, isWorkOrderInWorkingSet(cutoff), companyId)),
  };
}

// The count includes deleted media, because a photo that was deleted, before or after its upload, is not pending.
const isMediaOfMessage = and(eq(media.companyId, messages.companyId), eq(media.ownerId, messages.id));
const uploadCount = sql`(select count(*)::int from ${media} where ${isMediaOfMessage})`;

export const messageEntity = defineEntity({
  name: 'messages',
  table: messages,
  schema: messageSchema,
  computedColumns: {
    photoIds: definePhotoIdsColumn('message', messages),
    pendingPhotoCount: sql`greatest(${messages.expectedPhotoCount} - ${uploadCount}, 0)`,
  },
  ...defineThreadConditions(messages, messages.createdAt),
});

export const readMarkerEntity = defineEntity({
  name: 'readMarkers',
  table: readMarkers,
  schema: readMarkerSchema,
  getMemberCondition: (memberId) => eq(readMarkers.memberId, memberId),
  ...defineThreadConditions(readMarkers, readMarkers.readAt),
});
