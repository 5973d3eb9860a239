import pg from 'pg';
import { EVENT_CHANNEL } from './eventPublisher.js';

const RECONNECT_DELAY_MILLISECONDS = 500;
const PROBE_INTERVAL_MILLISECONDS = 30_000;
const TIMEOUT_MILLISECONDS = 5_000;

/**
 * Calls `onEvent` with each published event, on a dedicated connection that it reopens after any failure. Events
 * published while it is disconnected are lost, so it calls `onListening` each time that it starts to listen.
 */
export async function startEventListener({ database, logger }, { onEvent, onListening }) {
  let activeClient;
  let timerId;

  function closeClient() {
    const client = activeClient;
    activeClient = undefined;
    clearTimeout(timerId);
    return client?.end();
  }

  async function openClient() {
    const client = new pg.Client({
      connectionString: database.pool.options.connectionString,
      connectionTimeoutMillis: TIMEOUT_MILLISECONDS,
      query_timeout: TIMEOUT_MILLISECONDS,
    });
    activeClient = client;
    const listenToChannel = () => client.query(`listen ${EVENT_CHANNEL}`);

    function handleFailure(error) {
      if (client !== activeClient) return;
      logger.warn({ error }, 'Event listener connection failed');
      closeClient();
      timerId = setTimeout(openClient, RECONNECT_DELAY_MILLISECONDS);
    }

    client.on('error', handleFailure);
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await client.connect();
      await listenToChannel();
    } catch (error) {
      handleFailure(error);
    }
    if (client !== activeClient) return;
    // A half-open connection raises no error until a query times out on it. A repeated LISTEN has no effect.
    timerId = setInterval(() => listenToChannel().catch(handleFailure), PROBE_INTERVAL_MILLISECONDS);
    onListening();
  }

  await openClient();
  return { close: closeClient };
}
