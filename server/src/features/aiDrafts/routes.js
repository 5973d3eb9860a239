import { getRecord } from '../../db/records.js';
import { createPageSchema, deletedRecordSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { documentSchema } from '../documents/schemas.js';
import { aiDraftEntity } from './entity.js';
import { saveDraftAsDocument } from './pdf.js';
import { aiDraftSchema, createAiDraftSchema, updateAiDraftSchema } from './schemas.js';
import { createAiDraft, deleteAiDraft, listAiDrafts, updateAiDraft } from './service.js';

export const aiDraftRoutes = [
  {
    method: 'post',
    path: '/ai/draft',
    operationId: 'createAiDraft',
    summary: 'Drafts a document for one AI message; a failure costs none',
    access: 'member',
    body: createAiDraftSchema,
    status: 201,
    response: aiDraftSchema,
    handle: (context, { body }) => createAiDraft(context, body),
  },
  {
    method: 'get',
    path: '/ai/drafts',
    operationId: 'listAiDrafts',
    summary: "Lists the member's own drafts, newest first",
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(aiDraftSchema),
    handle: (context, { query }) => listAiDrafts(context, query),
  },
  {
    method: 'get',
    path: '/ai/drafts/{id}',
    operationId: 'getAiDraft',
    summary: 'Returns a draft to its author',
    access: 'member',
    params: idParamsSchema,
    response: aiDraftSchema,
    handle: (context, { params }) => getRecord(context, aiDraftEntity, params.id),
  },
  {
    method: 'patch',
    path: '/ai/drafts/{id}',
    operationId: 'updateAiDraft',
    summary: 'Changes the given fields of a draft',
    access: 'member',
    params: idParamsSchema,
    body: updateAiDraftSchema,
    response: aiDraftSchema,
    mutate: (context, { params, body }) => updateAiDraft(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/ai/drafts/{id}',
    operationId: 'deleteAiDraft',
    summary: 'Deletes a draft',
    access: 'member',
    params: idParamsSchema,
    response: deletedRecordSchema,
    mutate: (context, { params }) => deleteAiDraft(context, params.id),
  },
  {
    method: 'post',
    path: '/ai/drafts/{id}/document',
    operationId: 'saveAiDraftAsDocument',
    summary: 'Saves a report, letter or note as a PDF in Documents',
    access: 'admin',
    params: idParamsSchema,
    status: 201,
    response: documentSchema,
    handle: (context, { params }) => saveDraftAsDocument(context, params.id),
  },
];
