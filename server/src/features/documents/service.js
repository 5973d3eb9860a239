import { eq } from 'drizzle-orm';
import { defineListQuery } from '../../db/listQuery.js';
import { getRecord, softDeleteRecord, updateRecord } from '../../db/records.js';
import { deleteOwnerMedia } from '../media/attachments.js';
import { invalidateAllEmployeeCaches } from '../members/visibility.js';
import { documentEntity } from './entity.js';
import { documents } from './tables.js';

export const listDocuments = defineListQuery({
  entity: documentEntity,
  sortField: 'name',
  filters: { folder: (folder) => eq(documents.folder, folder) },
});

export async function updateDocument(context, documentId, changes) {
  const previous = await getRecord(context, documentEntity, documentId);
  const document = await updateRecord(context, documentEntity, documentId, changes);
  if (document.sharedWithCrew !== previous.sharedWithCrew) await invalidateAllEmployeeCaches(context);
  return document;
}

export async function deleteDocument(context, documentId) {
  await deleteOwnerMedia(context, { ownerType: 'document', ownerId: documentId });
  return softDeleteRecord(context, documentEntity, documentId);
}
