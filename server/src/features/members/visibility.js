import { eq, inArray, sql } from 'drizzle-orm';
import { scopeToCompany } from '../../db/records.js';
import { members } from './tables.js';

const isEmployee = eq(members.role, 'employee');

/**
 * Makes the next pull of the members that satisfy `conditions` a reset. Call it when unchanged records become visible
 * to them, or when records become hidden from them.
 */
export async function invalidateCaches(context, ...conditions) {
  await context.db
    .update(members)
    .set({ visibilityVersion: sql`${members.visibilityVersion} + 1` })
    .where(scopeToCompany(context, members, ...conditions));
}

/** Like `invalidateCaches`, for the employees among `memberIds`. Admins see every record already. */
export async function invalidateEmployeeCaches(context, memberIds) {
  if (memberIds.length === 0) return;
  await invalidateCaches(context, inArray(members.id, memberIds), isEmployee);
}

export function invalidateAllEmployeeCaches(context) {
  return invalidateCaches(context, isEmployee);
}
