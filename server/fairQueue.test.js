import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFairQueue } from './fairQueue.js';

function queueWithLog() {
  let now = 0;
  const queue = createFairQueue(() => now);
  const order = [];
  const add = (accountId, expectedMs, meanwhile) =>
    queue.add({ accountId, expectedMs }, () => {
      now += expectedMs;
      order.push(accountId);
      meanwhile?.();
    });
  return { queue, add, order };
}

test('an account that sends many jobs takes no more than its share', async () => {
  const { add, order } = queueWithLog();
  await Promise.all([...'aaaabbc'].map((account) => add(account, 100)));
  assert.equal(order.join(''), 'abcabaa');
});

test('short jobs pass long ones, but not for ever', async () => {
  const { add, order } = queueWithLog();
  const long = [add('first', 1000), add('long', 1000)];
  const stream = (left) => add(`short ${left}`, 100, () => left > 0 && stream(left - 1));
  stream(100);
  await Promise.all(long);
  assert.equal(order[1], 'short 100');
  assert.ok(order.indexOf('long') < 25);
});

test('a job that fails holds up no other', async () => {
  const { queue, add, order } = queueWithLog();
  const failing = queue.add({ accountId: 'a' }, () => assert.fail('broken'));
  await Promise.all([assert.rejects(failing, /broken/), add('b', 1)]);
  assert.deepEqual(order, ['b']);
});
