import { createPageSchema } from '../../http/schemas.js';
import {
  createMessageSchema,
  messageQuerySchema,
  messageSchema,
  readMarkerSchema,
  saveReadMarkerSchema,
} from './schemas.js';
import { listMessages, sendMessage } from './service.js';
import { saveReadMarker } from './threads.js';

export const messageRoutes = [
  {
    method: 'get',
    path: '/messages',
    operationId: 'listMessages',
    summary: "Lists a thread's messages, last received first",
    access: 'member',
    query: messageQuerySchema,
    response: createPageSchema(messageSchema),
    handle: (context, { query }) => listMessages(context, query),
  },
  {
    method: 'post',
    path: '/messages',
    operationId: 'sendMessage',
    summary: 'Sends a message, as a message frame on /ws does',
    access: 'member',
    body: createMessageSchema,
    status: 201,
    response: messageSchema,
    mutate: (context, { body }) => sendMessage(context, body),
  },
  {
    method: 'post',
    path: '/read-markers',
    operationId: 'saveReadMarker',
    summary: "Marks a thread's messages up to a sequence as read by the member",
    access: 'member',
    body: saveReadMarkerSchema,
    response: readMarkerSchema,
    mutate: (context, { body }) => saveReadMarker(context, body),
  },
];
