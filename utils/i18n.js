import { setI18n } from 'react-i18next';
import { createTranslator } from '../locales/createTranslator.js';
import { languageWishes, rememberLanguage } from './languageWishes';
import { loadTexts } from './texts';

export const LANGUAGES = ['en', 'sw'];

export const firstSpoken = (wishes) => wishes.find((wish) => LANGUAGES.includes(wish)) ?? 'en';

export const i18n = createTranslator({});
setI18n(i18n);

async function applyLanguage(language) {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    for (const texts of await loadTexts(language)) {
      i18n.addResourceBundle(language, 'translation', texts, true);
    }
  }
  await i18n.changeLanguage(language);
  globalThis.document?.documentElement.setAttribute('lang', language);
}

/** Starts in the stored language, else in the first of the phone's that the app speaks. */
export async function restoreLanguage() {
  await applyLanguage(firstSpoken(await languageWishes()));
}

export async function setLanguage(language) {
  await applyLanguage(language);
  await rememberLanguage(language);
}

/** The words for a thrown error, or for a stable code such as `plate_required`. */
export function errorText(error, fallback = 'unknown') {
  const { reason, params } = typeof error === 'string' ? { reason: error } : (error ?? {});
  return i18n.t([`errors.${reason}`, `errors.${fallback}`], { ...params });
}
