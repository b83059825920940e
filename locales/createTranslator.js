import i18next from 'i18next';

/** An i18next instance over `{ en: [featureTexts], sw: [featureTexts] }`, merged into one tree. */
export function createTranslator(textsByLanguage, options) {
  const translator = i18next.createInstance();
  translator.init({
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    resources: {},
    // Nothing renders these texts as HTML, and a user's own words must never be interpolated again.
    interpolation: { escapeValue: false, skipOnVariables: true },
    ...options,
  });
  for (const [code, features] of Object.entries(textsByLanguage)) {
    for (const texts of features) translator.addResourceBundle(code, 'translation', texts, true);
  }
  return translator;
}
