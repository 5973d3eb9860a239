import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

/** Returns `consume(context, key)`, which throws a 429 past `maxCount` calls per window. Call it outside a mutation. */
export function defineRateLimit({ name, maxCount, windowSeconds }) {
  const limitersByPool = new WeakMap();

  function getLimiter(pool) {
    if (!limitersByPool.has(pool)) {
      const limiter = new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      limitersByPool.set(pool, limiter);
    }
    return limitersByPool.get(pool);
  }

  return async function consumeRateLimit(context, key) {
    try {
      await getLimiter(context.dependencies.database.pool).consume(key);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError(429, 'rate_limited', `Rate limit "${name}" allows ${maxCount} calls in ${windowSeconds} s`, {
        retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      });
    }
  };
}
