import { matchesCompanyName } from '@truckside/domain/companies';
import { eq } from 'drizzle-orm';
import { ApiError } from '../../errors.js';
import { assertCurrentOwner } from '../auth/memberships.js';
import { companies } from '../companies/tables.js';
import { scheduleCompanyFileCleanup, runDueFileCleanups } from '../media/cleanup.js';

/**
 * Deletes the company's rows, closes its sockets, and starts to delete its files.
 *
 * @param {string} typedName The owner's confirmation.
 * @param {(context: object) => Promise<void>} [assertPrecondition] Runs under the company's lock.
 */
export async function deleteCompany(requestContext, typedName, assertPrecondition) {
  const { dependencies, companyId } = requestContext;
  const isCompany = eq(companies.id, companyId);
  await dependencies.database.runTransaction(async (db) => {
    const context = { ...requestContext, db };
    const [company] = await db.select({ name: companies.name }).from(companies).where(isCompany).for('update');
    await assertCurrentOwner(context);
    await assertPrecondition?.(context);
    if (!matchesCompanyName(typedName, company.name)) {
      throw new ApiError(409, 'company_name_mismatch', `companyName is not the name of companyId ${companyId}`);
    }
    await scheduleCompanyFileCleanup(context);
    await db.delete(companies).where(isCompany);
  });
  dependencies.database.events.publishChange(companyId);
  // Deleting years of photos takes longer than a request may.
  runDueFileCleanups(dependencies);
  return { ok: true };
}
