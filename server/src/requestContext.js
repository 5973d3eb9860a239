/**
 * The first parameter of every service function.
 *
 * @typedef {object} RequestContext
 * @property {import('./app.js').Dependencies} dependencies
 * @property {import('drizzle-orm/node-postgres').NodePgDatabase} db The pool, or the transaction inside a mutation.
 * @property {Date} now
 * @property {string} [clientAddress] Set on public routes.
 * @property {string} [tokenHash]
 * @property {string} [userId]
 * @property {string | null} [companyId]
 * @property {{ id: string, role: string, active: boolean } | null} [member] Null when no member is acting.
 * @property {{ key: string, operation: string }} [idempotency]
 */

/** @returns {RequestContext} */
export function createRequestContext(dependencies) {
  return { dependencies, db: dependencies.database.db, now: dependencies.getCurrentTime(), member: null };
}
