// Common words that seldom meet, as in "front rear", would make a search read the whole shop. Each
// process remembers which parts have such words, and so knows the few that can have them all.
import { FEW, fewCandidates, idsWithWord } from '../../database/wordSearch.js';
import { categoriesNamed } from './queries.js';

const MAX_REMEMBERED_IDS = 300_000;
const MAX_CHANGED_PARTS = 100;

const namesNoCategory = (word) => categoriesNamed(word).length === 0;

/** Also those that are not on sale now: a supplier may be approved again at any time. */
async function partsWith(db, word) {
  const ids = new Set(await idsWithWord(db, 'parts', word));
  if (namesNoCategory(word)) return ids;
  const named = db.selectFrom('parts').select('id').where('category', 'in', categoriesNamed(word));
  for (const { id } of await named.execute()) ids.add(id);
  return ids;
}

function fewInAll(sets) {
  const [smallest, ...others] = sets.toSorted((a, b) => a.size - b.size);
  const ids = [];
  for (const id of smallest) {
    if (others.every((set) => set.has(id)) && ids.push(id) > FEW) return undefined;
  }
  return ids;
}

/** Gives a function from typed words to the ids of all parts that can match, if those are few. */
export function createCandidates(app) {
  let memory;
  const forget = () => (memory = { byWord: new Map(), size: 0, changed: new Set() });
  forget();

  // A part that has changed since may have any words, so it is always a candidate.
  app.events.onEvent(({ type, data }) => {
    if (type === 'part.updated' && memory.changed.add(data.id).size > MAX_CHANGED_PARTS) forget();
  });
  app.events.onGap(forget);

  async function read(into, word) {
    try {
      const ids = await partsWith(app.db, word);
      into.size += ids.size;
      return ids;
    } catch (error) {
      into.byWord.delete(word);
      throw error;
    }
  }

  return async function candidatesFor(words) {
    const withRareWord = await fewCandidates(app.db, 'parts', words.filter(namesNoCategory));
    if (withRareWord || words.length < 2) return withRareWord;
    if (memory.size > MAX_REMEMBERED_IDS) forget();
    const { byWord, changed } = memory;
    for (const word of words) if (!byWord.has(word)) byWord.set(word, read(memory, word));
    const ids = fewInAll(await Promise.all(words.map((word) => byWord.get(word))));
    return ids && [...new Set([...ids, ...changed])];
  };
}
