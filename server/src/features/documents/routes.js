import { getRecord, insertRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import { documentEntity } from './entity.js';
import { createDocumentSchema, documentQuerySchema, documentSchema, updateDocumentSchema } from './schemas.js';
import { deleteDocument, listDocuments, updateDocument } from './service.js';

export const documentRoutes = [
  {
    method: 'get',
    path: '/documents',
    operationId: 'listDocuments',
    summary: 'Lists documents by name; an employee gets those shared with the crew',
    access: 'member',
    query: documentQuerySchema,
    response: createPageSchema(documentSchema),
    handle: (context, { query }) => listDocuments(context, query),
  },
  {
    method: 'post',
    path: '/documents',
    operationId: 'createDocument',
    summary: 'Creates a document, whose file is then sent to POST /media',
    access: 'admin',
    body: createDocumentSchema,
    status: 201,
    response: documentSchema,
    mutate: (context, { body }) => insertRecord(context, documentEntity, body),
  },
  {
    method: 'get',
    path: '/documents/{id}',
    operationId: 'getDocument',
    summary: 'Returns a document',
    access: 'member',
    params: idParamsSchema,
    response: documentSchema,
    handle: (context, { params }) => getRecord(context, documentEntity, params.id),
  },
  {
    method: 'patch',
    path: '/documents/{id}',
    operationId: 'updateDocument',
    summary: 'Renames, moves or shares a document',
    access: 'admin',
    params: idParamsSchema,
    body: updateDocumentSchema,
    response: documentSchema,
    mutate: (context, { params, body }) => updateDocument(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/documents/{id}',
    operationId: 'deleteDocument',
    summary: 'Deletes a document with its file',
    access: 'admin',
    params: idParamsSchema,
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteDocument(context, params.id),
  },
];
