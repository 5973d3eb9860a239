import { routePath } from 'hono/route';
import { expect, inject } from 'vitest';
import { createDevDependencies } from '../dev/dependencies.js';
import { createApp } from '../src/app.js';
import { openDatabase } from '../src/db/database.js';
import { apiRoutes } from '../src/features/routes.js';
import { errorSchema } from '../src/http/schemas.js';
import { createLogger } from '../src/logger.js';

export const TEST_START_TIME = '2027-03-01T18:00:00.000Z';

const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
export const testDatabase = openDatabase(inject('databaseUrl'), logger);

async function checkResponseSchema(honoContext, next) {
  await next();
  const { req, res } = honoContext;
  if (!res.headers.get('Content-Type')?.startsWith('application/json')) return;
  const path = routePath(honoContext).replace(/:(\w+)/g, '{$1}');
  const route = apiRoutes.find((candidate) => candidate.path === path && candidate.method === req.method.toLowerCase());
  const body = await res.clone().json();
  // Parsing strips undeclared fields, so the comparison also fails on those.
  const result = (res.ok ? route.response : errorSchema).safeParse(body);
  expect.soft(result.error?.issues ?? result.data, `${req.method} ${path} matches its schema`).toEqual(body);
}

/** Creates the app on the shared test database, with its own clock. Every JSON response is checked against its schema. */
export function createTestApp(dependencyOverrides) {
  let currentTime = new Date(TEST_START_TIME);
  const dependencies = {
    ...createDevDependencies({ database: testDatabase, logger }),
    getCurrentTime: () => currentTime,
    middleware: [checkResponseSchema],
    ...dependencyOverrides,
  };
  return {
    dependencies,
    fetchPath: createApp(dependencies).request,
    setCurrentTime: (instant) => {
      currentTime = new Date(instant);
    },
  };
}

/** For tests with a server process, whose real clock must accept the sessions and dates that this app creates. */
export function createRealTimeTestApp(dependencyOverrides) {
  return createTestApp({ getCurrentTime: () => new Date(), ...dependencyOverrides });
}

export async function queryRows(text, values) {
  return (await testDatabase.pool.query(text, values)).rows;
}

export function expectApiError(response, status, code) {
  expect({ status: response.status, code: response.body.error?.code }).toEqual({ status, code });
}

export function countResponses(responses, status) {
  return responses.filter((response) => response.status === status).length;
}
