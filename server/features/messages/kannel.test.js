import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { on } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, later, SECOND } from '../../../domain/time.js';
import { freePort, messageStatuses, sendNotices } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';
import { lastTry } from './tries.js';

const [BEARERBOX, SMSBOX, FAKESMSC] = [
  '/usr/sbin/bearerbox',
  '/usr/sbin/smsbox',
  '/usr/lib/kannel/test/fakesmsc',
];
const isInstalled = [BEARERBOX, SMSBOX, FAKESMSC].every((program) => existsSync(program));
const skip =
  !isInstalled && 'NOT RUN: needs Debian’s kannel and kannel-extras, which .ci/run installs';
if (skip) console.warn(`The test against a real Kannel was ${skip}.`);

const configFor = ({ admin, box, smsc, sendsms }) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = sample
smsbox-port = ${box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${smsc}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = gari
password = sample
default-sender = GariLangu

group = sendsms-user
username = nosender
password = sample
`;

/** Starts a program, and gives a function that waits for its next line of log that matches. */
function start(t, program, args) {
  const child = spawn(program, args, { stdio: ['pipe', 'ignore', 'pipe'] });
  t.after(() => child.kill('SIGKILL'));
  const lines = on(createInterface({ input: child.stderr }), 'line');
  return async (pattern) => {
    for (;;) {
      const match = pattern.exec((await lines.next()).value[0]);
      if (match) return match;
    }
  };
}

const options = { skip, timeout: 60_000 };
const phone = '+255754123456';

/** A server that sends as one of Kannel's users, and the means to start Kannel and its link to the network. */
async function setUp(t, username = 'gari') {
  const ports = {};
  for (const name of ['admin', 'box', 'smsc', 'sendsms']) ports[name] = await freePort();
  const KANNEL_URL = `http://127.0.0.1:${ports.sendsms}/cgi-bin/sendsms?username=${username}&password=sample`;
  const server = await serverFor(t, { env: { KANNEL_URL, LOG_LEVEL: 'silent' } });
  let bearerbox;
  return {
    server,
    async startKannel() {
      const config = path.join(server.config.dataDir, 'kannel.conf');
      await writeFile(config, configFor(ports));
      bearerbox = start(t, BEARERBOX, [config]);
      await bearerbox(/Start-up done/);
      await start(t, SMSBOX, [config])(/Connected to bearerbox/);
    },
    /** Gives a function that waits for the next SMS, as `[to, text]`. */
    async link() {
      const args = ['-H', '127.0.0.1', '-r', ports.smsc, '-m', '0', '1 2 text unused'];
      const handset = start(t, FAKESMSC, args);
      await bearerbox(/Fakesmsc client connected/);
      return async () => (await handset(/Got message \d+: <GariLangu (\S+) text (.*)>/)).slice(1);
    },
  };
}

test('Kannel delivers a waiting notice once it is up, and a code', options, async (t) => {
  const { server, startKannel, link } = await setUp(t);
  await sendNotices(server, { text: 'Bima – T 123 ABC & to=1 + 50% ñ' });
  assert.deepEqual(await messageStatuses(server), ['queued']);
  await startKannel();
  const nextSms = await link();

  await server.clock.advance(HOUR);
  assert.deepEqual(await nextSms(), [phone, 'Bima - T 123 ABC & to=1 + 50% ñ']);
  assert.deepEqual(await server.anonymous.create('/auth/code', { phone }), { delivery: 'sms' });
  const code = (await nextSms())[1].slice(0, 6);
  assert.equal((await server.anonymous.post('/auth/verify', { phone, code })).status, 200);
});

test('what Kannel queues is not called sent, and never arrives stale', options, async (t) => {
  const { server, startKannel, link } = await setUp(t);
  await startKannel();
  // Validity counts whole minutes, so this one has none left once Kannel's clock has moved on.
  await sendNotices(server, { text: 'Stale', expiresAt: later(server.clock.now(), 30 * SECOND) });
  assert.deepEqual(await messageStatuses(server), ['held']);
  const asked = await server.anonymous.post('/auth/code', { phone });
  assert.equal(asked.body.reason, 'code_unconfirmed');
  assert.equal((await server.anonymous.get('/ready')).status, 503);

  await sleep(2 * SECOND);
  const nextSms = await link();
  const code = (await nextSms())[1].slice(0, 6);
  assert.equal((await server.anonymous.post('/auth/verify', { phone, code })).status, 200);
  await server.clock.advance(HOUR);
  await sendNotices(server, { key: 'fresh', text: 'Fresh' });
  assert.deepEqual(await nextSms(), [phone, 'Fresh']);
  assert.equal((await server.anonymous.get('/ready')).status, 200);
});

test('with no sender set, notices wait and the number is not blamed', options, async (t) => {
  const { server, startKannel } = await setUp(t, 'nosender');
  await startKannel();
  await sendNotices(server, {});
  assert.deepEqual(await messageStatuses(server), ['queued']);
  const asked = await server.anonymous.post('/auth/code', { phone });
  assert.equal(asked.body.reason, 'code_not_sent');
  assert.equal((await lastTry(server.app.db, 'sms')).problem, 'HTTP 400 Sender missing');
});
