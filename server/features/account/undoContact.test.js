import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { catchPrintedCodes } from '../../testing/codes.js';
import { serverFor } from '../../testing/server.js';
import { signingIn } from '../../testing/signingIn.js';

const phone = '+255754000001';
const email = 'sample@example.com';
const codes = catchPrintedCodes();
after(codes.stop);

/** An account whose own device signed in `days` ago. */
async function setUp(t, contacts, days = 30) {
  const server = await serverFor(t);
  const owner = await server.signUp(contacts);
  await server.clock.advance(days * DAY);
  const steps = signingIn(server, codes);
  const newDevice = async (contact) => steps.deviceOf(await steps.verify(contact));
  return { server, owner, newDevice, ...steps };
}

test('a removed number takes the account back, and leaves the intruder no way in', async (t) => {
  const { server, owner, newDevice, addContact, begin, verify } = await setUp(t, { phone });
  const own = [{ email: 'a@example.com' }, { email: 'b@example.com' }, { phone: '+255754000009' }];
  const first = await newDevice({ phone });
  await addContact(first, own[0]);
  await addContact(first, own[1]);
  const second = await newDevice(own[1]);
  await second.must('DELETE', '/me/contacts/phone');
  await addContact(second, own[2]);
  await second.must('DELETE', '/me/contacts/email');
  await server.clock.advance(7 * DAY - 1);

  const { reason, step } = await begin({ phone });
  assert.equal(reason, 'contact_removed');
  for (let sent = 0; sent < 2; sent += 1)
    assert.deepEqual((await step('undo')).body.user, owner.user);
  for (const { refreshToken } of [first, second]) {
    const { body } = await server.anonymous.post('/auth/refresh', { refreshToken });
    assert.equal(body.reason, 'contact_restored');
  }
  for (const contact of own) assert.notEqual((await verify(contact)).body.user.id, owner.user.id);
  assert.equal((await owner.get('/me')).status, 200);
});

test('a device that an undo would sign out cannot delete the account meanwhile', async (t) => {
  const { server, owner, newDevice } = await setUp(t, { phone, email });
  const intruder = await newDevice({ email });
  await intruder.must('DELETE', '/me/contacts/phone');
  for (const device of [intruder, await newDevice({ email })]) {
    const { status, body } = await device.delete('/me');
    assert.deepEqual([status, body.reason], [409, 'contact_change_recent']);
  }
  assert.equal((await owner.delete('/me')).status, 204);

  const other = { email: 'other@example.com' };
  await server.signUp({ ...other, phone: '+255754000002' });
  const leaver = await newDevice(other);
  await leaver.must('DELETE', '/me/contacts/phone');
  await server.clock.advance(7 * DAY);
  assert.equal((await (await newDevice(other)).delete('/me')).status, 204);
});

test('either of two replaced contacts brings both back', async (t) => {
  for (const undoer of [{ phone }, { email }]) {
    const { owner, newDevice, addContact, begin } = await setUp(t, { phone, email });
    const intruder = await newDevice({ email });
    await addContact(intruder, { phone: '+255754000009' });
    await addContact(intruder, { email: 'a@example.com' });
    assert.deepEqual((await (await begin(undoer)).step('undo')).body.user, owner.user);
    assert.equal((await intruder.get('/me')).status, 401);
  }
});

test('the undo ends after a week, or when that contact starts a new account', async (t) => {
  const { server, owner, newDevice, addContact, begin, verify } = await setUp(t, { phone, email });
  const device = await newDevice({ email });
  await addContact(device, { email: 'a@example.com' });
  await device.must('DELETE', '/me/contacts/phone');
  const { step } = await begin({ phone });
  const { user } = (await step('fresh-start')).body;
  assert.notEqual(user.id, owner.user.id);
  assert.equal((await step('undo')).body.user.id, user.id);
  await server.clock.advance(7 * DAY);
  assert.notEqual((await verify({ email })).body.user.id, owner.user.id);
});

test('a change made on a long-standing device is final', async (t) => {
  const { owner, verify } = await setUp(t, { phone, email });
  await owner.must('DELETE', '/me/contacts/phone');
  assert.notEqual((await verify({ phone })).body.user.id, owner.user.id);
});

test('a number that is removed after a long pause may be a stranger’s, and has no undo', async (t) => {
  const { owner, newDevice, verify } = await setUp(t, { phone, email }, 90);
  await (await newDevice({ email })).must('DELETE', '/me/contacts/phone');
  assert.notEqual((await verify({ phone })).body.user.id, owner.user.id);
});
