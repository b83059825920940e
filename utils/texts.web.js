// A browser fetches only the language in use.
const loaders = {
  en: () => import('../locales/en/index.js'),
  sw: () => import('../locales/sw/index.js'),
};

export const loadTexts = async (language) => (await loaders[language]()).default;
