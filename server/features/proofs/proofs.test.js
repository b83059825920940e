import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { extractText } from 'unpdf';
import { addDays } from '../../../domain/dates.js';
import { newRecord } from '../../../domain/records/applyEdit.js';
import { DAY } from '../../../domain/time.js';
import { createBookingWorld } from '../../samples/bookings.js';
import { fileForm } from '../../samples/localClient.js';
import { makeManager } from '../../samples/sharing.js';
import { addVehicle, uploadPhoto } from '../../samples/vehicles.js';
import { createAccessWorld, loadAccessRows, SECRET } from '../../testing/accessWorld.js';
import { serverFor } from '../../testing/server.js';
import { storeEntries } from '../../testing/storeEntries.js';

const textOf = (page) => page.replace(/<style>.*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');

function toolsFor(server, owner, { id: vehicleId }) {
  const link = (body = {}) => owner.create(`/vehicles/${vehicleId}/proofs`, body);
  const open = (url) => server.anonymous.get(url);
  async function pages(body) {
    const { id, url } = await link(body);
    const found = [];
    for (let query = '?language=en'; query;) {
      found.push(String((await open(url + query)).bytes));
      query = found
        .at(-1)
        .match(/rel="next" href="(.*?)"/)?.[1]
        .replaceAll('&amp;', '&');
    }
    await owner.must('DELETE', `/proofs/${id}`);
    return found;
  }
  const add = async (resource, fields) =>
    `/${resource}/${(await owner.create(`/${resource}`, { vehicleId, date: '2026-12-01', ...fields })).id}`;
  return {
    ...{ server, owner, vehicleId, link, open, pages, add },
    url: `/vehicles/${vehicleId}`,
    text: async (body) => textOf((await pages(body)).join()),
    change: (url, fields) => owner.must('PATCH', url, fields),
    wait: (days) => server.clock.advance(days * DAY),
  };
}

async function seller(t, fields) {
  const server = await serverFor(t);
  const owner = await server.signUp();
  return toolsFor(server, owner, await addVehicle(owner, fields));
}

test('a typo may be mended for one week, which no edit restarts', async (t) => {
  const { add, change, wait, text } = await seller(t);
  const service = await add('service-records', { description: 'Tyres', odometerKm: 990_000 });
  await wait(6);
  await change(service, { odometerKm: 190_000 });
  assert.doesNotMatch(await text(), /990,000|Changed|ask about/);
  await wait(2);
  await change(service, { odometerKm: 109_000 });
  assert.match(await text(), /1 entry to ask about.*Tyres · 109,000 km.*Lowered on .* 190,000 km/);
});

test('filling in a blank is no change, and starts its week', async (t) => {
  const { add, change, wait, text, url } = await seller(t);
  const service = await add('service-records', { description: 'Tyres' });
  await wait(20);
  for (const odometerKm of [990_000, 99_000]) await change(service, { odometerKm });
  for (const chassisNumber of ['NCP61', 'NCP60']) await change(url, { chassisNumber });
  assert.doesNotMatch(await text(), /990,000|NCP61|Changed/);
  await wait(8);
  await change(url, { chassisNumber: null });
  await change(url, { chassisNumber: 'NZE1', plate: 'T999ZZZ', make: 'Nissan' });
  for (const was of ['NCP60', 'T 123 ABC', 'Toyota'])
    assert.match(await text(), RegExp(`Was ${was} until`));
});

test('every kind of reading leaves a trace by every way, and the bin hides none', async (t) => {
  const { add, change, wait, text, url, owner, vehicleId } = await seller(t);
  const fill = await add('expenses', { kind: 'fuel', amountTzs: 77_777, odometerKm: 150_000 });
  const reading = await add('odometer-readings', { odometerKm: 160_000, date: '2026-12-09' });
  const sheet = fileForm('Date,Odometer,Description\n2026-11-20,140000,Clutch', 'a.csv');
  await owner.create(`${url}/import`, sheet);
  await wait(8);
  await owner.must('DELETE', fill);
  await add('expenses', { kind: 'fuel', amountTzs: 77_777, odometerKm: 100_000 });
  const [, resource, recordId] = reading.split('/');
  const edit = { id: randomUUID(), resource, recordId, action: 'update' };
  await owner.must('POST', '/me/sync', { edits: [{ ...edit, fields: { date: '2026-12-20' } }] });
  const [service] = (await owner.must('GET', `/service-records?vehicleId=${vehicleId}`)).items;
  await change(`/service-records/${service.id}`, { odometerKm: null });
  await add('odometer-readings', { date: '2026-12-25', odometerKm: 5, oldOdometerKm: 161_000 });
  await owner.must('DELETE', url);
  await owner.must('POST', `${url}/restore`);

  const page = await text({ costs: true });
  assert.match(page, /Odometer replaced · 5 km.*The old odometer showed 161,000 km/);
  assert.match(page, /another date on [^.]*\. It was: 160,000 km · 9 Dec 2026/);
  for (const km of ['150,000', '140,000'])
    assert.match(page, RegExp(`Removed on [^.]*. It was: ${km}`));
  assert.doesNotMatch(page, /77,777|fuel/i);
});

test('undoing an import removes its readings like any other edit', async (t) => {
  const { wait, text, url, owner } = await seller(t);
  for (const [km, days] of [
    [140_000, 1],
    [150_000, 8],
  ]) {
    const sheet = fileForm(`Date,Odometer,Description\n2026-11-20,${km},Clutch`, 'a.csv');
    await owner.create(`${url}/import`, sheet);
    await wait(days);
    const [{ id }] = (await owner.must('GET', '/imports?target=history')).items;
    await owner.must('POST', `/imports/${id}/undo`);
  }
  const page = await text();
  assert.match(page, /Removed on [^.]*. It was: 150,000/);
  assert.doesNotMatch(page, /140,000|Clutch/);
});

test('an honest record has nothing to ask about, also after a garage mends its figure', async (t) => {
  const server = await serverFor(t);
  const { owner, operator, vehicle, book } = await createBookingWorld(server);
  const { id } = await book({}, 'accepted', 'in_progress', 'completed');
  const { text, wait } = toolsFor(server, owner, vehicle);
  await wait(8);
  await operator.must('PATCH', `/bookings/${id}/attestation`, { odometerKm: 128_400 });
  const page = await text();
  assert.match(page, /128,400 km.*The garage corrected this on .* It had recorded: 128,500 km/);
  assert.doesNotMatch(page, /ask about|Lower/);
});

test('no edits of an owner’s take an attested reading off the page', async (t) => {
  const server = await serverFor(t);
  const km = fc.option(fc.nat(200_000));
  const edits = fc.oneof(
    fc
      .record(
        {
          odometerKm: km,
          description: fc.constantFrom('Wash', 'Oil and filter'),
          date: fc.constantFrom('2020-01-01', '2026-12-31'),
        },
        { requiredKeys: [] },
      )
      .map((fields) => ({ on: 'record', action: 'update', fields })),
    fc
      .record({
        plate: fc.constantFrom('T123ABC', 'T999ZZZ'),
        make: fc.constantFrom('Nissan', null),
        odometerKm: km,
      })
      .map((fields) => ({ on: 'vehicle', action: 'update', fields })),
    fc.record({
      on: fc.constantFrom('record', 'vehicle'),
      action: fc.constantFrom('delete', 'restore', 'create'),
    }),
  );
  const steps = fc.array(fc.record({ edit: edits, days: fc.constantFrom(0, 0, 8) }), {
    minLength: 1,
    maxLength: 6,
  });
  const property = fc.asyncProperty(steps, async (sequence) => {
    const { owner, vehicle, book } = await createBookingWorld(server);
    const { recordId } = await book({}, 'accepted', 'in_progress', 'completed');
    const { text, wait } = toolsFor(server, owner, vehicle);
    const targets = {
      record: { resource: 'service-records', recordId },
      vehicle: { resource: 'vehicles', recordId: vehicle.id },
    };
    const anew = { vehicleId: vehicle.id, date: '2026-12-01', description: 'Wash', plate: 'T1AAA' };
    for (const { edit, days } of [...sequence, { edit: { on: 'vehicle', action: 'restore' } }]) {
      if (days) await wait(days);
      const { on, action, fields = action === 'create' ? anew : {} } = edit;
      await owner.must('POST', '/me/sync', {
        edits: [{ id: randomUUID(), ...targets[on], action, fields }],
      });
    }
    assert.match(
      await text(),
      /Oil and filter · 128,500 km [^·]*· recorded that day Confirmed by Sample garage/,
    );
  });
  await fc.assert(property, { seed: 19, numRuns: 20 });
});

test('a link ends when it is withdrawn, after 30 days, and with its vehicle or account', async (t) => {
  const { link, open, owner, url, wait } = await seller(t);
  const statusOf = async (one) => (await open(one.url)).status;
  const [withdrawn, lapsing] = [await link(), await link()];
  await owner.must('DELETE', `/proofs/${withdrawn.id}`);
  await wait(29);
  assert.deepEqual([await statusOf(withdrawn), await statusOf(lapsing)], [404, 200]);
  const binned = await link();
  await wait(1);
  assert.deepEqual([await statusOf(lapsing), await statusOf(binned)], [404, 200]);
  await owner.must('DELETE', url);
  await owner.must('POST', `${url}/restore`);
  assert.equal(await statusOf(binned), 404);
  const last = await link();
  await owner.must('DELETE', '/me');
  assert.equal(await statusOf(last), 404);
});

test('a link’s holder gets that page, its receipts if allowed, and nothing else', async (t) => {
  const server = await serverFor(t);
  const world = await createAccessWorld(server);
  const { owner, stranger, vehicle, document } = world;
  const { add, link, open, text } = toolsFor(server, owner, vehicle);
  const twin = toolsFor(server, stranger, await addVehicle(stranger, { plate: vehicle.plate }));
  await twin.add('service-records', { description: SECRET });
  await add('hand-ins', { amountTzs: 31_313 });
  const service = await add('service-records', {
    description: '<b>Oil</b>',
    costTzs: 95_000,
    garageName: SECRET,
  });
  const receipt = await add('receipts', {
    serviceRecordId: service.split('/')[2],
    fileUrl: await uploadPhoto(owner),
  });

  assert.doesNotMatch(await text(), /95,000|Receipt/);
  const page = await text({ costs: true });
  assert.match(page, /&lt;b&gt;Oil&lt;\/b&gt;.*95,000.*Receipt 1/);
  const { displayName, phone, email, id } = owner.user;
  for (const hidden of [SECRET, '31,313', displayName, phone, email, id].filter(Boolean)) {
    assert.ok(!page.includes(hidden), hidden);
  }

  const [plain, full, others] = [
    await link(),
    await link({ costs: true }),
    await twin.link({ costs: true }),
  ];
  const paths = [
    full.url + receipt,
    plain.url + receipt,
    others.url + receipt,
    `${full.url}/receipts/${document.id}`,
  ];
  const statuses = await Promise.all(paths.map(async (path) => (await open(path)).status));
  assert.deepEqual(statuses, [200, 404, 404, 404]);

  const headers = { authorization: `Bearer ${full.url.split('/').at(-1)}` };
  for (const { route, url } of (await loadAccessRows(world)).filter((row) => !row.public)) {
    const [method, path] = route.split(' ');
    assert.equal(
      (await server.app.inject({ method, url: url ?? path, headers })).statusCode,
      401,
      route,
    );
  }
});

test('a long history comes whole in pages under 50 KB, and old entries claim no more than is known', async (t) => {
  const { server, owner, vehicleId, pages } = await seller(t);
  const entry = (_, n) => {
    const description = `Job ${n}; ${n % 100 ? '' : '"'.repeat(1900)}`;
    const fields = {
      id: randomUUID(),
      vehicleId,
      description,
      date: addDays('2026-12-31', -n),
      odometerKm: 400_000 - n * 40,
    };
    const made = newRecord('service-records', fields, {
      access: { userId: owner.user.id },
      now: server.clock.now(),
    });
    return { resource: 'service-records', record: n === 7 ? { ...made, createdBy: null } : made };
  };
  await storeEntries(server.app, owner.user.id, Array.from({ length: 500 }, entry));
  const found = await pages();
  for (const page of found) assert.ok(Buffer.byteLength(page) < 50_000);
  assert.equal(new Set(found.join().match(/Job \d+;/g)).size, 500);
  assert.equal(found.join().match(/earlier changes unknown/g).length, 1);
});

test('the owner’s PDF carries a live link that shows no more than the PDF does', async (t) => {
  const { server, owner, link, url } = await seller(t);
  const pdf = async (account, query = '') => {
    const { bytes } = await account.get(`${url}/history.pdf${query}`);
    return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
  };
  const full = await link({ costs: true });
  assert.ok((await pdf(owner)).includes(full.url));
  const manager = await server.signUp();
  await makeManager(server.app, owner.user.id, manager);
  for (const text of [await pdf(owner, '?costs=false'), await pdf(manager)])
    assert.doesNotMatch(text, /\/p\//);
});

test('the summary says when a garage read more than the latest reading', async (t) => {
  const { server, owner, vehicle, book } = await createBookingWorld(await serverFor(t));
  const { change, wait, text, url } = toolsFor(server, owner, vehicle);
  const { recordId } = await book({}, 'accepted', 'in_progress', 'completed');
  await wait(9);
  assert.doesNotMatch(await text(), /read more/);
  await owner.must('DELETE', `/service-records/${recordId}`);
  await change(url, { odometerKm: 78_000 });
  assert.match(await text(), /78,000 km.*A garage read more before: 128,500 km on 6 Jan 2027/);
});
