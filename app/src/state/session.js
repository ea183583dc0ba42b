import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { clearNotifications } from '../utils/notifications';
import { dropPhotos } from '../utils/photoFiles';
import { stopTracking } from '../utils/tracking';
import { keychain } from './keychain';
import { storageOf } from './storage';

/** `account` is undefined until the keychain has been read, and null when signed out. */
export const useSession = create(() => ({ account: undefined }));

export const currentAccount = () => useSession.getState().account;

const openAccount = (userId, token) => ({
  userId,
  token,
  storage: storageOf(userId),
  // Reconnecting reloads everything, so a failed query needs no retries of its own.
  queryClient: new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  }),
});

/** Throws when the keychain cannot be read, which is not a sign-out. */
export async function restoreSession() {
  if (currentAccount() !== undefined) return currentAccount();
  const [userId, token] = (await keychain.read())?.split(' ') ?? [];
  useSession.setState(({ account = token ? openAccount(userId, token) : null }) => ({ account }));
  return currentAccount();
}

export async function beginSession({ user, token }) {
  await keychain.write(`${user.id} ${token}`);
  useSession.setState({ account: openAccount(user.id, token) });
}

/** Signs the device out. The account's unsent edits and walk wait for its return. */
export async function endSession() {
  const account = currentAccount();
  if (!account) return;
  useSession.setState({ account: null });
  account.queryClient.clear();
  // Another browser tab may have signed in since.
  if ((await keychain.read())?.endsWith(account.token)) await keychain.remove();
  await Promise.all([stopTracking(), clearNotifications(), account.storage.remove('seen/')]);
}

/** Signs the device out and leaves nothing of this account on it. */
export async function forgetAccount({ storage, userId }) {
  await endSession();
  await Promise.all([storage.remove(''), dropPhotos(userId)]);
}

/** A store that starts afresh whenever the account changes. */
export function accountStore(initial) {
  const store = create(() => initial);
  useSession.subscribe(() => store.setState(initial, true));
  return store;
}

export const reloadScreens = () => currentAccount()?.queryClient.invalidateQueries();
