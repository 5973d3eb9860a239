import { and, eq, isNull, sql } from 'drizzle-orm';
import { getPlaceholderViewer, getViewer, getVisibilityCondition } from '../../db/entity.js';
import { definePreparedQuery, definePreparedQueryVariants } from '../../db/preparedQuery.js';
import { companies } from '../companies/tables.js';
import { syncedEntities } from './entities.js';
import { getWorkingSetCutoff } from './workingSet.js';

const { placeholder } = sql;
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export const SYNC_PAGE_SIZE = 2_000;

function getLatestVersionColumn(table) {
  return sql`(select coalesce(max(sync_version), 0) from ${table} where company_id = companies.id)`.mapWith(Number);
}

// A write changes few entities, so one query saves the queries of all the others.
const selectLatestVersions = definePreparedQuery((db) =>
  db
    .select(Object.fromEntries(syncedEntities.map(({ name, table }) => [name, getLatestVersionColumn(table)])))
    .from(companies)
    .where(eq(companies.id, placeholder('companyId'))),
);

function buildChangedRowsQuery(db, { entityIndex, isRestricted, isReset }) {
  const entity = syncedEntities[entityIndex];
  const { table } = entity;
  return db
    .select({ ...entity.syncColumns, syncVersion: table.syncVersion, isTombstone: sql`${table.deletedAt} is not null` })
    .from(table)
    .where(
      and(
        getVisibilityCondition(entity, getPlaceholderViewer(isRestricted)),
        isRestricted ? undefined : entity.adminSyncCondition,
        sql`(${table.syncVersion}, ${table.id}) > (${placeholder('lastVersion')}, ${placeholder('lastId')})`,
        isReset
          ? and(isNull(table.deletedAt), entity.getWorkingSetCondition(placeholder('cutoff'), placeholder('companyId')))
          : undefined,
      ),
    )
    .orderBy(table.syncVersion, table.id)
    .limit(placeholder('rowLimit'));
}

const selectChangedRows = definePreparedQueryVariants(buildChangedRowsQuery, ({ isReset }) => ({
  needsCustomPlan: isReset,
}));

/** Returns the page position before the first row of `syncedEntities[entityIndex]` that changed after `sinceVersion`. */
export function createPagePosition({ isReset, sinceVersion }, entityIndex = 0) {
  return { isReset, sinceVersion, entityIndex, lastVersion: sinceVersion, lastId: MAX_UUID };
}

/** Reads up to SYNC_PAGE_SIZE changes after `startPage`. `nextPage` is undefined when none remain. */
export async function readChanges(context, startPage) {
  const viewer = getViewer(context);
  const cutoff = getWorkingSetCutoff(context);
  const [latestVersions] = await selectLatestVersions(context.db, viewer);
  const records = {};
  const deletedIds = {};
  let rowLimit = SYNC_PAGE_SIZE;
  let page = startPage;

  while (page.entityIndex < syncedEntities.length) {
    const { entityIndex, isReset, lastVersion, lastId } = page;
    const entity = syncedEntities[entityIndex];
    const variant = { entityIndex, isRestricted: viewer.isRestricted, isReset };
    const values = { ...viewer, cutoff, lastVersion, lastId, rowLimit };
    const hasChanged = latestVersions[entity.name] > page.sinceVersion;
    const rows = hasChanged ? await selectChangedRows(context.db, variant, values) : [];

    for (const { syncVersion, isTombstone, ...fields } of rows) {
      if (isTombstone) (deletedIds[entity.name] ??= []).push(fields.id);
      else (records[entity.name] ??= []).push(entity.toRecord(fields, context.member));
    }

    rowLimit -= rows.length;
    if (rowLimit === 0) {
      const lastRow = rows.at(-1);
      return { records, deletedIds, nextPage: { ...page, lastVersion: lastRow.syncVersion, lastId: lastRow.id } };
    }
    page = createPagePosition(page, entityIndex + 1);
  }
  return { records, deletedIds, nextPage: undefined };
}
