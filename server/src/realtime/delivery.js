import { loadMessagesForDelivery } from '../features/messages/service.js';
import { authorizeConnections, sendFrame } from './connection.js';

function isSubscribed(connection, { threadId, connectionId }) {
  return connection.threadIds.has(threadId) && connection.id !== connectionId;
}

/**
 * Turns one company's `events` into frames. Sessions, roles and crews are read now, so nothing depends on what a member
 * could see when they connected or joined.
 *
 * @param {import('./connection.js').Connection[]} connections
 * @param {import('../db/eventPublisher.js').CompanyEvent[]} events
 */
export async function deliverEvents(context, connections, events) {
  const hasChange = events.some((event) => event.type === 'change');
  const eventsByMessageId = new Map(
    events
      .filter((event) => event.type === 'message' && connections.some((connection) => isSubscribed(connection, event)))
      .map((event) => [event.messageId, event]),
  );
  if (!hasChange && eventsByMessageId.size === 0) return;

  const [authorizations, deliveries] = await Promise.all([
    authorizeConnections(context, connections),
    loadMessagesForDelivery(context, [...eventsByMessageId.keys()]),
  ]);
  const getConnection = (authorization) => authorization.connection;

  for (const { message, isVisibleTo } of deliveries) {
    const event = eventsByMessageId.get(message.id);
    const recipients = authorizations.filter(
      ({ connection, member }) => isSubscribed(connection, event) && isVisibleTo(member),
    );
    sendFrame(recipients.map(getConnection), { type: 'message', ...message });
  }
  if (hasChange) sendFrame(authorizations.map(getConnection), { type: 'sync_required' });
}
