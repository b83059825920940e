import { readdir } from 'node:fs/promises';
import { createTranslator } from '../locales/createTranslator.js';

async function loadTexts(language) {
  const folder = new URL(`../locales/${language}/`, import.meta.url);
  const files = await readdir(folder, { recursive: true });
  const features = files.filter((file) => file.endsWith('.js') && file !== 'index.js');
  return Promise.all(features.map(async (file) => (await import(new URL(file, folder))).default));
}

const translator = createTranslator({ en: await loadTexts('en'), sw: await loadTexts('sw') });

/** `t` for one language, over the app's texts and those that only the server shows. */
export const textsIn = (language) => translator.getFixedT(language);
