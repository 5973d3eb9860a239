import { open, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';

/** @typedef {{ tableName: string, columnNames: string[], path: string }} TableDump `path` is a JSON Lines file. */

const BATCH_ROW_COUNT = 1_000;
// Credentials, and columns that only serve sync and search.
const OMITTED_COLUMN_PATTERN = 'token|secret|password|hash|invite_code|^sync_|^visibility_version$|^search_text$';

// The catalog lists the tables, so a new one needs no registration. `mutations` holds responses, with their tokens.
async function listCompanyTables(db) {
  const { rows } = await db.execute(sql`
    select table_name as "tableName",
      json_agg(json_build_object('name', column_name, 'type', data_type) order by ordinal_position) as columns
    from information_schema.columns
    where table_schema = current_schema() and table_name <> 'mutations' and column_name !~ ${OMITTED_COLUMN_PATTERN}
    group by table_name
    having table_name = 'companies' or bool_or(column_name = 'company_id')
    order by table_name`);
  return rows;
}

// JSON parsers round numbers, so decimals are strings.
function selectColumn({ name, type }) {
  return type === 'numeric' ? sql`${sql.identifier(name)}::text` : sql.identifier(name);
}

async function* fetchJsonLines(db, companyId, { tableName, columns }) {
  const companyColumn = sql.identifier(tableName === 'companies' ? 'id' : 'company_id');
  await db.execute(sql`
    declare dump_cursor no scroll cursor for
    select to_json(company_row)::text as line
    from (
      select ${sql.join(columns.map(selectColumn), sql`, `)}
      from ${sql.identifier(tableName)}
      where ${companyColumn} = ${companyId}
    ) company_row`);
  const fetchRows = async () => (await db.execute(sql.raw(`fetch ${BATCH_ROW_COUNT} from dump_cursor`))).rows;
  for (let rows = await fetchRows(); rows.length > 0; rows = await fetchRows()) {
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await db.execute(sql`close dump_cursor`);
}

/**
 * Writes one snapshot of the company's rows to `outputDirectory`, and each finished TableDump to `dumpStream`. It ignores
 * backpressure, so that a slow reader holds no database connection. It never rejects: an error destroys `dumpStream`.
 */
export async function dumpCompanyTables({ dependencies, companyId }, outputDirectory, dumpStream) {
  async function dumpTables(db) {
    for (const table of await listCompanyTables(db)) {
      if (dumpStream.destroyed) return;
      const path = join(outputDirectory, table.tableName);
      await writeFile(path, fetchJsonLines(db, companyId, table));
      dumpStream.write({ tableName: table.tableName, columnNames: table.columns.map((column) => column.name), path });
    }
  }
  try {
    await dependencies.database.runTransaction(dumpTables, { isSnapshot: true });
    dumpStream.end();
  } catch (error) {
    dumpStream.destroy(error);
  }
}

/** @param {TableDump} dump */
export async function* readRowBatches({ path }) {
  const fileHandle = await open(path);
  try {
    const rows = [];
    for await (const line of fileHandle.readLines()) {
      rows.push(JSON.parse(line));
      if (rows.length === BATCH_ROW_COUNT) yield rows.splice(0);
    }
    if (rows.length > 0) yield rows;
  } finally {
    await fileHandle.close();
  }
}
