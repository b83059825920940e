import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { standingOf } from '../../../domain/history/attestation.js';
import { moveBooking, SAMPLE_WORK } from '../../samples/bookings.js';
import { fileForm } from '../../samples/localClient.js';
import { addMechanic } from '../../samples/mechanics.js';
import { makeManager } from '../../samples/sharing.js';
import { addVehicle } from '../../samples/vehicles.js';
import { assertRefused, noticeTypes, worldFor } from '../../testing/bookings.js';
import { attest, joinToVehicle } from './attest.js';
import { attestationsOfVehicle, moveAttestations, versionsOf } from './queries.js';

async function finishedJob(t) {
  const world = await worldFor(t);
  const { server, owner, operator, vehicle } = world;
  const booking = await world.book({}, 'accepted', 'in_progress', 'completed');
  const [url, recordUrl] = [`/bookings/${booking.id}`, `/service-records/${booking.recordId}`];
  return {
    ...{ ...world, booking, url, recordUrl },
    amend: (fields, account = operator) => account.patch(`${url}/attestation`, fields),
    edit: (fields) => owner.must('PATCH', recordUrl, fields),
    copy: () => owner.must('GET', recordUrl),
    listed: (id = vehicle.id) => attestationsOfVehicle(server.app.db, id),
    trace: async () =>
      (await versionsOf(server.app.db, booking.id)).map((one) => `${one.action} ${one.odometerKm}`),
  };
}

test('a confirmation survives a cost or a note, and returns with the garage’s figure', async (t) => {
  const { garage, vehicle, edit } = await finishedJob(t);
  const confirmation = { garageId: garage.id, garageName: 'Sample garage', plate: 'T123ABC' };
  const noted = await edit({ costTzs: 1, description: 'Oil and filter. Paid by Asha' });
  assert.deepEqual([noted.confirmation, standingOf(noted, vehicle)], [confirmation, 'confirmed']);
  const lowered = await edit({ odometerKm: 78_500, attestation: { odometerKm: 78_500 } });
  assert.deepEqual([lowered.confirmation, lowered.attestation.odometerKm], [null, 128_500]);
  assert.deepEqual((await edit({ odometerKm: 128_500 })).confirmation, confirmation);
});

test('the spreadsheet says what the garage vouches for, and imports back as the owner’s', async (t) => {
  const { owner, vehicle, edit } = await finishedJob(t);
  const csv = async (language = 'en') =>
    (await owner.get(`/vehicles/${vehicle.id}/history.csv?language=${language}`)).bytes;
  assert.match(String(await csv()), /Confirmed by garage/);
  await edit({ odometerKm: 78_500 });
  assert.match(String(await csv()), /Differs from.*Sample garage recorded: 128,500.km/);

  for (const [language, plate] of Object.entries({ en: 'T111AAA', sw: 'T222BBB' })) {
    const { id } = await addVehicle(owner, { plate });
    await owner.create(`/vehicles/${id}/import`, fileForm(await csv(language), 'history.csv'));
    const [imported] = (await owner.must('GET', `/service-records?vehicleId=${id}`)).items;
    assert.deepEqual(
      [imported.description, imported.garageName, imported.attestation],
      [SAMPLE_WORK.description, 'Sample garage', null],
    );
  }
  await owner.must('PATCH', `/vehicles/${vehicle.id}`, { make: 'Subaru' });
  assert.match(String(await csv()), /Not confirmed for this vehicle.*on T.123.ABC Toyota/);
});

test('a correction is a new version, and the owner’s copy follows unless they changed it', async (t) => {
  const { owner, operator, url, amend, edit, copy, trace } = await finishedJob(t);
  await edit({ description: 'Oil and filter, 5W-30' });
  const change = { odometerKm: 128_050, description: 'Oil only', reason: 'Misread' };
  const replies = await Promise.all([amend(change), amend(change)]);
  assert.deepEqual(
    replies.map(({ body }) => body.odometerKm),
    [128_050, 128_050],
  );
  assert.deepEqual(await trace(), ['attested 128500', 'amended 128050']);

  const { odometerKm, description, costTzs, attestation } = await copy();
  assert.deepEqual([odometerKm, description, costTzs], [128_050, 'Oil and filter, 5W-30', 95_000]);
  const { reason, before } = attestation.correction;
  assert.deepEqual(
    [attestation.description, reason, before.odometerKm],
    ['Oil only', 'Misread', 128_500],
  );
  assert.equal(
    (await noticeTypes(owner)).filter((type) => type === 'attestationAmended').length,
    1,
  );
  assert.equal((await owner.must('GET', `${url}/attestation`)).items.length, 2);
  await assertRefused(operator.post(`${url}/undo`, { status: 'completed' }), 409, 'undo_too_late');
});

test('only the garage corrects, and only a finished job, to no future date', async (t) => {
  const { owner, operator, book, amend } = await finishedJob(t);
  await assertRefused(amend({ odometerKm: 1 }, owner), 403, 'forbidden');
  await assertRefused(amend({ date: '2027-01-07' }), 400, 'date_in_future');
  const open = `/bookings/${(await book({}, 'accepted')).id}/attestation`;
  await assertRefused(operator.patch(open, { odometerKm: 1 }), 409, 'not_attested');
});

test('a finish that is taken back is withdrawn with a trace', async (t) => {
  const { operator, booking, url, listed, trace } = await finishedJob(t);
  await operator.must('POST', `${url}/undo`, { status: 'completed' });
  assert.deepEqual(await listed(), []);
  const { recordId } = await moveBooking(operator, booking, 'completed');
  assert.deepEqual(await trace(), ['attested 128500', 'withdrawn 128500', 'attested 128500']);
  assert.deepEqual(
    (await listed()).map((one) => one.recordId),
    [recordId],
  );
});

test('a record that a phone sends again after a restore is attested by nobody', async (t) => {
  const { server, owner, booking, amend, copy } = await finishedJob(t);
  const held = await copy();
  await server.app.db.deleteFrom('records').where('id', '=', booking.recordId).execute();
  const edit = { id: 'again', resource: 'service-records', action: 'create', recordId: held.id };
  await owner.create('/me/sync', { edits: [{ ...edit, fields: held }] });
  await amend({ odometerKm: 128_600 });
  const { attestation, confirmation, bookingId } = await copy();
  assert.deepEqual([attestation, confirmation, bookingId], [null, null, null]);
});

test('it outlives the owner’s copy and the garage, and loses the vehicle with its owner', async (t) => {
  const { owner, operator, recordUrl, amend, listed, trace } = await finishedJob(t);
  await owner.must('DELETE', recordUrl);
  await amend({ odometerKm: 128_600 });
  await assertRefused(owner.get(recordUrl), 404, 'not_found');
  await operator.must('DELETE', '/me');
  const [{ garageName, odometerKm, make, earlier }] = await listed();
  assert.deepEqual([garageName, odometerKm, make], ['Sample garage', 128_600, 'Toyota']);
  assert.equal(earlier[0].odometerKm, 128_500);
  await owner.must('DELETE', '/me');
  assert.deepEqual([await listed(), (await trace()).length], [[], 2]);
});

test('once moved to a buyer’s vehicle, it stays when the seller goes', async (t) => {
  const { server, owner, vehicle, listed } = await finishedJob(t);
  const { id: toVehicleId } = await addVehicle(await server.signUp());
  const sale = { fromVehicleId: vehicle.id, toVehicleId, recordIds: new Map() };
  await server.app.transaction((tx) => moveAttestations(tx, sale));
  await owner.must('DELETE', '/me');
  assert.equal((await listed(toVehicleId))[0].odometerKm, 128_500);
});

test('a job with no vehicle is joined once, and confirms nothing for the garage’s people', async (t) => {
  const { server, operator, garage } = await worldFor(t);
  const { app } = server;
  const provider = { id: garage.id, userId: operator.user.id, businessName: 'Sample garage' };
  const [customer, mechanic, leaver, managed, managedByMechanic] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => server.signUp()),
  );
  await addMechanic(operator, garage.id, mechanic);
  const post = await addMechanic(operator, garage.id, leaver);
  await makeManager(app, managed.user.id, operator);
  await makeManager(app, managedByMechanic.user.id, mechanic);

  const standings = [];
  for (const account of [customer, operator, mechanic, leaver, managed, managedByMechanic]) {
    const found = { provider, job: { id: randomUUID(), plate: 'T123ABC', costTzs: 5000 } };
    await app.transaction((tx) => attest(app, tx, found, { ...SAMPLE_WORK, kinds: [] }));
    await server.clock.advance(1000);
    if (account === leaver) await leaver.must('DELETE', `/mechanics/${post.id}`);
    const vehicle = await addVehicle(account, { chassisNumber: 'NCP60-1' });
    const join = () => app.transaction((tx) => joinToVehicle(app, tx, found, vehicle.id));
    const record = await account.must('GET', `/service-records/${(await join()).recordId}`);
    await assert.rejects(join(), { reason: 'already_in_a_record' });
    const listed = await attestationsOfVehicle(app.db, vehicle.id);
    standings.push([standingOf(record, vehicle), ...listed.map((one) => one.chassisNumber)]);
  }
  assert.deepEqual(standings, [['confirmed', 'NCP60-1'], ...Array(5).fill([null])]);
});

test('a walk-in is attested, corrected and withdrawn with no owner to tell', async (t) => {
  const { operator } = await worldFor(t);
  const card = await operator.create('/job-cards', { plate: 'T900WLK', description: 'Oil' });
  const url = `/bookings/${card.id}`;
  await moveBooking(operator, card, 'in_progress', 'completed');
  await operator.must('POST', `${url}/undo`, { status: 'completed' });
  await moveBooking(operator, card, 'completed');
  await operator.must('PATCH', `${url}/attestation`, { odometerKm: 128_050 });
  const { items } = await operator.must('GET', `${url}/attestation`);
  assert.deepEqual(
    items.map(({ action, plate }) => `${action} ${plate}`),
    ['attested', 'withdrawn', 'attested', 'amended'].map((action) => `${action} T900WLK`),
  );
});
