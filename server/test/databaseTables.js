/** Returns `{ name, columns, hasCompanyId }` for each table. `columns` is the SQL list of its writable columns. */
export async function listTables(client) {
  const { rows } = await client.query(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns,
      bool_or(column_name = 'company_id') as "hasCompanyId"
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name
    order by table_name`);
  return rows;
}

/** Joins one write for each table into one statement. Foreign keys are checked at its end, so any table order works. */
export function joinTableStatements(tables, buildStatement) {
  return `with ${tables.map((table, index) => `step${index} as (${buildStatement(table)})`)} select`;
}
