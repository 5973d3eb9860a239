import { randomUUID } from 'node:crypto';
import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createOwner } from '../test/fixtures.js';
import { createTestApp, expectApiError } from '../test/testApp.js';
import { createLogger } from './logger.js';

async function postRawClient(body, headers) {
  const { fetchPath, token } = await createOwner(createTestApp());
  const response = await fetchPath('/clients', {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function createRecordingLogger() {
  const lines = [];
  return { lines, logger: createLogger('info', { write: (line) => lines.push(line) }) };
}

describe('errors', () => {
  test('an unknown route has the common error shape', async () => {
    const owner = await createOwner(createTestApp());

    expectApiError(await owner.send('GET', '/missing-route'), 404, 'route_not_found');
  });

  test('malformed JSON is a 400', async () => {
    expectApiError(await postRawClient('{"name":'), 400, 'malformed_request');
  });

  test('invalid input names each field', async () => {
    const response = await postRawClient(JSON.stringify({ name: ' ', email: 'not an address' }));

    expect(Object.keys(response.body.error.fields)).toEqual(['name', 'email']);
  });

  test.each(['"a\\u0000b"', '"\\ud83d"'])('text %s, which PostgreSQL cannot store, is a 422', async (jsonText) => {
    expectApiError(await postRawClient(`{"name":"Elm","additionalAddresses":[${jsonText}]}`), 422, 'invalid_input');
  });

  test('a declared body length over 1 MB is a 413', async () => {
    expectApiError(await postRawClient('{}', { 'Content-Length': '1000001' }), 413, 'payload_too_large');
  });

  test('a streamed body over 1 MB is a 413', async () => {
    expectApiError(await postRawClient(JSON.stringify({ name: 'x'.repeat(1_000_000) })), 413, 'payload_too_large');
  });
});

describe('logs', () => {
  test('a request is logged by route pattern', async () => {
    const { logger, lines } = createRecordingLogger();
    const owner = await createOwner(createTestApp({ logger }));

    await owner.send('GET', `/clients/${randomUUID()}`);

    expect(JSON.parse(lines.at(-1))).toMatchObject({ method: 'GET', route: '/clients/:id', status: 404 });
  });

  test('request logs hold no token, email or search text', async () => {
    const { logger, lines } = createRecordingLogger();
    const owner = await createOwner(createTestApp({ logger }));

    await owner.get('/clients?query=Whitfield');

    for (const secret of [owner.token, owner.email, 'Whitfield']) expect(lines.join()).not.toContain(secret);
  });

  test('a failed query is logged without its parameters', () => {
    const { logger, lines } = createRecordingLogger();

    logger.error({ error: new DrizzleQueryError('select $1', ['Whitfield'], new Error('disk full')) }, 'Query failed');

    expect(lines[0]).toContain('disk full');
    expect(lines[0]).not.toContain('Whitfield');
  });
});

test("a JSON response is kept out of the phone's HTTP cache", async () => {
  const { fetchPath, token } = await createOwner(createTestApp());

  const response = await fetchPath('/clients', { headers: { Authorization: `Bearer ${token}` } });

  expect(response.headers.get('Cache-Control')).toBe('no-store');
});
