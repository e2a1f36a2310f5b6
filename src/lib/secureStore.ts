import * as ExpoSecureStore from 'expo-secure-store';

import type { SecureStore } from './device';

// "This device only" keeps tokens out of iOS backups. "After first unlock" lets a sync that is
// under way finish after the phone is locked.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
};
