import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addApplication,
  addProvider,
  decideAsAdmin,
  sampleApplication,
} from '../../samples/providers.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { serverFor } from '../../testing/server.js';
import { addAdmin } from './addAdmin.js';
import { requireApprovedProvider } from './queries.js';

async function setUp(t) {
  const server = await serverFor(t);
  const [applicant, admin] = [await server.signUp(), await server.signUp()];
  await addAdmin(server.app, ` ${admin.user.email.toUpperCase()}`);
  const decide = ({ id }, action, body) => admin.post(`/admin/providers/${id}/${action}`, body);
  return { server, app: server.app, applicant, admin, decide };
}

test('each decision is recorded, told to the applicant, and takes effect', async (t) => {
  const { server, app, applicant, admin, decide } = await setUp(t);
  const garage = await addApplication(app, applicant, 'garage');
  const asProvider = () => requireApprovedProvider(app.db, applicant.user.id, 'garage');
  await assert.rejects(asProvider, { status: 403 });
  assert.equal((await admin.get(garage.licencePhotoUrl)).status, 200);
  assert.equal((await admin.get(await uploadPhoto(applicant))).status, 404);

  assert.equal((await decide(garage, 'reject', {})).body.fields.reason, 'required');
  await decide(garage, 'reject', { reason: 'Unreadable' });
  assert.equal((await addApplication(app, applicant, 'garage')).id, garage.id);
  await Promise.all([decide(garage, 'approve'), decide(garage, 'approve')]);
  await asProvider();
  const { decisions } = (await decide(garage, 'reject', { reason: 'Closed' })).body;
  await assert.rejects(asProvider, { status: 403 });
  assert.deepEqual(
    decisions.map(({ decision, decidedBy, at }) => [decision, decidedBy, at]),
    ['withdrawn', 'approved', 'rejected'].map((name) => [name, admin.user.id, server.clock.now()]),
  );
  assert.equal((await applicant.must('GET', '/notices')).items.length, 3);
});

test('admins have a notice of an application while it waits', async (t) => {
  const { app, applicant, admin, decide } = await setUp(t);
  const links = async () => (await admin.must('GET', '/notices')).items.map(({ link }) => link);
  const yard = await addApplication(app, applicant, 'yard');
  const edit = (body) => applicant.must('PATCH', `/providers/${yard.id}`, body);
  await edit({ businessName: 'Renamed while waiting' });
  await addApplication(app, admin, 'yard');
  assert.deepEqual(await links(), [`admin/applications/${yard.id}`]);

  await decide(yard, 'approve');
  await edit({ address: 'Mwenge' });
  assert.deepEqual(await links(), []);
  await edit({ businessName: 'Renamed once approved' });
  assert.equal((await links()).length, 1);
  await applicant.must('DELETE', '/me');
  assert.deepEqual(await links(), []);
});

test('an admin approves neither their own application nor one that has changed', async (t) => {
  const { app, applicant, admin, decide } = await setUp(t);
  assert.equal((await decide(await addApplication(app, admin, 'yard'), 'approve')).status, 403);
  const seen = await addApplication(app, applicant, 'yard');
  await applicant.must('PATCH', `/providers/${seen.id}`, { businessName: 'Another name' });
  const { body } = await decide(seen, 'approve', { revision: seen.revision });
  assert.equal(body.reason, 'application_changed');
});

test('only a new name or licence goes back to the queue', async (t) => {
  const { app, applicant } = await setUp(t);
  const driver = await addProvider(app, applicant, 'driver');
  assert.deepEqual([driver.lat, driver.lng], [-6.78, 39.22]);
  const edit = (body) => applicant.patch(`/providers/${driver.id}`, body);
  const harmless = { ...driver, address: 'Mwenge', licenceClasses: ['d', 'B'], ratingCount: 9 };
  const { verification, ratingCount } = (await edit(harmless)).body;
  assert.deepEqual([verification, ratingCount], ['approved', 0]);
  for (const change of [
    { businessName: 'Another name' },
    { licencePhotoUrl: await uploadPhoto(applicant) },
    { licenceClasses: ['E'] },
    { licenceExpiryDate: '2031-01-01' },
  ]) {
    const { pendingChange, ...standing } = (await edit(change)).body;
    const [name] = Object.keys(change);
    assert.deepEqual([pendingChange[name], standing[name]], [change[name], driver[name]]);
    await decideAsAdmin(app, driver);
  }
  const expired = await edit({ licenceExpiryDate: '2027-01-05' });
  assert.deepEqual(expired.body.fields, { licenceExpiryDate: 'licence_expired' });
});

test('a repeated application makes one profile', async (t) => {
  const { app, applicant } = await setUp(t);
  const body = await sampleApplication(app, applicant, 'garage', { id: randomUUID() });
  const replies = await Promise.all([1, 2, 3].map(() => applicant.post('/providers', body)));
  assert.deepEqual(
    replies.map((reply) => reply.body.id),
    [body.id, body.id, body.id],
  );
  assert.equal((await applicant.post('/providers', { ...body, id: undefined })).status, 409);
});

test('a deleted account leaves no listing, name or licence', async (t) => {
  const { app, applicant, admin, decide } = await setUp(t);
  const garage = await addProvider(app, applicant, 'garage', { businessName: 'Leaving' });
  await applicant.must('PATCH', `/providers/${garage.id}`, { businessName: 'Leaving soon' });
  await applicant.must('DELETE', '/me');
  for (const url of [`/garages/${garage.id}`, garage.licencePhotoUrl]) {
    assert.equal((await admin.get(url)).status, 404);
  }
  assert.equal((await decide(garage, 'approve')).status, 404);
  for (const table of ['providers', 'providerDecisions']) {
    const rows = await app.db.selectFrom(table).selectAll().execute();
    assert.doesNotMatch(JSON.stringify(rows), /leaving|sinza/i);
  }
});

test('a garage is listed with the hours and services that it applied with', async (t) => {
  const { app, applicant, admin } = await setUp(t);
  const hours = [null, ...Array(6).fill({ opens: '07:30', closes: '13:00' })];
  const services = [{ name: 'tyres', priceFromTzs: 140_000 }];
  const none = await sampleApplication(app, applicant, 'garage', { services: [] });
  assert.equal((await applicant.post('/providers', none)).status, 400);
  const { id } = await addApplication(app, applicant, 'garage', { hours, bays: 5, services });
  await decideAsAdmin(app, { id }, 'Unreadable');
  await addProvider(app, applicant, 'garage');
  const listed = await admin.must('GET', `/garages/${id}`);
  const offers = listed.services.map(({ name, priceFromTzs }) => ({ name, priceFromTzs }));
  assert.deepEqual([listed.hours, listed.bays, offers], [hours, 5, services]);
});
