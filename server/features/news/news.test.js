import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, NEWS_WAIT_MS } from '../../../domain/time.js';
import { addVehicle } from '../../samples/vehicles.js';
import { startTestServer } from '../../testing/server.js';
import { createNewsTimes } from './createNewsTimes.js';

const ask = (account, since = 0) => account.must('GET', `/me/news?since=${since}`);
const isWaiting = (answer) => Promise.race([answer.then(() => false), sleep(100, true)]);

async function caughtUp(t) {
  const server = await startTestServer();
  t.after(server.close);
  const owner = await server.signUp();
  await server.clock.advance(MINUTE);
  const { hasNews, at } = await ask(owner);
  assert.equal(hasNews, true);
  return { server, owner, at };
}

test('a question waits through other people’s news, and is answered at the asker’s', async (t) => {
  const { server, owner, at } = await caughtUp(t);
  const answer = ask(owner, at);
  await addVehicle(await server.signUp());
  assert.equal(await isWaiting(answer), true);
  await addVehicle(owner);
  assert.equal((await answer).hasNews, true);
});

test('a quiet wait ends with no news, and what came between two questions is told', async (t) => {
  const { server, owner, at } = await caughtUp(t);
  const answer = ask(owner, at);
  assert.equal(await isWaiting(answer), true);
  await server.clock.advance(NEWS_WAIT_MS);
  assert.deepEqual(await answer, { hasNews: false, at: at + NEWS_WAIT_MS });
  await addVehicle(owner);
  await server.clock.advance(MINUTE);
  assert.equal((await ask(owner, at + NEWS_WAIT_MS)).hasNews, true);
});

test('a time that the process did not hear counts as news', async (t) => {
  const { server, owner, at } = await caughtUp(t);
  const answer = ask(owner, at);
  assert.equal(await isWaiting(answer), true);
  await server.restart({ at: at + MINUTE });
  assert.equal((await answer).hasNews, true);
  assert.equal((await ask(owner, at)).hasNews, true);
  assert.equal((await ask(owner, at + 10 * MINUTE)).hasNews, true);
});

test('an account that was forgotten for lack of room keeps its news', () => {
  let now = 0;
  const times = createNewsTimes(() => now, 4);
  for (const userId of 'abcde') {
    now += MINUTE;
    times.note(userId);
  }
  assert.equal(times.hasNews('a', MINUTE / 2), true);
  assert.equal(times.hasNews('c', 4 * MINUTE), false);
});
