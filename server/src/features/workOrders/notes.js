import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, insertRecord } from '../../db/records.js';
import { restoreRemovedVisit } from '../workOrderSeries/visits.js';
import { workOrderEntity, workOrderNoteEntity } from './entity.js';
import { workOrderNotes } from './tables.js';
import { recordWorkOrderActivities } from './writes.js';

const listNotes = defineListQuery({
  entity: workOrderNoteEntity,
  sortField: 'writtenAt',
  filters: { workOrderId: (workOrderId) => eq(workOrderNotes.workOrderId, workOrderId) },
});

export async function listWorkOrderNotes(context, workOrderId, pageQuery) {
  await getRecord(context, workOrderEntity, workOrderId);
  return listNotes(context, { ...pageQuery, workOrderId });
}

export async function addWorkOrderNote(context, workOrderId, fields) {
  await restoreRemovedVisit(context, workOrderId);
  const workOrder = await getRecord(context, workOrderEntity, workOrderId);
  await recordWorkOrderActivities(context, 'note_added', [workOrder]);
  return insertRecord(context, workOrderNoteEntity, {
    ...fields,
    workOrderId,
    authorId: context.member.id,
    writtenAt: fields.writtenAt ?? context.now.toISOString(),
  });
}
