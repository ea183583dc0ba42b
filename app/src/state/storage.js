import AsyncStorage from '@react-native-async-storage/async-storage';

/** Part of every key. A later format moves these keys over before it reads its own. */
const FORMAT = 'v1';

function checked(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** One account's part of the device's storage. What is missing or damaged reads as null. */
export function storageOf(userId) {
  const keyOf = (name) => `${FORMAT}/${userId}/${name}`;
  const keysUnder = async (folder) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(folder))).sort();

  return {
    read: async (name, schema) => checked(await AsyncStorage.getItem(keyOf(name)), schema),
    write: (name, value) => AsyncStorage.setItem(keyOf(name), JSON.stringify(value)),
    /** Removes a name and all that start with it. */
    remove: async (folder) =>
      Promise.all((await keysUnder(folder)).map((key) => AsyncStorage.removeItem(key))),
    /** The sound values under a folder, in the order of their names. */
    async readAll(folder, schema) {
      const texts = await Promise.all(
        (await keysUnder(folder)).map((key) => AsyncStorage.getItem(key)),
      );
      return texts.map((text) => checked(text, schema)).filter(Boolean);
    },
  };
}
