import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '../../../domain/dates.js';
import { itemsOf } from '../../../domain/noticeGroups.js';
import { SETTLING_TIME } from '../../../domain/noticeHours.js';
import { noticeText } from '../../../domain/noticeText.js';
import { instantInTanzania, later, SECOND } from '../../../domain/time.js';
import { addVehicle } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';
import { openSocket } from '../../testing/socket.js';
import { textsIn } from '../../texts.js';
import { tellDueReminders } from './tellDue.js';

/** It is 6 January 2027, 10:00. `news(date, time)` gives the deadlines told since last asked. */
async function setUp(t, options) {
  const server = await serverFor(t, options);
  const owner = await server.signUp();
  const vehicleId = (await addVehicle(owner)).id;
  const seen = new Set();
  async function news(date, time = '08:00', account = owner) {
    await server.clock.set(
      date ? instantInTanzania(date, time) : later(server.clock.now(), SETTLING_TIME + SECOND),
    );
    const { items } = await account.must('GET', '/notices');
    const fresh = items.filter(({ id }) => !seen.has(id) && seen.add(id)).flatMap(itemsOf);
    return fresh.map((notice) => noticeText(notice, textsIn('en'), 'en').slice(11)).sort();
  }
  const add = (path, fields) => owner.create(path, { vehicleId, ...fields });
  const addPaper = (expiryDate, more) =>
    add('/documents', { type: 'insurance', expiryDate, ...more });
  const addService = (date, more) => add('/service-records', { date, description: 'Oil', ...more });
  return { server, owner, vehicleId, news, add, addPaper, addService };
}

test('a paper is told of at 08:00 on its lead day and on its last day, over the socket too', async (t) => {
  const { server, owner, news, addPaper } = await setUp(t, { listen: true });
  const { id } = await addPaper('2027-01-26');
  assert.equal((await owner.must('GET', `/reminders/${id}`)).notifyOn, '2027-01-12');
  assert.deepEqual(await news('2027-01-12', '07:59'), []);

  const socket = await openSocket(server, owner);
  assert.deepEqual(await news('2027-01-12'), ['Insurance expires in 14 days, on 26 Jan 2027.']);
  assert.equal((await socket.next('notice.created')).link, `documents/${id}`);

  await owner.must('PATCH', `/documents/${id}`, { note: 'An edit repeats nothing' });
  assert.deepEqual(await news('2027-01-26', '07:59'), []);
  assert.deepEqual(await news('2027-01-26'), ['Insurance expires today, 26 Jan 2027.']);
  for (const date of ['2027-01-27', '2027-02-02']) {
    assert.deepEqual(await news(date), ['Insurance expired on 26 Jan 2027.']);
  }
  assert.deepEqual(await news('2027-06-01'), []);
});

test('added inside the lead window: one notice now, one on the day', async (t) => {
  const { news, addPaper } = await setUp(t);
  await addPaper('2027-01-07', { preset: 'insurance_third_party' });
  assert.deepEqual(await news(), ['Third party insurance expires tomorrow, 7 Jan 2027.']);
  assert.deepEqual(await news('2027-01-07'), ['Third party insurance expires today, 7 Jan 2027.']);
});

test('after downtime only the latest missed notice goes, with the days really left', async (t) => {
  const { server, news, addPaper } = await setUp(t);
  await addPaper('2027-01-26');
  await addPaper('2027-02-03', { type: 'inspection' });
  await news();
  await server.restart({ at: instantInTanzania('2027-01-29', '12:00') });
  assert.deepEqual(await news(), [
    'Inspection expires in 5 days, on 3 Feb 2027.',
    'Insurance expired on 26 Jan 2027.',
  ]);
  await server.restart();
  assert.deepEqual(await news(), []);
});

test('old papers say nothing, and an old history says once that a service is overdue', async (t) => {
  const { news, addPaper, addService } = await setUp(t);
  const all = [];
  for (const year of [2022, 2023, 2024, 2025]) {
    await addPaper(`${year}-05-01`);
    await addService(`${year}-03-01`);
    all.push(...(await news()));
  }
  assert.deepEqual(all, ['service is overdue. It was due on 1 Sep 2022.']);
  await addPaper('2020-01-01');
  assert.deepEqual(await news('2027-03-01'), []);
});

test('a new expiry date reschedules; closing, renewing and deleting stop the notices', async (t) => {
  const { owner, news, addPaper } = await setUp(t);
  const [moved, dismissed, renewed, deleted] = await Promise.all(
    ['Moved', 'Dismissed', 'Renewed', 'Deleted'].map((title) =>
      addPaper('2027-02-01', { type: 'other', title }),
    ),
  );
  const sold = await addVehicle(owner, { plate: 'T999XYZ' });
  await addPaper('2027-02-01', { vehicleId: sold.id });
  await news();
  await owner.must('PATCH', `/documents/${moved.id}`, { expiryDate: '2027-03-01' });
  await owner.must('PATCH', `/reminders/${dismissed.id}`, { status: 'dismissed' });
  await addPaper('2028-02-01', { type: 'other', seriesId: renewed.id });
  await owner.must('DELETE', `/documents/${deleted.id}`);
  await owner.must('DELETE', `/vehicles/${sold.id}`);
  assert.deepEqual(await news('2027-02-01'), []);
  assert.deepEqual(await news('2027-02-15'), ['Moved expires in 14 days, on 1 Mar 2027.']);
});

test('new lead days bring a notice on their own day, and no repeat at once', async (t) => {
  const { owner, news, addPaper } = await setUp(t);
  await addPaper('2027-01-16');
  assert.equal((await news()).length, 1);
  await owner.must('PATCH', '/me', { reminderLeadDays: 30 });
  assert.deepEqual(await news(), []);
  await owner.must('PATCH', '/me', { reminderLeadDays: 3 });
  assert.deepEqual(await news('2027-01-12'), []);
  assert.deepEqual(await news('2027-01-13'), ['Insurance expires in 3 days, on 16 Jan 2027.']);
});

test('a driver hears of shared papers only, with their own lead days, while the share lasts', async (t) => {
  const { server, vehicleId, news, add, addPaper, addService } = await setUp(t);
  const driver = await server.signUp({ reminderLeadDays: 20 });
  const until = instantInTanzania('2027-01-30', '00:00');
  const grant = { id: randomUUID(), vehicleId, userId: driver.user.id, until };
  await server.app.db.insertInto('vehicleGrants').values(grant).execute();
  await addPaper('2027-02-01');
  await addPaper('2027-02-01', { type: 'licence', preset: 'driving_licence' });
  await addService('2026-08-01');
  await add('/reminders', { title: 'Loan', dueDate: '2027-02-01' });

  assert.deepEqual(await news('2027-01-12', '08:00', driver), [
    'Insurance expires in 20 days, on 1 Feb 2027.',
  ]);
  assert.deepEqual(await news(), []);
  assert.equal((await news('2027-01-18')).length, 4);
  assert.deepEqual(await news('2027-02-01', '08:00', driver), []);
});

test('a repeating reminder goes on by itself, and returns to the 31st', async (t) => {
  const { news, add } = await setUp(t);
  await add('/reminders', { title: 'Loan', dueDate: '2027-01-31', repeatMonths: 1, leadDays: 2 });
  const told = [];
  for (let date = '2027-01-07'; date <= '2027-04-01'; date = addDays(date, 1)) {
    if ((await news(date)).length > 0) told.push(date.slice(5));
  }
  assert.deepEqual(told, ['01-29', '01-31', '02-26', '02-28', '03-29', '03-31']);
});

test('the service is found behind a later car wash, and follows the kilometres', async (t) => {
  const { owner, vehicleId, news, add, addService } = await setUp(t);
  await addService('2026-07-16', { odometerKm: 100_000 });
  await addService('2027-01-02', { kinds: ['car_wash'] });
  await addService('2027-01-03', { description: 'Replaced wiper blades' });
  assert.deepEqual(await news(), ['service is due in 10 days, on 16 Jan 2027.']);

  await addService('2026-12-07', { odometerKm: 110_000 });
  await owner.must('PATCH', `/vehicles/${vehicleId}`, { serviceEveryKm: 3000 });
  await add('/odometer-readings', { date: '2027-01-06', odometerKm: 112_500 });
  assert.deepEqual(await news(), ['service is due at 113,000 km, in about 7 days.']);
});

test('a damaged record holds up no other vehicle', async (t) => {
  const { server, owner, news, addPaper } = await setUp(t, { env: { LOG_LEVEL: 'silent' } });
  const other = await addVehicle(owner, { plate: 'T999XYZ' });
  const paper = await addPaper('2027-01-10', { vehicleId: other.id });
  const body = JSON.stringify({ ...paper, expiryDate: 'never' });
  await server.app.db.updateTable('records').set({ body }).where('id', '=', paper.id).execute();
  await addPaper('2027-01-10');
  assert.equal((await news()).length, 1);
});

test('tasks racing each other and writers tell of every paper once', async (t) => {
  const { server, owner } = await setUp(t);
  const vehicles = [];
  for (let count = 0; count < 8; count += 1) {
    vehicles.push(await addVehicle(owner, { plate: `T${count}AAA` }));
  }
  const paper = { type: 'other', title: 'Permit', expiryDate: '2027-01-10' };
  async function writeThenTell({ id: vehicleId }) {
    for (let count = 0; count < 5; count += 1) {
      const telling = tellDueReminders(server.app, server.clock.now());
      await Promise.all([telling, owner.create('/documents', { vehicleId, ...paper })]);
    }
  }
  await Promise.all(vehicles.map(writeThenTell));
  await server.clock.advance(0);
  const { items } = await owner.must('GET', '/notices');
  assert.deepEqual([items.length, items[0].params.count], [1, 40]);
  assert.equal(new Set(itemsOf(items[0]).map(({ link }) => link)).size, 40);
});
