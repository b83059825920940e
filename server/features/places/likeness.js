// How well typed words fit a place's name.
import { distance as editDistance } from 'fastest-levenshtein';
import { searchWords } from '../../../domain/searchWords.js';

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
const ROAD = new Set(['road', 'rd', 'highway']);
const QUALITY = { exact: 1, spelling: 0.9, start: 0.8, slip: 0.7, twoSlips: 0.55 };
const AREA_WEIGHT = 0.7;
const ADDRESS_WEIGHT = 0.95;

/** Swahili speakers trade l for r, and double letters come and go. */
export const soundOf = (word) => word.replaceAll('r', 'l').replace(/(\D)\1+/g, '$1');

export function wordsOf(text) {
  const words = searchWords(text).flatMap((word) => SHORT_NAMES.get(word) ?? word);
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** The words that name a road. Morogoro Road, or Barabara ya Morogoro, is far from Morogoro. */
export function roadNamesIn(text) {
  const words = searchWords(text);
  const namesRoad = (_, at) =>
    ROAD.has(words[at + 1]) || (words[at - 2] === 'barabara' && words[at - 1] === 'ya');
  return new Set(words.filter(namesRoad));
}

const sorted = (word) => [...word].sort().join('');

export function qualityOf(typed, known) {
  if (typed.word === known.word) return QUALITY.exact;
  if (typed.mayBeUnfinished && known.word.startsWith(typed.word)) return QUALITY.start;
  if (typed.sound === known.sound) return QUALITY.spelling;
  const { length } = typed.sound;
  if (length < 4 || Math.abs(length - known.sound.length) > 2) return 0;
  const slips = editDistance(typed.sound, known.sound);
  if (slips > 2) return 0;
  if (slips === 1 || sorted(typed.sound) === sorted(known.sound)) return QUALITY.slip;
  return length >= 7 ? QUALITY.twoSlips : 0;
}

const rankOf = ({ kind }) => KIND_ORDER.indexOf(kind) + 1 || KIND_ORDER.length + 1;
export const byImportance = (a, b) =>
  rankOf(a) - rankOf(b) || (b.population ?? 0) - (a.population ?? 0);
const largest = (items, valueOf) => items.reduce((most, item) => Math.max(most, valueOf(item)), 0);
const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** `names` are the place's name, or each part of an address, as words. */
export function entryOf(place) {
  const parts = place.kind === 'address' ? place.name.split(',') : [place.name];
  const names = parts.map(wordsOf).filter((words) => words.length > 0);
  const joined = names.filter((words) => words.length > 1).map((words) => [words.join('')]);
  const area = wordsOf(`${place.district ?? ''} ${place.region ?? ''}`);
  return { place, names: [...names, ...joined], area };
}

const isAsTyped = (quality) => quality === QUALITY.exact || quality === QUALITY.start;

/** A `nearMiss` has no word of its name typed rightly. One that `saysAll` has every typed word. */
export function scoreOf({ place, names, area }, matches) {
  const best = (words, match) => largest(words, (word) => match.get(word) ?? 0);
  const named = (match) => largest(names, (words) => best(words, match));
  const explained = sum(matches, (match) =>
    Math.max(named(match), AREA_WEIGHT * best(area, match)),
  );
  const heard = (word) => largest(matches, (match) => match.get(word) ?? 0);
  const complete = largest(names, (words) => sum(words, heard) / words.length);
  const weight = place.kind === 'address' ? ADDRESS_WEIGHT : 1;
  return {
    place,
    score: weight * (explained + complete),
    nearMiss: !matches.some((match) => isAsTyped(named(match))),
    saysAll: matches.every((match) => Math.max(named(match), best(area, match)) === QUALITY.exact),
  };
}
