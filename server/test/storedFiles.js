import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { inject } from 'vitest';
import { getMediaDirectory } from '../dev/database.js';
import { queryRows } from './testApp.js';

/** Returns the sorted storage keys of a company's files on disk, with those of thumbnails. */
export async function listStoredKeys({ company }) {
  const fileNames = await readdir(join(getMediaDirectory(inject('databaseUrl')), company.id));
  return fileNames.map((fileName) => `${company.id}/${fileName}`).sort();
}

export function makeFileCleanupsDue({ company }) {
  return queryRows("update file_cleanups set due_at = 'epoch' where starts_with(key, $1)", [company.id]);
}
