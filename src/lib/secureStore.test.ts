import * as ExpoSecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

it('stores values in a keychain class that is excluded from backups', async () => {
  await secureStore.setItem('session', 'token');

  expect(ExpoSecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 1,
  });
});
