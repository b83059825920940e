import { sql } from 'kysely';
import { makeKey, PART_CATEGORIES } from '../../../domain/parts/catalogue.js';
import { searchTextOf, searchWords } from '../../../domain/searchWords.js';
import { readPage } from '../../database/paging.js';
import { hasWord, typedWords } from '../../database/wordSearch.js';
import { textsIn } from '../../texts.js';
import { fileUrlOf } from '../files/files.js';
import { PUBLIC_COLUMNS, publicProvider } from '../providers/views.js';

export const describePart = (row) => ({
  id: row.id,
  supplierId: row.supplierId,
  name: row.name,
  category: row.category,
  compatibleMakes: JSON.parse(row.compatibleMakes),
  priceTzs: row.priceTzs,
  stock: row.stock,
  photoUrl: fileUrlOf(row.photoFileId),
  thumbnailUrl: fileUrlOf(row.thumbnailFileId),
});

export const makeKeysOf = (makes) => makes.map((make) => `|${makeKey(make)}|`).join('');

export const parts = (db) => db.selectFrom('parts').selectAll();
export const partsOnSale = (db) => parts(db).where('listed', '=', sql.lit(1));
export const partsOfSupplier = (db, supplierId) => parts(db).where('supplierId', '=', supplierId);

export async function withSuppliers(db, rows) {
  if (rows.length === 0) return [];
  const ids = [...new Set(rows.map(({ supplierId }) => supplierId))];
  const query = db.selectFrom('providers').select(PUBLIC_COLUMNS).where('id', 'in', ids);
  const suppliers = new Map((await query.execute()).map((row) => [row.id, publicProvider(row)]));
  return rows.map((row) => ({ ...describePart(row), supplier: suppliers.get(row.supplierId) }));
}

const CATEGORY_WORDS = PART_CATEGORIES.map((category) => {
  const names = ['en', 'sw'].map((language) => textsIn(language)(`parts.category.${category}`));
  const keys = [category, ...names].map((name) => searchTextOf(name));
  return { category, keys, words: searchWords(names.join(' ')) };
});

/** The code of a category that the shop has, in either language; any other stays as it was typed. */
export const categoryOf = (typed) =>
  CATEGORY_WORDS.find(({ keys }) => keys.includes(searchTextOf(typed)))?.category ?? typed;

export const categoriesNamed = (typed) =>
  CATEGORY_WORDS.filter(({ words }) => words.some((word) => word.startsWith(typed))).map(
    ({ category }) => category,
  );

// So that "pads" finds "Brake pad", and "battery" finds Batteries.
const stemOf = (word) => word.replace(/(?<=\p{L}{4})(?:ies|y)$|(?<=\p{L}{3})s$/u, '');

/** A word is looked for in a part's name and makes, and in its category's name in either language. */
function mentions(eb, stem) {
  const inText = hasWord('searchText', stem);
  const categories = categoriesNamed(stem);
  return categories.length > 0 ? eb.or([eb('category', 'in', categories), inText]) : inText;
}

const fits = (eb, make) =>
  eb.or([eb('makeKeys', '=', ''), eb('makeKeys', 'like', `%${makeKeysOf([make])}%`)]);

function matches(eb, { stems, category, make }) {
  return eb.and([
    ...(category
      ? [eb(eb.fn('lower', ['category']), '=', eb.fn('lower', [eb.val(categoryOf(category))]))]
      : []),
    ...stems.map((stem) => mentions(eb, stem)),
    ...(make ? [fits(eb, make)] : []),
  ]);
}

// Expecting few matches, PostgreSQL would read the table, which is slower than the whole index.
const unestimated = (condition) => sql`case when ${condition} then true else false end`;

/** A page of `source`, newest first. The index holds every column that is filtered here. */
export async function searchParts(
  { db, candidatesFor },
  source,
  { q, category, make, ids, ...page },
) {
  let query = source.clearSelect().select(['id', 'createdAt']);
  const stems = typedWords(q).map(stemOf);
  const among = ids ?? (await candidatesFor(stems));
  if (among?.length === 0) return { items: [], nextCursor: null };
  if (among) query = query.where('id', 'in', among);
  query = query.where((eb) => unestimated(matches(eb, { stems, category, make })));

  const { items, nextCursor } = await readPage(query, page);
  if (items.length === 0) return { items, nextCursor };
  const found = items.map(({ id }) => id);
  const rows = await parts(db).where('id', 'in', found).execute();
  rows.sort((a, b) => found.indexOf(a.id) - found.indexOf(b.id));
  return { items: await withSuppliers(db, rows), nextCursor };
}
