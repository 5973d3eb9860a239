import { isAdmin } from '@truckside/domain/members';
import { getThreadWorkOrderId } from '@truckside/domain/messages';
import { isOnCrew } from '@truckside/domain/workOrders';
import { eq, lt, sql } from 'drizzle-orm';
import { isReferencedBy } from '../../db/conditions.js';
import { defineListQuery } from '../../db/listQuery.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { findRecord, insertRecord, scopeToCompany } from '../../db/records.js';
import { workOrders } from '../workOrders/tables.js';
import { restoreRemovedVisit } from '../workOrderSeries/visits.js';
import { messageEntity } from './entity.js';
import { messages } from './tables.js';
import { assertThreadAccess } from './threads.js';

const { placeholder } = sql;

const listThreadMessages = defineListQuery({
  entity: messageEntity,
  sortField: 'sequence',
  isDescending: true,
  filters: {
    threadId: (threadId) => eq(messages.threadId, threadId),
    beforeSequence: (sequence) => lt(messages.sequence, sequence),
  },
});

export async function listMessages(context, query) {
  await assertThreadAccess(context, query.threadId);
  return listThreadMessages(context, query);
}

/**
 * Stores a message and publishes it to every connection except `connectionId`. A resend of `id`, on a socket or by
 * POST, returns the stored message and publishes nothing.
 */
export async function sendMessage(context, { id, threadId, text, photoIds, sentAt }, connectionId) {
  const { companyId, member, dependencies } = context;
  const workOrderId = getThreadWorkOrderId(threadId);
  if (workOrderId) await restoreRemovedVisit(context, workOrderId);
  const storedMessage = id && (await findRecord(context, messageEntity, id));
  if (storedMessage?.senderId === member.id) return storedMessage;

  await assertThreadAccess(context, threadId);
  const message = await insertRecord(context, messageEntity, {
    id,
    text,
    workOrderId,
    senderId: member.id,
    expectedPhotoCount: photoIds.length,
    sentAt: sentAt ?? context.now.toISOString(),
    sequence: context.syncVersion,
  });
  const event = { type: 'message', companyId, threadId, messageId: message.id, connectionId };
  context.runAfterCommit(() => dependencies.database.events.publishEvent(event));
  return message;
}

const selectMessagesWithCrew = definePreparedQuery((db) =>
  db
    .select({ message: messageEntity.columns, crew: { leadId: workOrders.leadId, helperIds: workOrders.helperIds } })
    .from(messages)
    .leftJoin(workOrders, isReferencedBy(workOrders, messages.workOrderId))
    .where(
      scopeToCompany(
        { companyId: placeholder('companyId') },
        messages,
        sql`${messages.id} = any(${placeholder('messageIds')})`,
      ),
    )
    .orderBy(messages.sequence),
);

/** Returns `{ message, isVisibleTo(member) }` for each of `messageIds`, with one query for any number of recipients. */
export async function loadMessagesForDelivery({ db, companyId }, messageIds) {
  if (messageIds.length === 0) return [];
  const rows = await selectMessagesWithCrew(db, { companyId, messageIds });
  return rows.map(({ message, crew }) => ({
    message,
    isVisibleTo: (member) => crew === null || isAdmin(member) || isOnCrew(crew, member.id),
  }));
}
