import { afterAll } from 'vitest';
import { dropDatabase } from '../../dev/database.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import { openDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { joinTableStatements, listTables } from '../databaseTables.js';
import { runConcurrently } from '../fixtures.js';
import { createTestApp } from '../testApp.js';
import { createTestDatabase } from '../testDatabase.js';
import { seedCompany } from './seedCompany.js';

/** Copies every table, and returns the function that restores the copies. */
async function saveSnapshot(pool, tables) {
  await pool.query('create schema snapshot');
  await pool.query(tables.map(({ name }) => `create table snapshot.${name} as table ${name}`).join(';'));
  const deleteText = joinTableStatements(tables, ({ name }) => `delete from ${name}`);
  const insertText = joinTableStatements(
    tables,
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value select ${columns} from snapshot.${name}`,
  );
  return async function restoreSnapshot() {
    await pool.query({ name: 'delete_rows', text: deleteText });
    await pool.query({ name: 'insert_snapshot', text: insertText });
  };
}

/** Returns `getChecksums(companyId)`, whose result has a checksum of the company's rows in each table. */
function createChecksumReader(pool, tables) {
  const selectChecksum = (name, column) =>
    `(select sum(hashtext(${name}::text)) from ${name} where ${column} = $1) as ${name}`;
  const checksums = tables.filter((table) => table.hasCompanyId).map(({ name }) => selectChecksum(name, 'company_id'));
  const text = `select ${selectChecksum('companies', 'id')}, ${checksums}`;
  return async (companyId) => (await pool.query({ name: 'select_checksums', text, values: [companyId] })).rows[0];
}

/** Creates the app on a database of its own, with seeded companies. Call it at the top level of a test file. */
export async function createSeededServer({ companyCount }) {
  const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const databaseUrl = await createTestDatabase();
  const database = openDatabase(databaseUrl, logger);
  afterAll(async () => {
    await database.close();
    await dropDatabase(databaseUrl);
  });

  // Restored media rows need their files.
  const keepFiles = async () => {};
  const { mediaStorage } = createDevDependencies({ database, logger });
  const dependencyOverrides = { database, mediaStorage: { ...mediaStorage, deleteFile: keepFiles } };
  const server = createTestApp(dependencyOverrides);

  // The middleware that checks response schemas can run only inside a test.
  let activeServer = createTestApp({ ...dependencyOverrides, middleware: [] });
  const fetchPath = (path, init) => activeServer.fetchPath(path, init);
  const seeds = await runConcurrently(companyCount, () => seedCompany({ fetchPath }));
  activeServer = server;

  const tables = await listTables(database.pool);
  const restoreSnapshot = await saveSnapshot(database.pool, tables);
  return { server, seeds, restoreSnapshot, getChecksums: createChecksumReader(database.pool, tables) };
}
