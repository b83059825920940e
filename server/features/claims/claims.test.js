import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { moveBooking, SAMPLE_WALK_IN, SAMPLE_WORK } from '../../samples/bookings.js';
import { offersTo, tokenOf } from '../../samples/claims.js';
import { addMechanic } from '../../samples/mechanics.js';
import { addVehicle } from '../../samples/vehicles.js';
import { assertRefused, worldFor } from '../../testing/bookings.js';

const { plate } = SAMPLE_WALK_IN;
const phone = '+255754111222';
const itemsOf = async (account, url) => (await account.must('GET', url)).items;

async function claimWorld(t) {
  const world = await worldFor(t);
  const { app } = world.server;
  const finish = (fields) => world.walkIn(fields, 'in_progress', 'completed');
  const claim = (account, job) => account.post('/job-claims', { token: tokenOf(job) });
  const pageOf = async (job) => (await app.inject(job.pageUrl)).body;
  return { ...world, app, finish, claim, pageOf, offers: (account) => offersTo(app, account) };
}

test('a link gives a newcomer the vehicle and a confirmed record, and a repeat the same', async (t) => {
  const { server, garage, finish, claim, pageOf } = await claimWorld(t);
  const job = await finish();
  assert.ok((await pageOf(job)).includes(`href="/app/keep?token=${tokenOf(job)}"`));
  const customer = await server.signUp();
  const preview = await customer.must('POST', '/job-claims/preview', { token: tokenOf(job) });
  assert.deepEqual([preview.work, preview.vehicleId], [{ plate, ...SAMPLE_WORK }, null]);
  assert.deepEqual(await itemsOf(customer, '/vehicles'), []);

  const [first, second] = await Promise.all([claim(customer, job), claim(customer, job)]);
  assert.deepEqual([first.status, first.body], [200, second.body]);
  const [vehicle, ...more] = await itemsOf(customer, '/vehicles');
  assert.deepEqual([vehicle.plate, vehicle.odometerKm, more], [plate, SAMPLE_WORK.odometerKm, []]);
  const [record, ...others] = await itemsOf(customer, '/service-records');
  assert.deepEqual(
    [record.id, record.costTzs, record.confirmation.garageId, others],
    [first.body.recordId, SAMPLE_WORK.costTzs, garage.id, []],
  );
});

test('of those who race for a job one keeps it, and for good', async (t) => {
  const { server, finish, claim } = await claimWorld(t);
  const job = await finish();
  const rivals = await Promise.all([1, 2, 3, 4, 5].map(() => server.signUp()));
  const replies = await Promise.all(rivals.map((rival) => claim(rival, job)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409]);
  const fleets = await Promise.all(rivals.map((rival) => itemsOf(rival, '/vehicles')));
  assert.equal(fleets.flat().length, 1);

  await rivals[replies.findIndex(({ status }) => status === 200)].must('DELETE', '/me');
  await assertRefused(claim(await server.signUp(), job), 409, 'already_in_a_record');
});

test("the garage's own people can neither use a claim up nor see that it is used", async (t) => {
  const { server, operator, garage, owner, vehicle, finish, claim, walkIn, book } =
    await claimWorld(t);
  const mechanic = await server.signUp();
  await addMechanic(operator, garage.id, mechanic);
  const job = await finish({ plate: vehicle.plate });
  const assertTurnedAway = async () => {
    for (const one of [operator, mechanic]) {
      await assertRefused(claim(one, job), 403, 'own_garages_job');
    }
  };
  await assertTurnedAway();
  assert.deepEqual(await itemsOf(owner, '/service-records'), [], 'a plate alone gives nothing');
  assert.equal((await claim(owner, job)).body.vehicleId, vehicle.id);
  await assertTurnedAway();

  await assertRefused(claim(owner, await walkIn()), 409, 'job_not_finished');
  const booked = await book({}, 'accepted', 'in_progress', 'completed');
  await assertRefused(claim(await server.signUp(), booked), 404, 'not_found');
});

test('the garage sees the same whatever becomes of an offer', async (t) => {
  const { server, operator, app, finish, offers, pageOf } = await claimWorld(t);
  const customer = await server.signUp({ phone });
  await addVehicle(customer, { plate });
  const jobs = [await finish({ customerPhone: phone }), await finish({ customerPhone: phone })];
  const urls = ['/job-cards', '/customers', '/notices', '/debts'].concat(
    jobs.flatMap(({ id }) => ['', '/bill', '/attestation'].map((to) => `/bookings/${id}${to}`)),
  );
  const sight = () =>
    Promise.all([...urls.map((url) => operator.must('GET', url)), ...jobs.map(pageOf)]);
  const before = await sight();

  const [taken, declined] = await offers(customer);
  assert.equal((await customer.must('GET', taken)).work.plate, plate);
  const kept = await customer.must('POST', `${taken}/accept`, {});
  assert.deepEqual(await customer.must('POST', `${taken}/accept`, {}), kept);
  await customer.must('DELETE', declined);
  await assertRefused(customer.post(`${declined}/accept`, {}), 404, 'not_found');
  assert.equal((await itemsOf(customer, '/service-records')).length, 1);
  assert.deepEqual(await sight(), before);

  for (const { id } of jobs) {
    await operator.must('PATCH', `/job-cards/${id}`, { customerName: 'Neema' });
  }
  assert.deepEqual(await offers(customer), []);
  const messages = app.db.selectFrom('messages').selectAll();
  assert.deepEqual(await messages.where('userId', '=', customer.user.id).execute(), []);
});

test('a number alone shows no vehicle or work, and has five tries at the plate', async (t) => {
  const { server, finish, offers, claim } = await claimWorld(t);
  const holder = await server.signUp({ phone });
  const job = await finish({ customerPhone: phone });
  const [url] = await offers(holder);
  await addVehicle(holder, { plate });
  const seen = [await holder.must('GET', url), await itemsOf(holder, '/notices')];
  assert.doesNotMatch(JSON.stringify(seen), /T907CBA|Oil and filter|95000/);
  for (const last of 'BCDEF') {
    const guess = holder.post(`${url}/accept`, { plate: `T907CB${last}` });
    await assertRefused(guess, 400, 'not_this_jobs_plate');
  }
  await assertRefused(holder.post(`${url}/accept`, { plate }), 404, 'not_found');
  assert.equal((await claim(await server.signUp(), job)).status, 200);

  await finish({ plate: 'T555NEW', customerPhone: phone });
  const [next] = await offers(holder);
  assert.ok((await holder.must('POST', `${next}/accept`, { plate: 't 555 new' })).recordId);
});

test('a dormant account, a later one and a corrected number are offered nothing', async (t) => {
  const { server, operator, finish, offers, app } = await claimWorld(t);
  const dormant = await server.signUp({ phone });
  const idle = { lastUsedAt: '2026-01-01T00:00:00.000Z' };
  await app.db.updateTable('users').set(idle).where('id', '=', dormant.user.id).execute();
  await finish({ customerPhone: phone });
  await finish({ customerPhone: '0754111333' });
  assert.deepEqual(await offers(dormant), []);
  const later = await server.signUp({ phone: '+255754111333' });
  assert.deepEqual(await offers(later), []);

  const meant = await server.signUp({ phone: '+255754111444' });
  const { id } = await finish({ customerPhone: later.user.phone });
  const [mistaken] = await offers(later);
  await operator.must('PATCH', `/job-cards/${id}`, { customerPhone: meant.user.phone });
  assert.deepEqual([(await offers(later)).length, (await offers(meant)).length], [0, 1]);
  await assertRefused(later.get(mistaken), 404, 'not_found');
  await server.clock.advance(31 * DAY);
  assert.deepEqual(await offers(await server.signIn(meant)), []);
});

test('a finish that is taken back leaves the record, and can be kept again', async (t) => {
  const { server, operator, finish, claim } = await claimWorld(t);
  const customer = await server.signUp();
  const job = await finish();
  const undo = () => operator.must('POST', `/bookings/${job.id}/undo`, { status: 'completed' });
  await claim(customer, job);
  await undo();
  assert.deepEqual(await itemsOf(customer, '/service-records'), []);
  await moveBooking(operator, job, 'completed');
  const { recordId } = (await claim(customer, job)).body;

  // A refusal would tell the garage that the job was kept, so what the owner wrote stays, unconfirmed.
  await customer.must('PATCH', `/service-records/${recordId}`, { costTzs: 90_000 });
  await undo();
  const [record] = await itemsOf(customer, '/service-records');
  assert.deepEqual([record.costTzs, record.confirmation, record.attestation], [90_000, null, null]);
});
