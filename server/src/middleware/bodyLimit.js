import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

export function createBodyLimiter(maxBytes) {
  function rejectBody() {
    throw new ApiError(413, 'payload_too_large', `The request body exceeds ${maxBytes} bytes`);
  }
  const limitChunkedBody = bodyLimit({ maxSize: maxBytes, onError: rejectBody });

  // Hono's bodyLimit converts every body to a web stream, which is slow; only a chunked body needs that.
  return function limitBody(honoContext, next) {
    const contentLength = honoContext.req.header('Content-Length');
    if (contentLength === undefined) return limitChunkedBody(honoContext, next);
    return Number(contentLength) > maxBytes ? rejectBody() : next();
  };
}
