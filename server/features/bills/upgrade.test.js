import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { placeWith, switchTo } from '../../testing/operations.js';
import { startTestServer } from '../../testing/server.js';
import { readAnswers, STORED_SERVERS } from '../../testing/storedServer.js';

test('a job that was finished under 0.1.0 is no debt', async (t) => {
  const folder = path.join(STORED_SERVERS, '0.1.0');
  const { now, accounts } = await readAnswers(folder);
  const place = await placeWith(t, folder);
  const server = await startTestServer({ now });
  try {
    await switchTo(server, place);
    const user = accounts.find(({ email }) => email === 'garage@example.com');
    const operator = await server.signIn({ user });
    const { items } = await operator.must('GET', '/bookings?as=garage');
    const finished = items.find(({ status }) => status === 'completed');
    assert.deepEqual([finished.balanceTzs, finished.billUrl], [null, null]);
    assert.equal((await operator.must('GET', '/debts')).owedTzs, 0);
    const payment = { bookingId: finished.id, method: 'cash' };
    assert.equal((await operator.post('/payments', payment)).body.reason, 'payment_not_due');
  } finally {
    await server.close();
  }
});
