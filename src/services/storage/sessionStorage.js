import { createJsonStorage } from './jsonStorage';

const ACCOUNT_KEY = 'account';

/** Keeps the token in the keychain, and the rest of the session beside the app's other data. */
export function createSessionStorage({ keyValueStorage, tokenStorage }) {
  const storage = createJsonStorage(keyValueStorage, 'session/v1');

  return {
    /** @returns {Promise<import('@services/api/apiClient').ApiSchemas['Session'] | null>} */
    async loadSession() {
      // The iOS keychain survives a reinstall, so a token with no account beside it is ignored.
      const account = await storage.readValue(ACCOUNT_KEY);
      const token = account && (await tokenStorage.getToken());
      return token ? { ...account, token } : null;
    },

    // An earlier user's token is deleted first, so that a crash between the writes cannot pair it with this account.
    async saveSession({ token, ...account }) {
      if ((await tokenStorage.getToken()) !== token) await tokenStorage.deleteToken();
      await storage.writeValue(ACCOUNT_KEY, account);
      await tokenStorage.setToken(token);
    },

    async deleteSession() {
      await tokenStorage.deleteToken();
      await storage.removeKeys([ACCOUNT_KEY]);
    },
  };
}
