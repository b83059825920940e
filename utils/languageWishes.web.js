const KEY = 'language';

/** Answers at once, so that the texts can download while the app is still starting. */
export const languageWishes = () => [
  localStorage.getItem(KEY),
  ...navigator.languages.map((tag) => tag.split('-')[0]),
];

export const rememberLanguage = (language) => localStorage.setItem(KEY, language);
