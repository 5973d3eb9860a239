import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../errors.js';
import { buildNewRow } from './records.js';

// A statement may have 65,535 parameters, and each value is one.
const MAX_ROWS_PER_INSERT = 1_000;

/** Inserts a row for each of `valuesList`, and returns their `columns`. Throws a 409 when an id is in use. */
export async function insertRows(context, table, valuesList, columns = { id: table.id }) {
  const rows = [];
  for (let offset = 0; offset < valuesList.length; offset += MAX_ROWS_PER_INSERT) {
    const newRows = valuesList
      .slice(offset, offset + MAX_ROWS_PER_INSERT)
      .map((values) => buildNewRow(context, values));
    const insertedRows = await context.db
      .insert(table)
      .values(newRows)
      .onConflictDoNothing({ target: [table.companyId, table.id] })
      .returning(columns);
    rows.push(...insertedRows);
  }
  if (rows.length < valuesList.length) {
    throw new ApiError(409, 'id_in_use', `One of the ids ${valuesList.map((values) => values.id)} is in use`);
  }
  return rows;
}

/** Writes each of `rows` to the row with its `id`, deleted or not, in one statement. All must have `fields`. */
export async function updateRowsById(context, table, rows, fields) {
  if (rows.length === 0) return;
  const definitions = ['id', ...fields].map(
    (field) => sql`${sql.identifier(field)} ${sql.raw(table[field].getSQLType())}`,
  );
  const changes = Object.fromEntries(fields.map((field) => [field, sql`source.${sql.identifier(field)}`]));
  await context.db
    .update(table)
    .set({ ...changes, syncVersion: context.syncVersion })
    .from(sql`jsonb_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(definitions, sql`, `)})`)
    .where(and(eq(table.companyId, context.companyId), eq(table.id, sql`source.id`)));
}
