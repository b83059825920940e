import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '../../../domain/time.js';
import { catchPrintedCodes, otherThan } from '../../testing/codes.js';
import { serverFor } from '../../testing/server.js';

const phone = '+255754123456';
const email = 'sample@example.com';
const codes = catchPrintedCodes();
after(codes.stop);

async function setUp(t, options) {
  const server = await serverFor(t, options);
  const ask = (contact = { phone }) => server.anonymous.post('/auth/code', contact);
  const verify = (code, contact = { phone }) =>
    server.anonymous.post('/auth/verify', { ...contact, code });
  const newCode = async (contact = { phone }) => {
    assert.equal((await ask(contact)).status, 200);
    return codes.last(contact.phone ?? contact.email);
  };
  return { server, ask, verify, newCode };
}

const refusal = ({ status, body }) => [status, body.reason];
const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));

test('a code makes one account however the number is typed, and works once', async (t) => {
  const { server, ask, verify, newCode } = await setUp(t);
  assert.deepEqual((await ask({ phone: '0754 123 456' })).body, { delivery: 'terminal' });
  const code = codes.last(phone);
  const stored = await server.app.db.selectFrom('oneTimeCodes').selectAll().execute();
  assert.doesNotMatch(JSON.stringify(stored), new RegExp(`"${code}"|754123456`));
  const tries = await atOnce(4, () => verify(code, { phone: '255 754-123456', language: 'sw' }));
  assert.deepEqual(tries.map(({ status }) => status).sort(), [200, 401, 401, 401]);
  const { user } = tries.find(({ status }) => status === 200).body;
  assert.deepEqual([user.phone, user.language, user.roles], [phone, 'sw', ['owner']]);
  assert.deepEqual((await verify(await newCode())).body.user, user);
});

test('a code whose answer was lost works again for that attempt and no other', async (t) => {
  const { server, verify, newCode } = await setUp(t);
  const code = await newCode();
  const attempt = { phone, attemptId: randomUUID() };
  const { user } = (await verify(code, attempt)).body;
  for (const other of [{ phone }, { phone, attemptId: randomUUID() }])
    assert.deepEqual(refusal(await verify(code, other)), [401, 'code_expired']);
  assert.deepEqual(refusal(await verify(otherThan(code), attempt)), [401, 'code_wrong']);
  assert.deepEqual((await verify(code, attempt)).body.user, user);
  await server.clock.advance(10 * MINUTE);
  assert.deepEqual(refusal(await verify(code, attempt)), [401, 'code_expired']);
});

test('a code lives ten minutes, and another request does not end it', async (t) => {
  const { server, verify, newCode } = await setUp(t);
  const late = await newCode();
  await server.clock.advance(10 * MINUTE);
  assert.deepEqual(refusal(await verify(late)), [401, 'code_expired']);
  const first = await newCode();
  await newCode();
  await server.clock.advance(10 * MINUTE - 1);
  assert.equal((await verify(first)).status, 200);
});

test('five guesses an hour, whatever is resent, raced or restarted', async (t) => {
  const { server, ask, verify, newCode } = await setUp(t);
  const wrong = otherThan(await newCode());
  assert.deepEqual(refusal(await verify(wrong)), [401, 'code_wrong']);
  const right = await newCode();
  await server.restart();
  const tries = await atOnce(12, () => verify(wrong));
  assert.equal(tries.filter(({ status }) => status === 401).length, 4);
  assert.deepEqual(refusal(await verify(right)), [429, 'too_many_guesses']);

  await server.clock.advance(59 * MINUTE);
  for (const { body } of [await verify(wrong), await ask()])
    assert.deepEqual(body.params, { minutes: 1 });
  await server.clock.advance(MINUTE);
  assert.equal((await verify(await newCode())).status, 200);
});

test('two contacts share the guesses, and only a right code shows it', async (t) => {
  const { server, verify, newCode } = await setUp(t);
  await server.signUp({ phone, email });
  const wrong = otherThan(await newCode());
  await atOnce(5, () => verify(wrong));
  const right = await newCode({ email });
  assert.deepEqual(refusal(await verify(otherThan(right), { email })), [401, 'code_wrong']);
  assert.deepEqual(refusal(await verify(right, { email })), [429, 'too_many_guesses']);
});

test('asking too often stops new codes for that contact alone, not those already sent', async (t) => {
  const { ask, verify, newCode } = await setUp(t);
  const asked = await atOnce(8, () => ask());
  assert.equal(asked.filter(({ status }) => status === 200).length, 5);
  assert.deepEqual(refusal(await ask()), [429, 'too_many_codes']);
  await newCode({ email });
  assert.equal((await verify(codes.last(phone))).status, 200);
});

test('the answers are the same with and without an account', async (t) => {
  const { server, ask, verify } = await setUp(t);
  await server.signUp({ email });
  async function answersFor(contact) {
    const answers = [await verify('000000', contact), await ask(contact)];
    const wrong = otherThan(codes.last(contact.email));
    for (let guess = 0; guess < 6; guess += 1) answers.push(await verify(wrong, contact));
    return [...answers, await ask(contact)].map(({ status, body }) => [status, body]);
  }
  assert.deepEqual(await answersFor({ email }), await answersFor({ email: 'new@example.com' }));
});

test('123456 works only in the demo', async (t) => {
  const [demo, real] = [await setUp(t, { demo: true }), await setUp(t)];
  await demo.ask();
  assert.equal((await demo.verify('123 456')).status, 200);
  await real.ask();
  assert.deepEqual(refusal(await real.verify('123456')), [401, 'code_wrong']);
});

test('bad input names its field', async (t) => {
  const { ask, verify } = await setUp(t);
  assert.deepEqual((await ask({})).body.fields, { phone: 'one_contact' });
  assert.deepEqual((await ask({ phone, email })).body.fields, { phone: 'one_contact' });
  assert.deepEqual((await ask({ email: 'a@b.co\nBcc: c@d.co' })).body.fields, {
    email: 'email_invalid',
  });
  assert.deepEqual((await verify('12345')).body.fields, { code: 'code_invalid' });
});
