import { assertAccess } from '../features/auth/access.js';
import { authenticateToken } from '../features/auth/sessions.js';
import { createRequestContext } from '../requestContext.js';

/** Creates middleware that enforces the `access` level and sets the Hono variable `requestContext`. */
export function createAuthorizer(dependencies, access) {
  return async function authorizeRequest(honoContext, next) {
    const context = createRequestContext(dependencies);
    if (access === 'public') {
      context.clientAddress = dependencies.getClientAddress(honoContext);
    } else {
      const token = honoContext.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      Object.assign(context, await authenticateToken(context, token));
      assertAccess(context, access);
    }
    honoContext.set('requestContext', context);
    await next();
  };
}
