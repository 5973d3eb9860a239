import { isUploaderOrAdmin } from '@truckside/domain/media';
import { isAdmin } from '@truckside/domain/members';
import { MAX_MESSAGE_PHOTO_COUNT } from '@truckside/domain/messages';
import { MAX_REQUEST_PHOTO_COUNT } from '@truckside/domain/requests';
import { and, eq, sql } from 'drizzle-orm';
import { getRecord, restampRows } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { documentEntity } from '../documents/entity.js';
import { messageEntity } from '../messages/entity.js';
import { requestEntity } from '../requests/entity.js';
import { timeEntryEntity } from '../timeEntries/entity.js';
import { hasCrewMember, hasWorkOrderWhere } from '../workOrders/conditions.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { workOrders } from '../workOrders/tables.js';
import { media } from './tables.js';

/**
 * @typedef {object} MediaOwnerType
 * @property {'photo' | 'graphic' | 'document'} fileKind Selects the processing; see `processFile`.
 * @property {number} maxFileCount For one owner.
 * @property {string} [defaultPhase] Set when the owner's photos have a `phase`.
 * @property {boolean} [replacesPrevious] An upload deletes the files that the owner had.
 * @property {(context: object, ownerId: string) => Promise<object>} getOwner Throws a 404 unless the member may see it.
 * @property {(context: object, ownerId: string) => Promise<unknown>} stampOwner Runs after the owner's media changed.
 * @property {(member: object, owner: object) => boolean} canAdd
 * @property {(member: object, mediaRecord: object) => boolean} canDelete
 * @property {Function} getEmployeeCondition As in `defineEntity`, for the media rows of this type.
 * @property {Function} getWorkingSetCondition As in `defineEntity`, for the media rows of this type.
 */

/** Defaults for photos that are visible with their record of `entity`, to which anyone who sees it may add. */
function defineEntityOwner(entity, overrides) {
  const { table } = entity;

  function hasOwnerWhere(companyId, condition) {
    const isOwnerRow = and(eq(table.companyId, companyId), eq(table.id, media.ownerId));
    return sql`exists (select from ${table} where ${and(isOwnerRow, condition)})`;
  }

  return {
    fileKind: 'photo',
    getOwner: (context, ownerId) => getRecord(context, entity, ownerId),
    stampOwner: (context, ownerId) => restampRows(context, table, eq(table.id, ownerId)),
    canAdd: () => true,
    canDelete: isUploaderOrAdmin,
    getEmployeeCondition: (memberId, companyId) =>
      hasOwnerWhere(companyId, entity.getEmployeeCondition(memberId, companyId)),
    getWorkingSetCondition: (cutoff, companyId) =>
      hasOwnerWhere(companyId, entity.getWorkingSetCondition(cutoff, companyId)),
    ...overrides,
  };
}

async function getOwnCompany({ companyId }, ownerId) {
  if (ownerId !== companyId) throw new ApiError(404, 'not_found', `ownerId ${ownerId} is not companyId ${companyId}`);
  return { id: companyId };
}

/** @type {Record<string, MediaOwnerType>} */
export const mediaOwnerTypes = {
  companyLogo: {
    fileKind: 'graphic',
    maxFileCount: 1,
    replacesPrevious: true,
    getOwner: getOwnCompany,
    // Every pull sends the company record.
    stampOwner: async () => {},
    canAdd: isAdmin,
    canDelete: isAdmin,
    getEmployeeCondition: () => sql`true`,
    getWorkingSetCondition: () => sql`true`,
  },
  document: defineEntityOwner(documentEntity, {
    fileKind: 'document',
    maxFileCount: 1,
    canAdd: isAdmin,
    canDelete: isAdmin,
  }),
  message: defineEntityOwner(messageEntity, {
    maxFileCount: MAX_MESSAGE_PHOTO_COUNT,
    canAdd: (member, message) => member.id === message.senderId,
  }),
  request: defineEntityOwner(requestEntity, {
    maxFileCount: MAX_REQUEST_PHOTO_COUNT,
    // A crew sees the photos of its work order's request, but not the request.
    getEmployeeCondition: (memberId, companyId) =>
      hasWorkOrderWhere(companyId, eq(workOrders.requestId, media.ownerId), hasCrewMember(memberId)),
  }),
  timeEntry: defineEntityOwner(timeEntryEntity, { maxFileCount: 200 }),
  workOrder: defineEntityOwner(workOrderEntity, { maxFileCount: 1_000, defaultPhase: 'before' }),
};
