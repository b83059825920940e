// A typed word matches a word that it starts. A search filters rows in its own order until the page is
// full, which is quick for common words. For a rare one, the index names the few rows to look at.
import { sql } from 'kysely';
import { searchWords } from '../../domain/searchWords.js';
import { inChunks } from './portable.js';
import { precompiled } from './precompiled.js';

const MAX_TYPED_WORDS = 8;
export const FEW = 500;
const LAST_CHARACTER = '\u{10ffff}';

/** Longest first, since a long word rules out the most rows. */
export const typedWords = (typed) =>
  [...new Set(searchWords(typed ?? ''))]
    .slice(0, MAX_TYPED_WORDS)
    .sort((a, b) => b.length - a.length);

/** A condition on a column that holds a `searchTextOf` text. Its first half spares most rows the copy. */
export function hasWord(column, word) {
  const text = sql.ref(column);
  return sql`(${text} like ${`%${word}%`} and (' ' || ${text}) like ${`% ${word}%`})`;
}

export const hasWords = (columns, words) => (eb) =>
  eb.and(words.map((word) => eb.or(columns.map((column) => hasWord(column, word)))));

/** `ids` is a list or a query. */
export const forgetWords = (tx, ids) =>
  tx.deleteFrom('indexedWords').where('id', 'in', ids).execute();

/** Replaces the indexed words of these `{ id, searchText }` rows. */
export async function indexWords(tx, scope, rows) {
  for (const chunk of inChunks(rows.map(({ id }) => id))) await forgetWords(tx, chunk);
  const entries = rows.flatMap(({ id, searchText }) =>
    [...new Set(searchWords(searchText))].map((word) => ({ scope, word, id })),
  );
  for (const chunk of inChunks(entries))
    await tx.insertInto('indexedWords').values(chunk).execute();
}

const idsWith = (db, { scope, word, end }) =>
  db
    .selectFrom('indexedWords')
    .select('id')
    .where('scope', '=', scope)
    .where('word', '>=', word)
    .where('word', '<', end);

const readIds = precompiled(idsWith);
const readOnePastFew = precompiled((db, range) => idsWith(db, range).limit(1).offset(sql.lit(FEW)));

const rangeOf = (scope, word) => ({ scope, word, end: word + LAST_CHARACTER });

export const idsWithWord = async (db, scope, word) =>
  (await readIds(db, rangeOf(scope, word))).map(({ id }) => id);

/** The ids of all rows that can match, if one of `words` is rare; otherwise undefined. */
export async function fewCandidates(db, scope, words) {
  for (const word of words) {
    const isRare = (await readOnePastFew(db, rangeOf(scope, word))).length === 0;
    if (isRare) return idsWithWord(db, scope, word);
  }
  return undefined;
}
