import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@services/storage';

export function createKeyValueStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),

    async getEntries(prefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      if (keys.length === 0) return [];
      const entries = await AsyncStorage.multiGet(keys);
      return entries.flatMap(([key, value]): [string, string][] =>
        value === null ? [] : [[key, value]],
      );
    },

    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
  };
}
