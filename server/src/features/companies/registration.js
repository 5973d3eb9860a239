import { randomBytes, randomUUID } from 'node:crypto';
import { getDateInZone } from '@truckside/domain/dates';
import { PLAN_LIMITS } from '@truckside/domain/plans';
import { normalizeSearchText } from '@truckside/domain/search';
import { executeMutationInTransaction } from '../../db/executeMutation.js';
import { ApiError } from '../../errors.js';
import { createAlreadyMemberError, getMembership, lockActiveMembership } from '../auth/memberships.js';
import { bindSessionsToMember } from '../auth/sessions.js';
import { insertOwner } from '../members/service.js';
import { normalizePhoneField } from './phoneField.js';
import { companies } from './tables.js';

const MAX_SLUG_WORDS = 8;

function createSlugCandidates(name) {
  const words = normalizeSearchText(name).match(/[a-z0-9]{1,20}/g) ?? ['company'];
  const slug = words.slice(0, MAX_SLUG_WORDS).join('-');
  return [slug, `${slug}-${randomBytes(4).toString('hex')}`];
}

async function insertCompany({ db, now }, profile) {
  const periodStart = getDateInZone(now, profile.timeZone);
  const values = {
    ...profile,
    ...PLAN_LIMITS.free,
    planTier: 'free',
    phone: normalizePhoneField(profile.phone, profile.country),
    periodStart,
    periodDay: Number(periodStart.slice(-2)),
    createdAt: now.toISOString(),
  };
  for (const slug of createSlugCandidates(profile.name)) {
    const { rowCount } = await db
      .insert(companies)
      .values({ ...values, slug })
      .onConflictDoNothing();
    if (rowCount === 1) return;
  }
  throw new ApiError(409, 'id_in_use', `A company with id ${profile.id} already exists`);
}

/** Creates a company whose owner is the signed-in user. */
export function createCompany(requestContext, { id: companyId = randomUUID(), ...profile }) {
  return requestContext.dependencies.database.runTransaction(async (db) => {
    const context = { ...requestContext, db, companyId, member: null };
    const activeMembership = await lockActiveMembership(context);
    if (activeMembership?.companyId === companyId) return getMembership({ ...context, ...activeMembership });
    if (activeMembership) throw createAlreadyMemberError(context.userId);

    await insertCompany(context, { ...profile, id: companyId });
    const member = await executeMutationInTransaction(context, insertOwner);
    await bindSessionsToMember(context, member.id);
    return getMembership({ ...context, member });
  });
}
