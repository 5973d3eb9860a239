import { createApiClient } from '@services/api/apiClient';
import { createSessionStorage } from '@services/storage/sessionStorage';
import { openWorkspace } from '@sync/workspace';
import { createObservable } from '@utils/observable';
import { discardAcceptedClockActions } from './clockActions';
import { assignMemberData, eraseMemberData, eraseUserData } from './memberData';
import { mutationTypes } from './mutationTypes';
import { recoverPendingPhotos } from './photoPicking';
import { deleteScheduleSnapshot } from './scheduleChanges';

const ACCOUNT_DELETED_CODE = 'account_deleted';
const COMPANY_DELETED_CODE = 'company_deleted';

function clearCompanyData(workspace) {
  return Promise.all([workspace.cache.clearCache(), deleteScheduleSnapshot(workspace)]);
}

/**
 * Owns the session and its workspace. Its value is null until `restoreSession` resolves, and then
 * `{ session, workspace, signOutCode }`. `workspace` is null for a user with no company; `signOutCode` is the error
 * code that ended the last session.
 *
 * @param {import('@context/ServicesContext').Services} services
 * @param {{ onError: (error: Error) => void, onMutationRefused: Function }} listeners
 */
export function createSessionStore(services, { onError, onMutationRefused }) {
  const storage = createSessionStorage(services);
  const { getValue, setValue, subscribe } = createObservable(null);
  let isClosed = false;

  const createSessionApiClient = () => createApiClient({ apiUrl: services.apiUrl, token: getValue().session?.token });
  const sendRequest = (request) => createSessionApiClient().sendRequest(request);

  /** Removes the session and its cache. Unsent work stays for the next sign-in, unless `signOutCode` is a deletion's. */
  async function endSession(signOutCode = null) {
    const { session, workspace } = getValue();
    // Erasing precedes deleteSession, so that the next start repeats it after a crash.
    if (workspace && [ACCOUNT_DELETED_CODE, COMPANY_DELETED_CODE].includes(signOutCode)) {
      await workspace.closeWorkspace();
      await eraseMemberData(services, workspace.memberId);
    }
    if (session && signOutCode === ACCOUNT_DELETED_CODE) await eraseUserData(services, session.user.id);
    await storage.deleteSession();
    await workspace?.closeWorkspace();
    setValue({ session: null, workspace: null, signOutCode });
    if (workspace) await clearCompanyData(workspace);
  }

  async function handleDeactivation() {
    const { session, workspace } = getValue();
    const inactiveSession = { ...session, member: { ...session.member, active: false } };
    setValue({ ...getValue(), session: inactiveSession });
    // Every pull repeats this error. Saving each time could restore the token during a sign-out.
    await Promise.all([clearCompanyData(workspace), session.member.active && storage.saveSession(inactiveSession)]);
  }

  function handleSyncError(error) {
    if (error.status === 401) endSession(error.code).catch(onError);
    else if (error.code === 'member_inactive') handleDeactivation().catch(onError);
    else if (!error.code) onError(error);
  }

  async function activateSession(session) {
    await getValue()?.workspace?.closeWorkspace();
    const listeners = { onSyncError: handleSyncError, onMutationRefused };
    const workspace = session?.member
      ? await openWorkspace({ services, token: session.token, memberId: session.member.id, mutationTypes, listeners })
      : null;
    if (isClosed) {
      await workspace?.closeWorkspace();
      return;
    }
    setValue({ session, workspace, signOutCode: null });
    workspace?.cache.subscribe(() => discardAcceptedClockActions(workspace).catch(onError));
    if (workspace) recoverPendingPhotos(workspace).catch(onError);
  }

  async function startSession(session) {
    await assignMemberData(services, session);
    await storage.saveSession(session);
    await activateSession(session);
  }

  async function sendAuthenticatedRequest(request) {
    try {
      return await sendRequest(request);
    } catch (error) {
      if (error.status === 401) await endSession(error.code);
      throw error;
    }
  }

  async function requestMembership(url, data) {
    const membership = await sendAuthenticatedRequest({ method: 'POST', url, data });
    await startSession({ ...getValue().session, ...membership });
  }

  return {
    getValue,
    subscribe,
    createCompany: (fields) => requestMembership('/companies', fields),
    acceptInvite: (inviteCode) => requestMembership('/invites/accept', { inviteCode }),

    async restoreSession() {
      isClosed = false;
      const session = await storage.loadSession();
      // A session stored by version 1.0.0 is not yet assigned. A failed write must not keep the app from opening.
      if (session) await assignMemberData(services, session).catch(onError);
      await activateSession(session);
    },

    /** Stops syncing until the next `restoreSession`. A workspace that is still opening is closed too. */
    async closeStore() {
      isClosed = true;
      await getValue()?.workspace?.closeWorkspace();
    },

    /** Loads a company that the user joined on another phone, or in a request whose response was lost. */
    async refreshMembership() {
      const { session } = getValue();
      const account = await sendAuthenticatedRequest({ url: '/me' });
      if (account.company && getValue().session === session) await startSession({ ...session, ...account });
    },

    async signIn() {
      const idToken = await services.googleSignIn.requestIdToken();
      if (idToken) await startSession(await sendRequest({ method: 'POST', url: '/auth/google', data: { idToken } }));
    },

    async signOut() {
      const api = createSessionApiClient();
      await endSession();
      // Signing out must work offline. A token that could not be revoked is gone from the phone, and expires unused.
      Promise.allSettled([api.sendRequest({ method: 'POST', url: '/auth/sign-out' }), services.googleSignIn.signOut()]);
    },

    async deleteCompany({ companyName, deletesAccount }) {
      await sendAuthenticatedRequest(
        deletesAccount
          ? { method: 'DELETE', url: '/me', params: { companyName } }
          : { method: 'POST', url: '/company/delete', data: { companyName } },
      );
      await endSession(deletesAccount ? ACCOUNT_DELETED_CODE : COMPANY_DELETED_CODE);
    },

    async deleteAccount() {
      await sendAuthenticatedRequest({ method: 'DELETE', url: '/me' });
      await endSession(ACCOUNT_DELETED_CODE);
    },
  };
}
