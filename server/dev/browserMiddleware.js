import { cors } from 'hono/cors';

function copyAuthorizationFromQuery({ req }, next) {
  const authorization = req.path === '/ws' && req.query('authorization');
  if (authorization) req.raw.headers.set('Authorization', authorization);
  return next();
}

/** The browser preview is served from Expo's origin, and cannot set a header on a WebSocket handshake. */
export const browserMiddleware = [cors({ exposeHeaders: ['*'] }), copyAuthorizationFromQuery];
