import { createRoute } from '@hono/zod-openapi';
import { MAX_JSON_BODY_BYTES } from '@truckside/domain/limits';
import { executeMutation } from '../db/executeMutation.js';
import { createValidationError } from '../errors.js';
import { createAuthorizer } from '../middleware/authorize.js';
import { createBodyLimiter } from '../middleware/bodyLimit.js';
import { parseInput } from '../validation.js';
import { describeMultipartContent, readMultipartForm } from './multipart.js';
import { errorSchema } from './schemas.js';

/**
 * A route has either `mutate`, which runs inside `executeMutation`, or `handle`. Both take the request context and
 * `{ params, query, body, honoContext }`, of which the first three are validated, and return the response body.
 *
 * @typedef {object} Route
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path OpenAPI path, such as `/clients/{id}`.
 * @property {string} operationId
 * @property {string} summary
 * @property {import('../features/auth/access.js').AccessLevel} access
 * @property {import('hono').MiddlewareHandler[]} [middleware] Runs after authorization and before validation.
 * @property {import('zod').ZodType} [params]
 * @property {import('zod').ZodType} [query]
 * @property {import('zod').ZodType} [body]
 * @property {import('./multipart.js').MultipartLimits} [multipart] Makes the request a form, whose text fields `body`
 *   describes. The route's input gains `files`.
 * @property {import('zod').ZodType} [response]
 * @property {string} [responseType] Media type of a route that returns a file. It has no `response`, and `handle`
 *   returns a Response.
 * @property {number} [status] Status on success; 200 by default.
 * @property {Function} [mutate]
 * @property {Function} [handle]
 */

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

const idempotencyKeyParameter = {
  name: 'Idempotency-Key',
  in: 'header',
  description: 'A repeated request with the same key returns the first response and changes nothing',
  schema: { type: 'string', maxLength: MAX_IDEMPOTENCY_KEY_LENGTH },
};

function describeJsonContent(schema) {
  return { 'application/json': { schema } };
}

function describeRequestContent({ body, multipart }) {
  return multipart ? describeMultipartContent(body, multipart) : describeJsonContent(body);
}

function describeRoute(route) {
  const {
    method,
    path,
    operationId,
    summary,
    access,
    params,
    query,
    body,
    response,
    responseType,
    status = 200,
  } = route;
  const content = responseType
    ? { [responseType]: { schema: { type: 'string', format: 'binary' } } }
    : describeJsonContent(response);
  return {
    method,
    path,
    operationId,
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{ sessionToken: [] }],
    parameters: method === 'get' ? [] : [idempotencyKeyParameter],
    request: { params, query, body: body && { required: true, content: describeRequestContent(route) } },
    responses: {
      [status]: { description: 'Success', content },
      default: { description: 'Error', content: describeJsonContent(errorSchema) },
    },
  };
}

function readIdempotency(request) {
  const key = request.header('Idempotency-Key');
  if (!key) return undefined;
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw createValidationError({ 'Idempotency-Key': `Expected at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters` });
  }
  return { key, operation: `${request.method} ${request.path}` };
}

/** Returns the result of `handleContent({ body, files })`. */
function readRequestContent(route, request, handleContent) {
  if (!route.multipart) return handleContent({ body: request.valid('json') });
  return readMultipartForm(request.raw, route.multipart, ({ fields, files }) =>
    handleContent({ body: parseInput(route.body, fields), files }),
  );
}

/** Adds `route` to `app` and to its OpenAPI document. */
export function registerRoute(app, route, dependencies) {
  const middleware = [createAuthorizer(dependencies, route.access), ...(route.middleware ?? [])];
  if (route.body && !route.multipart) middleware.push(createBodyLimiter(MAX_JSON_BODY_BYTES));

  app.openapi(createRoute({ ...describeRoute(route), middleware }), async (honoContext) => {
    const request = honoContext.req;
    const context = { ...honoContext.get('requestContext'), idempotency: readIdempotency(request) };
    const result = await readRequestContent(route, request, (content) => {
      const input = { ...content, params: request.valid('param'), query: request.valid('query'), honoContext };
      return route.mutate
        ? executeMutation(context, (mutationContext) => route.mutate(mutationContext, input))
        : route.handle(context, input);
    });
    if (route.responseType) return result;
    // React Native's HTTP clients have disk caches, which would keep a member's records after sign-out.
    honoContext.header('Cache-Control', 'no-store', { append: true });
    return honoContext.json(result, route.status ?? 200);
  });
}
