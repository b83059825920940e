import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { after, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { addProvider } from '../../samples/providers.js';
import { addVehicle, uploadPhoto } from '../../samples/vehicles.js';
import { createAccessWorld } from '../../testing/accessWorld.js';
import { catchPrintedCodes } from '../../testing/codes.js';
import { freePort } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';
import { signingIn } from '../../testing/signingIn.js';
import { openSocket } from '../../testing/socket.js';
import { unzip } from '../../testing/unzip.js';
import { textsIn } from '../../texts.js';
import { fileIdOf } from '../files/files.js';
import { filePath } from '../files/fileStore.js';
import { fitOneSms } from '../messages/smsText.js';

const [lost, phone] = ['+255754000001', '+255754000002'];
const codes = catchPrintedCodes();
after(codes.stop);

const signInBy = async (server, contact) =>
  (await signingIn(server, codes).verify(contact)).body.user;

const isOnDisk = (server, url) => existsSync(filePath(server.config.dataDir, fileIdOf(url)));

test('settings change and reach other phones; contacts and roles do not', async (t) => {
  const server = await serverFor(t, { listen: true });
  const account = await server.signUp();
  const socket = await openSocket(server, account);
  const changes = { displayName: 'Sample Asha', language: 'sw', updatesBySms: true };
  const { body } = await account.patch('/me', { ...changes, phone, roles: ['admin'] });
  assert.deepEqual(body, { ...account.user, ...changes });
  await socket.next('user.updated');
  for (const reminderLeadDays of [0, 91, 1.5]) {
    const refused = await account.patch('/me', { reminderLeadDays });
    assert.deepEqual(refused.body.fields, { reminderLeadDays: 'lead_days_range' });
  }
});

test('new lead days reschedule the vehicles that one owns or drives', async (t) => {
  const server = await serverFor(t);
  const { owner, driver, stranger, vehicle } = await createAccessWorld(server);
  const { db } = server.app;
  for (const [account, expected] of [
    [owner, server.clock.now()],
    [driver, server.clock.now()],
    [stranger, null],
  ]) {
    await db.updateTable('vehicles').set({ noticeAt: null }).execute();
    await account.must('PATCH', '/me', { reminderLeadDays: 30 });
    const query = db.selectFrom('vehicles').select('noticeAt').where('id', '=', vehicle.id);
    assert.equal((await query.executeTakeFirst()).noticeAt, expected);
  }
});

test('a second contact lets an owner replace a lost number', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp({ phone: lost });
  const email = 'sample@example.com';
  assert.equal((await account.delete('/me/contacts/phone')).body.reason, 'last_contact');
  assert.equal((await signingIn(server, codes).addContact(account, { email })).body.email, email);
  assert.equal((await signInBy(server, { email })).id, account.user.id);
  assert.equal((await signingIn(server, codes).addContact(account, { phone })).body.phone, phone);
  assert.equal((await signInBy(server, { phone })).id, account.user.id);
  await server.clock.advance(7 * DAY);
  const user = await signInBy(server, { phone: lost });
  assert.notEqual(user.id, account.user.id);
  await addVehicle(await server.signIn({ user }));
  assert.equal(
    (await signingIn(server, codes).addContact(account, { phone: lost })).body.reason,
    'contact_taken',
  );
  const removals = ['phone', 'email'].map((kind) => account.delete(`/me/contacts/${kind}`));
  assert.deepEqual((await Promise.all(removals)).map(({ status }) => status).sort(), [200, 409]);
});

test('a change of contact is told to the earlier ones, a removed one included', async (t) => {
  const server = await serverFor(t, {
    env: { KANNEL_URL: `http://127.0.0.1:${await freePort()}` },
  });
  const account = await server.signUp({ phone: lost, language: 'sw', remindersBySms: 0 });
  const waiting = () =>
    server.app.db.selectFrom('messages').select(['recipient', 'text']).execute();
  const warning = { recipient: lost, text: textsIn('sw')('contactChanged.text') };
  assert.equal(fitOneSms(warning.text), warning.text);
  await signingIn(server, codes).addContact(account, { email: 'sample@example.com' });
  assert.deepEqual(await waiting(), [warning]);
  await account.must('DELETE', '/me/contacts/phone');
  const text = textsIn('sw')('contactChanged.undo');
  assert.equal(fitOneSms(text), text);
  assert.deepEqual(await waiting(), [{ recipient: lost, text }]);
});

test('an account that only tried a contact gives way, and its invitations stay', async (t) => {
  const server = await serverFor(t);
  const [account, inviter] = [await server.signUp({ phone }), await server.signUp()];
  const email = 'tried@example.com';
  const tried = await server.signIn({ user: await signInBy(server, { email }) });
  await tried.patch('/me', { displayName: 'Sample Asha' });
  const subjectId = (await addVehicle(inviter)).id;
  await inviter.create('/invitations', { kind: 'vehicle', subjectId, email });

  assert.equal((await signingIn(server, codes).addContact(account, { email })).body.email, email);
  assert.equal((await signInBy(server, { email })).id, account.user.id);
  assert.equal((await account.get('/invitations')).body.items.length, 1);
  assert.equal((await tried.get('/me')).status, 401);
  const taken = await signingIn(server, codes).addContact(account, { email: inviter.user.email });
  assert.equal(taken.body.reason, 'contact_taken');
});

test('a sign-in names the role last used, or else the work of one with no vehicle', async (t) => {
  const server = await serverFor(t);
  const account = await server.signUp({ phone });
  const opensIn = async () => (await signInBy(server, { phone })).lastRole;
  await addProvider(server.app, account, 'garage');
  assert.equal(await opensIn(), 'garage');
  await addVehicle(account);
  assert.equal(await opensIn(), null);
  await account.create('/me/last-role', { role: 'garage' });
  assert.equal(await opensIn(), 'garage');
});

test('a code for a new contact serves only the account that asked', async (t) => {
  const server = await serverFor(t);
  const [account, other] = [await server.signUp(), await server.signUp()];
  await account.create('/me/contacts/code', { phone });
  const body = { phone, code: codes.last(phone) };
  assert.equal((await other.post('/me/contacts/verify', body)).status, 401);
  assert.equal((await server.anonymous.post('/auth/verify', body)).status, 401);
  assert.equal((await account.post('/me/contacts/verify', body)).status, 200);
});

test('the download holds every part and the files, of this account only', async (t) => {
  const server = await serverFor(t);
  const { owner, stranger, document } = await createAccessWorld(server);
  await uploadPhoto(stranger);
  const zip = await unzip((await owner.get('/me/export')).bytes);
  for (const name of server.app.accountData.parts.keys()) assert.ok(zip[`${name}.json`], name);
  assert.deepEqual(JSON.parse(zip['account.json']), owner.user);
  assert.equal(JSON.parse(zip['records.json']).documents[0].id, document.id);
  const files = JSON.parse(zip['files.json']);
  assert.deepEqual(
    files.map(({ url }) => url),
    [document.fileUrl],
  );
  assert.deepEqual(zip[files[0].path], (await owner.get(document.fileUrl)).bytes);
});

test('deletion leaves no name, contact, record or file, and harms nobody else', async (t) => {
  const server = await serverFor(t);
  const { owner, stranger, document } = await createAccessWorld(server);
  const { db } = server.app;
  await owner.patch('/me', { displayName: 'Sample leaver' });
  await addProvider(server.app, owner, 'garage');
  const [kept, keptFile] = [await addVehicle(stranger), await uploadPhoto(stranger)];

  assert.equal((await owner.delete('/me')).status, 204);
  assert.equal((await owner.get('/me')).status, 401);
  for (const { name } of await db.introspection.getTables()) {
    const rows = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    for (const trace of ['Sample leaver', owner.user.email, document.id])
      assert.ok(!rows.includes(trace), `${name} holds ${trace}`);
  }
  assert.deepEqual(
    await db.selectFrom('files').select('id').where('ownerId', '=', owner.user.id).execute(),
    [],
  );
  assert.deepEqual(
    [document.fileUrl, keptFile].map((url) => isOnDisk(server, url)),
    [false, true],
  );
  assert.equal((await stranger.get(`/vehicles/${kept.id}`)).status, 200);
  assert.notEqual((await signInBy(server, { email: owner.user.email })).id, owner.user.id);
});

test('files that a crash left behind a deletion are removed later', async (t) => {
  const server = await serverFor(t);
  const url = await uploadPhoto(await server.signUp());
  await server.app.db.updateTable('users').set({ deletedAt: server.clock.now() }).execute();
  await server.clock.advance(1);
  assert.equal(isOnDisk(server, url), false);
});
