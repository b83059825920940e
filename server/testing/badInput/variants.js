// An input is `{ params, querystring, body }`. A change is `[path, value]`.
import fc from 'fast-check';
import { encodeCursor } from '../../database/paging.js';
import { toJsonSchema } from '../../plugins/openapi.js';
import { BAD_VALUES, edgesOf, UNSTORABLE } from './values.js';

const isObject = (value) => value !== null && typeof value === 'object';
const alternatives = (schema) => (schema.anyOf ?? schema.allOf)?.flatMap(alternatives) ?? [schema];

/** The same `count` of `items` on each run with this seed. */
export function pick(items, count, seed) {
  if (items.length <= count) return items;
  const size = { minLength: count, maxLength: count };
  const indexes = fc.subarray([...items.keys()], size);
  return fc.sample(indexes, { seed, numRuns: 1, unbiased: true })[0].map((index) => items[index]);
}

function withChange(value, [[key, ...rest], replacement]) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) || (!isObject(value) && key === 0) ? [] : {};
  Object.assign(copy, isObject(value) ? value : {});
  return Object.assign(copy, { [key]: withChange(copy[key], [rest, replacement]) });
}

/** Each place in a value, and each that its JSON schemas allow, with the values to put there. */
function* placesIn(value, schemas, path = []) {
  const forms = schemas.flatMap(alternatives);
  yield { path, edges: forms.flatMap((form) => edgesOf(form, value)) };
  const isList = Array.isArray(value) || forms.some(({ items }) => items);
  const names = [isObject(value) ? value : {}, ...forms.map(({ properties = {} }) => properties)];
  const last = Math.max((value?.length ?? 0) - 1, 0);
  for (const key of new Set(isList ? [0, last] : names.flatMap(Object.keys))) {
    const inner = forms.flatMap((form) => (isList ? form.items : form.properties?.[key]) ?? []);
    yield* placesIn(value?.[key], inner, [...path, key]);
  }
}

// Lists and syncs keep JSON in their cursors, which a route's schema sees only as text.
const badCursorsLike = (cursor) =>
  [...placesIn(cursor, [])].flatMap(({ path }) =>
    BAD_VALUES.map((value) => encodeCursor(withChange(cursor, [path, value ?? null]))),
  );
const BAD_CURSORS = [['2027-01-06', 'a'], [1, 'a'], { a: 1 }].flatMap(badCursorsLike);

/** Fills what a schema requires and `value` lacks, with the first of `candidates` that fits. */
export function completed(schema, value, candidates) {
  const problemsOf = (trial) => schema.safeParse(trial).error?.issues.length ?? 0;
  let best = value ?? {};
  for (const { path, edges } of placesIn(best, [toJsonSchema(schema)])) {
    const before = problemsOf(best);
    if (before === 0 || path.length === 0) continue;
    const trials = [...candidates, ...edges].map((each) => withChange(best, [path, each]));
    best = trials.find((trial) => problemsOf(trial) < before) ?? best;
  }
  return best;
}

/**
 * Inputs that differ from a good one in a place or two. Most are `count` of those that the zod
 * `schemas` let through, since only they reach the queries.
 */
export function variantsOf(input, schemas, { count, seed, realValues }) {
  const places = Object.entries(schemas)
    .flatMap(([part, schema]) => [...placesIn(input[part], [toJsonSchema(schema)], [part])])
    .filter(({ path }) => path[0] === 'body' || path.length > 1);
  const changesTo = (valuesFor) =>
    places.flatMap((place) => valuesFor(place).map((value) => [place.path, value]));
  const changes = changesTo(({ path, edges }) => {
    const cursors = path.at(-1) === 'cursor' ? pick(BAD_CURSORS, count * 4, seed) : [];
    return [...edges, ...BAD_VALUES, ...realValues, ...cursors];
  });
  function passes(change) {
    const [[part]] = change;
    return schemas[part].safeParse(withChange(input, change)[part]).success;
  }
  const [passing, failing] = [[], []];
  for (const change of pick(changes, count * 10, seed)) {
    (passes(change) ? passing : failing).push(change);
  }
  const unstorable = pick(changesTo(() => UNSTORABLE).filter(passes), count * 2, seed);
  const few = Math.min(Math.ceil(count / 4), 100);
  const partners = pick(passing, few, seed + 1).reverse();
  return [
    ...[...unstorable, ...pick(passing, count, seed), ...pick(failing, few, seed)].map((change) => [
      change,
    ]),
    ...pick(passing, few, seed + 2).map((change, index) => [change, partners[index]]),
  ].map((together) => together.reduce(withChange, input));
}
