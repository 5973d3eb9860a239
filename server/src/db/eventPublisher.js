/**
 * Holds ids only, because a NOTIFY payload is limited to 8,000 bytes.
 *
 * @typedef {{ type: 'change', companyId: string }
 *   | { type: 'message', companyId: string, threadId: string, messageId: string, connectionId?: string }} CompanyEvent
 */

export const EVENT_CHANNEL = 'company_events';

const CHANGE_DELAY_MILLISECONDS = 100;

/**
 * Sends events to every server process with NOTIFY. Call it after the commit. Callers do not wait: one statement runs
 * at a time, and carries all the events published since the previous one.
 */
export function createEventPublisher(pool, logger) {
  const changedCompanyIds = new Set();
  const pendingPayloads = [];
  let lastBatch = Promise.resolve();
  let changeTimerId;

  async function sendBatch() {
    const values = [EVENT_CHANNEL, pendingPayloads.splice(0)];
    try {
      await pool.query('select pg_notify($1, payload) from unnest($2::text[]) payload', values);
    } catch (error) {
      // The writes are committed, so each phone's next pull still brings them.
      logger.warn({ error }, 'Publishing events failed');
    }
  }

  /** @param {CompanyEvent} event */
  function publishEvent(event) {
    if (pendingPayloads.length === 0) lastBatch = lastBatch.then(sendBatch);
    pendingPayloads.push(JSON.stringify(event));
  }

  function flushEvents() {
    clearTimeout(changeTimerId);
    for (const companyId of changedCompanyIds) publishEvent({ type: 'change', companyId });
    changedCompanyIds.clear();
    return lastBatch;
  }

  /** Publishes one `change` event per company for all the calls within CHANGE_DELAY_MILLISECONDS. */
  function publishChange(companyId) {
    if (changedCompanyIds.size === 0) changeTimerId = setTimeout(flushEvents, CHANGE_DELAY_MILLISECONDS);
    changedCompanyIds.add(companyId);
  }

  return { publishEvent, publishChange, flushEvents };
}
