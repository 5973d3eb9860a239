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
 * @param {import('zod').ZodObject} [definition.syncSchema] `schema` without the columns that no screen reads.
 * @param {Record<string, import('drizzle-orm').SQL>} [definition.computedColumns]
 * @param {(memberId: unknown, companyId: unknown) => import('drizzle-orm').SQL} [definition.getEmployeeCondition]
 *   Matches the rows that an employee may see; none by default. The ids may be placeholders. A subquery must filter
 *   by `companyId`: with only a join to the outer row, PostgreSQL may read and hash the rows of every company.
 * @param {(memberId: unknown) => import('drizzle-orm').SQL} [definition.getMemberCondition] Like
 *   `getEmployeeCondition`, but applies to admins too; all rows by default.
 * @param {(cutoff: unknown, companyId: unknown) => import('drizzle-orm').SQL} [definition.getWorkingSetCondition]
 *   Matches the rows that a reset sends; all by default. `cutoff` is an instant or its placeholder.
 * @param {import('drizzle-orm').SQL} [definition.adminSyncCondition] Matches the rows that an admin's pull sends; all by
 *   default.
 * @param {(row: object, member: object | null) => object} [definition.toRecord] Derives and redacts fields.
 */
export function defineEntity({
  name,
  table,
  schema,
  syncSchema = schema,
  computedColumns,
  getEmployeeCondition = () => sql`false`,
  getMemberCondition,
  getWorkingSetCondition = () => sql`true`,
  adminSyncCondition,
  toRecord = (row) => row,
}) {
  function pickColumns({ shape }) {
    const exposedColumns = Object.entries(getTableColumns(table)).filter(([field]) => field in shape);
    return { ...Object.fromEntries(exposedColumns), ...computedColumns };
  }
  return {
    name,
    table,
    schema,
    columns: pickColumns(schema),
    syncSchema,
    syncColumns: pickColumns(syncSchema),
    getEmployeeCondition,
    getMemberCondition,
    getWorkingSetCondition,
    adminSyncCondition,
    toRecord,
  };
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
