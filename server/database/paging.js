import { sql } from 'kysely';
import { z } from 'zod';
import { text, wholeNumber } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';

export const pageQueryOf = (usualSize) =>
  z.object({ limit: wholeNumber(1, 200).default(usualSize), cursor: text(400).optional() });

export const pageQuery = pageQueryOf(50);

export const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

export function decodeCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw new Refusal(400, 'bad_cursor');
  }
}

const position = z.tuple([text(200), text(64)]);
export const readPosition = (cursor) => decodeCursor(cursor, position);

const nameOf = (column) => column.split('.').at(-1);

/**
 * One page of `source` as `{ items, nextCursor }`, ordered by two selected text columns. A list of
 * queries gives their union: each walks its own index, where an `or` would sort all their rows.
 */
export async function readPage(source, { limit, cursor }, options = {}) {
  const { by = 'createdAt', id = 'id', direction = 'desc' } = options;
  const positionOf = (row) => [row[nameOf(by)], row[nameOf(id)]];

  function read(query) {
    let page = query.orderBy(by, direction).orderBy(id, direction);
    if (cursor) {
      const [value, lastId] = readPosition(cursor);
      const beyond = sql.raw(direction === 'desc' ? '<' : '>');
      page = page.where(sql`(${sql.ref(by)}, ${sql.ref(id)}) ${beyond} (${value}, ${lastId})`);
    }
    return page.limit(limit + 1).execute();
  }

  function merge(lists) {
    const byPosition = new Map(lists.flat().map((row) => [positionOf(row).join(' '), row]));
    const rows = [...byPosition.keys()].sort().map((key) => byPosition.get(key));
    return direction === 'desc' ? rows.reverse() : rows;
  }

  const lists = await Promise.all([source].flat().map(read));
  const rows = lists.length === 1 ? lists[0] : merge(lists);
  const last = rows.length > limit && rows[limit - 1];
  return { items: rows.slice(0, limit), nextCursor: last ? encodeCursor(positionOf(last)) : null };
}

/** The same shape for a list that is always short. */
export const wholeList = (items) => ({ items, nextCursor: null });

const startOf = (cursor) => (cursor ? decodeCursor(cursor, wholeNumber(0, 1e9)) : 0);

/** How many of a list's first items `slicePage` needs. */
export const neededFor = ({ limit, cursor }) => startOf(cursor) + limit + 1;

/** The same shape for a list that is worked out in memory. */
export function slicePage(items, { limit, cursor }) {
  const start = startOf(cursor);
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? encodeCursor(end) : null,
  };
}
