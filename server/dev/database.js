import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { migrateDatabase } from '../src/db/migrate.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/truckside_dev';

/** Returns DATABASE_URL or its default, with the database replaced by `databaseName` when that is given. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function getMediaDirectory(databaseUrl) {
  return join(tmpdir(), `${getDatabaseName(databaseUrl)}_media`);
}

async function runOnMaintenanceDatabase(callback) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
  } catch (error) {
    console.error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/truckside_dev',
    );
    process.exit(1);
  }
  try {
    await callback(client);
  } finally {
    await client.end();
  }
}

/** Creates the database, with no tables, if it is missing. */
export async function createDatabase(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  await runOnMaintenanceDatabase(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount > 0) return;
    await client.query(`create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`);
  });
}

export async function prepareDatabase(databaseUrl) {
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
}

/** Drops the database, and deletes its media files. */
export async function dropDatabase(databaseUrl) {
  const quotedName = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnMaintenanceDatabase((client) => client.query(`drop database if exists ${quotedName} with (force)`));
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
}
