import { DrizzleQueryError } from 'drizzle-orm';
import pino from 'pino';

function serializeError(error) {
  // DrizzleQueryError's message and stack contain the query's parameters, which are personal data.
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  return {
    type: error.name,
    code: error.code,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Creates a JSON logger. Log an error under the key `error`, so that query parameters are removed. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
