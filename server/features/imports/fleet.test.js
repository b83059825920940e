import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import fc from 'fast-check';
import readExcelFile from 'read-excel-file/node';
import { FUELS } from '../../../domain/records/resources/vehicles.js';
import { BODIES } from '../../../domain/vehicleBody.js';
import { fileForm } from '../../samples/localClient.js';
import { startTestServer } from '../../testing/server.js';
import { PAPERS } from './targets/fleet/fields.js';

const server = await startTestServer();
after(server.close);

const FLEET = readFileSync(new URL('cases/fleet.csv', import.meta.url), 'utf8');
const NEXT_MONTH = FLEET.replace('20/01/2027', '20/01/2028')
  .replace('25/01/2029', '25/01/2034')
  .replace('Dereva wa mfano 3,0700 000 203', 'Dereva wa mfano 4,0700 000 204');
const causes = ({ problems }) => problems.map(({ line, column, reason }) => [line, column, reason]);

async function newFleet() {
  const owner = await server.signUp();
  const list = async (path) => (await owner.must('GET', `${path}?limit=100`)).items;
  const send = async (file, query = '') =>
    (await owner.post(`/vehicles/import${query}`, fileForm(file, 'magari.csv'))).body;
  const vehicle = async (plate) => (await list('/vehicles')).find((one) => one.plate === plate);

  /** By plate: its name, papers and drivers. */
  async function summary() {
    const [papers, drivers] = [await list('/documents'), await list('/assignments')];
    const own = (id, all, textOf) =>
      all
        .filter((one) => one.vehicleId === id)
        .map(textOf)
        .sort();
    const line = (...parts) => parts.filter(Boolean).join(' ');
    const describe = ({ id, make, model }) => [
      line(make, model && `/ ${model}`),
      ...own(id, papers, ({ type, expiryDate }) => line(type, expiryDate)),
      ...own(id, drivers, (one) =>
        line(one.name, one.phone, one.licenceExpiryDate, one.until && 'left'),
      ),
    ];
    return Object.fromEntries((await list('/vehicles')).map((one) => [one.plate, describe(one)]));
  }
  const undo = ({ importId }) => owner.must('POST', `/imports/${importId}/undo`);
  return { owner, list, send, vehicle, summary, undo };
}

const IMPORTED = {
  T101DAA: [
    'Toyota / Coaster',
    'inspection 2027-06-15',
    'insurance 2027-01-20',
    'licence 2027-01-28',
    'Dereva wa mfano 1 +255700000201 2029-01-25',
  ],
  MC255DWA: [
    'Boxer',
    'insurance 2027-01-22',
    'licence 2027-11-03',
    'Dereva wa mfano 2 +255700000202',
  ],
  T262DXA: ['', 'inspection 2027-01-28', 'insurance 2027-03-31'],
  T330DZB: ['Fuso', 'licence 2027-09-01', 'Dereva wa mfano 3 +255700000203'],
};

test('fleet.csv gives four vehicles with their papers and drivers, once, and invites nobody', async () => {
  const { send, summary, list } = await newFleet();
  const preview = await send(FLEET, '?dryRun=true');
  assert.deepEqual(
    preview.vehicles.map(({ plate }) => plate),
    Object.keys(IMPORTED),
  );
  assert.deepEqual(causes(preview), [
    [7, 'Namba ya gari', 'import_plate_twice'],
    [8, 'Bima inaisha', 'date_unclear'],
  ]);
  assert.deepEqual(await summary(), {});
  await Promise.all([send(FLEET), send(FLEET)]);
  assert.deepEqual(await summary(), IMPORTED);
  assert.equal((await list('/imports')).length, 1);
  assert.deepEqual(await server.app.db.selectFrom('invitations').selectAll().execute(), []);
});

test('next month’s sheet renews what changed, and each import can be undone in turn', async () => {
  const { send, summary, list, vehicle, undo } = await newFleet();
  const first = await send(
    FLEET.replace('Leseni ya dereva', '$&,Dereva tangu').replace('01/09/2027,,', '$&,13/01/2026'),
  );
  const second = await send(NEXT_MONTH);
  assert.deepEqual(second.vehicles[0].changes, [
    { field: 'insurance', value: '2028-01-20', was: '2027-01-20' },
    { field: 'licenceExpiryDate', value: '2034-01-25', was: '2029-01-25' },
  ]);
  assert.equal(second.alreadyStored, 2);
  assert.deepEqual((await summary()).T330DZB.slice(2), [
    'Dereva wa mfano 3 +255700000203 left',
    'Dereva wa mfano 4 +255700000204',
  ]);
  const { id } = await vehicle('T101DAA');
  const due = (await list('/reminders')).filter(
    (one) => one.vehicleId === id && one.kind === 'insurance' && one.status !== 'done',
  );
  assert.deepEqual(
    due.map(({ dueDate }) => dueDate),
    ['2028-01-20'],
  );
  const stale = await send('Plate,Insurance\nT101DAA,2027-06-30');
  assert.deepEqual(causes(stale), [[2, 'Insurance', 'import_earlier_expiry']]);

  assert.equal((await undo(second)).kept, 0);
  assert.deepEqual(await summary(), IMPORTED);
  assert.equal((await undo(first)).kept, 0);
  assert.deepEqual(await summary(), {});
  await send(FLEET);
  assert.deepEqual(await summary(), IMPORTED);
});

test('corrections and deletions made in the app outlast the same sheet, and its undoing', async () => {
  const { owner, send, summary, list, vehicle, undo } = await newFleet();
  const done = await send(FLEET);
  const paper = async (date) =>
    (await list('/documents')).find((one) => one.expiryDate === date).id;
  const driver = (await list('/assignments')).find(({ name }) => name.endsWith('1'));
  await owner.must('PATCH', `/documents/${await paper('2027-01-20')}`, {
    expiryDate: '2027-01-02',
  });
  await owner.must('DELETE', `/documents/${await paper('2027-06-15')}`);
  await owner.must('PATCH', `/assignments/${driver.id}`, { name: 'Jina sahihi' });
  await owner.must('PATCH', `/vehicles/${(await vehicle('MC255DWA')).id}`, {
    plate: 'MC255DWB',
    make: 'Bajaj',
  });
  await owner.must('DELETE', `/vehicles/${(await vehicle('T262DXA')).id}`);
  const again = await send(FLEET);
  assert.deepEqual(again.vehicles, []);
  assert.deepEqual(causes(again)[0], [6, 'Namba ya gari', 'import_vehicle_deleted']);
  assert.equal((await undo(done)).kept, 4);
  assert.deepEqual(await summary(), {
    T101DAA: ['Toyota / Coaster', 'insurance 2027-01-02', 'Jina sahihi +255700000201 2029-01-25'],
    MC255DWB: ['Bajaj'],
  });
});

test('a manager imports into the owner’s fleet, and undoes only their own that delete no vehicle', async () => {
  const { owner, send, summary } = await newFleet();
  const manager = await server.signUp();
  await server.app.db
    .insertInto('managers')
    .values({ ownerId: owner.user.id, userId: manager.user.id, createdAt: server.clock.now() })
    .execute();
  const path = `/vehicles/import?managedFor=${owner.user.id}`;
  const { importId, vehicles } = await manager.create(path, fileForm(FLEET, 'a.csv'));
  assert.deepEqual([vehicles[0].ownerId, vehicles[0].createdBy], [owner.user.id, manager.user.id]);
  assert.deepEqual(await summary(), IMPORTED);
  const owners = await send('Plate\nT100AAA');
  assert.equal((await manager.post(`/imports/${owners.importId}/undo`)).status, 404);
  const renewal = await manager.create(
    path,
    fileForm('Plate,Insurance\nT100AAA,01/12/2027', 'b.csv'),
  );
  await manager.must('POST', `/imports/${renewal.importId}/undo`);
  const { status, body } = await manager.post(`/imports/${importId}/undo`);
  assert.deepEqual([status, body.reason], [403, 'import_owner_undoes']);
  assert.deepEqual(await summary(), { ...IMPORTED, T100AAA: [''] });
  await owner.must('POST', `/imports/${importId}/undo`);
  assert.deepEqual(await summary(), { T100AAA: [''] });
});

test('a sheet past the limit of vehicles stores none', async () => {
  const { send, summary } = await newFleet();
  const plates = Array.from({ length: 501 }, (_, n) => `T${n}AAA`);
  assert.equal((await send(['Plate', ...plates].join('\n'))).reason, 'too_many_vehicles');
  assert.deepEqual(await summary(), {});
});

test('columns that hold no expiry date are not taken for one', async () => {
  const { send } = await newFleet();
  const file =
    'Gari,Bima,Bima inaanza,Insurance expiry,Leseni,Simu ya mmiliki\nT100AAA,Jubilee,13/01/2026,12/01/2027,13/05/2027,0700000201';
  const { columns } = await send(file, '?dryRun=true');
  assert.deepEqual(
    columns.map(({ field }) => field),
    ['plate', null, null, 'insurance', null, null],
  );
});

for (const language of ['en', 'sw']) {
  test(`the export in ${language} imports back unchanged, and its text stays text`, async () => {
    const words = fc.constantFrom(
      '=1+1',
      "'=A1",
      '+255',
      '@x',
      '007',
      '<b>&"',
      'Toyota Dyna',
      'Jumla',
      '1/2',
    );
    const date = fc.constantFrom('2027-03-05', '2026-12-01', '2028-02-29');
    const anyVehicle = fc.record({
      fields: fc.record({
        make: fc.option(words),
        model: fc.option(words),
        year: fc.option(fc.constant(2015)),
        fuel: fc.option(fc.constantFrom(...FUELS)),
        use: fc.constantFrom('private', 'commercial'),
        body: fc.option(fc.constantFrom(...BODIES)),
        chassisNumber: fc.option(words),
      }),
      papers: fc.subarray(Object.values(PAPERS)),
      expiryDate: date,
      driver: fc.record({ name: words, phone: fc.option(fc.constant('0700000201')) }),
    });
    const [source, copy] = [await newFleet(), await newFleet()];
    for (const [n, one] of fc.sample(anyVehicle, { seed: 2027, numRuns: 15 }).entries()) {
      const { id: vehicleId } = await source.owner.create('/vehicles', {
        ...one.fields,
        plate: n ? `T${n}00DAA` : 'MFANO',
      });
      for (const paper of one.papers) {
        await source.owner.create('/documents', {
          ...paper,
          vehicleId,
          expiryDate: one.expiryDate,
        });
      }
      await source.owner.create('/assignments', { ...one.driver, vehicleId, since: '2026-03-05' });
    }
    const exported = async ({ owner }) =>
      (await owner.get(`/vehicles/export.xlsx?language=${language}`)).bytes;
    const file = await exported(source);
    const read = await copy.send(file);
    assert.deepEqual([read.problems, read.ignoredColumns], [[], []]);
    assert.deepEqual(await copy.summary(), await source.summary());
    const [{ data }] = await readExcelFile(file);
    assert.ok(data.flat().includes('=1+1'));
    assert.deepEqual((await readExcelFile(await exported(copy)))[0].data, data);
    assert.deepEqual((await source.send(file)).vehicles, []);
  });
}

test('the export gives each vehicle’s result of this month, which no import reads', async () => {
  const { owner, send } = await newFleet();
  const { id: vehicleId } = await owner.create('/vehicles', { plate: 'T101DAA' });
  await owner.create('/vehicles', { plate: 'T102DAA' });
  await owner.create('/hand-ins', { vehicleId, date: '2026-12-31', amountTzs: 9000 });
  await owner.create('/hand-ins', { vehicleId, date: '2027-01-02', amountTzs: 50_000 });
  await owner.create('/expenses', {
    vehicleId,
    date: '2027-01-03',
    kind: 'fuel',
    amountTzs: 20_000,
  });
  for (const [language, heading] of [
    ['en', 'This month (2027-01)'],
    ['sw', 'Mwezi huu (2027-01)'],
  ]) {
    const { bytes } = await owner.get(`/vehicles/export.xlsx?language=${language}`);
    const [{ data }] = await readExcelFile(bytes);
    assert.deepEqual(
      data.map((row) => row.at(-1)),
      [heading, 30_000, null],
    );
    const read = await send(bytes);
    assert.deepEqual([read.vehicles, read.problems, read.ignoredColumns], [[], [], [heading]]);
  }
});
