import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Stores files under `rootDirectory`. Keys are relative paths that the server generates, never user input. */
export function createMediaStorage(rootDirectory) {
  const getPath = (key) => join(rootDirectory, key);

  return {
    async writeFile(key, bytes) {
      await mkdir(dirname(getPath(key)), { recursive: true });
      // The phone deletes its copy after the response, so the bytes must be on disk by then.
      await writeFile(getPath(key), bytes, { flush: true });
    },
    /** Returns `{ stream, sizeBytes }`, or undefined when no file has `key`. */
    async openFile(key) {
      try {
        const fileHandle = await open(getPath(key));
        const { size } = await fileHandle.stat();
        return { stream: fileHandle.createReadStream(), sizeBytes: size };
      } catch (error) {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }
    },
    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}

/** Writes a real file, because permission bits do not reveal a full or read-only network volume. */
export async function assertMediaDirectoryWritable(rootDirectory) {
  const storage = createMediaStorage(rootDirectory);
  const key = `write-check-${randomUUID()}`;
  try {
    await storage.writeFile(key, key);
    await storage.deleteFile(key);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY "${rootDirectory}" is not writable: ${error.message}`, { cause: error });
  }
}
