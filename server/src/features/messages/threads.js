import { getThreadWorkOrderId } from '@truckside/domain/messages';
import { inArray, sql } from 'drizzle-orm';
import { buildNewRow, getRecord, selectRecords, softDeleteRows } from '../../db/records.js';
import { deleteMediaOfOwners } from '../media/attachments.js';
import { workOrderEntity } from '../workOrders/entity.js';
import { messageEntity, readMarkerEntity } from './entity.js';
import { messages, readMarkers } from './tables.js';

/** Throws a 404 when the thread's work order is missing, deleted or hidden from the context's member. */
export async function assertThreadAccess(context, threadId) {
  const workOrderId = getThreadWorkOrderId(threadId);
  if (workOrderId) await getRecord(context, workOrderEntity, workOrderId);
}

/** `lastReadSequence` never decreases, so a phone that was offline cannot make read messages unread. */
export async function saveReadMarker(context, { threadId, lastReadSequence }) {
  await assertThreadAccess(context, threadId);
  const row = buildNewRow(context, {
    workOrderId: getThreadWorkOrderId(threadId),
    memberId: context.member.id,
    // After a database restore, a phone can hold a sequence that future messages will use.
    lastReadSequence: Math.min(lastReadSequence, context.syncVersion),
    readAt: context.now.toISOString(),
  });
  const [readMarker] = await context.db
    .insert(readMarkers)
    .values(row)
    .onConflictDoUpdate({
      target: [readMarkers.companyId, readMarkers.threadId, readMarkers.memberId],
      set: {
        lastReadSequence: sql`greatest(${readMarkers.lastReadSequence}, ${row.lastReadSequence})`,
        readAt: row.readAt,
        syncVersion: row.syncVersion,
      },
    })
    .returning(readMarkerEntity.columns);
  return readMarker;
}

export async function deleteThreads(context, threadIds) {
  const isThreadMessage = inArray(messages.threadId, threadIds);
  const threadMessages = await selectRecords(context, messageEntity, isThreadMessage);
  const photoMessageIds = threadMessages.filter(({ photoIds }) => photoIds.length > 0).map(({ id }) => id);
  await deleteMediaOfOwners(context, 'message', photoMessageIds);
  await softDeleteRows(context, messages, isThreadMessage);
  await softDeleteRows(context, readMarkers, inArray(readMarkers.threadId, threadIds));
}
