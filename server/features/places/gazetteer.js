// Finds places by name, as people type them. Pure: it is given the places.
import { distance as editDistance } from 'fastest-levenshtein';
import { distanceKm } from '../../../domain/geo.js';
import { searchWords } from '../../../domain/searchWords.js';

const MAX_QUERY_WORDS = 16;
const SAME_PLACE_KM = 10;
const KIND_ORDER = ['city', 'town', 'neighbourhood', 'district', 'region', 'address'];
const SHORT_NAMES = new Map([
  ['dsm', ['dar', 'es', 'salaam']],
  ['znz', ['zanzibar']],
]);
const FILLERS = new Set(
  'at by in of the to near opposite road rd street st na ya wa la cha kwa karibu niko nipo barabara mtaa'.split(
    ' ',
  ),
);
const QUALITY = { exact: 1, spelling: 0.9, start: 0.8, slip: 0.7, twoSlips: 0.55 };
const AREA_WEIGHT = 0.7;
const ADDRESS_WEIGHT = 0.95;

/** Swahili speakers trade l for r, and double letters come and go. */
const soundOf = (word) => word.replaceAll('r', 'l').replace(/(\D)\1+/g, '$1');

function wordsOf(text) {
  const words = searchWords(text).flatMap((word) => SHORT_NAMES.get(word) ?? word);
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

const sorted = (word) => [...word].sort().join('');

function qualityOf(typed, known) {
  if (typed.word === known.word) return QUALITY.exact;
  if (typed.sound === known.sound) return QUALITY.spelling;
  if (typed.mayBeUnfinished && known.word.startsWith(typed.word)) return QUALITY.start;
  const { length } = typed.sound;
  if (length < 4 || Math.abs(length - known.sound.length) > 2) return 0;
  const slips = editDistance(typed.sound, known.sound);
  if (slips > 2) return 0;
  if (slips === 1 || sorted(typed.sound) === sorted(known.sound)) return QUALITY.slip;
  return length >= 7 ? QUALITY.twoSlips : 0;
}

const rankOf = ({ kind }) => KIND_ORDER.indexOf(kind) + 1 || KIND_ORDER.length + 1;
const byImportance = (a, b) => rankOf(a) - rankOf(b) || (b.population ?? 0) - (a.population ?? 0);
const largest = (numbers) => Math.max(0, ...numbers);
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** `names` are the place's name, or each part of an address, as words. */
function entryOf(place) {
  const parts = place.kind === 'address' ? place.name.split(',') : [place.name];
  const names = parts.map(wordsOf).filter((words) => words.length > 0);
  const joined = names.filter((words) => words.length > 1).map((words) => [words.join('')]);
  const area = wordsOf(`${place.district ?? ''} ${place.region ?? ''}`);
  return { place, names: [...names, ...joined], area };
}

function scoreOf({ place, names, area }, matches) {
  const best = (words, match) => largest(words.map((word) => match.get(word) ?? 0));
  const named = names.flat();
  const explained = matches.map((match) =>
    Math.max(best(named, match), AREA_WEIGHT * best(area, match)),
  );
  const heard = (word) => largest(matches.map((match) => match.get(word) ?? 0));
  const complete = largest(names.map((words) => sum(words.map(heard)) / words.length));
  const weight = place.kind === 'address' ? ADDRESS_WEIGHT : 1;
  return { place, complete, score: weight * (sum(explained) + complete) };
}

const isSamePlace = (a, b) =>
  wordsOf(a.name).join() === wordsOf(b.name).join() && distanceKm(a, b) < SAME_PLACE_KM;

export function createGazetteer(places) {
  const vocabulary = new Map();
  function learn(word) {
    if (!vocabulary.has(word)) vocabulary.set(word, { word, sound: soundOf(word), entries: [] });
    return vocabulary.get(word);
  }
  for (const entry of places.map(entryOf)) {
    for (const word of new Set(entry.names.flat())) learn(word).entries.push(entry);
    entry.area.forEach(learn);
  }

  function matchesOf(word, mayBeUnfinished) {
    const typed = { word, sound: soundOf(word), mayBeUnfinished };
    const match = new Map();
    for (const known of vocabulary.values()) {
      const quality = qualityOf(typed, known);
      if (quality > 0) match.set(known.word, quality);
    }
    return match;
  }

  function rank(text, { whileTyping }) {
    const words = [...new Set(wordsOf(text))].slice(0, MAX_QUERY_WORDS);
    const matches = words.map((word, index) =>
      matchesOf(word, whileTyping && index === words.length - 1 && word.length > 1),
    );
    const known = matches.flatMap((match) => [...match.keys()]);
    const entries = new Set(known.flatMap((word) => vocabulary.get(word).entries));
    return [...entries]
      .map((entry) => scoreOf(entry, matches))
      .sort((a, b) => b.score - a.score || byImportance(a.place, b.place));
  }

  return {
    /** The best matches for what has been typed so far, each place once. */
    search(text, limit) {
      const found = [];
      for (const { place } of rank(text, { whileTyping: true })) {
        if (!found.some((other) => isSamePlace(other, place))) found.push(place);
        if (found.length === limit) break;
      }
      return found;
    },
    /** The place whose whole name is in a sentence, or null: a wrong guess is worse than none. */
    findIn(sentence) {
      const needed = wordsOf(sentence).length === 1 ? QUALITY.slip : QUALITY.spelling;
      const named = rank(sentence, { whileTyping: false });
      return named.find(({ complete }) => complete >= needed)?.place ?? null;
    },
  };
}
