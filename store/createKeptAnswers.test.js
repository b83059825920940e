import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../domain/time.js';
import { asFirstPage, createKeptAnswers, KEPT_FOR, MOST_KEPT } from './createKeptAnswers.js';
import { createMemoryDisk } from './testing/memoryDisk.js';

const accountId = 'asha';
const keyOf = (path, kind = 'one', params = {}) => [path, params, kind, accountId];

function setUp() {
  const { storage } = createMemoryDisk().mount(accountId);
  const open = (isSignedIn = () => true) => createKeptAnswers({ storage, accountId, isSignedIn });
  return { storage, open };
}

const answered = (queryKey, data, dataUpdatedAt = Date.now()) => ({
  queryKey,
  state: { data, dataUpdatedAt },
});

test('a list opens after a restart with its first page and its age', async () => {
  const { open } = setUp();
  const [key, at] = [keyOf('/bookings', 'pages'), Date.now() - DAY];
  const pages = [{ items: [1], nextCursor: 'a' }, { items: [2] }];
  await open().keep(answered(key, { pages, pageParams: [null, 'a'] }, at));
  assert.deepEqual(await open().read(key), { data: asFirstPage(pages[0]), dataUpdatedAt: at });
  assert.equal(await open().read(keyOf('/hires', 'pages')), undefined);
});

test('what 0.1.0 stored is carried over', async () => {
  const { storage, open } = setUp();
  const at = Date.now() - DAY;
  const list = keyOf('/reservations', 'pages', { state: 'open', as: 'owner' });
  const one = keyOf('/me/channels');
  const answer = { items: [{ code: 'K7M2QX' }], nextCursor: null };
  for (const key of [list, one]) {
    await storage.set(`account/asha/query/${JSON.stringify(key)}`, { answer, at });
  }
  for (let start = 0; start < 2; start += 1) {
    const { read } = open();
    assert.deepEqual(await read(list), { data: asFirstPage(answer), dataUpdatedAt: at });
    assert.deepEqual(await read(one), { data: answer, dataUpdatedAt: at });
  }
  assert.deepEqual(await storage.keys('account/asha/query/'), []);
});

test('old answers go, also those that nobody opens again', async () => {
  const { storage, open } = setUp();
  await open().keep(answered(keyOf('/orders/1'), {}, Date.now() - KEPT_FOR - DAY));
  await open().keep(answered(keyOf('/orders/2'), {}));
  assert.equal((await storage.keys()).length, 1);
});

test('past the limit the oldest answers go', async () => {
  const { storage, open } = setUp();
  const answers = open();
  const start = Date.now() - DAY;
  for (let n = 0; n <= 3 * MOST_KEPT; n += 1) {
    await answers.keep(answered(keyOf(`/orders/${n}`), { n }, start + n));
    assert.ok((await storage.keys()).length <= MOST_KEPT);
  }
  assert.equal(await answers.read(keyOf('/orders/0')), undefined);
  assert.ok(await answers.read(keyOf(`/orders/${3 * MOST_KEPT}`)));
});

test('an answer that arrives after the sign-out is not stored', async () => {
  const { storage, open } = setUp();
  await open(() => false).keep(answered(keyOf('/providers'), {}));
  assert.deepEqual(await storage.keys(), []);
});
