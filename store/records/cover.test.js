// Papers go in as the form saves them, through the device's store and the real server.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../../domain/dates.js';
import { renewalOf } from '../../domain/records/paperEdits.js';
import { isInForce, paperSeries, paperStanding } from '../../domain/records/papers.js';
import { noticesOf } from '../../domain/records/noticeDays.js';
import { isOpen, remindersOf, statusFields } from '../../domain/records/reminders.js';
import { editsBeforeDeleting } from '../../domain/records/replacements.js';
import { dateInTanzania, instantInTanzania, SECOND } from '../../domain/time.js';
import { startDevice } from '../testing/device.js';
import { shareOneServer } from '../testing/household.js';
import { saveThroughForm } from '../testing/paperForm.js';

const { today: TODAY, cases } = JSON.parse(
  await readFile(new URL('../testing/cover.json', import.meta.url)),
);
const { server, withVehicle, grant } = await shareOneServer();
await server.clock.set(instantInTanzania(TODAY, '10:00'));

const day = (offset) => (offset === null ? null : addDays(TODAY, offset));
const recordOn = (device) => device.records()[0];
const paperOn = (device, id) => recordOn(device).documents.find((paper) => paper.id === id);
const openOn = (device, now = server.clock.now()) =>
  remindersOf(recordOn(device), { now }).filter(isOpen);
const openOnServer = async (account) =>
  (await account.must('GET', '/reminders')).items.filter(isOpen);
const brief = (reminders) =>
  reminders.map(({ id, dueDate, notifyOn }) => `${dueDate} ${notifyOn} ${id}`).sort();

async function save(device, typed, more) {
  await server.clock.advance(SECOND);
  return saveThroughForm(device, { typed, now: server.clock.now(), ...more });
}

const remove = (device, id) =>
  device.save([
    ...editsBeforeDeleting(recordOn(device).documents, id),
    { resource: 'documents', action: 'delete', recordId: id },
  ]);

const changeReminder = (device, id, fields) =>
  device.update('reminders', { id }, fields, { before: {} });

async function driverOf(vehicle) {
  const account = await server.signUp();
  await grant(vehicle, account, null);
  const device = await startDevice(server, account);
  await device.sync();
  return device;
}

for (const { case: title, papers, ...expected } of cases) {
  test(`${title}: the same offline, once sent, and for a driver`, async () => {
    const { account, phone, vehicle } = await withVehicle();
    const names = new Map();
    for (const { name, replaces, thenChangedTo, thenDeleted, ...typed } of papers) {
      const id = await save(phone, typed, { replaces: Boolean(replaces) });
      names.set(id, name);
      if (thenChangedTo) await save(phone, thenChangedTo, { before: paperOn(phone, id) });
      if (thenDeleted) await phone.remove('documents', { id });
    }
    const dueDates = (reminders) =>
      reminders.filter(({ kind }) => kind === 'insurance').map(({ dueDate }) => dueDate);
    function seenOn(device) {
      const [{ state, onShow }] = paperSeries(recordOn(device).documents, { today: TODAY });
      const shown = onShow.map(({ id }) => names.get(id));
      return { state, shown, remindsOn: dueDates(openOn(device)) };
    }

    assert.deepEqual(seenOn(phone), expected);
    await phone.sync();
    assert.deepEqual(phone.edits(), []);
    assert.deepEqual(seenOn(phone), expected);
    assert.deepEqual(seenOn(await driverOf(vehicle)), expected);
    assert.deepEqual(dueDates(await openOnServer(account)), expected.remindsOn);
  });
}

const insurance = (from, to, more) => ({
  type: 'insurance',
  issueDate: day(from),
  expiryDate: day(to),
  ...more,
});

test('two phones that both renewed offline leave one reminder', async () => {
  const { account, phone, other } = await withVehicle();
  const id = await save(phone, insurance(null, 10));
  for (const device of [phone, other]) await device.sync();
  for (const device of [phone, other]) {
    await save(device, { ...renewalOf(paperOn(device, id), TODAY), expiryDate: day(375) });
  }
  for (const device of [phone, other]) await device.sync();
  const [reminder, ...more] = await openOnServer(account);
  assert.deepEqual([reminder.dueDate, more], [day(375), []]);
});

test('own lead days outlive a sticker, and Done turns nothing green and silences no later end', async () => {
  const { phone } = await withVehicle();
  const id = await save(phone, insurance(-300, 40));
  await changeReminder(phone, id, { leadDays: 30 });
  const seen = () => openOn(phone).map(({ dueDate, leadDays }) => [dueDate, leadDays]);
  await save(phone, insurance(null, 40));
  assert.deepEqual(seen(), [[day(40), 30]]);
  await save(phone, insurance(-298, 42));
  assert.deepEqual(seen(), [[day(42), 30]]);

  const [reminder] = openOn(phone);
  await changeReminder(phone, reminder.id, statusFields(reminder, 'done'));
  assert.deepEqual(seen(), []);
  assert.equal(paperStanding(recordOn(phone), { today: day(43) }).concern, 'expired');
  await save(phone, insurance(43, 400));
  assert.deepEqual(
    openOn(phone).map(({ dueDate }) => dueDate),
    [day(400)],
  );
});

test('a driver is not shown a cancelled policy whose replacement is personal', async () => {
  const { phone, vehicle } = await withVehicle();
  await save(phone, insurance(-100, 200));
  await save(phone, insurance(0, 30, { personal: true }), { replaces: true });
  await phone.sync();
  assert.deepEqual(recordOn(await driverOf(vehicle)).documents, []);
});

test('so too through the API, with a sticker filed later, and it cannot be shared alone', async () => {
  const { account, vehicle } = await withVehicle();
  const add = (fields) => account.create('/documents', { vehicleId: vehicle.id, ...fields });
  const old = await add(insurance(-100, 200));
  await add(insurance(0, 30, { personal: true, replacesId: old.id }));
  assert.equal((await add(insurance(-100, 200))).personal, true);
  const { body } = await account.patch(`/documents/${old.id}`, { personal: false });
  assert.deepEqual(body.fields, { personal: 'replacement_is_personal' });
  assert.deepEqual(recordOn(await driverOf(vehicle)).documents, []);
});

for (const [name, doomed] of [
  ['the replaced cover note, whose sticker stays', 0],
  ['the replacing cover note, whose sticker stays', 2],
]) {
  test(`deleting ${name}, turns no cancelled day green, offline or through the API`, async () => {
    for (const isOffline of [true, false]) {
      const { account, phone } = await withVehicle();
      const ids = [
        await save(phone, insurance(-100, 200)),
        await save(phone, insurance(-100, 200)),
      ];
      ids.push(await save(phone, insurance(0, 30, { replacesId: ids[0] }), { replaces: true }));
      await save(phone, insurance(0, 30));
      await phone.sync();
      if (isOffline) await remove(phone, ids[doomed]);
      else await account.must('DELETE', `/documents/${ids[doomed]}`).then(() => phone.sync());
      assert.equal(paperStanding(recordOn(phone), { today: day(31) }).concern, 'expired');
      await phone.sync();
      assert.deepEqual(phone.edits(), []);
      const dueDates = (await openOnServer(account)).map(({ dueDate }) => dueDate);
      assert.deepEqual(dueDates, [day(30)]);
    }
  });
}

test('a replacement that arrives after the paper that it names was deleted still ends the sticker', async () => {
  const { account, phone, other } = await withVehicle();
  await save(phone, insurance(-100, 200));
  await save(phone, insurance(-100, 200));
  await phone.sync();
  await other.sync();
  const id = await save(phone, insurance(0, 30), { replaces: true });
  await remove(other, paperOn(phone, id).replacesId);
  await other.sync();
  await phone.sync();
  assert.equal(paperStanding(recordOn(phone), { today: day(31) }).concern, 'expired');
  const dueDates = (await openOnServer(account)).map(({ dueDate }) => dueDate);
  assert.deepEqual(dueDates, [day(30)]);
});

test('inherited lead days outlive Done and Undo, and go when they are emptied', async () => {
  const { account, phone } = await withVehicle();
  await changeReminder(phone, await save(phone, insurance(-300, 40)), { leadDays: 30 });
  await save(phone, insurance(41, 400));
  const [reminder] = openOn(phone);
  for (const status of ['done', 'scheduled']) {
    await changeReminder(phone, reminder.id, statusFields(reminder, status));
  }
  await phone.sync();
  assert.equal(openOn(phone)[0].leadDays, 30);
  assert.equal((await openOnServer(account))[0].leadDays, 30);
  await changeReminder(phone, reminder.id, { leadDays: null });
  await phone.sync();
  assert.equal(openOn(phone)[0].leadDays, 14);
});

const KINDS = [
  { type: 'insurance', preset: null },
  { type: 'inspection', preset: 'inspection_sticker' },
  { type: 'other', preset: 'fire_extinguisher' },
];
const anyStep = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'retype', 'renew', 'delete', 'sync'),
  pick: fc.nat(20),
  kind: fc.constantFrom(KINDS[0], ...KINDS),
  from: fc.integer({ min: -4, max: 6 }).map((steps) => steps * 5),
  length: fc.constantFrom(4, 5, 9, 14, 29),
  blank: fc.constantFrom(null, null, null, 'issueDate', 'expiryDate'),
  replaces: fc.boolean(),
});

async function take({ action, pick, kind, from, length, blank, replaces }, device) {
  const papers = recordOn(device).documents.toSorted((a, b) =>
    a.createdAt < b.createdAt ? -1 : 1,
  );
  const before = papers[pick % papers.length];
  const dates = {
    issueDate: day(from),
    expiryDate: day(from + length),
    ...(blank && { [blank]: null }),
  };
  if (action === 'sync') return device.sync();
  if (action === 'add' || !before) return save(device, { ...kind, ...dates }, { replaces });
  if (action === 'delete') return remove(device, before.id);
  if (action === 'retype') return save(device, kind, { before });
  const renews = action === 'renew' || Boolean(before.seriesId);
  if (action === 'edit') return save(device, dates, { before, replaces, renews });
  return save(device, { ...renewalOf(before, TODAY), ...dates }, { replaces, renews });
}

/** The naive model: whether the papers of one series cover a date, asked of each paper in turn. */
function isCovered(papers, date) {
  const isOfPolicy = (paper, named, by) =>
    paper.expiryDate === named.expiryDate &&
    paper.expiryDate !== by.expiryDate &&
    !(paper.issueDate && by.issueDate && paper.issueDate >= by.issueDate);
  const cutsOf = (paper) =>
    papers
      .filter((by) => {
        const named = papers.find(({ id }) => id === by.replacesId);
        return named && (named === paper || isOfPolicy(paper, named, by));
      })
      .map(({ issueDate }) => (issueDate ? addDays(issueDate, -1) : ''));
  const endOf = (paper) => [paper.expiryDate, ...cutsOf(paper)].sort()[0];
  const dated = papers.filter(({ expiryDate }) => expiryDate);

  function hasStarted(paper) {
    if (paper.issueDate) return paper.issueDate <= date;
    const policy = dated.filter((one) => one.expiryDate === paper.expiryDate && one.issueDate);
    if (policy.length > 0) return policy.some(({ issueDate }) => issueDate <= date);
    const named = papers.find(({ id }) => id === paper.replacesId);
    if (named?.issueDate) return named.issueDate <= date;
    const isReal = (one) => !one.issueDate || one.issueDate <= endOf(one);
    return !dated.some((one) => isReal(one) && date <= endOf(one) && endOf(one) < endOf(paper));
  }
  return dated.some((paper) => hasStarted(paper) && date <= endOf(paper));
}

function walkTheDays(device) {
  const { documents } = recordOn(device);
  const lineOf = ({ id, type, seriesId }) => (type === 'other' ? (seriesId ?? id) : type);
  for (let offset = 0; offset <= 62; offset += 1) {
    const today = day(offset);
    const reminders = openOn(device, instantInTanzania(today, '07:00'));
    const allSeries = paperSeries(documents, { today });
    for (const line of new Set(documents.map(lineOf))) {
      const papers = documents.filter((paper) => lineOf(paper) === line);
      const series = allSeries.find((one) => one.papers.includes(papers[0]));
      assert.deepEqual(new Set(series.papers), new Set(papers));
      assert.equal(isInForce(series), isCovered(papers, today), `the state on ${today}`);

      const own = reminders.filter(({ id }) => papers.some((paper) => paper.id === id));
      const due = own.filter(({ dueDate }) => dueDate === today);
      const endsToday = isCovered(papers, today) && !isCovered(papers, day(offset + 1));
      assert.equal(due.length, Number(endsToday), `the reminders due on ${today}`);
      if (isInForce(series))
        assert.ok(
          own.every(({ dueDate }) => dueDate >= today),
          'an old lapse nags',
        );
      if (!endsToday) continue;
      const leadDay = day(offset - 14);
      const early = openOn(device, instantInTanzania(leadDay, '07:00'));
      assert.equal(early.find(({ id }) => id === due[0].id).notifyOn, leadDay);
      assert.ok(noticesOf(due[0]).some(({ at }) => dateInTanzania(at) === today));
    }
  }
}

test('after any edits, green means covered and every end of cover is told, on device and server', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 3, maxLength: 12, size: 'max' }),
    async (steps) => {
      const { account, phone, other } = await withVehicle();
      for (const step of steps) await take(step, phone);
      walkTheDays(phone);
      const offline = brief(openOn(phone));
      for (const device of [phone, other]) await device.sync();
      assert.deepEqual(phone.edits(), []);
      assert.deepEqual(brief(await openOnServer(account)), offline);
      assert.deepEqual(brief(openOn(other)), offline);
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 20, endOnFailure: true });
});
