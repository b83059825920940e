import en from '../locales/en/index.js';
import sw from '../locales/sw/index.js';

export const bundledTexts = { en, sw };

export const loadTexts = async (language) => bundledTexts[language];
