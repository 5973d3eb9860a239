import { createHash } from 'node:crypto';
import { millisecondsInWeek } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor } from '../../db/cursor.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { mutations } from '../../db/tables.js';
import { getServerSettings } from '../companies/service.js';
import { companies } from '../companies/tables.js';
import { dueTaskColumns } from '../dueTasks/service.js';
import { members } from '../members/tables.js';
import { syncedEntities } from './entities.js';

const { placeholder } = sql;
const HASH_LENGTH = 12;
const versionSchema = z.int().min(0);

/** The content of a sync cursor. */
const positionSchema = z.object({
  // After the last page, the phone holds every change up to this version.
  version: versionSchema,
  nonce: z.uuid(),
  scope: z.string(),
  resetAt: z.int(),
  // Present between the pages of one pull.
  page: z
    .object({
      isReset: z.boolean(),
      sinceVersion: versionSchema,
      entityIndex: z.int().min(0),
      lastVersion: versionSchema,
      lastId: z.guid(),
    })
    .optional(),
});

const recordFormat = JSON.stringify(
  syncedEntities.map(({ name, syncSchema }) => [name, Object.keys(syncSchema.shape)]),
);

const selectSyncHead = definePreparedQuery((db) =>
  db
    .select({
      version: companies.syncVersion,
      nonce: companies.syncNonce,
      role: members.role,
      visibilityVersion: members.visibilityVersion,
      dueTaskFields: dueTaskColumns,
    })
    .from(companies)
    .innerJoin(members, and(eq(members.companyId, companies.id), eq(members.id, placeholder('memberId'))))
    .where(eq(companies.id, placeholder('companyId'))),
);

const selectNonce = definePreparedQuery((db) =>
  db
    .select({ nonce: mutations.syncNonce })
    .from(mutations)
    .where(and(eq(mutations.companyId, placeholder('companyId')), eq(mutations.syncVersion, placeholder('version')))),
);

/**
 * Returns the company's latest `version`, `nonce` and `dueTaskFields`, the member's `role`, and a `scope` that changes
 * with the member, their visibility version, the server's settings and the fields that this release syncs.
 */
export async function getSyncHead({ db, companyId, member, dependencies }) {
  const [{ visibilityVersion, ...head }] = await selectSyncHead(db, { companyId, memberId: member.id });
  const scopeHash = createHash('sha256').update(`${member.id} ${visibilityVersion} ${recordFormat}`);
  scopeHash.update(JSON.stringify(getServerSettings(dependencies)));
  return { ...head, scope: scopeHash.digest('base64url').slice(0, HASH_LENGTH) };
}

/** Returns the position in `cursor`, or undefined when the phone needs a reset. */
export async function findResumablePosition({ db, companyId, now }, cursor, head) {
  const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  if (position?.scope !== head.scope || now - position.resetAt > millisecondsInWeek) return undefined;
  if (position.nonce === head.nonce) return position;

  const [mutation] = await selectNonce(db, { companyId, version: position.version });
  return mutation?.nonce === position.nonce ? position : undefined;
}
