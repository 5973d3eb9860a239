import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { ApiError } from '../errors.js';
import { buildNewRow } from './records.js';

/** Returns `rows` as the relation `source`. They are one JSON parameter, because Drizzle is slow to bind thousands. */
function buildSourceRelation(table, rows, fields) {
  const definitions = fields.map((field) => sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`);
  return sql`jsonb_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(definitions, sql`, `)})`;
}

/**
 * Inserts a row for each of `valuesList` in one statement, and returns their `columns`. Throws a 409 when an id is in
 * use. The values and the table's defaults must be plain values, not SQL expressions.
 */
export async function insertRows(context, table, valuesList, columns = { id: table.id }) {
  if (valuesList.length === 0) return [];
  const isWritable = (field) => !table[field].generated && !table[field].generatedIdentity;
  const fields = Object.keys(getTableColumns(table)).filter(isWritable);
  const applyDefaults = (row) =>
    Object.fromEntries(fields.map((field) => [field, row[field] === undefined ? table[field].default : row[field]]));
  const newRows = valuesList.map((values) => applyDefaults(buildNewRow(context, values)));
  const rows = await context.db
    .insert(table)
    .select(sql`select * from ${buildSourceRelation(table, newRows, fields)}`)
    .onConflictDoNothing({ target: [table.companyId, table.id] })
    .returning(columns);
  if (rows.length < valuesList.length) {
    throw new ApiError(409, 'id_in_use', `One of the ids ${valuesList.map((values) => values.id)} is in use`);
  }
  return rows;
}

/** Writes each of `rows` to the row with its `id`, deleted or not, in one statement. All must have `fields`. */
export async function updateRowsById(context, table, rows, fields) {
  if (rows.length === 0) return;
  const changes = Object.fromEntries(fields.map((field) => [field, sql`source.${sql.identifier(field)}`]));
  await context.db
    .update(table)
    .set({ ...changes, syncVersion: context.syncVersion })
    .from(buildSourceRelation(table, rows, ['id', ...fields]))
    .where(and(eq(table.companyId, context.companyId), eq(table.id, sql`source.id`)));
}
