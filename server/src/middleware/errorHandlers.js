import { HTTPException } from 'hono/http-exception';
import { isDatabaseUnavailable } from '../db/database.js';
import { ApiError, createValidationError } from '../errors.js';

const MAX_REPORTED_ISSUES = 50;

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) return new ApiError(error.status, 'malformed_request', error.message);
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'database_unavailable', 'The database is unavailable or busy', { retryAfterSeconds: 1 });
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

function sendError(honoContext, { status, code, message, fields, retryAfterSeconds }) {
  if (retryAfterSeconds) honoContext.header('Retry-After', String(retryAfterSeconds));
  return honoContext.json({ error: { code, message, fields } }, status);
}

export function createErrorHandler(logger) {
  return function handleError(error, honoContext) {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) logger.error({ error }, 'Request failed');
    return sendError(honoContext, apiError);
  };
}

export function handleNotFound(honoContext) {
  const { method, path } = honoContext.req;
  return sendError(honoContext, new ApiError(404, 'route_not_found', `No route matches ${method} ${path}`));
}

export function rejectInvalidRequest(result) {
  if (result.success) return;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw createValidationError(
    Object.fromEntries(issues.map((issue) => [issue.path.join('.') || 'body', issue.message])),
  );
}
