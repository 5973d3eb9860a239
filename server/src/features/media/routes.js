import { Readable } from 'node:stream';
import { MAX_DOCUMENT_BYTES } from '@truckside/domain/media';
import { createPageSchema, deletedRecordSchema, idParamsSchema } from '../../http/schemas.js';
import {
  deleteMediaQuerySchema,
  mediaFileQuerySchema,
  mediaQuerySchema,
  mediaSchema,
  moveMediaSchema,
  uploadMediaSchema,
} from './schemas.js';
import { deleteMedia, listMedia, moveMedia, openMediaFile, uploadMedia } from './service.js';

function createFileResponse({ stream, mime, sizeBytes }) {
  return new Response(Readable.toWeb(stream), {
    headers: {
      'Content-Type': mime,
      'Content-Length': String(sizeBytes),
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'private, max-age=31536000, immutable',
      Vary: 'Authorization',
    },
  });
}

export const mediaRoutes = [
  {
    method: 'get',
    path: '/media',
    operationId: 'listMedia',
    summary: "Lists an owner's files, oldest first",
    access: 'member',
    query: mediaQuerySchema,
    response: createPageSchema(mediaSchema),
    handle: (context, { query }) => listMedia(context, query),
  },
  {
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Stores a file for an owner record, and counts it against the storage quota',
    access: 'member',
    body: uploadMediaSchema,
    multipart: { fileField: 'file', maxFileBytes: MAX_DOCUMENT_BYTES },
    status: 201,
    response: mediaSchema,
    handle: (context, { body, files }) => uploadMedia(context, body, files[0]),
  },
  {
    method: 'get',
    path: '/media/{id}',
    operationId: 'downloadMedia',
    summary: 'Returns a file, or the JPEG thumbnail of an image, to a member who may see its owner',
    access: 'member',
    params: idParamsSchema,
    query: mediaFileQuerySchema,
    responseType: '*/*',
    handle: async (context, { params, query }) =>
      createFileResponse(await openMediaFile(context, params.id, query.size)),
  },
  {
    method: 'patch',
    path: '/media/{id}',
    operationId: 'moveMedia',
    summary: "Changes the phase of a work order's photo",
    access: 'member',
    params: idParamsSchema,
    body: moveMediaSchema,
    response: mediaSchema,
    mutate: (context, { params, body }) => moveMedia(context, params.id, body.phase),
  },
  {
    method: 'delete',
    path: '/media/{id}',
    operationId: 'deleteMedia',
    summary: 'Deletes a file, and frees its storage',
    access: 'member',
    params: idParamsSchema,
    query: deleteMediaQuerySchema,
    response: deletedRecordSchema,
    mutate: (context, { params, query }) => deleteMedia(context, params.id, query.messageId),
  },
];
