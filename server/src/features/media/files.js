import { randomUUID } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import { media } from './tables.js';

/** @typedef {{ key: string, mime: string, sizeBytes: number, width?: number, height?: number }} StoredFile */

export function getThumbnailKey(key) {
  return `${key}-thumbnail`;
}

/** Deletes the files among `keys` that no undeleted row references. A failure only wastes disk space, so it is logged. */
export async function deleteUnreferencedFiles({ database, mediaStorage, logger }, keys) {
  if (keys.length === 0) return;
  try {
    const rows = await database.db
      .select({ key: media.key, deletedAt: media.deletedAt })
      .from(media)
      .where(inArray(media.key, keys));
    const referencedKeys = new Set(rows.filter((row) => row.deletedAt === null).map((row) => row.key));
    for (const key of keys.filter((candidate) => !referencedKeys.has(candidate))) {
      await Promise.all([mediaStorage.deleteFile(key), mediaStorage.deleteFile(getThumbnailKey(key))]);
    }
  } catch (error) {
    logger.error({ error, keys }, 'Failed to delete media files');
  }
}

/**
 * Writes `processedFiles` to storage, and only then takes the company lock to run `mutate`, which passes the stored
 * files to `attachFile`. Those that end up unattached, after a refusal or a replay, are deleted.
 *
 * @param {import('../../requestContext.js').RequestContext} context Has `companyId`, and is outside a mutation.
 * @param {import('./processing.js').ProcessedFile[]} processedFiles
 * @param {(mutationContext: object, storedFiles: StoredFile[]) => Promise<unknown>} mutate
 */
export async function executeMutationWithFiles(context, processedFiles, mutate) {
  const { mediaStorage } = context.dependencies;
  const storedFiles = [];
  try {
    for (const { bytes, thumbnailBytes, ...attributes } of processedFiles) {
      const key = `${context.companyId}/${randomUUID()}`;
      storedFiles.push({ ...attributes, key, sizeBytes: bytes.length });
      await mediaStorage.writeFile(key, bytes);
      if (thumbnailBytes) await mediaStorage.writeFile(getThumbnailKey(key), thumbnailBytes);
    }
    return await executeMutation(context, (mutationContext) => mutate(mutationContext, storedFiles));
  } finally {
    const keys = storedFiles.map((storedFile) => storedFile.key);
    await deleteUnreferencedFiles(context.dependencies, keys);
  }
}
