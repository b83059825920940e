import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/server.js';

test('a full queue refuses callers at once, and background work never fills it', async (t) => {
  const { app } = await serverFor(t);
  let letGo;
  const jobs = [app.inTurn({}, () => new Promise((resolve) => (letGo = resolve)))];
  const ask = (accountId, job) =>
    app.inWorker('node:path', 'basename', '/a/b', { accountId, ...job });
  const send = (count, ...details) =>
    jobs.push(...Array.from({ length: count }, () => ask(...details)));

  send(40, 'a', { isBackground: true });
  send(8, 'a');
  await assert.rejects(ask('a'), { status: 503 });
  for (const account of 'bcd') send(8, account);
  await assert.rejects(ask('e'), { status: 503 });
  assert.equal(await ask('e', { lane: 'quick' }), 'b');

  letGo('b');
  assert.deepEqual(new Set(await Promise.all(jobs)), new Set(['b']));
});

test('jobs that need their own thread share one only with each other', async (t) => {
  const { app } = await serverFor(t);
  const counter = 'data:text/javascript,let count = 0; export const next = () => ++count';
  const counts = [];
  for (const needsOwnThread of [false, false, true, true, false]) {
    counts.push(await app.inWorker(counter, 'next', null, { needsOwnThread }));
  }
  assert.deepEqual(counts, [1, 2, 1, 2, 1]);
});
