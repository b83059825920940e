import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../domain/time.js';
import { addProvider, decideAsAdmin, SINZA } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { signUpAdmin } from '../../testing/desk.js';
import { serverFor } from '../../testing/server.js';
import { signingIn } from '../../testing/signingIn.js';
import { smsGatewayFor } from '../../testing/smsGateway.js';

const [OLD, NEW, ADMINS] = ['+255754000001', '+255754000002', '+255754000003'];
const reason = 'Showed the registration card';

async function setUp(t) {
  const gateway = await smsGatewayFor(t);
  const server = await serverFor(t, { env: { KANNEL_URL: gateway.url, LOG_LEVEL: 'silent' } });
  const admin = await signUpAdmin(server, { phone: ADMINS, email: 'admin@example.org' });
  const owner = await server.signUp({ phone: OLD });
  await addVehicle(owner);
  const path = `/admin/accounts/${owner.user.id}`;
  const read = (url) => admin.must('GET', url);
  return {
    ...{ gateway, server, admin, owner, read },
    ...signingIn(server, { last: () => gateway.taken.at(-1).text.slice(0, 6) }),
    account: () => read(path),
    acts: async () => (await read(`/admin/acts?userId=${owner.user.id}`)).items,
    async act(name, body) {
      await server.clock.advance(MINUTE);
      const answer = await admin.post(`${path}/${name}`, { reason, ...body });
      await server.clock.advance(MINUTE);
      return answer;
    },
  };
}

test('a new number opens the account only after the wait, of which it is told', async (t) => {
  const { gateway, server, owner, act, acts, account, verify } = await setUp(t);
  await act('new-contact', { phone: '0754 000 002' });
  await act('new-contact', { phone: NEW });
  assert.deepEqual(
    gateway.taken.map(({ to }) => to),
    [OLD],
  );
  assert.match(gateway.news()[0], /13 Jan 2027.*stop it\.$/);
  assert.equal((await owner.must('GET', '/notices')).items[0].params.hint, '…002');

  await server.clock.advance(7 * DAY - HOUR);
  assert.notEqual((await verify({ phone: NEW })).body.user.id, owner.user.id);
  await server.clock.advance(HOUR);
  assert.equal((await verify({ phone: NEW })).body.user.id, owner.user.id);
  assert.equal((await account()).newContact, null);
  assert.deepEqual(
    (await acts()).map((one) => [one.act, one.actorName, one.reason]),
    [
      ['contactGiven', null, null],
      ['contactAsked', 'Sample admin', reason],
    ],
  );
});

test('an account that lost its number is found by it, and the new one needs no proof', async (t) => {
  const { server, owner, act, read, begin, verify } = await setUp(t);
  await server.clock.advance(100 * DAY);
  await (await begin({ phone: OLD })).step('fresh-start');
  const { items } = await read('/admin/accounts?phone=0754000001');
  assert.deepEqual(
    items.map(({ phone }) => phone),
    [OLD, null],
  );
  await act('new-contact', { phone: NEW });
  await server.clock.advance(7 * DAY);
  assert.equal((await verify({ phone: NEW })).body.user.id, owner.user.id);
});

test('a new e-mail leaves a number in doubt', async (t) => {
  const { server, act, account, verify } = await setUp(t);
  await server.clock.advance(100 * DAY);
  await act('new-contact', { email: 'new@example.org' });
  await server.clock.advance(7 * DAY);
  assert.equal((await account()).email, 'new@example.org');
  assert.equal((await verify({ phone: OLD })).body.reason, 'proof_needed');
});

test('an objection, a cancellation and a suspension each stop the change', async (t) => {
  const { server, owner, act, acts, account } = await setUp(t);
  const stops = [
    () => owner.must('DELETE', '/me/new-contact'),
    () => act('new-contact/cancel'),
    () => act('suspend'),
  ];
  for (const stop of stops) {
    assert.equal((await act('new-contact', { phone: NEW })).body.newContact.value, NEW);
    await stop();
    await server.clock.advance(8 * DAY);
    assert.equal((await account()).phone, OLD);
  }
  assert.ok((await acts()).some((one) => one.act === 'contactObjected'));
  assert.equal((await act('new-contact', { phone: NEW })).body.reason, 'suspended_first');
});

test('an admin’s contact is refused, also when it becomes one during the wait', async (t) => {
  const { server, admin, act, acts, account } = await setUp(t);
  assert.equal((await act('new-contact', { phone: ADMINS })).body.reason, 'contact_of_admin');
  await admin.must('DELETE', '/me/contacts/phone');
  assert.equal((await act('new-contact', { phone: ADMINS })).body.reason, 'contact_of_admin');
  await act('new-contact', { phone: NEW });
  const other = await signUpAdmin(server, { phone: NEW });
  await server.clock.advance(7 * DAY);
  assert.equal((await account()).phone, OLD);
  assert.equal((await acts())[0].act, 'contactDropped');
  const refused = await admin.post(`/admin/accounts/${other.user.id}/suspend`, { reason });
  assert.equal(refused.body.reason, 'admin_account');
});

test('a warning that could not be sent starts the wait again', async (t) => {
  const { gateway, server, act, account } = await setUp(t);
  gateway.isDown = true;
  await act('new-contact', { phone: NEW });
  await server.clock.advance(6 * DAY);
  gateway.isDown = false;
  await server.clock.advance(DAY);
  assert.equal((await account()).phone, OLD);
  assert.match(gateway.news()[0], /20 Jan 2027/);
  await server.clock.advance(7 * DAY);
  assert.equal((await account()).phone, NEW);
});

test('devices that a suspension signed out get a longer wait', async (t) => {
  const { act } = await setUp(t);
  await act('suspend');
  await act('reinstate');
  const { newContact } = (await act('new-contact', { phone: NEW })).body;
  assert.match(newContact.dueAt, /^2027-02-05/);
});

test('a suspension shuts the account and its business, and erases nothing', async (t) => {
  const { server, owner, act, acts, read, verify, deviceOf } = await setUp(t);
  const garage = await addProvider(server.app, owner, 'garage');
  const listed = async () => (await read(`/garages?${new URLSearchParams(SINZA)}`)).items.length;
  const { refreshToken } = (await verify({ phone: OLD })).body;
  await act('suspend');
  await act('suspend');
  const refresh = () => server.anonymous.post('/auth/refresh', { refreshToken });
  assert.equal((await refresh()).status, 423);
  assert.equal((await verify({ phone: OLD })).body.reason, 'account_suspended');
  await assert.rejects(decideAsAdmin(server.app, garage), { reason: 'suspended_first' });
  assert.equal(await listed(), 0);

  await act('reinstate');
  assert.equal(await listed(), 1);
  assert.equal((await refresh()).body.reason, 'session_ended');
  const back = deviceOf(await verify({ phone: OLD }));
  assert.equal((await back.must('GET', '/vehicles')).items.length, 1);
  assert.deepEqual(
    (await acts()).map((one) => one.act),
    ['reinstated', 'suspended'],
  );
});
