const KEY = 'session.v1';

export const keychain = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  remove: async () => localStorage.removeItem(KEY),
};
