import { and, eq, inArray } from 'drizzle-orm';
import { mutations } from '../../db/tables.js';

/** Returns those of `idempotencyKeys` that no stored write of the member has. */
export async function listMissingKeys({ db, member }, idempotencyKeys) {
  const rows = await db
    .select({ key: mutations.idempotencyKey })
    .from(mutations)
    .where(and(eq(mutations.memberId, member.id), inArray(mutations.idempotencyKey, idempotencyKeys)));
  const storedKeys = new Set(rows.map((row) => row.key));
  return idempotencyKeys.filter((key) => !storedKeys.has(key));
}
