// Files are not transactional. A row in fileCleanups is committed before a file can become unreferenced, and removed
// after the file has been checked, so a crash at any point leaves no file behind permanently.
import { and, eq, inArray, isNull, lte, sql } from 'drizzle-orm';
import { fileCleanups, media } from './tables.js';

const BATCH_SIZE = 200;
const CLEANUP_INTERVAL_MILLISECONDS = 600_000;

export function getThumbnailKey(key) {
  return `${key}-thumbnail`;
}

/** The delay is longer than any request that could still commit a reference to one of `keys`. */
export async function scheduleFileCleanup({ db }, keys) {
  if (keys.length === 0) return;
  const rows = keys.map((key) => ({ key, dueAt: sql`now() + interval '1 hour'` }));
  await db.insert(fileCleanups).values(rows).onConflictDoNothing();
}

export async function scheduleCompanyFileCleanup({ db, companyId }) {
  const companyFiles = db
    .select({ key: media.key, dueAt: sql`date_trunc('second', now())`.as('due_at') })
    .from(media)
    .where(and(eq(media.companyId, companyId), isNull(media.deletedAt)));
  await db.insert(fileCleanups).select(companyFiles).onConflictDoNothing();
}

async function deleteUnreferencedFiles({ database: { db }, mediaStorage }, keys) {
  const rows = await db
    .select({ key: media.key })
    .from(media)
    .where(and(inArray(media.key, keys), isNull(media.deletedAt)));
  const referencedKeys = new Set(rows.map((row) => row.key));
  for (const key of keys.filter((candidate) => !referencedKeys.has(candidate))) {
    await Promise.all([mediaStorage.deleteFile(key), mediaStorage.deleteFile(getThumbnailKey(key))]);
  }
  await db.delete(fileCleanups).where(inArray(fileCleanups.key, keys));
}

/** Runs the scheduled cleanup of `keys` now. It never rejects: after a failure, the cleanup runs when it is due. */
export async function runFileCleanup(dependencies, keys) {
  if (keys.length === 0) return;
  await deleteUnreferencedFiles(dependencies, keys).catch((error) =>
    dependencies.logger.error({ error, keys }, 'File cleanup failed'),
  );
}

async function listDueKeys({ database: { db } }) {
  const rows = await db
    .select({ key: fileCleanups.key })
    .from(fileCleanups)
    .where(lte(fileCleanups.dueAt, sql`now()`))
    .limit(BATCH_SIZE);
  return rows.map((row) => row.key);
}

/** It never rejects, and several processes may run it at once. */
export async function runDueFileCleanups(dependencies) {
  try {
    for (let keys = await listDueKeys(dependencies); keys.length > 0; keys = await listDueKeys(dependencies)) {
      await deleteUnreferencedFiles(dependencies, keys);
    }
  } catch (error) {
    dependencies.logger.error({ error }, 'File cleanup failed');
  }
}

export function startFileCleanupTimer(dependencies) {
  runDueFileCleanups(dependencies);
  setInterval(runDueFileCleanups, CLEANUP_INTERVAL_MILLISECONDS, dependencies).unref();
}
