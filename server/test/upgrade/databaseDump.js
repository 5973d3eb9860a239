import pg from 'pg';
import { joinTableStatements, listTables } from '../databaseTables.js';

/** Runs `callback(client)` in a UTC session, so that the JSON form of a timestamp is the same on every machine. */
export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({ connectionString: databaseUrl, options: '-c timezone=UTC' });
  await client.connect();
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

export async function listAppliedMigrations(client) {
  return (await client.query('select hash, created_at from drizzle.__drizzle_migrations order by id')).rows;
}

/** Returns every row as JSON, in the form `{ [tableName]: rows }`. */
export async function dumpRows(client) {
  const rowsByTable = {};
  for (const { name } of await listTables(client)) {
    const { rows } = await client.query(`select to_json(${name}.*) as json from ${name}`);
    rowsByTable[name] = rows.map(({ json }) => json);
  }
  return rowsByTable;
}

/** Inserts the result of `dumpRows` into an empty database with the same schema. */
export async function loadRows(client, rowsByTable) {
  const insertText = joinTableStatements(
    await listTables(client),
    ({ name, columns }) => `
      insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, $1::json -> '${name}')`,
  );
  await client.query(insertText, [rowsByTable]);
}
