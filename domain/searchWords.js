/** The words of a text as a search compares them: lower case, with no accents or punctuation. */
export const searchWords = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`]/g, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const searchTextOf = (...texts) => searchWords(texts.join(' ')).join(' ');
