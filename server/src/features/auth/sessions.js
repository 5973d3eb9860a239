import { createHash, randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, gte, isNull, lt, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { ApiError } from '../../errors.js';
import { members } from '../members/tables.js';
import { membershipColumns } from './memberships.js';
import { sessions } from './tables.js';

const IDLE_TIMEOUT_MILLISECONDS = 90 * millisecondsInDay;
// lastUsedAt is written at most this often, so that reads do not become writes.
const REFRESH_INTERVAL_MILLISECONDS = millisecondsInHour;

function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

function getExpiryCutoff(now) {
  return new Date(now - IDLE_TIMEOUT_MILLISECONDS).toISOString();
}

const isSessionMember = and(eq(members.userId, sessions.userId), eq(members.id, sessions.memberId));

const selectSession = definePreparedQuery((db) =>
  db
    .select({
      userId: sessions.userId,
      memberId: sessions.memberId,
      lastUsedAt: sessions.lastUsedAt,
      ...membershipColumns,
    })
    .from(sessions)
    .leftJoin(members, isSessionMember)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

const selectActiveMembers = definePreparedQuery((db) =>
  db
    .select({ tokenHash: sessions.tokenHash, member: membershipColumns.member })
    .from(sessions)
    .innerJoin(members, and(isSessionMember, eq(members.active, true)))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gte(sessions.lastUsedAt, sql.placeholder('expiryCutoff')),
      ),
    ),
);

/** Creates a session, removes the user's expired ones, and returns the token. Only its hash is stored. */
export async function createSession({ db, now, userId, member }) {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), lt(sessions.lastUsedAt, getExpiryCutoff(now))));

  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, memberId: member?.id, lastUsedAt: now.toISOString() });
  return token;
}

/** Returns the request context's identity fields for `token`, or throws a 401. */
export async function authenticateToken({ db, now }, token) {
  if (!token) throw new ApiError(401, 'unauthenticated', 'The Authorization header has no bearer token');
  const tokenHash = hashToken(token);
  const [session] = await selectSession(db, { tokenHash });
  if (session?.userId === null) throw new ApiError(401, 'account_deleted', "The session's user was deleted");
  const idleMilliseconds = session ? now - new Date(session.lastUsedAt) : Infinity;
  if (idleMilliseconds > IDLE_TIMEOUT_MILLISECONDS) {
    throw new ApiError(401, 'unauthenticated', 'The session token is unknown or expired');
  }
  // A member's row is removed only with its company.
  if (session.memberId && !session.member && (await db.$count(members, eq(members.id, session.memberId))) === 0) {
    throw new ApiError(401, 'company_deleted', `The company of memberId ${session.memberId} was deleted`);
  }
  if (idleMilliseconds > REFRESH_INTERVAL_MILLISECONDS) {
    await db.update(sessions).set({ lastUsedAt: now.toISOString() }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { tokenHash, userId: session.userId, companyId: session.companyId, member: session.member };
}

/** Returns a Map that holds the member of each valid session among `tokenHashes`, if that member is active. */
export async function findActiveMembersByTokenHash({ db, now }, tokenHashes) {
  const rows = await selectActiveMembers(db, { tokenHashes, expiryCutoff: getExpiryCutoff(now) });
  return new Map(rows.map(({ tokenHash, member }) => [tokenHash, member]));
}

/** Binds the current session, and the user's sessions that have no member, to `memberId`. */
export async function bindSessionsToMember({ db, userId, tokenHash }, memberId) {
  await db
    .update(sessions)
    .set({ memberId })
    .where(and(eq(sessions.userId, userId), or(eq(sessions.tokenHash, tokenHash), isNull(sessions.memberId))));
}

export async function deleteSession({ db, dependencies, tokenHash, companyId }) {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  // Delivering the event closes this session's sockets.
  if (companyId) dependencies.database.events.publishChange(companyId);
  return { ok: true };
}
