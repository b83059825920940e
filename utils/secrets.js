import * as SecureStore from 'expo-secure-store';

// Readable while the screen is locked, so a sync under way can finish; never copied to a new phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: async (key) => JSON.parse((await SecureStore.getItemAsync(key, options)) ?? 'null'),
  set: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value), options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
