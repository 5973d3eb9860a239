import { getItemAsync } from 'expo-secure-store';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

test('the token is read from the keychain key that released phones use', async () => {
  getItemAsync.mockImplementation(async (key) => (key === 'truckside.sessionToken' ? 'stored-token' : null));

  expect(await tokenStorage.getToken()).toBe('stored-token');
});
