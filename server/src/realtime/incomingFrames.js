import { z } from 'zod';
import { executeMutation } from '../db/executeMutation.js';
import { ApiError } from '../errors.js';
import { createMessageSchema, threadIdSchema } from '../features/messages/schemas.js';
import { sendMessage } from '../features/messages/service.js';
import { assertThreadAccess } from '../features/messages/threads.js';
import { convertToApiError } from '../middleware/errorHandlers.js';
import { createRequestContext } from '../requestContext.js';
import { parseInput } from '../validation.js';
import { authorizeConnections, sendFrame } from './connection.js';

export const FRAME_TYPES = ['ping', 'join', 'message'];

const envelopeSchema = z.looseObject({ type: z.enum(FRAME_TYPES), id: z.string().optional() });
const joinSchema = z.object({ threadId: threadIdSchema });

function parseJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    throw new ApiError(400, 'malformed_request', 'The frame is not valid JSON');
  }
}

/** Calls `callback` with the member's current role, unless the connection's access has ended. */
async function runAsMember(dependencies, connection, callback) {
  const context = { ...createRequestContext(dependencies), companyId: connection.companyId };
  const [authorization] = await authorizeConnections(context, [connection]);
  if (authorization) await callback({ ...context, member: authorization.member });
}

function handlePing(dependencies, connection) {
  sendFrame([connection], { type: 'pong' });
}

async function handleJoin(dependencies, connection, frame) {
  const { threadId } = parseInput(joinSchema, frame);
  // Subscribing before the access check loses no concurrent message. It leaks none, because delivery checks access too.
  connection.threadIds.add(threadId);
  try {
    await runAsMember(dependencies, connection, (context) => assertThreadAccess(context, threadId));
  } catch (error) {
    connection.threadIds.delete(threadId);
    throw error;
  }
}

async function handleMessage(dependencies, connection, frame) {
  const fields = parseInput(createMessageSchema, frame);
  await runAsMember(dependencies, connection, async (context) => {
    const message = await executeMutation(context, (mutationContext) =>
      sendMessage(mutationContext, fields, connection.id),
    );
    sendFrame([connection], { type: 'message', ...message });
  });
}

const handlersByFrameType = { ping: handlePing, join: handleJoin, message: handleMessage };

async function handleFrame(dependencies, connection, data) {
  let frame;
  try {
    frame = parseInput(envelopeSchema, parseJson(data));
    await handlersByFrameType[frame.type](dependencies, connection, frame);
  } catch (error) {
    const { status, code, message } = convertToApiError(error);
    if (status >= 500) dependencies.logger.error({ error }, 'Frame handling failed');
    sendFrame([connection], { type: 'error', id: frame?.id, code, message });
  }
}

/** Handles the connection's frames one at a time, in order. The socket is not read while frames are waiting. */
export function receiveFrames(dependencies, connection) {
  const { socket } = connection;
  const pendingFrames = [];

  socket.on('message', async (data) => {
    pendingFrames.push(data);
    if (pendingFrames.length > 1) {
      socket.pause();
      return;
    }
    while (pendingFrames.length > 0) {
      await handleFrame(dependencies, connection, pendingFrames[0]);
      pendingFrames.shift();
    }
    socket.resume();
  });
}
