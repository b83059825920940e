import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listWith } from './followJob.js';

const placed = { id: 'a', parties: ['owner'], provider: { role: 'supplier' }, endedAt: null };
const delivered = { ...placed, endedAt: '2027-01-06T09:00:00.000Z', isPayable: true };
const after = (items, params, job) => listWith({ pages: [{ items }] }, params, job).pages[0].items;

test('a job joins and leaves the lists of its state', () => {
  const mine = (state) => ({ as: 'owner', state });
  assert.deepEqual(after([], mine('open'), placed), [placed]);
  assert.deepEqual(after([placed], mine('open'), delivered), []);
  assert.deepEqual(after([], mine('unpaid'), delivered), [delivered]);
  assert.deepEqual(after([delivered], mine('unpaid'), { ...delivered, payment: {} }), []);
});

test("it joins neither another role's list nor a filtered one", () => {
  const supplied = { ...placed, parties: ['provider'] };
  assert.deepEqual(after([], { as: 'supplier' }, placed), []);
  assert.deepEqual(after([], { as: 'supplier' }, supplied), [supplied]);
  assert.deepEqual(after([], { as: 'supplier', view: 'today' }, supplied), []);
});
