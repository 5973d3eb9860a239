// Stores the upgrade fixture of package.json's version. Run it once, on the release's commit.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { dropDatabase, getMediaDirectory } from '../../dev/database.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import { createApp } from '../../src/app.js';
import { openDatabase } from '../../src/db/database.js';
import { scheduleFileCleanup } from '../../src/features/media/cleanup.js';
import { createLogger } from '../../src/logger.js';
import { seedCompany } from '../api/seedCompany.js';
import { addShopTime } from '../payrollFixtures.js';
import { createTestDatabase } from '../testDatabase.js';
import { dumpRows, listAppliedMigrations, runWithClient } from './databaseDump.js';
import { listRecordKeys, writeReleaseFixture } from './releaseFixtures.js';

const SEED_TIME = '2027-03-01T18:00:00.000Z';

/** Adds a row to each table that `seedCompany` leaves empty. */
async function seedRemainingTables(database, { company, sessions: { owner, helper } }) {
  await owner.patch('/invoice-settings', { termsDays: 15 });
  await owner.patch('/payroll-settings', { overtimeEnabled: false });
  await helper.post('/read-markers', { threadId: 'company', lastReadSequence: 1 });
  const timeEntry = await addShopTime(owner, helper.member.id, '2027-02-24', 2);
  await owner.post(`/time-entries/${timeEntry.id}/remove`, { reason: 'Entered twice' });
  await scheduleFileCleanup(database, [`${company.id}/${randomUUID()}`]);
}

async function applyWrite(session) {
  const path = '/messages';
  const body = { threadId: 'company', text: 'Llegaré a las 9 👍' };
  const headers = { 'Idempotency-Key': randomUUID() };
  return { path, body, headers, resultId: (await session.post(path, body, headers)).id };
}

async function pullAsPhone(session) {
  const page = await session.get('/sync');
  return { token: session.token, cursor: page.cursor, recordKeys: listRecordKeys(page) };
}

function listPortalLinks({ company, request, sentInvoice, sentEstimate }) {
  return [
    { name: 'company', path: `/c/${company.slug}`, expectedText: company.city },
    // The full name has an ampersand, which HTML escapes.
    { name: 'request', path: `/r/${request.statusToken}`, expectedText: 'Cedar Lawn' },
    { name: 'invoice', path: `/d/${sentInvoice.portalToken}`, expectedText: sentInvoice.total },
    { name: 'estimate', path: `/d/${sentEstimate.portalToken}`, expectedText: sentEstimate.total },
  ];
}

function readMediaFiles(mediaDirectory) {
  const paths = readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return Object.fromEntries(paths.map((path) => [relative(mediaDirectory, path), readFileSync(path, 'base64')]));
}

async function dumpDatabase(client) {
  const rowsByTable = await dumpRows(client);
  const emptyTableNames = Object.keys(rowsByTable).filter((tableName) => rowsByTable[tableName].length === 0);
  if (emptyTableNames.length > 0) throw new Error(`seedRemainingTables must add a row to: ${emptyTableNames}`);
  return { migrations: await listAppliedMigrations(client), rowsByTable };
}

async function buildFixture(databaseUrl, dependencies) {
  const seed = await seedCompany({ fetchPath: createApp(dependencies).request });
  const { owner, helper } = seed.sessions;
  await seedRemainingTables(dependencies.database, seed);
  return {
    appliedWrite: await applyWrite(helper),
    phones: { owner: await pullAsPhone(owner), helper: await pullAsPhone(helper) },
    portalLinks: listPortalLinks(seed),
    filesByKey: readMediaFiles(getMediaDirectory(databaseUrl)),
    ...(await runWithClient(databaseUrl, dumpDatabase)),
  };
}

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const logger = createLogger('error');
const databaseUrl = await createTestDatabase();
const database = openDatabase(databaseUrl, logger);
try {
  const dependencies = { ...createDevDependencies({ database, logger }), getCurrentTime: () => new Date(SEED_TIME) };
  writeReleaseFixture(version, await buildFixture(databaseUrl, dependencies));
} finally {
  await database.close();
  await dropDatabase(databaseUrl);
}
