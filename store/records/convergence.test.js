// An owner's two phones, a manager's and a driver's edit at random, lose replies and are killed. Each
// edit writes a value of its own, so that every one can be traced.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { inGroups } from '../../domain/records/groups.js';
import { RESOURCE_NAMES, vehicleIdOf } from '../../domain/records/resources.js';
import { recordsOf } from '../../domain/records/vehicleRecord.js';
import { Refusal } from '../../domain/refusal.js';
import { lostConnection, sorted } from '../testing/device.js';
import { photo, shareOneServer } from '../testing/household.js';

const { withVehicle, join } = await shareOneServer();

const TEXT_FIELDS = {
  vehicles: ['make', 'model'],
  documents: ['number', 'note'],
  'service-records': ['description', 'garageName'],
};
const PLATES = ['T100AAA', 'T200BBB', 'T300CCC'];

const nth = (list, n) => list[n % list.length];
const everyRecord = (vehicleRecords, resources) =>
  vehicleRecords.flatMap((one) =>
    resources.flatMap((resource) =>
      recordsOf(one, resource).map((record) => ({ resource, record })),
    ),
  );
const someRecord = (device, n) => nth(everyRecord(device.records(), Object.keys(TEXT_FIELDS)), n);
const someVehicle = (device, n) => nth(device.records(), n)?.vehicle;

/** An edit resolves to `[recordId, field]` of the value `mark` that it saved. */
const STEPS = {
  async addVehicle(device, n, mark) {
    const fields = { plate: nth(PLATES, n), model: mark, managedFor: device.ownerId };
    return [(await device.addVehicle(fields)).id, 'model'];
  },
  async addRecord(device, n, mark) {
    const vehicle = someVehicle(device, n);
    if (!vehicle) return STEPS.addVehicle(device, n, mark);
    if (n % 3 > 0)
      return [(await device.addService(vehicle, { description: mark })).id, 'description'];
    return [(await device.addPaper(vehicle, { note: mark }, n % 2 ? photo : undefined)).id, 'note'];
  },
  async update(device, n, mark) {
    const { resource, record } = someRecord(device, n) ?? {};
    if (!record) return null;
    const field = nth(TEXT_FIELDS[resource], n >> 3);
    const plate = resource === 'vehicles' && n % 5 < 2 && { plate: nth(PLATES, n >> 2) };
    await device.update(resource, record, { [field]: mark, ...plate });
    return [record.id, field];
  },
  async addReading(device, n) {
    const vehicleId = someVehicle(device, n)?.id;
    if (!vehicleId) return null;
    await device.create('odometer-readings', { vehicleId, date: '2027-01-01', odometerKm: n });
    return null;
  },
  async togglePersonal(device, n) {
    const { record } = nth(everyRecord(device.records(), ['documents']), n) ?? {};
    if (record) await device.update('documents', record, { personal: !record.personal });
    return null;
  },
  /** A new paper with a page, and a change to something else, in one save. */
  async saveSeveral(device, n, mark) {
    const { resource, record } = someRecord(device, n) ?? {};
    if (!record) return null;
    const [vehicleId, documentId] = [vehicleIdOf(resource, record), randomUUID()];
    const paper = { vehicleId, type: 'inspection', expiryDate: '2027-09-01', note: mark };
    const change = { [TEXT_FIELDS[resource][0]]: `${mark}+` };
    await device.save([
      { resource: 'documents', action: 'create', recordId: documentId, fields: paper },
      {
        resource: 'document-pages',
        action: 'create',
        fields: { vehicleId, documentId },
        file: photo,
      },
      { resource, action: 'update', recordId: record.id, fields: change },
    ]);
    return [documentId, 'note'];
  },
  async remove(device, n) {
    const { resource, record } = someRecord(device, n) ?? {};
    const action = record?.deletedAt ? 'restore' : 'delete';
    if (!record) return null;
    await device.save([{ resource, action, recordId: record.id }]);
    return [record.id, action];
  },
  async settleRefusal(device, n) {
    const edit = nth(
      device.edits().filter(({ refusal }) => refusal),
      n,
    );
    if (!edit) return null;
    if (!edit.existingVehicleId) return device.retry(edit.key);
    await device.moveToVehicle(edit.key, edit.existingVehicleId);
    return [edit.recordId, 'delete'];
  },
  sync: async (device) => void (await device.sync()),
  async loseReply(device, n) {
    device.loseNextReply(n % 4 ? 'sync' : 'upload');
    await device.sync();
    device.intercept = null;
  },
  async loseRequest(device) {
    device.intercept = () => Promise.reject(lostConnection());
    await device.sync();
    device.intercept = null;
  },
  async killInSync(device, n) {
    device.cutPowerAfter(n % 6);
    await device.sync();
    await device.restart();
  },
  restart: (device) => device.restart(),
};

const MIX = [...Object.keys(STEPS), 'addRecord', 'addRecord', 'update', 'update', 'sync', 'sync'];
const step = fc.tuple(fc.nat(3), fc.constantFrom(...MIX), fc.nat(999));

/** The edits in the order that the server first applied them, answered or not. */
function appliedEdits(calls) {
  const edits = calls
    .filter(({ kind }) => kind === 'sync')
    .flatMap(({ body, answer }) =>
      body.edits.filter((_, at) => answer.results[at].status === 'applied'),
    );
  return [...new Map(edits.map((edit) => [edit.id, edit])).values()];
}

function assertSavesAreWhole(calls) {
  for (const { body, answer } of calls.filter(({ kind }) => kind === 'sync')) {
    const outcomes = body.edits.map(({ group }, at) => ({
      group,
      status: answer.results[at].status,
    }));
    for (const group of inGroups(outcomes)) {
      assert.equal(new Set(group.map(({ status }) => status)).size, 1, 'half of a save applied');
    }
  }
}

function assertAccountedFor(saved, applied, devices) {
  const kept = [...applied, ...devices.flatMap((device) => device.edits())];
  const marks = new Set(kept.flatMap(({ fields }) => Object.values(fields)));
  saved.forEach(({ device, recordId, field, mark }, at) => {
    if (field === 'delete' || field === 'restore' || marks.has(mark)) return;
    const withdrawn = saved
      .slice(at + 1)
      .some(
        (one) =>
          one.device === device &&
          one.recordId === recordId &&
          [field, 'delete'].includes(one.field),
      );
    assert.ok(withdrawn, `${mark} was saved, but is neither applied, queued nor replaced`);
  });
}

function assertServerHolds(applied, held) {
  const expected = new Map();
  for (const { resource, action, recordId, fields } of applied) {
    if (action === 'create') assert.ok(!expected.has(recordId), 'created twice');
    const { managedFor: _ownerId, ...stored } = fields;
    if (action === 'delete' && resource !== 'vehicles') expected.delete(recordId);
    else expected.set(recordId, { ...expected.get(recordId), ...stored });
  }
  for (const [id, { documentId }] of expected) {
    if (documentId && !expected.has(documentId)) expected.delete(id);
  }
  const records = everyRecord(held, RESOURCE_NAMES).map(({ record }) => record);
  assert.deepEqual(records.map(({ id }) => id).sort(), [...expected.keys()].sort());
  for (const record of records) assert.deepEqual(record, { ...record, ...expected.get(record.id) });
}

async function play(steps) {
  const { phone, other, held, vehicle } = await withVehicle();
  const [manager, driver] = [await join(vehicle, 'manager'), await join(vehicle, 'driver')];
  const people = [{ phone, held }, { phone: other, held }, manager, driver];
  const devices = people.map((person) => person.phone);
  const calls = [...phone.calls];
  devices.forEach((device) => Object.assign(device, { calls, ownerId: vehicle.ownerId }));
  const saved = [];

  for (const [at, [device, name, n]] of steps.entries()) {
    const mark = `mark ${at}`;
    const outcome = await STEPS[name](devices[device], n, mark).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (outcome) saved.push({ device, recordId: outcome[0], field: outcome[1], mark });
  }

  for (const device of devices) assert.equal(await device.sync(), true);
  assertAccountedFor(saved, appliedEdits(calls), devices);
  assertSavesAreWhole(calls);
  assertServerHolds(appliedEdits(calls), await held());
  for (const { phone: device, held: onNewPhone } of people) {
    const records = await onNewPhone();
    assert.ok(!device.states().includes('pending'));
    while (device.edits().length > 0) await device.discard(device.edits()[0].key);
    await device.sync();
    assert.deepEqual(sorted(device.records()), records);
    await device.restart();
    assert.deepEqual(sorted(device.records()), records);
  }
}

test('each phone ends as a new one of its role would, and every saved edit is accounted for', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), play), {
    seed: Number(process.env.SEED ?? 2027),
    numRuns: Number(process.env.RUNS ?? 25),
  }));
