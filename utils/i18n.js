import { setI18n } from 'react-i18next';
import { createTranslator } from '../locales/createTranslator.js';
import { languageWishes, rememberLanguage } from './languageWishes';
import { loadFirstTexts, loadTexts } from './texts';

export const LANGUAGES = ['en', 'sw'];

export const firstSpoken = (wishes) => wishes.find((wish) => LANGUAGES.includes(wish)) ?? 'en';

const whole = new Set();
let wantsAll = loadFirstTexts === loadTexts;
let hasLeftBlank = false;

/** A text that a browser has not fetched yet is blank, and is drawn when it has come. */
function whenMissing(key, defaultValue) {
  if (whole.has(i18n.language)) return defaultValue ?? key;
  hasLeftBlank = true;
  loadAllTexts().catch(console.warn);
  return defaultValue ?? '';
}

export const i18n = createTranslator({}, { parseMissingKeyHandler: whenMissing });
setI18n(i18n);

async function addTexts(language) {
  const all = wantsAll;
  const features = await (all ? loadTexts : loadFirstTexts)(language);
  if (whole.has(language)) return;
  for (const texts of features) i18n.addResourceBundle(language, 'translation', texts, true);
  if (all) whole.add(language);
}

/** A browser starts with the first screens' texts alone. This adds the rest, also in later languages. */
export async function loadAllTexts() {
  wantsAll = true;
  await addTexts(i18n.language);
  if (!hasLeftBlank) return;
  hasLeftBlank = false;
  await i18n.changeLanguage(i18n.language);
}

async function applyLanguage(language) {
  await addTexts(language);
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
