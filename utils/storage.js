import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJsonStorage } from './createJsonStorage.js';

export const storage = createJsonStorage({
  keys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    // Android does not answer in the order asked.
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key));
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
});
