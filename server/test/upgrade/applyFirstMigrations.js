import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../../src/db/migrate.js';

/** Drizzle applies every migration in a journal, so this gives it a copy whose journal ends earlier. */
export async function applyFirstMigrations(client, migrationCount) {
  const directory = await mkdtemp(join(tmpdir(), 'truckside_migrations_'));
  try {
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    const journalPath = join(directory, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(journalPath));
    await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }));
    await migrate(drizzle({ client }), { migrationsFolder: directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}
