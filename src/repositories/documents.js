import { MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { DOCUMENT_MIME_TYPES, MAX_DOCUMENT_BYTES } from '@truckside/domain/media';
import { groupByKey, sortByKey } from '@utils/collections';
import { defineSearchText, sortByText } from '@utils/search';
import { attachFiles, discardUploads } from './media';
import { defineRecordMutations } from './recordMutations';

/** @typedef {import('@services/api/apiClient').ApiSchemas['Document']} Document */

const { types, createRecord, updateRecord, deleteRecord } = defineRecordMutations({
  entityName: 'documents',
  path: '/documents',
  defaults: { sharedWithCrew: false },
  contentFields: ['folder'],
  getLabel: (document) => document.name,
});

export { types as documentMutationTypes, updateRecord as updateDocument };

export const getDocumentSearchText = defineSearchText((document) => [document.name, document.folder]);

/** @param {Document[]} documents */
export function sortDocuments(documents) {
  return sortByKey(documents, getDocumentSearchText);
}

/** Returns `{ folder, documentCount }` by name. A folder has no record, so it exists while it holds a document. */
export function listFolders(documents) {
  const folders = [...groupByKey(documents, (document) => document.folder)]
    .filter(([folder]) => folder !== '')
    .map(([folder, folderDocuments]) => ({ folder, documentCount: folderDocuments.length }));
  return sortByText(folders, ({ folder }) => folder);
}

/** Returns the error code of a picked file that the server would refuse, so that it is not uploaded. */
export function findDocumentFileErrorCode({ mime, sizeBytes }) {
  if (!DOCUMENT_MIME_TYPES.includes(mime)) return 'unsupported_file_type';
  return sizeBytes > MAX_DOCUMENT_BYTES ? 'document_too_large' : undefined;
}

function getDocumentName(fileName) {
  const baseName = fileName.trim().replace(/(.)\.(pdf|jpe?g|png|webp)$/i, '$1');
  // Truncation can split a surrogate pair, which the server refuses.
  return baseName.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** @param {import('./media').LocalFile} file */
export async function addDocument(workspace, folder, file) {
  const name = getDocumentName(file.name);
  const ownerId = await createRecord(workspace, { name, folder });
  try {
    await attachFiles(workspace, { ownerType: 'document', ownerId, label: name }, [file]);
  } catch (error) {
    await deleteRecord(workspace, { id: ownerId, name });
    throw error;
  }
}

export async function deleteDocument(workspace, document) {
  await discardUploads(workspace, ({ payload }) => payload.ownerId === document.id);
  await deleteRecord(workspace, document);
}

export async function renameFolder(workspace, previousFolder, folder) {
  for (const document of workspace.view.listRecords('documents')) {
    if (document.folder === previousFolder) await updateRecord(workspace, document, { folder });
  }
}
