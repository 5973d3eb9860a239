import { isAdmin } from '@truckside/domain/members';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';

/**
 * Describes how a tenant table appears in the API. REST and sync both read through it, so they cannot disagree on
 * what a member may see.
 *
 * @param {object} definition
 * @param {string} definition.name Key of the entity in a sync response.
 * @param {import('drizzle-orm/pg-core').PgTable} definition.table
 * @param {import('zod').ZodObject} definition.schema Only the columns that it names are selected.
 * @param {Record<string, import('drizzle-orm').SQL>} [definition.computedColumns]
 * @param {(memberId: unknown, companyId: unknown) => import('drizzle-orm').SQL} [definition.getEmployeeCondition]
 *   Matches the rows that an employee may see; none by default. The ids may be placeholders. A subquery must filter
 *   by `companyId`: with only a join to the outer row, PostgreSQL may read and hash the rows of every company.
 * @param {(memberId: unknown) => import('drizzle-orm').SQL} [definition.getMemberCondition] Like
 *   `getEmployeeCondition`, but applies to admins too; all rows by default.
 * @param {(cutoff: unknown, companyId: unknown) => import('drizzle-orm').SQL} [definition.getWorkingSetCondition]
 *   Matches the rows that a reset sends; all by default. `cutoff` is an instant or its placeholder.
 * @param {(row: object, member: object | null) => object} [definition.toRecord] Derives and redacts fields.
 */
export function defineEntity({
  name,
  table,
  schema,
  computedColumns,
  getEmployeeCondition = () => sql`false`,
  getMemberCondition,
  getWorkingSetCondition = () => sql`true`,
  toRecord = (row) => row,
}) {
  const exposedColumns = Object.entries(getTableColumns(table)).filter(([field]) => field in schema.shape);
  const columns = { ...Object.fromEntries(exposedColumns), ...computedColumns };
  return { name, table, schema, columns, getEmployeeCondition, getMemberCondition, getWorkingSetCondition, toRecord };
}

/** A null `member` is the server acting for itself, which is unrestricted. */
export function isRestrictedMember(member) {
  return member !== null && !isAdmin(member);
}

/** Matches the rows of `entity` that the viewer may see, deleted ones included. Ids may be placeholders. */
export function getVisibilityCondition(entity, { companyId, viewerId, isRestricted }) {
  return and(
    eq(entity.table.companyId, companyId),
    isRestricted ? entity.getEmployeeCondition(viewerId, companyId) : undefined,
    entity.getMemberCondition?.(viewerId),
  );
}

export function getViewer({ companyId, member }) {
  return { companyId, viewerId: member?.id, isRestricted: isRestrictedMember(member) };
}

/** The viewer of a prepared query, which is then executed with the values from `getViewer`. */
export function getPlaceholderViewer(isRestricted) {
  return { companyId: sql.placeholder('companyId'), viewerId: sql.placeholder('viewerId'), isRestricted };
}
