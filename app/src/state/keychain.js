import * as SecureStore from 'expo-secure-store';

const KEY = 'session.v1';
// Background work must be able to read the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
