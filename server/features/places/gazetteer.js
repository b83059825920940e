// Finds places by name, as people type them, among those that it is given.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { distanceKm } from '../../../domain/geo.js';
import {
  byImportance,
  entryOf,
  qualityOf,
  roadNamesIn,
  scoreOf,
  soundOf,
  wordsOf,
} from './likeness.js';

const MAX_QUERY_WORDS = 16;
// Thousands of addresses say "Dar es Salaam". One that is meant is found by its rarer words.
const ADDRESSES_PER_WORD = 100;
const PLACES_PER_TURN = 500;
const SAME_PLACE_KM = 10;

const keyOf = ({ kind, lat, lng, name }) => `${kind} ${lat} ${lng} ${name}`;
const isSamePlace = (a, b) =>
  wordsOf(a.name).join() === wordsOf(b.name).join() && distanceKm(a, b) < SAME_PLACE_KM;

export function createGazetteer() {
  const vocabulary = new Map();
  const entriesByKey = new Map();

  function learn(word) {
    if (!vocabulary.has(word)) {
      vocabulary.set(word, { word, sound: soundOf(word), places: new Set(), addresses: new Set() });
    }
    return vocabulary.get(word);
  }

  const listsOf = ({ place, names }) =>
    names.flat().map((word) => learn(word)[place.kind === 'address' ? 'addresses' : 'places']);

  function add(key, place) {
    const entry = entryOf(place);
    entriesByKey.set(key, entry);
    for (const list of listsOf(entry)) list.add(entry);
    entry.area.forEach(learn);
  }

  function remove(key) {
    const entry = entriesByKey.get(key);
    entriesByKey.delete(key);
    for (const list of listsOf(entry)) list.delete(entry);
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

  function* entriesNamedBy(match, isRoad) {
    let addressesLeft = ADDRESSES_PER_WORD;
    for (const [word] of [...match].sort((a, b) => b[1] - a[1])) {
      const { places, addresses } = vocabulary.get(word);
      if (!isRoad) yield* places;
      for (const address of addresses) {
        if (addressesLeft === 0) break;
        addressesLeft -= 1;
        yield address;
      }
    }
  }

  function rank(text) {
    const words = [...new Set(wordsOf(text))].slice(0, MAX_QUERY_WORDS);
    const matches = words.map((word, index) =>
      matchesOf(word, index === words.length - 1 && word.length > 1),
    );
    const roads = roadNamesIn(text);
    const entries = new Set(
      matches.flatMap((match, index) => [...entriesNamedBy(match, roads.has(words[index]))]),
    );
    const ranked = [...entries]
      .map((entry) => scoreOf(entry, matches))
      .sort((a, b) => b.score - a.score || byImportance(a.place, b.place));
    return ranked[0]?.saysAll ? ranked.filter(({ nearMiss }) => !nearMiss) : ranked;
  }

  return {
    /** Holds exactly these places from now on, and works only on those that are new or gone. */
    async update(places) {
      const gone = new Set(entriesByKey.keys());
      for (const [index, place] of places.entries()) {
        const key = keyOf(place);
        gone.delete(key);
        if (!entriesByKey.has(key)) add(key, place);
        if (index % PLACES_PER_TURN === 0) await letOthersRun();
      }
      gone.forEach(remove);
    },
    /** The best matches for what has been typed so far, each place once and with `nearMiss`. */
    search(text, limit) {
      const found = [];
      for (const { place, nearMiss } of rank(text)) {
        if (!found.some((other) => isSamePlace(other, place))) found.push({ ...place, nearMiss });
        if (found.length === limit) break;
      }
      return found;
    },
  };
}
