import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { inject, onTestFinished, vi } from 'vitest';
import { createApiSession } from '../dev/apiSession.js';
import { getMediaDirectory } from '../dev/database.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const START_TIMEOUT_MILLISECONDS = 25_000;

/** Runs `node <args>` in the server directory, with valid production settings unless `environment` overrides them. */
export function spawnNodeProcess(args, environment, addCleanup = onTestFinished) {
  const child = spawn(process.execPath, args, {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: inject('databaseUrl'),
      PORT: '0',
      PUBLIC_URL: 'https://truckside.example',
      GOOGLE_CLIENT_IDS: 'test-client-id',
      MEDIA_DIRECTORY: getMediaDirectory(inject('databaseUrl')),
      ...environment,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  addCleanup(() => child.kill('SIGKILL'));
  return { child, getOutput: () => output, waitForExit: () => exitCodePromise };
}

export async function startProductionServer(environment, addCleanup) {
  const serverProcess = spawnNodeProcess(['src/index.js'], environment, addCleanup);
  const [, port] = await vi.waitUntil(
    () => serverProcess.getOutput().match(/"port":(\d+)/),
    START_TIMEOUT_MILLISECONDS,
  );
  return { ...serverProcess, port, fetchPath: (path, init) => fetch(`http://127.0.0.1:${port}${path}`, init) };
}

/** Returns an API `session` that sends its requests to `server`. The production entry has no test logins. */
export function connectSession(session, server) {
  return { ...session, ...createApiSession(server.fetchPath, session.token) };
}
