const { phone } = globalThis;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';

function reach(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (phone.isKeychainLocked) throw new Error('User interaction is not allowed.');
}

export async function getItemAsync(key) {
  reach(key);
  return phone.keychain.get(key)?.value ?? null;
}

export async function setItemAsync(key, value, { keychainAccessible = 'whenUnlocked' } = {}) {
  reach(key);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  phone.keychain.set(key, { value, keychainAccessible });
}

export async function deleteItemAsync(key) {
  reach(key);
  phone.keychain.delete(key);
}
