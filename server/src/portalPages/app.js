import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';
import { secureHeaders } from 'hono/secure-headers';
import { readMultipartForm } from '../http/multipart.js';
import { shortTextSchema } from '../http/schemas.js';
import { createAuthorizer } from '../middleware/authorize.js';
import { prepareErrorResponse } from '../middleware/errorHandlers.js';
import { protectPrivateLink } from '../middleware/privateLink.js';
import { parseInput } from '../validation.js';
import { createPageContext, detectLanguage } from './pageContext.js';
import { portalPages } from './pages.js';
import { renderErrorPage } from './views/layout.js';

/**
 * @typedef {object} Page
 * @property {string} path Its parameter `key`, if any, is a slug or a token.
 * @property {boolean} [isPrivate]
 * @property {(context: object, input: { key?: string, query: object }) => Promise<object>} load
 * @property {(page: object, data: object, form: import('./views/formFields.js').FormState) => string} render
 * @property {(context: object, data: object, form: object) => Promise<{ path: string, fragment?: string }>} [submit]
 *   Handles the page's form, and returns where to redirect. After an error the page is rendered with what was typed.
 * @property {import('../http/multipart.js').MultipartLimits} [fileLimits]
 */

const ASSET_PATHS = ['/assets/portal.css', '/assets/forms.css', '/assets/requestForm.js'];
const NO_FILES = { fileField: 'file', minFileCount: 0, maxFileCount: 0, maxFileBytes: 0 };

const setSecurityHeaders = secureHeaders({
  // The proxy that terminates TLS decides this for the whole domain.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    baseUri: ["'none'"],
    formAction: ["'self'"],
  },
});

// A form holds its submissionId, so a cached copy must not be reused.
function requireRevalidation(honoContext, next) {
  honoContext.header('Cache-Control', 'private, no-cache');
  return next();
}

function createPageHandler({ load, render, submit, fileLimits = NO_FILES }, logger) {
  return async function handlePage(honoContext) {
    const { req } = honoContext;
    const context = honoContext.get('requestContext');
    const page = createPageContext(honoContext);
    const data = await load(context, {
      key: parseInput(shortTextSchema.optional(), req.param('key')),
      query: req.query(),
    });
    const values = { submissionId: randomUUID() };
    if (req.method !== 'POST') return honoContext.html(render(page, data, { values }));

    // Browsers count a line break as one character, and then send it as two.
    const onField = (name, value) => (values[name] = value.replaceAll('\r\n', '\n'));
    try {
      const { path, fragment = '' } = await readMultipartForm(req.raw, { ...fileLimits, onField }, ({ files }) =>
        submit(context, data, { fields: values, files }),
      );
      return honoContext.redirect(page.buildLink(path) + fragment, 303);
    } catch (error) {
      return honoContext.html(render(page, data, { values, error: prepareErrorResponse(error, honoContext, logger) }));
    }
  };
}

/** Creates the Hono app of the portal's web pages. */
export function createPortalPagesApp(dependencies) {
  const { logger } = dependencies;
  const app = new Hono();
  const commonMiddleware = [compress(), setSecurityHeaders, requireRevalidation];
  for (const path of ASSET_PATHS) {
    app.get(path, ...commonMiddleware, etag(), serveStatic({ path: join(import.meta.dirname, path) }));
  }

  for (const definition of portalPages) {
    const middleware = [...commonMiddleware, detectLanguage, createAuthorizer(dependencies, 'public')];
    if (definition.isPrivate) middleware.push(protectPrivateLink);
    const methods = definition.submit ? ['GET', 'POST'] : ['GET'];
    app.on(methods, definition.path, ...middleware, createPageHandler(definition, logger));
  }

  app.onError((error, honoContext) =>
    honoContext.html(renderErrorPage(createPageContext(honoContext), prepareErrorResponse(error, honoContext, logger))),
  );
  return app;
}
