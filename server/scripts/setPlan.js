import { parseArgs } from 'node:util';
import { getInstantInZone } from '@truckside/domain/dates';
import { PLAN_TIERS } from '@truckside/domain/plans';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { parseDatabaseUrl } from '../src/config.js';
import { openDatabase } from '../src/db/database.js';
import { executeMutation } from '../src/db/executeMutation.js';
import { getCompany } from '../src/features/companies/service.js';
import { companies } from '../src/features/companies/tables.js';
import { addTopups, setPlan } from '../src/features/plans/service.js';
import { dateSchema, idSchema } from '../src/http/schemas.js';
import { createLogger } from '../src/logger.js';
import { createRequestContext } from '../src/requestContext.js';
import { parseInput } from '../src/validation.js';

const USAGE =
  'Usage: npm run set-plan -- --company <slug or id> [--plan free|team] [--expires YYYY-MM-DD] [--topups N]';
const MAX_TOPUP_COUNT = 10_000;

const optionsSchema = z
  .object({
    company: z.string(),
    plan: z.enum(PLAN_TIERS).optional(),
    expires: dateSchema.optional(),
    topups: z.coerce.number().int().min(1).max(MAX_TOPUP_COUNT).optional(),
  })
  .refine(({ plan, expires }) => !expires || plan === 'team', { path: ['expires'], message: 'Expected --plan team' });

function parseOptions() {
  const options = Object.fromEntries(Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }]));
  return parseInput(optionsSchema, parseArgs({ options }).values);
}

async function applyOptions(database, { company: slugOrId, plan, expires, topups }) {
  const keyColumn = idSchema.safeParse(slugOrId).success ? companies.id : companies.slug;
  const [company] = await database.db.select({ id: companies.id }).from(companies).where(eq(keyColumn, slugOrId));
  if (!company) throw new Error(`No company has the slug or id "${slugOrId}"`);

  const requestContext = createRequestContext({ database, getCurrentTime: () => new Date() });
  return executeMutation({ ...requestContext, companyId: company.id }, async (context) => {
    if (plan) await setPlan(context, plan, expires && getInstantInZone(expires, '00:00', context.timeZone));
    if (topups) await addTopups(context, topups);
    return getCompany(context);
  });
}

try {
  const options = parseOptions();
  const database = openDatabase(parseDatabaseUrl(process.env), createLogger('warn'));
  const { name, planTier, planExpiresAt, aiTopupBalance } = await applyOptions(database, options).finally(
    database.close,
  );
  console.log(`${name}: plan ${planTier}, expires ${planExpiresAt ?? 'never'}, ${aiTopupBalance} top-up messages`);
} catch (error) {
  console.error(`${error.cause?.message || error.message || error.code}\n${USAGE}`);
  process.exitCode = 1;
}
