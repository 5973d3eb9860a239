import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addAbortSignal, PassThrough, Readable } from 'node:stream';
import { promisify } from 'node:util';
import { stringify } from 'csv-stringify/sync';
import ZipStream from 'zip-stream';
import { CSV_OPTIONS } from '../exports/service.js';
import { dumpCompanyTables, readRowBatches } from './tableDump.js';

const READ_CHUNK_BYTES = 1_000_000;
const SPREADSHEET_OPTIONS = { ...CSV_OPTIONS, cast: { boolean: String } };

// Each chunk costs a call to the compression thread, so a chunk holds many rows.
async function* generateCsvChunks(dump) {
  yield Buffer.from(stringify([dump.columnNames], { ...SPREADSHEET_OPTIONS, bom: true }));
  for await (const rows of readRowBatches(dump))
    yield Buffer.from(stringify(rows.map(Object.values), SPREADSHEET_OPTIONS));
}

async function* listFileEntries(mediaStorage, mediaDump) {
  const missingNames = [];
  for await (const row of Readable.from(readRowBatches(mediaDump)).flatMap((rows) => rows)) {
    if (row.deleted_at) continue;
    const name = `files/${row.owner_type}/${row.owner_id}/${row.id}.${row.mime.split('/')[1]}`;
    const file = await mediaStorage.openFile(row.key);
    if (file) yield { name, input: file.stream, date: new Date(row.created_at), store: true };
    else missingNames.push(`${name}\n`);
  }
  if (missingNames.length > 0) yield { name: 'missing-files.txt', input: Readable.from(missingNames) };
}

async function* listEntries(mediaStorage, dumpStream) {
  let mediaDump;
  for await (const dump of dumpStream) {
    const { tableName, path } = dump;
    const input = createReadStream(path, { highWaterMark: READ_CHUNK_BYTES });
    yield { name: `records/${tableName}.jsonl`, input };
    yield { name: `spreadsheets/${tableName}.csv`, input: Readable.from(generateCsvChunks(dump)) };
    if (tableName === 'media') mediaDump = dump;
  }
  yield* listFileEntries(mediaStorage, mediaDump);
}

/** `signal` closes the current entry's file when the download is cancelled. */
async function writeEntries(zipStream, entries, signal) {
  const writeEntry = promisify(zipStream.entry.bind(zipStream));
  for await (const { input, ...options } of entries) await writeEntry(addAbortSignal(signal, input), options);
  zipStream.finalize();
}

/** Yields the bytes of a ZIP file. It starts after the first table's dump, because clients time out on a silent response. */
export async function* generateCompanyArchive(context) {
  const dumpDirectory = await mkdtemp(join(tmpdir(), `truckside-archive-${context.companyId}-`));
  const dumpStream = new PassThrough({ objectMode: true });
  const dumpPromise = dumpCompanyTables(context, dumpDirectory, dumpStream);
  const zipStream = new ZipStream();
  const abortController = new AbortController();
  const entries = listEntries(context.dependencies.mediaStorage, dumpStream);
  writeEntries(zipStream, entries, abortController.signal).catch((error) => zipStream.destroy(error));
  try {
    yield* zipStream;
  } finally {
    abortController.abort();
    dumpStream.destroy();
    await dumpPromise;
    await rm(dumpDirectory, { recursive: true, force: true });
  }
}
