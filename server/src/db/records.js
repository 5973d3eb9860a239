import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { ApiError } from '../errors.js';
import { getPlaceholderViewer, getViewer, getVisibilityCondition } from './entity.js';
import { definePreparedQueryVariants } from './preparedQuery.js';

/** Matches the undeleted rows of `table` that belong to the context's company and satisfy `conditions`. */
export function scopeToCompany(context, table, ...conditions) {
  return and(eq(table.companyId, context.companyId), isNull(table.deletedAt), ...conditions);
}

/** Like `scopeToCompany`, but matches only the rows of `entity` that the context's member may see. */
export function scopeToViewer(context, entity, ...conditions) {
  return and(getVisibilityCondition(entity, getViewer(context)), isNull(entity.table.deletedAt), ...conditions);
}

function createNotFoundError(entity, id) {
  return new ApiError(404, 'not_found', `${entity.name} has no record with id ${id}`);
}

/** Returns the undeleted records that satisfy `condition` and that the context's member may see. */
export async function selectRecords(context, entity, condition) {
  const rows = await context.db
    .select(entity.columns)
    .from(entity.table)
    .where(scopeToViewer(context, entity, condition));
  return rows.map((row) => entity.toRecord(row, context.member));
}

/** Returns `getQuery(entity)`, whose result is that entity's `definePreparedQueryVariants` query. */
function defineEntityQuery(buildQuery) {
  const queriesByEntity = new WeakMap();
  return function getQuery(entity) {
    if (!queriesByEntity.has(entity)) {
      queriesByEntity.set(
        entity,
        definePreparedQueryVariants((db, variant) => buildQuery(db, entity, variant)),
      );
    }
    return queriesByEntity.get(entity);
  };
}

const getSelectByIdQuery = defineEntityQuery((db, entity, { isRestricted }) => {
  const { table, columns } = entity;
  const isVisible = getVisibilityCondition(entity, getPlaceholderViewer(isRestricted));
  return db
    .select(columns)
    .from(table)
    .where(and(isVisible, isNull(table.deletedAt), eq(table.id, sql.placeholder('id'))));
});

export async function findRecord(context, entity, id) {
  const viewer = getViewer(context);
  const [row] = await getSelectByIdQuery(entity)(context.db, { isRestricted: viewer.isRestricted }, { ...viewer, id });
  return row && entity.toRecord(row, context.member);
}

/** Like `findRecord`, but throws a 404 when the record is missing, deleted or hidden. */
export async function getRecord(context, entity, id) {
  const record = await findRecord(context, entity, id);
  if (!record) throw createNotFoundError(entity, id);
  return record;
}

/** Tells whether any undeleted row of the company satisfies `conditions`, whoever may see it. */
export async function hasRows(context, table, ...conditions) {
  const rows = await context.db
    .select({ exists: sql`true` })
    .from(table)
    .where(scopeToCompany(context, table, ...conditions))
    .limit(1);
  return rows.length > 0;
}

/** Adds the company, an id if there is none, and the mutation's time and sync version to `values`. */
export function buildNewRow(context, values) {
  return {
    ...values,
    id: values.id ?? randomUUID(),
    companyId: context.companyId,
    createdAt: context.now.toISOString(),
    syncVersion: context.syncVersion,
  };
}

// Null fields are part of the statement, because Drizzle encodes a null placeholder value of a jsonb column as JSON.
const getInsertQuery = defineEntityQuery((db, { table, columns }, fieldShapes) =>
  db
    .insert(table)
    .values(
      Object.fromEntries(
        fieldShapes.map(({ field, isNullValue }) => [field, isNullValue ? null : sql.placeholder(field)]),
      ),
    )
    .onConflictDoNothing({ target: [table.companyId, table.id] })
    .returning(columns),
);

/** `values` holds plain values, not SQL expressions. */
export async function insertRecord(context, entity, values) {
  const newRow = buildNewRow(context, values);
  const fields = Object.keys(getTableColumns(entity.table)).filter((field) => newRow[field] !== undefined);
  const fieldShapes = fields.map((field) => ({ field, isNullValue: newRow[field] === null }));
  const [row] = await getInsertQuery(entity)(context.db, fieldShapes, newRow);
  if (!row) throw new ApiError(409, 'id_in_use', `${entity.name} already has a record with id ${values.id}`);
  return entity.toRecord(row, context.member);
}

/** Inserts the record with `values.id`, or overwrites it with `values`. A deleted record is restored. */
export async function upsertRecord(context, { table, columns, toRecord }, values) {
  const [row] = await context.db
    .insert(table)
    .values(buildNewRow(context, values))
    .onConflictDoUpdate({
      target: [table.companyId, table.id],
      set: { ...values, deletedAt: null, syncVersion: context.syncVersion },
    })
    .returning(columns);
  return toRecord(row, context.member);
}

/** Applies `changes` to the matching rows and stamps them, so that the next pull sends them. */
export function updateRows(context, table, condition, changes) {
  return context.db
    .update(table)
    .set({ ...changes, syncVersion: context.syncVersion })
    .where(scopeToCompany(context, table, condition));
}

/** Stamps the matching rows without changing them, so that the next pull sends them with their computed columns. */
export function restampRows(context, table, condition) {
  return updateRows(context, table, condition, {});
}

export function softDeleteRows(context, table, condition) {
  return updateRows(context, table, condition, { deletedAt: context.now.toISOString() });
}

export async function updateRecord(context, entity, id, changes) {
  const [row] = await updateRows(context, entity.table, eq(entity.table.id, id), changes).returning(entity.columns);
  if (!row) throw createNotFoundError(entity, id);
  return entity.toRecord(row, context.member);
}

/** Leaves a tombstone, which tells phones to drop the record. */
export async function softDeleteRecord(context, entity, id) {
  await updateRecord(context, entity, id, { deletedAt: context.now.toISOString() });
  return { id, deleted: true };
}
