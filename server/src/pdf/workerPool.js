import { Piscina } from 'piscina';

// A thread keeps its fonts in memory until it has been idle this long.
const IDLE_TIMEOUT_MILLISECONDS = 600_000;

const pool = new Piscina({ minThreads: 0, maxThreads: 2, idleTimeout: IDLE_TIMEOUT_MILLISECONDS });

/**
 * Returns the PDF bytes from the default export of the module at `layoutUrl`, called with a structured clone of
 * `content`. It runs in a worker thread, because a long document takes seconds of CPU time.
 */
export function renderPdfInWorker(layoutUrl, content) {
  return pool.run(content, { filename: layoutUrl.href });
}
