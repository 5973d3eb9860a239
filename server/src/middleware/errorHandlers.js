import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../db/database.js';
import { ApiError } from '../errors.js';

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) return new ApiError(error.status, 'malformed_request', error.message);
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable or busy', { retryAfterSeconds: 1 });
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

/** Sets the response's status and headers for `error`, logs it if it is the server's fault, and returns its ApiError. */
export function prepareErrorResponse(error, honoContext, logger) {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) logger.error({ error }, 'Request failed');
  if (apiError.retryAfterSeconds) honoContext.header('Retry-After', String(apiError.retryAfterSeconds));
  honoContext.status(apiError.status);
  return apiError;
}

export function createErrorHandler(logger) {
  return function respondWithError(error, honoContext) {
    const { code, message, fields } = prepareErrorResponse(error, honoContext, logger);
    return honoContext.json({ error: { code, message, fields } });
  };
}

export function handleNotFound(honoContext) {
  const { method, path } = honoContext.req;
  return honoContext.json({ error: { code: 'route_not_found', message: `No route matches ${method} ${path}` } }, 404);
}
