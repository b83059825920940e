import { getLocales } from 'expo-localization';
import { storage } from './storage';

const KEY = 'language';

/** The language chosen on this device, if any, and then the phone's own. */
export const languageWishes = async () => [
  await storage.get(KEY).catch(() => null),
  ...getLocales().map((locale) => locale.languageCode),
];

export const rememberLanguage = (language) => storage.set(KEY, language);
