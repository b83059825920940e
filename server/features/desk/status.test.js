import assert from 'node:assert/strict';
import { test } from 'node:test';
import { typedPosition } from '../../../domain/desk.js';
import { DAY, HOUR } from '../../../domain/time.js';
import { readConfig } from '../../config.js';
import { noteBackup } from '../../operations/lastBackup.js';
import { signUpAdmin } from '../../testing/desk.js';
import { sendNotices } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';
import { smsGatewayFor } from '../../testing/smsGateway.js';

const phone = '+255754123456';

async function setUp(t, { env, ...options } = {}) {
  const server = await serverFor(t, { env: { LOG_LEVEL: 'silent', ...env }, ...options });
  const admin = await signUpAdmin(server);
  async function ready() {
    const { status, body } = await server.anonymous.get('/ready');
    return [status, body];
  }
  return { server, admin, ready, status: () => admin.must('GET', '/admin/status') };
}

test('a gateway that is down shows until a message gets through', async (t) => {
  const gateway = await smsGatewayFor(t);
  const { server, admin, ready, status } = await setUp(t, { env: { KANNEL_URL: gateway.url } });
  const { sms, email } = await status();
  assert.deepEqual([sms.state, email.state], ['untried', 'off']);
  gateway.isDown = true;
  await server.anonymous.post('/auth/code', { phone });
  assert.deepEqual(await ready(), [503, { ready: false }]);
  await sendNotices(server, {});
  assert.deepEqual((await status()).sms, {
    ...{ state: 'failing', problem: 'HTTP 503', lastTryAt: server.clock.now() },
    ...{ sent: 0, failed: 2, waiting: 1 },
  });

  gateway.isDown = false;
  assert.equal((await admin.create('/admin/test-message', { phone })).outcome, 'sent');
  assert.deepEqual(await ready(), [200, { ready: true }]);
  await server.clock.advance(HOUR);
  const { sent, waiting } = (await status()).sms;
  assert.deepEqual([sent, waiting], [2, 0]);
  const unset = await admin.post('/admin/test-message', { email: 'a@example.org' });
  assert.equal(unset.body.reason, 'no_sender');
});

test('failing background work and an old backup show', async (t) => {
  let isBroken = true;
  const run = async () => assert.ok(!isBroken);
  const extend = async (app) => app.timedWork.add('sample work', run);
  const { server, ready, status } = await setUp(t, { extend });
  await assert.rejects(server.clock.advance(0));
  assert.deepEqual((await status()).work, { state: 'failing', failing: ['sample work'] });
  assert.equal((await ready())[0], 503);

  isBroken = false;
  assert.equal((await status()).backup.state, 'none');
  await noteBackup(server.config, server.clock.now());
  assert.equal((await status()).backup.state, 'ok');
  await server.clock.advance(3 * DAY);
  assert.equal((await status()).backup.state, 'old');
  assert.equal((await ready())[0], 200);
});

test('the support contact is public, and checked at the start', async (t) => {
  const { server } = await setUp(t, { env: { SUPPORT_CONTACT: '0754 123 456' } });
  assert.deepEqual((await server.anonymous.get('/support')).body, { contact: phone });
  assert.throws(() => readConfig({ SUPPORT_CONTACT: 'call us' }), /SUPPORT_CONTACT must be one/);
});

test('an added place is found, once, and only within Tanzania', async (t) => {
  const { admin } = await setUp(t);
  const name = 'Kwa Mzee Zuberi';
  for (const typed of ['-6.7831, 39.2236', '6.7831° S 39.2236° E', ' −6,7831; 39,2236']) {
    await admin.create('/admin/places', { name, ...typedPosition.parse(typed) });
  }
  const [found] = (await admin.must('GET', '/geo/resolve?q=mzee zuberi')).items;
  assert.deepEqual([found.name, found.lat, found.lng], [name, -6.7831, 39.2236]);
  assert.equal((await admin.must('GET', '/admin/acts')).items.length, 1);
  const north = await admin.post('/admin/places', { name, lat: 6.78, lng: 39.22 });
  assert.equal(north.body.reason, 'outside_tanzania');
});
