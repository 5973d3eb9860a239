import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a PostgreSQL cluster that lasts until the test ends, using the programs on PATH. */
export async function startTemporaryCluster() {
  const dataDirectory = join(tmpdir(), `truckside-cluster-${randomUUID()}`);
  const port = await findFreePort();
  const env = { PATH: process.env.PATH, PGDATA: dataDirectory, PGHOST: '127.0.0.1', PGPORT: port, PGUSER: 'postgres' };

  function runCommand(...commandLine) {
    // PostgreSQL refuses to run as root.
    const [program, ...args] =
      process.getuid() === 0 ? ['runuser', '-u', 'postgres', '--', ...commandLine] : commandLine;
    return promisify(execFile)(program, args, { cwd: tmpdir(), env });
  }

  const serverOptions = `-k ${dataDirectory} -c listen_addresses=127.0.0.1`;
  const startCluster = () =>
    runCommand('pg_ctl', 'start', '--log', join(dataDirectory, 'log'), '--options', serverOptions);
  // The immediate mode skips the shutdown checkpoint, so the next start runs crash recovery.
  const crashCluster = () => runCommand('pg_ctl', 'stop', '--mode', 'immediate');

  await runCommand('initdb', '--username', 'postgres', '--auth', 'trust', '--encoding', 'UTF8', '--no-sync');
  onTestFinished(() => crashCluster().finally(() => rm(dataDirectory, { recursive: true })));
  await startCluster();

  const getDatabaseUrl = (databaseName) => `postgres://postgres@127.0.0.1:${port}/${databaseName}`;
  return { dataDirectory, getDatabaseUrl, runCommand, startCluster, crashCluster };
}
