import { createRequestContext } from '../requestContext.js';
import { deliverEvents } from './delivery.js';

const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** This process's connections, grouped by company. A company's events are delivered in order, in batches. */
export function createConnectionRegistry(dependencies) {
  const groupsByCompanyId = new Map();

  function addConnection(connection) {
    const { companyId, socket } = connection;
    if (!groupsByCompanyId.has(companyId)) {
      groupsByCompanyId.set(companyId, { companyId, connections: new Set(), pendingEvents: [], isDelivering: false });
    }
    const { connections } = groupsByCompanyId.get(companyId);
    connections.add(connection);
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) groupsByCompanyId.delete(companyId);
    });
  }

  async function deliverBatch({ companyId, connections, pendingEvents }) {
    const context = { ...createRequestContext(dependencies), companyId };
    try {
      await deliverEvents(context, [...connections], pendingEvents.splice(0));
    } catch (error) {
      dependencies.logger.error({ error, companyId }, 'Event delivery failed');
      // A phone pulls when it reconnects, which brings what this batch held.
      for (const { socket } of connections) socket.close(INTERNAL_ERROR_CLOSE_CODE, 'Event delivery failed');
    }
  }

  async function dispatchEvent(event) {
    const group = groupsByCompanyId.get(event.companyId);
    if (!group) return;
    group.pendingEvents.push(event);
    if (group.isDelivering) return;
    group.isDelivering = true;
    while (group.pendingEvents.length > 0) await deliverBatch(group);
    group.isDelivering = false;
  }

  function dispatchChangeToAll() {
    for (const companyId of groupsByCompanyId.keys()) dispatchEvent({ type: 'change', companyId });
  }

  return { addConnection, dispatchEvent, dispatchChangeToAll };
}
