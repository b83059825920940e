import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SETTLING_TIME } from '../../../domain/noticeHours.js';
import { HOUR, instantInTanzania, MINUTE } from '../../../domain/time.js';
import { addVehicle } from '../../samples/vehicles.js';
import { worldFor } from '../../testing/bookings.js';
import { serverFor } from '../../testing/server.js';
import { smsGatewayFor } from '../../testing/smsGateway.js';
import { wordDeadlines } from './messages.js';

const phone = '+255754123456';
const optionsFor = (gateway, env) => ({
  env: { KANNEL_URL: gateway.url, LOG_LEVEL: 'silent', ...env },
});

/** It is 6 January 2027, 10:00. `textsAt(day, time)` gives the SMS sent since last asked. */
async function setUp(t, env) {
  const gateway = await smsGatewayFor(t);
  const server = await serverFor(t, optionsFor(gateway, env));
  const owner = await server.signUp({ phone });
  const vehicleId = (await addVehicle(owner)).id;
  async function textsAt(day, time = '08:00') {
    await server.clock.set(instantInTanzania(`2027-${day}`, time));
    return gateway.news();
  }
  const add = (path, fields) => owner.create(path, { vehicleId, ...fields });
  const addPaper = (expiryDate, more) =>
    add('/documents', { type: 'insurance', expiryDate, ...more });
  async function bell() {
    await server.clock.advance(0);
    return owner.must('GET', '/notices');
  }
  return { gateway, server, owner, textsAt, add, addPaper, bell };
}

test('a fleet larger than a batch is one SMS, one e-mail and one entry', async (t) => {
  const { server, owner, textsAt, addPaper, bell } = await setUp(t, {
    RATE_LIMIT_PER_MINUTE: '9999',
  });
  for (let number = 100; number < 305; number += 1) {
    const { id: vehicleId } = await addVehicle(owner, { plate: `T${number}AAA` });
    await addPaper('2027-01-26', { vehicleId });
  }
  await server.clock.advance(0);
  assert.deepEqual(await textsAt('01-12'), [
    '205 reminders. T 100 AAA: Insurance expires in 14 days, on 26 Jan 2027. The rest are in the app.',
  ]);
  const { items, unread } = await bell();
  assert.deepEqual([items.length, unread, items[0].params.items.length], [1, 1, 205]);

  await server.app.db.updateTable('users').set({ remindersByEmail: 1 }).execute();
  const mail = { userId: owner.user.id, channel: 'email', cause: [items[0].key] };
  const [{ text }] = await wordDeadlines(server.app, server.app.db, [mail], server.clock.now());
  assert.equal(new Set(text.split('\n')).size, 205);
  assert.deepEqual(await textsAt('01-13'), []);
});

test('a typo that is corrected is settled in the bell, and never texted', async (t) => {
  const { gateway, server, owner, addPaper, bell } = await setUp(t);
  const { id } = await addPaper('2027-01-07');
  assert.equal((await bell()).unread, 1);
  await server.clock.advance(MINUTE);
  await owner.must('PATCH', `/documents/${id}`, { expiryDate: '2028-01-07' });
  const { items, unread } = await bell();
  assert.deepEqual([unread, items.map(({ settledAt }) => settledAt)], [0, [server.clock.now()]]);
  await server.clock.advance(HOUR);
  assert.deepEqual(gateway.news(), []);
});

test('papers typed in together are one entry and one SMS, and each renewal leaves the rest', async (t) => {
  const { gateway, server, owner, addPaper, bell } = await setUp(t);
  await addPaper('2027-01-07');
  await server.clock.advance(MINUTE);
  const inspection = await addPaper('2027-01-09', { type: 'inspection' });
  await server.clock.advance(MINUTE);
  assert.deepEqual(gateway.news(), []);
  await server.clock.advance(SETTLING_TIME);
  assert.deepEqual(gateway.news(), [
    'T 123 ABC: Insurance expires tomorrow, 7 Jan 2027.\nT 123 ABC: Inspection expires in 3 days, on 9 Jan 2027.',
  ]);
  const entries = async () =>
    (await bell()).items.map(({ link, settledAt }) => (settledAt ? 'settled' : link));
  assert.deepEqual(await entries(), ['notices']);
  await addPaper('2028-01-07');
  assert.deepEqual(await entries(), [`documents/${inspection.id}`]);
  const renewal = await addPaper('2028-01-09', { type: 'inspection' });
  assert.deepEqual(await entries(), ['settled']);
  await owner.must('DELETE', `/documents/${renewal.id}`);
  assert.deepEqual(await entries(), [`documents/${inspection.id}`, 'settled']);
});

test('old services typed in at night say nothing, and a paper waits for the morning’s SMS', async (t) => {
  const { server, textsAt, add, addPaper, bell } = await setUp(t);
  await add('/reminders', { title: 'Loan', dueDate: '2027-01-21' });
  await textsAt('01-06', '23:50');
  await addPaper('2027-01-07');
  await textsAt('01-06', '23:51');
  await textsAt('01-07', '00:37');
  for (const date of ['2025-03-01', '2026-03-01', '2026-12-01']) {
    await add('/service-records', { date, description: 'Oil' });
    await server.clock.advance(MINUTE);
  }
  assert.deepEqual(await textsAt('01-07', '07:59'), []);
  assert.deepEqual(await textsAt('01-07'), [
    'T 123 ABC: Insurance expires today, 7 Jan 2027.\nT 123 ABC: Loan. Due in 14 days, on 21 Jan 2027.',
  ]);
  assert.equal((await bell()).items.length, 1);
});

test('after an outage an SMS waits for the day, and says what is then true', async (t) => {
  const { gateway, textsAt, addPaper } = await setUp(t);
  await addPaper('2027-01-26');
  await addPaper('2027-01-26', { type: 'inspection' });
  await addPaper('2027-01-27', { type: 'other', title: 'Permit' });
  gateway.isDown = true;
  await textsAt('01-12');
  gateway.isDown = false;
  assert.deepEqual(await textsAt('01-12', '22:00'), []);
  await addPaper('2028-01-26', { type: 'inspection' });
  assert.deepEqual(await textsAt('01-13'), [
    'T 123 ABC: Insurance expires in 13 days, on 26 Jan 2027.\nT 123 ABC: Permit expires in 14 days, on 27 Jan 2027.',
  ]);
  assert.deepEqual(await textsAt('01-13', '12:00'), []);
});

test('an SMS over the cap goes next morning in that day’s words', async (t) => {
  const { textsAt, addPaper } = await setUp(t, { SMS_NOTICES_PER_DAY: '1' });
  await addPaper('2027-01-26');
  assert.equal((await textsAt('01-12')).length, 1);
  await addPaper('2027-01-15', { type: 'inspection' });
  await textsAt('01-12', '09:00');
  assert.deepEqual(await textsAt('01-12', '10:00'), []);
  assert.deepEqual(await textsAt('01-13', '08:05'), [
    'T 123 ABC: Inspection expires in 2 days, on 15 Jan 2027.',
  ]);
});

test('a lapse is told the day after and a week after, unless cover has started again', async (t) => {
  const { textsAt, addPaper } = await setUp(t);
  await addPaper('2027-01-26');
  await addPaper('2027-01-26', { type: 'inspection' });
  await addPaper('2028-01-30', { type: 'inspection', issueDate: '2027-01-31' });
  await textsAt('01-26');
  assert.equal((await textsAt('01-27'))[0].match(/expired on 26 Jan/g).length, 2);
  assert.deepEqual(await textsAt('02-01'), []);
  assert.deepEqual(await textsAt('02-02'), ['T 123 ABC: Insurance expired on 26 Jan 2027.']);
  assert.deepEqual(await textsAt('02-20'), []);
});

test('a job’s SMS is in the language of its sending, and is dropped once the job has moved on', async (t) => {
  const gateway = await smsGatewayFor(t);
  const { server, operator, book } = await worldFor(t, optionsFor(gateway), {
    operatorFields: { phone },
  });
  await server.clock.advance(0);
  gateway.news();
  gateway.isDown = true;
  await book({}, 'accepted');
  await book({});
  await server.clock.advance(0);
  await operator.must('PATCH', '/me', { language: 'sw' });
  gateway.isDown = false;
  await server.clock.advance(HOUR);
  assert.deepEqual(
    gateway.news().map((text) => /Alh 7 Jan/.test(text)),
    [true],
  );
});
