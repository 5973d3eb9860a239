import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import { stringify } from 'csv-stringify';
import { CSV_OPTIONS } from '../exports/service.js';
import { dumpCompanyTables, readDumpRows } from './tableDump.js';

const SPREADSHEET_OPTIONS = { ...CSV_OPTIONS, bom: true, header: true, cast: { boolean: String } };

function* listRecordEntries(dumps) {
  for (const dump of dumps) {
    yield { name: `records/${dump.tableName}.jsonl`, input: createReadStream(dump.path), compress: true };
    const input = Readable.from(readDumpRows(dump)).compose(
      stringify({ ...SPREADSHEET_OPTIONS, columns: dump.columnNames }),
    );
    yield { name: `spreadsheets/${dump.tableName}.csv`, input, compress: true };
  }
}

async function* listFileEntries(mediaStorage, mediaDump) {
  const missingNames = [];
  for await (const row of readDumpRows(mediaDump)) {
    if (row.deleted_at) continue;
    const name = `files/${row.owner_type}/${row.owner_id}/${row.id}.${row.mime.split('/')[1]}`;
    const file = await mediaStorage.openFile(row.key);
    if (file) yield { name, input: file.stream, lastModified: new Date(row.created_at) };
    else missingNames.push(`${name}\n`);
  }
  if (missingNames.length > 0) yield { name: 'missing-files.txt', input: Readable.from(missingNames) };
}

async function* listEntries(mediaStorage, dumps) {
  const mediaDump = dumps.find((dump) => dump.tableName === 'media');
  for (const entries of [listRecordEntries(dumps), listFileEntries(mediaStorage, mediaDump)]) {
    for await (const entry of entries) {
      try {
        yield entry;
      } finally {
        // A cancelled download leaves the current file open.
        entry.input.destroy();
      }
    }
  }
}

/** Yields the bytes of a ZIP file. The rows go to disk first, so that a slow download holds no database connection. */
export async function* generateCompanyArchive(context) {
  const dumpDirectory = await mkdtemp(join(tmpdir(), `truckside-archive-${context.companyId}-`));
  try {
    const dumps = await dumpCompanyTables(context, dumpDirectory);
    yield* makeZip(listEntries(context.dependencies.mediaStorage, dumps));
  } finally {
    await rm(dumpDirectory, { recursive: true, force: true });
  }
}
