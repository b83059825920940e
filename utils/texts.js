import en from '../locales/en/index.js';
import sw from '../locales/sw/index.js';

export const loadTexts = async (language) => (language === 'sw' ? sw : en);

export const loadFirstTexts = loadTexts;
