import { randomUUID } from 'node:crypto';
import { executeMutation } from '../../db/executeMutation.js';
import { ApiError } from '../../errors.js';
import { getThumbnailKey, runFileCleanup, scheduleFileCleanup } from './cleanup.js';

/** @typedef {{ key: string, mime: string, sizeBytes: number, width?: number, height?: number }} StoredFile */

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
  const keys = processedFiles.map(() => `${context.companyId}/${randomUUID()}`);
  await scheduleFileCleanup(context, keys);
  const storedFiles = [];
  for (const [index, { bytes, thumbnailBytes, ...attributes }] of processedFiles.entries()) {
    const key = keys[index];
    storedFiles.push({ ...attributes, key, sizeBytes: bytes.length });
    await mediaStorage.writeFile(key, bytes);
    if (thumbnailBytes) await mediaStorage.writeFile(getThumbnailKey(key), thumbnailBytes);
  }

  try {
    const result = await executeMutation(context, (mutationContext) => mutate(mutationContext, storedFiles));
    await runFileCleanup(context.dependencies, keys);
    return result;
  } catch (error) {
    // After a lost database connection the commit may still take effect, so only a refusal is cleaned up now.
    if (error instanceof ApiError) await runFileCleanup(context.dependencies, keys);
    throw error;
  }
}
