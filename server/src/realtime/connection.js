import { randomUUID } from 'node:crypto';
import { ACCESS_ENDED_CLOSE_CODE } from '@truckside/domain/socketProtocol';
import { findActiveMembersByTokenHash } from '../features/auth/sessions.js';

const MAX_BUFFERED_BYTES = 4_000_000;

/** @typedef {ReturnType<typeof createConnection>} Connection */

/** @param {import('ws').WebSocket} socket */
export function createConnection(socket, { companyId, member, tokenHash }) {
  return { id: randomUUID(), socket, companyId, memberId: member.id, tokenHash, threadIds: new Set() };
}

export function sendFrame(connections, frame) {
  const json = JSON.stringify(frame);
  for (const { socket } of connections) {
    // A peer that does not read would grow the buffer without limit. It catches up by a pull when it reconnects.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(json);
  }
}

/** Closes the connections whose access has ended, and returns `{ connection, member }` for each of the others. */
export async function authorizeConnections(context, connections) {
  const tokenHashes = [...new Set(connections.map((connection) => connection.tokenHash))];
  const membersByTokenHash = await findActiveMembersByTokenHash(context, tokenHashes);
  const authorizations = [];
  for (const connection of connections) {
    const member = membersByTokenHash.get(connection.tokenHash);
    if (member?.id === connection.memberId) authorizations.push({ connection, member });
    else connection.socket.close(ACCESS_ENDED_CLOSE_CODE, 'The session or membership has ended');
  }
  return authorizations;
}
