import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/services/keyValueStore';

export function createDeviceKeyValueStore(): KeyValueStore {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    getEntries: (keys) => AsyncStorage.multiGet(keys),
    setValue: (key, value) => AsyncStorage.setItem(key, value),
    deleteValue: (key) => AsyncStorage.removeItem(key),
  };
}
