import { executeMutation } from '../../db/executeMutation.js';
import { deleteCompany } from '../companyData/deletion.js';
import { assertSoleMember, detachMemberFromUser } from '../members/service.js';
import { findLatestMembership, getMembership } from './memberships.js';
import { createSession } from './sessions.js';
import { deleteUser, getUser, upsertUser } from './users.js';

export async function signInWithGoogle(context, idToken) {
  const user = await upsertUser(context, await context.dependencies.verifyGoogleToken(idToken));
  const membership = await findLatestMembership({ ...context, userId: user.id });
  const sessionContext = { ...context, ...membership, userId: user.id };
  return { token: await createSession(sessionContext), user, ...(await getMembership(sessionContext)) };
}

export async function getAccount(context) {
  return { user: await getUser(context), ...(await getMembership(context)) };
}

/**
 * Deletes the sign-in identity. Each company keeps its member record, with the time and pay history, except that a sole
 * owner's company is deleted, which `companyName` confirms.
 */
export async function deleteAccount(context, companyName = '') {
  let membership = await findLatestMembership(context);
  while (membership) {
    // One request can write to several companies, so no result is stored under its idempotency key.
    const memberContext = { ...context, ...membership, idempotency: undefined };
    if (membership.member.role === 'owner') await deleteCompany(memberContext, companyName, assertSoleMember);
    else await executeMutation(memberContext, detachMemberFromUser);
    membership = await findLatestMembership(context);
  }
  await deleteUser(context);
  return { ok: true };
}
