import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { on } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { HOUR } from '../../../domain/time.js';
import { freePort, messageStatuses, sendNotices } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';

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

test(
  'Kannel delivers a waiting notice once it is up, and a code',
  { skip, timeout: 60_000 },
  async (t) => {
    const ports = {};
    for (const name of ['admin', 'box', 'smsc', 'sendsms']) ports[name] = await freePort();
    const KANNEL_URL = `http://127.0.0.1:${ports.sendsms}/cgi-bin/sendsms?username=gari&password=sample`;
    const server = await serverFor(t, { env: { KANNEL_URL } });
    await sendNotices(server, { text: 'Bima – T 123 ABC & to=1 + 50% ñ' });
    assert.deepEqual(await messageStatuses(server), ['queued']);

    const config = path.join(server.config.dataDir, 'kannel.conf');
    await writeFile(config, configFor(ports));
    await start(t, BEARERBOX, [config])(/Start-up done/);
    await start(t, SMSBOX, [config])(/Connected to bearerbox/);
    const handset = start(t, FAKESMSC, [
      '-H',
      '127.0.0.1',
      '-r',
      ports.smsc,
      '-m',
      '0',
      '1 2 text unused',
    ]);
    const nextSms = async () =>
      (await handset(/Got message \d+: <GariLangu (\S+) text (.*)>/)).slice(1);

    await server.clock.advance(HOUR);
    const phone = '+255754123456';
    assert.deepEqual(await nextSms(), [phone, 'Bima - T 123 ABC & to=1 + 50% ñ']);
    assert.deepEqual(await server.anonymous.create('/auth/code', { phone }), { delivery: 'sms' });
    const code = (await nextSms())[1].slice(0, 6);
    assert.equal((await server.anonymous.post('/auth/verify', { phone, code })).status, 200);
  },
);
