import { describe, expect, test, vi } from 'vitest';
import { createApiSession } from '../dev/apiSession.js';
import { lockCompany } from './companyLock.js';
import { createOwner } from './fixtures.js';
import { connectSession, spawnNodeProcess, startProductionServer } from './serverProcess.js';
import { createRealTimeTestApp, expectApiError, testDatabase } from './testApp.js';

describe('production entry', () => {
  test('answers /health', async () => {
    const { fetchPath } = await startProductionServer();

    expect(await createApiSession(fetchPath).get('/health')).toEqual({ ok: true });
  });

  test('refuses a dev: token', async () => {
    const { fetchPath } = await startProductionServer();

    const response = await createApiSession(fetchPath).send('POST', '/auth/google', { idToken: 'dev:a.b@example.com' });

    expectApiError(response, 401, 'invalid_id_token');
  });

  test('names a missing environment variable', async () => {
    const serverProcess = spawnNodeProcess(['src/index.js'], { GOOGLE_CLIENT_IDS: undefined });

    expect(await serverProcess.waitForExit()).toBe(1);
    expect(serverProcess.getOutput()).toContain('GOOGLE_CLIENT_IDS');
  });

  test('exits when MEDIA_DIRECTORY is not a writable directory', async () => {
    const serverProcess = spawnNodeProcess(['src/index.js'], { MEDIA_DIRECTORY: 'package.json' });

    expect(await serverProcess.waitForExit()).toBe(1);
    expect(serverProcess.getOutput()).toContain('MEDIA_DIRECTORY "package.json" is not writable');
  });

  test('answers the request in progress before exiting on SIGTERM', async () => {
    const owner = await createOwner(createRealTimeTestApp());
    const server = await startProductionServer();
    const lock = await lockCompany(owner);
    const responsePromise = connectSession(owner, server).send('POST', '/clients', { name: 'Elm' });
    await lock.waitForBlockedQuery();

    server.child.kill('SIGTERM');
    await vi.waitUntil(() => server.getOutput().includes('shutting down'), 5_000);
    await lock.release();

    expect((await responsePromise).status).toBe(201);
    expect(await server.waitForExit()).toBe(0);
  });
});

describe('dev entry', () => {
  test('refuses to start when NODE_ENV is production', async () => {
    const serverProcess = spawnNodeProcess(['dev/index.js'], { NODE_ENV: 'production' });

    expect(await serverProcess.waitForExit()).toBe(1);
    expect(serverProcess.getOutput()).toContain('NODE_ENV');
  });

  test('prints one line that names DATABASE_URL when PostgreSQL refuses the connection', async () => {
    const databaseUrl = new URL(testDatabase.pool.options.connectionString);
    databaseUrl.username = 'truckside_missing_role';
    const serverProcess = spawnNodeProcess(['dev/index.js'], { DATABASE_URL: databaseUrl.href });

    await serverProcess.waitForExit();

    expect(serverProcess.getOutput()).toMatch(/^Cannot connect to PostgreSQL .* set DATABASE_URL=.*\n$/);
  });
});
