// Faults that a real Kannel cannot be made to show on demand. kannel.test.js has the real one.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { DAY, HOUR, later, MINUTE } from '../../../domain/time.js';
import { buildApp } from '../../buildApp.js';
import { messageStatuses, sendNotices } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';
import { kannelSender } from './kannel.js';
import { addMessages, claimDue } from './outbox.js';

const phone = '+255754123456';
const answering = (status) => (response) => response.writeHead(status).end();
const numbered = (count, fields) =>
  Array.from({ length: count }, (_, key) => ({
    key,
    userId: `user${key}`,
    text: `Sample ${key}`,
    ...fields,
  }));

async function setUp(t, env) {
  const gateway = { texts: [], answer: answering(202) };
  const listener = createServer((request, response) => {
    gateway.texts.push(new URL(request.url, gateway.url).searchParams.get('text'));
    gateway.answer(response);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close());
  gateway.url = `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms`;
  const server = await serverFor(t, {
    env: { KANNEL_URL: gateway.url, LOG_LEVEL: 'silent', ...env },
  });
  const askCode = async (to = phone) =>
    (await server.anonymous.post('/auth/code', { phone: to })).body;
  return { gateway, server, askCode };
}

test('a key is sent once, only to the configured countries, and its text is then wiped', async (t) => {
  const { gateway, server, askCode } = await setUp(t);
  await sendNotices(server, {}, {}, { key: 'abroad', to: '+254712345678' });
  await sendNotices(server, {});
  assert.equal((await askCode('+254712345678')).reason, 'sms_country');
  assert.deepEqual(gateway.texts, ['Sample']);
  const rows = await server.app.db.selectFrom('messages').select(['text', 'recipient']).execute();
  assert.deepEqual(rows, [{ text: null, recipient: null }]);
  assert.deepEqual((await (await server.signUp({ phone })).get('/me/channels')).body, {
    sms: true,
    email: false,
  });
});

test('an outage is probed with one message, and the rest go when it ends', async (t) => {
  const { gateway, server } = await setUp(t, { SMS_NOTICES_PER_DAY: '50' });
  gateway.answer = answering(503);
  await sendNotices(server, ...numbered(50), {
    key: 'stale',
    expiresAt: later(server.clock.now(), MINUTE),
  });
  await server.clock.advance(10 * MINUTE);
  assert.equal(gateway.texts.length, 21);
  Object.assign(gateway, { texts: [], answer: answering(202) });
  await server.restart();
  await server.clock.advance(HOUR);
  assert.deepEqual(
    gateway.texts.sort(),
    numbered(50)
      .map(({ text }) => text)
      .sort(),
  );
});

test('a message that was written but not answered is not sent again', async (t) => {
  const { gateway, server } = await setUp(t);
  gateway.answer = (response) => response.destroy();
  await sendNotices(server, {});
  await server.clock.advance(HOUR);
  assert.deepEqual([gateway.texts, await messageStatuses(server)], [['Sample'], ['unconfirmed']]);

  gateway.answer = () => {};
  const { outcome } = await kannelSender(gateway.url)({ to: phone, text: 'Sample' }, 1000);
  assert.equal(outcome, 'unconfirmed');
});

test('neither a crash in mid-send nor a second process doubles a message', async (t) => {
  const { gateway, server } = await setUp(t);
  const now = server.clock.now();
  await server.app.transaction(async (tx) => {
    await addMessages(tx, numbered(100, { channel: 'sms', to: phone }), now);
    await claimDue(tx, server.config, { channel: 'sms', limit: 1, now });
  });
  await server.restart();
  // Two SQLite connections in one thread would block each other.
  const { databaseUrl } = server.config;
  const second =
    databaseUrl && (await buildApp(server.config, { millis: server.app.clock.millis }));
  await Promise.all([server.clock.advance(0), second?.timedWork.runDue()]);
  await second?.close();
  assert.deepEqual([gateway.texts.length, new Set(gateway.texts).size], [99, 99]);
});

test('notices stop at the account’s share and the day’s cap, and codes still go', async (t) => {
  const { gateway, server, askCode } = await setUp(t, { SMS_NOTICES_PER_DAY: '20' });
  const expiresAt = later(server.clock.now(), 2 * DAY);
  await sendNotices(server, ...['a', 'b', 'c'].map((key) => ({ key, expiresAt })));
  assert.equal(gateway.texts.length, 2);
  await sendNotices(server, ...numbered(25, { expiresAt }));
  assert.equal(gateway.texts.length, 20);
  assert.deepEqual(await askCode(), { delivery: 'sms' });
  await server.clock.advance(DAY);
  assert.equal(gateway.texts.length, 29);
});

test('a flood of codes uses up an hour, not the day, and leaves notices alone', async (t) => {
  const { gateway, server, askCode } = await setUp(t, { SMS_CODES_PER_DAY: '48' });
  for (let count = 10; count < 60; count += 1) await askCode(`07540000${count}`);
  assert.equal((await askCode()).reason, 'sms_codes_used_up');
  await sendNotices(server, {});
  assert.equal(gateway.texts.length, 35 + 1);
  await server.clock.advance(HOUR);
  assert.deepEqual(await askCode(), { delivery: 'sms' });
});

test('a code is never stored, and one that cannot be sent is an error that costs nothing', async (t) => {
  const { gateway, server, askCode } = await setUp(t, { SMS_CODES_PER_DAY: '1' });
  gateway.answer = answering(503);
  assert.equal((await askCode()).reason, 'code_not_sent');
  gateway.answer = (response) => response.destroy();
  assert.equal((await askCode()).reason, 'code_unconfirmed');
  assert.deepEqual(await messageStatuses(server), []);
  const code = gateway.texts.at(-1).slice(0, 6);
  assert.equal((await server.anonymous.post('/auth/verify', { phone, code })).status, 200);
});
