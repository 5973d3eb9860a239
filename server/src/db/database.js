import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createEventPublisher } from './eventPublisher.js';

const POOL_SIZE = 10;
const LOCK_TIMEOUT_MILLISECONDS = 3_000;
const CONNECTION_TIMEOUT_MILLISECONDS = 5_000;
const IDLE_TRANSACTION_TIMEOUT_MILLISECONDS = 10_000;

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), 55P03 and 25P03 (timeouts), and socket errors.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57|55P03|25P03|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;
// The connection errors that pg creates itself have no code.
const UNAVAILABLE_MESSAGE_PATTERN = /^(Connection terminated|timeout exceeded when trying|Client has encountered)/;

export function isDatabaseUnavailable(error) {
  if (UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message)) return true;
  return error.cause instanceof Error && isDatabaseUnavailable(error.cause);
}

function createHandle(client) {
  return drizzle({ client, casing: 'snake_case' });
}

export function openDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
    lock_timeout: LOCK_TIMEOUT_MILLISECONDS,
    // A machine that freezes or loses power closes no connection, and would hold a company's lock for hours.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MILLISECONDS,
    // Correlated subqueries have high cost estimates, and compiling them takes longer than running them.
    options: '-c jit=off',
  });

  // Each connection keeps one Drizzle handle, so that its prepared queries are reused across transactions.
  const handlesByClient = new WeakMap();
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => {
    client.on('error', logConnectionError);
    handlesByClient.set(client, createHandle(client));
  });

  /** Runs `callback(db)` in a transaction. With `isSnapshot`, it is read-only and sees one consistent snapshot. */
  async function runTransaction(callback, { isSnapshot = false } = {}) {
    const client = await pool.connect();
    try {
      await client.query(isSnapshot ? 'begin isolation level repeatable read read only' : 'begin');
      const result = await callback(handlesByClient.get(client));
      await client.query('commit');
      client.release();
      return result;
    } catch (error) {
      // Passing an error to release() destroys the connection.
      await client.query('rollback').then(() => client.release(), client.release);
      throw error;
    }
  }

  const events = createEventPublisher(pool, logger);

  async function closeConnections() {
    await events.flushEvents();
    await pool.end();
  }

  return { db: createHandle(pool), pool, events, runTransaction, close: closeConnections };
}
