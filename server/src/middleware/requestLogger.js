import { routePath } from 'hono/route';

export function createRequestLogger(logger) {
  return async function logRequest(honoContext, next) {
    const startTime = performance.now();
    await next();
    // The route pattern is logged in place of the URL, which can contain tokens and search text.
    logger.info(
      {
        method: honoContext.req.method,
        route: routePath(honoContext),
        status: honoContext.res.status,
        durationMs: Math.round(performance.now() - startTime),
        companyId: honoContext.get('requestContext')?.companyId,
      },
      'Request completed',
    );
  };
}
