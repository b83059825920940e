import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../../domain/time.js';
import { wordingInto } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';

const SAMPLE = {
  key: 'one',
  type: 'reminder.custom.today',
  params: { plate: 'T123ABC', name: '{{plate}} $t(common.save)', dueDate: '2027-03-05' },
  link: 'reminders/1',
};

const send = ({ app }, notices) => app.transaction((tx) => app.notices.send(tx, notices));
const to = ({ user }, fields) => ({ ...SAMPLE, userId: user.id, ...fields });

test('a notice is stored once for each person and key, and not if its transaction fails', async (t) => {
  const server = await serverFor(t);
  const [first, second] = [await server.signUp(), await server.signUp()];
  await send(server, [to(first), to(first), to(second), { ...SAMPLE, userId: null }]);
  await send(server, [to(first)]);
  const failing = server.app.transaction(async (tx) => {
    await server.app.notices.send(tx, [to(first, { key: 'two' })]);
    throw new Error('undone');
  });
  await assert.rejects(failing, /undone/);

  for (const account of [first, second]) {
    const { items, unread } = await account.must('GET', '/notices');
    assert.deepEqual([items.length, unread, items[0].params], [1, 1, SAMPLE.params]);
  }
});

test('each person marks their own as read, and those of a year ago are cleared', async (t) => {
  const server = await serverFor(t);
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  for (const key of ['one', 'two', 'three']) {
    await server.clock.advance(MINUTE);
    await send(server, [to(owner, { key })]);
  }
  const [newest, middle] = (await owner.must('GET', '/notices')).items;
  await stranger.create('/notices/read', { ids: [newest.id] });
  assert.deepEqual(await owner.create('/notices/read', { upTo: middle.createdAt }), { unread: 1 });
  assert.deepEqual(await owner.create('/notices/read', { ids: [newest.id] }), { unread: 0 });

  await server.clock.advance(365 * DAY);
  const { items } = await (await server.signIn(owner)).must('GET', '/notices');
  assert.deepEqual(
    items.map(({ key }) => key),
    ['three'],
  );
});

test('SMS and e-mail follow the switches and the language, and names stay text', async (t) => {
  const server = await serverFor(t);
  const queued = [];
  server.app.messages.canSend = (_, contact) => Boolean(contact);
  server.app.messages.queue = wordingInto(queued);
  const both = await server.signUp({
    phone: '+255754000001',
    email: 'a@example.com',
    language: 'sw',
  });
  const quiet = await server.signUp({ phone: '+255754000002', remindersBySms: 0 });

  await send(server, [
    to(both, { switch: 'reminders' }),
    to(both, { key: 'update', switch: 'updates' }),
    to(both, { key: 'in the app only' }),
    to(quiet, { switch: 'reminders' }),
    to(quiet, { key: 'request', switch: 'requests' }),
  ]);
  await send(server, [to(both, { switch: 'reminders' })]);
  assert.deepEqual(
    queued.map(({ to: contact, text }) => [contact, text]),
    [
      ['+255754000001', 'T 123 ABC: {{plate}} $t(common.save). Ni leo, 5 Mac 2027.'],
      ['a@example.com', 'T 123 ABC: {{plate}} $t(common.save). Ni leo, 5 Mac 2027.'],
      ['+255754000002', 'T 123 ABC: {{plate}} $t(common.save). Due today, 5 Mar 2027.'],
    ],
  );
});
