import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchWords } from '../../domain/searchWords.js';
import { addProvider } from '../samples/providers.js';
import { addSampleCatalogue } from '../testing/sampleCatalogue.js';
import { serverFor } from '../testing/server.js';
import { readPage } from './paging.js';

async function allPages(readOne) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await readOne(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items.map(({ id }) => id);
}

async function catalogue(t) {
  const server = await serverFor(t);
  const seller = await server.signUp();
  await addSampleCatalogue(
    server.app,
    (await addProvider(server.app, seller, 'supplier')).id,
    1200,
  );
  return { seller, parts: server.app.db.selectFrom('parts').selectAll() };
}

test('rare and common words find what reading every part finds', async (t) => {
  const { seller, parts } = await catalogue(t);
  const rows = await parts.orderBy('createdAt', 'desc').orderBy('id', 'desc').execute();
  for (const q of ['gasket', 'upper gask', '1', '54', 'toyota pump', 'asket', 'zzzz', '1 2']) {
    const isFound = ({ searchText }) =>
      searchWords(q).every((word) => searchText.split(' ').some((own) => own.startsWith(word)));
    const query = (cursor) => new URLSearchParams({ q, limit: 100, ...(cursor && { cursor }) });
    const found = await allPages((cursor) => seller.must('GET', `/parts?${query(cursor)}`));
    const expected = rows.filter(isFound).map(({ id }) => id);
    assert.deepEqual(found, expected, q);
  }
});

test('overlapping queries page as their union', async (t) => {
  const { parts } = await catalogue(t);
  const sides = [parts.where('priceTzs', '<', 20_000), parts.where('category', '=', 'brakes')];
  const union = parts.where((eb) => eb('priceTzs', '<', 20_000).or('category', '=', 'brakes'));
  for (const direction of ['asc', 'desc']) {
    const read = (source) =>
      allPages((cursor) => readPage(source, { limit: 37, cursor }, { direction }));
    assert.deepEqual(await read(sides), await read(union));
  }
});

test('a garage is found by its new address and its own service, and no longer by the old', async (t) => {
  const server = await serverFor(t);
  const operator = await server.signUp();
  const { id, lat, lng } = await addProvider(server.app, operator, 'garage');
  const count = async (filter) =>
    (await operator.must('GET', `/garages?${new URLSearchParams({ lat, lng, ...filter })}`)).items
      .length;
  assert.equal(await count({ q: 'sinza' }), 1);
  await operator.must('PATCH', `/providers/${id}`, { address: 'Mwenge, Kinondoni' });
  await operator.create(`/garages/${id}/services`, { name: 'Window tinting' });
  const filters = [{ q: 'sinza' }, { q: 'mwen' }, { q: 'tint' }, { service: 'window TINTING' }];
  assert.deepEqual(await Promise.all(filters.map(count)), [0, 1, 1, 1]);
});
