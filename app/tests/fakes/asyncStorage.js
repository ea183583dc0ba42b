const { storage } = globalThis.phone;

export default {
  getItem: async (key) => storage.get(key) ?? null,
  getAllKeys: async () => [...storage.keys()],
  async setItem(key, value) {
    if (typeof value !== 'string') throw new Error('[AsyncStorage] The value must be a string');
    storage.set(key, value);
  },
  async removeItem(key) {
    storage.delete(key);
  },
};
