import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOUR } from '../../../domain/time.js';
import { freePort, messageStatuses, sendNotices } from '../../testing/messages.js';
import { serverFor } from '../../testing/server.js';

const email = 'sample@example.com';
const notice = { channel: 'email', to: email, subject: 'Bima – Ñ\r\nBcc: other@example.com' };

async function setUp(t) {
  const port = await freePort();
  const smtp = { mails: [], refuseWith: null, hangUpAt: null };
  const hangUp = () => listener.connections.forEach((connection) => connection.close());
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      done(null, { user: password === 'p@ss' && username }),
    onRcptTo(address, session, done) {
      if (smtp.hangUpAt === 'envelope') return hangUp();
      done(smtp.refuseWith && Object.assign(new Error('No'), { responseCode: smtp.refuseWith }));
    },
    async onData(stream, { envelope }, done) {
      smtp.mails.push({
        ...(await simpleParser(stream)),
        to: envelope.rcptTo.map(({ address }) => address),
      });
      if (smtp.hangUpAt === 'data') hangUp();
      else done();
    },
  });
  smtp.start = () => new Promise((done) => listener.listen(port, '127.0.0.1', done));
  t.after(() => new Promise((done) => listener.close(done)));
  const env = {
    SMTP_URL: `smtp://gari:p%40ss@127.0.0.1:${port}`,
    MAIL_FROM: 'Gari Langu <app@example.com>',
    LOG_LEVEL: 'silent',
  };
  return { smtp, server: await serverFor(t, { env }) };
}

test('a sign-in code arrives in the chosen language and works', async (t) => {
  const { smtp, server } = await setUp(t);
  const ask = () => server.anonymous.post('/auth/code', { email, language: 'sw' });
  assert.equal((await ask()).body.reason, 'code_not_sent');
  await smtp.start();
  assert.deepEqual((await ask()).body, { delivery: 'email' });
  const [, code] = /^(\d{6}) ni msimbo/.exec(smtp.mails[0].text);
  assert.equal((await server.anonymous.post('/auth/verify', { email, code })).status, 200);
});

test('a notice outlasts an outage, a hang-up and "try later", and its subject stays text', async (t) => {
  const { smtp, server } = await setUp(t);
  await sendNotices(server, notice);
  await smtp.start();
  for (const trouble of [
    { hangUpAt: 'envelope' },
    { hangUpAt: null, refuseWith: 451 },
    { refuseWith: null },
    {},
  ]) {
    Object.assign(smtp, trouble);
    await server.clock.advance(HOUR);
  }
  assert.deepEqual(
    smtp.mails.map(({ to }) => to),
    [[email]],
  );
  assert.match(smtp.mails[0].subject, /^Bima – Ñ +Bcc/);
});

test('a refused or unconfirmed mail is not sent again', async (t) => {
  const { smtp, server } = await setUp(t);
  await smtp.start();
  smtp.refuseWith = 550;
  await sendNotices(server, { ...notice, key: 'a' });
  Object.assign(smtp, { refuseWith: null, hangUpAt: 'data' });
  await sendNotices(server, { ...notice, key: 'b' });
  await server.clock.advance(HOUR);
  assert.deepEqual(
    [smtp.mails.length, await messageStatuses(server)],
    [1, ['refused', 'unconfirmed']],
  );
});
