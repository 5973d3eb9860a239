import { DEFAULT_PAGE_SIZE } from '@truckside/domain/limits';
import { and, asc, desc, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createValidationError } from '../errors.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { getPlaceholderViewer, getViewer, getVisibilityCondition } from './entity.js';
import { definePreparedQueryVariants } from './preparedQuery.js';

const { placeholder } = sql;
const DATA_EXCEPTION_CLASS = '22';

function createCursorError() {
  return createValidationError({ cursor: 'Expected a nextCursor value from this list' });
}

/**
 * Returns `list(context, { cursor, limit, ...filterValues })`, which pages through `entity` by (`sortField`, id).
 *
 * @param {object} definition
 * @param {object} definition.entity
 * @param {string} definition.sortField A non-null field of the entity's schema.
 * @param {boolean} [definition.isDescending]
 * @param {Record<string, Function>} [definition.filters] Each takes its value's placeholder and returns a condition.
 */
export function defineListQuery({ entity, sortField, isDescending = false, filters = {} }) {
  const { table } = entity;
  const positionSchema = z.object({ lastSortValue: entity.schema.shape[sortField], lastId: z.uuid() });
  const sortKey = sql`(${table[sortField]}, ${table.id})`;
  const lastSortKey = sql`(${placeholder('lastSortValue')}, ${placeholder('lastId')})`;
  const cursorCondition = isDescending ? sql`${sortKey} < ${lastSortKey}` : sql`${sortKey} > ${lastSortKey}`;
  const sortColumns = [table[sortField], table.id].map(isDescending ? desc : asc);

  const selectRows = definePreparedQueryVariants(
    (db, { isRestricted, filterNames, hasCursor, hasDefaultLimit }) =>
      db
        .select(entity.columns)
        .from(table)
        .where(
          and(
            getVisibilityCondition(entity, getPlaceholderViewer(isRestricted)),
            isNull(table.deletedAt),
            hasCursor ? cursorCondition : undefined,
            ...filterNames.map((filterName) => filters[filterName](placeholder(filterName))),
          ),
        )
        .orderBy(...sortColumns)
        // PostgreSQL plans a statement again at each call when its LIMIT is a parameter.
        .limit(hasDefaultLimit ? sql.raw(String(DEFAULT_PAGE_SIZE + 1)) : placeholder('rowLimit')),
    ({ isRestricted, filterNames }) => ({ needsCustomPlan: isRestricted || filterNames.length > 0 }),
  );

  return async function listRecords(context, { cursor, limit, ...filterValues }) {
    const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
    if (cursor && !position) throw createCursorError();

    const viewer = getViewer(context);
    const filterNames = Object.keys(filters).filter((filterName) => filterValues[filterName] !== undefined);
    const variant = {
      isRestricted: viewer.isRestricted,
      filterNames,
      hasCursor: Boolean(position),
      hasDefaultLimit: limit === DEFAULT_PAGE_SIZE,
    };
    const rows = await selectRows(context.db, variant, {
      ...filterValues,
      ...position,
      ...viewer,
      rowLimit: limit + 1,
    }).catch((error) => {
      // The field's schema can admit a lastSortValue that its column does not, such as a NUL or 2 ** 31.
      throw position && error.cause?.code?.startsWith(DATA_EXCEPTION_CLASS) ? createCursorError() : error;
    });

    const items = rows.slice(0, limit).map((row) => entity.toRecord(row, context.member));
    if (rows.length <= limit) return { items, nextCursor: null };
    const lastRow = rows[limit - 1];
    return { items, nextCursor: encodeCursor({ lastSortValue: lastRow[sortField], lastId: lastRow.id }) };
  };
}
