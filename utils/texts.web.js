// A browser fetches only the language in use, and at first only what scripts/lib/firstTexts.js picks.
const all = {
  en: () => import('../locales/en/index.js'),
  sw: () => import('../locales/sw/index.js'),
};
const first = {
  en: () => import('../assets/texts/firstTexts-en.json'),
  sw: () => import('../assets/texts/firstTexts-sw.json'),
};

export const loadTexts = async (language) => (await all[language]()).default;

// They are picked when the bundler starts, and would not follow a developer's edits.
export const loadFirstTexts = __DEV__
  ? loadTexts
  : async (language) => (await first[language]()).default;
