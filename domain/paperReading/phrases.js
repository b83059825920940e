// Finds known phrases whatever their case, spacing and punctuation, and through OCR's usual slips.

const LOOKS_LIKE = { 0: 'o', 1: 'i', l: 'i', '|': 'i', 5: 's' };
// A phrase of this many letters is still itself with one of them wrong, lost or added.
const FORGIVING_LENGTH = 10;
const LONGEST_GAP = 3;

const isLetter = (char = '') => /[a-zÀ-ÿ]/i.test(char);
const isDigit = (char) => char >= '0' && char <= '9';

function fold(char) {
  const lower = char.toLowerCase();
  return LOOKS_LIKE[lower] ?? (isLetter(char) || isDigit(char) ? lower : '');
}

/** The letters and digits of a text, each with its offset and whether a word or a cell opens there. */
export function lettersOf(text) {
  const letters = [];
  let parted = true;
  for (let at = 0; at < text.length; at++) {
    const [before, char] = [text[at - 1], text[at]];
    const letter = fold(char);
    if (char === '\t' || char === '\n') parted = true;
    if (!letter) continue;
    const gap = at - (letters[letters.length - 1]?.at ?? -1) - 1;
    const opensWord =
      gap > 0 || isDigit(char) !== isDigit(before) || /[a-z][A-Z]/.test(before + char) || !at;
    letters.push({ letter, at, opensWord, parted: parted || gap > LONGEST_GAP });
    parted = false;
  }
  return letters;
}

/** Takes `{ meaning: 'one phrase, another phrase' }`. */
export function vocabulary(phrasesByMeaning) {
  const root = { next: new Map() };
  for (const [meaning, phrases] of Object.entries(phrasesByMeaning)) {
    for (const phrase of phrases.split(',')) {
      let node = root;
      const letters = lettersOf(phrase);
      for (const { letter } of letters) {
        if (!node.next.has(letter)) node.next.set(letter, { next: new Map() });
        node = node.next.get(letter);
      }
      Object.assign(node, { meaning, length: letters.length });
    }
  }
  return root;
}

function longestAt(letters, first, root, forgives) {
  let best = null;
  const walk = (node, at, slipped) => {
    const here = letters[at];
    const isWhole = node.meaning && (!here || here.opensWord);
    if (isWhole && (!slipped || node.length >= FORGIVING_LENGTH)) {
      const score = node.length - (slipped ? 1.5 : 0);
      if (!best || score > best.score) best = { meaning: node.meaning, after: at, score };
    }
    if (!here || (here.parted && at > first)) return;
    if (node.next.has(here.letter)) walk(node.next.get(here.letter), at + 1, slipped);
    if (slipped || !forgives || at === first) return;
    walk(node, at + 1, true);
    for (const [letter, child] of node.next) {
      if (letter === here.letter) continue;
      walk(child, at + 1, true);
      walk(child, at, true);
    }
  };
  walk(root, first, false);
  return best;
}

/** `{ meaning, start, end }` for each phrase, in order. Of two that start together the longer counts. */
export function findPhrases({ letters, isScanned }, root) {
  const found = [];
  for (let at = 0; at < letters.length; at++) {
    const match = letters[at].opensWord && longestAt(letters, at, root, isScanned);
    if (!match) continue;
    const end = letters[match.after - 1].at + 1;
    found.push({ meaning: match.meaning, start: letters[at].at, end });
    at = match.after - 1;
  }
  return found;
}

const DIGIT_FOR = { O: 0, Q: 0, I: 1, L: 1, '|': 1, Z: 2, S: 5, B: 8 };

/** A pattern for a digit, or a letter that OCR takes one for. */
export const DIGIT = '[\\dOoQIl|ZSB]';

export const asDigits = (text) => text.replace(/[a-z|]/gi, (char) => DIGIT_FOR[char.toUpperCase()]);
