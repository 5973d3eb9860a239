import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { i18n, translateError } from '@i18n/translations';
import { isStoredForReview } from '@repositories/clockActions';
import { createSessionStore } from '@repositories/session';
import { isUploadMutation } from '@sync/uploadEngine';
import { showErrorToast, showWarningToast } from '@utils/toasts';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

function getRefusalToastKey(mutation) {
  if (isStoredForReview(mutation)) return 'sync:reviewToast';
  return isUploadMutation(mutation) ? 'sync:uploadRefusalToast' : 'sync:refusalToast';
}

function showRefusalToast(mutation) {
  showWarningToast(i18n.t(getRefusalToastKey(mutation), { reason: translateError(mutation.failure) }));
}

export function SessionProvider({ children }) {
  const services = useServices();
  const [store] = useState(() =>
    createSessionStore(services, { onError: showErrorToast, onMutationRefused: showRefusalToast }),
  );
  const state = useSyncExternalStore(store.subscribe, store.getValue);
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    store.restoreSession().catch(setRestoreError);
    const subscription = AppState.addEventListener('change', (appState) => {
      const workspace = store.getValue()?.workspace;
      if (appState === 'active') workspace?.handleForeground();
      if (appState === 'background') workspace?.handleBackground();
    });
    return () => {
      subscription.remove();
      store.closeStore();
    };
  }, [store]);

  const value = useMemo(() => state && { ...store, ...state }, [store, state]);
  if (restoreError) throw restoreError;
  return value && <SessionContext value={value}>{children}</SessionContext>;
}

/** Returns `session`, `workspace`, `signOutCode` and the session store's actions. */
export function useSession() {
  return use(SessionContext);
}

/** @returns {import('@sync/workspace').Workspace} */
export function useWorkspace() {
  return useSession().workspace;
}
