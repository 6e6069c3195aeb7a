import AsyncStorage from '@react-native-async-storage/async-storage';

/** The stored value, or null when it is missing or damaged. */
export const readStored = (key) =>
  AsyncStorage.getItem(key)
    .then(JSON.parse)
    .catch(() => null);

export const writeStored = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));

/** Writes `[key, JSON text]` pairs. */
export const writeStoredTexts = (pairs) => AsyncStorage.multiSet(pairs);

export const storedKeys = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function deleteStored(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
