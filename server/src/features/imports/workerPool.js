import { Piscina } from 'piscina';
import { ApiError } from '../../errors.js';

const pool = new Piscina({
  filename: new URL('./parseFile.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
  // A small workbook with one distant cell expands to billions of empty cells. That must end only its own thread.
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

/** Parses in a worker thread, because a large file takes seconds of CPU time. */
export async function parseFileInWorker(task) {
  const { parsedFile, refusal } = await pool.run(task).catch((error) => {
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new ApiError(413, 'import_too_large', "The file's cells exceed the parser's memory limit", { cause: error });
  });
  if (refusal) throw new ApiError(refusal.status, refusal.code, refusal.message, { fields: refusal.fields });
  return parsedFile;
}
