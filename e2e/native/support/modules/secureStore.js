import { device } from '../device';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const getItemAsync = async (key) => device.secrets.get(checked(key)) ?? null;
export const deleteItemAsync = async (key) => void device.secrets.delete(checked(key));

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('SecureStore values must be strings.');
  device.secrets.set(checked(key), value);
}
