import { OpenAPIHono } from '@hono/zod-openapi';
import { apiRoutes } from './features/routes.js';
import { registerRoute } from './http/registerRoute.js';
import { createErrorHandler, handleNotFound } from './middleware/errorHandlers.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createPortalPagesApp } from './portalPages/app.js';
import { assertParseSucceeded } from './validation.js';

/**
 * @typedef {object} Dependencies
 * @property {ReturnType<typeof import('./db/database.js').openDatabase>} database
 * @property {import('pino').Logger} logger
 * @property {ReturnType<typeof import('./adapters/mediaStorage.js').createMediaStorage>} mediaStorage
 * @property {string} publicUrl The origin at which clients reach the portal, with no trailing slash.
 * @property {(honoContext: import('hono').Context) => string} getClientAddress Keys the limits on public writes.
 * @property {() => Date} getCurrentTime
 * @property {(idToken: string) => Promise<{ googleSub: string, name: string, email: string }>} verifyGoogleToken
 * @property {import('./adapters/aiClient.js').AiClient | null} aiClient
 * @property {import('./features/billing/service.js').ReceiptVerifier | null} verifyReceipt Null refuses purchases.
 * @property {import('hono').MiddlewareHandler[]} [middleware] Runs before every route.
 */

/** @param {Dependencies} dependencies */
export function createApp(dependencies) {
  const app = new OpenAPIHono({ defaultHook: assertParseSucceeded });
  app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });

  app.use(createRequestLogger(dependencies.logger), ...(dependencies.middleware ?? []));
  for (const route of apiRoutes) registerRoute(app, route, dependencies);
  app.route('/', createPortalPagesApp(dependencies));
  app.notFound(handleNotFound);
  app.onError(createErrorHandler(dependencies.logger));
  return app;
}
