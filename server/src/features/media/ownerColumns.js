import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import { media } from './tables.js';

export function isMediaOfOwner({ ownerType, ownerId }) {
  return and(eq(media.ownerType, ownerType), eq(media.ownerId, ownerId));
}

/** Matches, in a subquery, the undeleted media of the enclosing query's row of `ownerTable`. */
export function isMediaOfOwnerRow(ownerType, ownerTable) {
  return and(
    eq(media.companyId, ownerTable.companyId),
    eq(media.ownerId, ownerTable.id),
    eq(media.ownerType, ownerType),
    isNull(media.deletedAt),
  );
}

/** The `photoIds` of an owner's entity, for its `computedColumns`. */
export function definePhotoIdsColumn(ownerType, ownerTable) {
  const order = sql`${asc(media.addedAt)}, ${asc(media.sequenceNumber)}`;
  return sql`array(select ${media.id}::text from ${media} where ${isMediaOfOwnerRow(ownerType, ownerTable)} order by ${order})`;
}
