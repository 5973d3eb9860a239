import { COMPANY_FIELDS } from '../../fixtures.js';
import { ADMINS, EVERYONE, MEMBERS, OWNER, USERS, USERS_WITHOUT_COMPANY } from '../callers.js';
import { NEW_ID } from '../operations.js';

export function buildAccountCases({ sessions, company, invite }) {
  const nonOwners = USERS.filter((callerName) => !['owner', 'foreignOwner'].includes(callerName));
  const joinRule = { callers: USERS_WITHOUT_COMPANY, refusalCodes: ['already_member'] };
  return {
    checkHealth: { callers: EVERYONE },
    signInWithGoogle: { callers: EVERYONE, body: { idToken: 'dev:sam.baker@example.com' } },
    signOut: { callers: USERS },
    getAccount: { callers: USERS },
    deleteAccount: { callers: nonOwners, query: { companyName: company.name }, refusalCodes: ['owner_must_transfer'] },
    createCompany: [
      { ...joinRule, body: COMPANY_FIELDS },
      // For a member this is a retry, which returns their own membership.
      { callers: MEMBERS, body: { ...COMPANY_FIELDS, id: company.id }, refusalCodes: ['already_member', 'id_in_use'] },
    ],
    acceptInvite: { ...joinRule, body: { inviteCode: invite.inviteCode } },
    getCompany: { callers: MEMBERS },
    updateCompany: { callers: ADMINS, body: { city: 'Salem' } },
    downloadCompanyArchive: { callers: OWNER, revealedMarkers: ['aiPrompt'] },
    deleteCompany: { callers: OWNER, body: { companyName: company.name } },
    recordPurchase: { callers: ADMINS, body: { productId: 'ai_topup', receipt: 'dev:top-up' } },
    listMembers: { callers: MEMBERS },
    inviteMember: { callers: ADMINS, body: { name: 'Ravi Shah' } },
    updateMember: [
      { callers: ADMINS, params: sessions.helper.member, body: { role: 'admin', hourlyRate: '99.00' } },
      { callers: OWNER, params: sessions.owner.member, body: { hourlyRate: '99.00' } },
    ],
    renewInvite: { callers: ADMINS, params: invite },
    transferOwnership: { callers: OWNER, params: sessions.admin.member },
    listActivityEvents: { callers: ADMINS },
    getSyncPage: { callers: MEMBERS },
    listMissingKeys: { callers: [...MEMBERS, 'deactivatedAdmin'], body: { idempotencyKeys: [NEW_ID] } },
  };
}
