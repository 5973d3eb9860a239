import { eq } from 'drizzle-orm';
import { executeMutation } from '../../db/executeMutation.js';
import { companies } from '../companies/tables.js';
import { quotaResetTask } from '../plans/quota.js';
import { planExpiryTask } from '../plans/service.js';
import { visitGenerationTask } from '../workOrderSeries/generation.js';

/**
 * A write that becomes due with time. There is no scheduler: the first request that finds it due runs it.
 *
 * @typedef {object} DueTask
 * @property {string[]} companyFields The columns of `companies` that its functions read.
 * @property {(company: object, now: Date) => boolean} isDue Called on every pull, so it runs no query.
 * @property {(mutationContext: object, company: object) => Promise<unknown>} run Must make `isDue` false.
 */

/** @type {DueTask[]} */
const dueTasks = [quotaResetTask, planExpiryTask, visitGenerationTask];

export const dueTaskColumns = Object.fromEntries(
  dueTasks.flatMap((task) => task.companyFields).map((field) => [field, companies[field]]),
);

function findDueTasks(company, now) {
  return dueTasks.filter((task) => task.isDue(company, now));
}

async function selectTaskFields({ db, companyId }) {
  const [company] = await db.select(dueTaskColumns).from(companies).where(eq(companies.id, companyId));
  return company;
}

/** `company` has the fields of `dueTaskColumns`. Returns whether any task was due. Call it outside a mutation. */
export async function runDueTasks(requestContext, company) {
  const { now } = requestContext;
  if (findDueTasks(company, now).length === 0) return false;

  await executeMutation({ ...requestContext, member: null }, async (context) => {
    // Another request may have run the tasks while this one waited for the company's lock.
    const lockedCompany = await selectTaskFields(context);
    for (const task of findDueTasks(lockedCompany, now)) await task.run(context, lockedCompany);
  });
  return true;
}

export async function loadAndRunDueTasks(context) {
  return runDueTasks(context, await selectTaskFields(context));
}
