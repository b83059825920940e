import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addApplication, addProvider, SINZA } from '../../samples/providers.js';
import {
  addSampleCountry,
  byBruteForce,
  CITY_CENTRE,
  REMOTE_VILLAGE,
} from '../../testing/sampleCountry.js';
import { serverFor } from '../../testing/server.js';

const search = (account, query) => account.must('GET', `/garages?${new URLSearchParams(query)}`);
const idsOf = ({ items }) => items.map(({ id }) => id);

test('the nearest garages are those that brute force finds', async (t) => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const garages = await addSampleCountry(server.app, 600);
  const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
  const from = fc.oneof(
    fc.constantFrom(CITY_CENTRE, REMOTE_VILLAGE, { lat: 89.9, lng: 179.99 }),
    fc.record({ lat: degrees(-12, 0), lng: degrees(29, 41) }),
  );
  const property = fc.asyncProperty(
    from,
    fc.constantFrom('', 'gearbox'),
    async (position, service) => {
      const offering = garages.filter(
        (g) => !service || g.services.some(({ name }) => name === service),
      );
      const found = await search(owner, { ...position, service });
      assert.deepEqual(idsOf(found), byBruteForce(offering, position).slice(0, 20));
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });

  const walked = [];
  for (let cursor; cursor !== null;) {
    const page = await search(owner, { ...REMOTE_VILLAGE, limit: 70, ...(cursor && { cursor }) });
    walked.push(...idsOf(page));
    cursor = page.nextCursor;
  }
  assert.deepEqual(walked, byBruteForce(garages, REMOTE_VILLAGE));
});

test('garages at one spot are paged with none lost or repeated', async (t) => {
  const server = await serverFor(t);
  const owner = await server.signUp();
  const add = async () => (await addProvider(server.app, await server.signUp(), 'garage')).id;
  const ids = [await add(), await add(), await add()].sort();
  const first = await search(owner, { ...CITY_CENTRE, limit: 2 });
  const second = await search(owner, { ...CITY_CENTRE, limit: 2, cursor: first.nextCursor });
  assert.deepEqual([...idsOf(first), ...idsOf(second)], ids);
});

test('a garage keeps its services and hours, once approved', async (t) => {
  const server = await serverFor(t);
  const [operator, applicant] = [await server.signUp(), await server.signUp()];
  const { id } = await addProvider(server.app, operator, 'garage');
  const url = `/garages/${id}`;
  const pending = await addApplication(server.app, applicant, 'garage');
  assert.equal((await applicant.patch(`/garages/${pending.id}`, { bays: 3 })).status, 403);

  for (const [name, priceFromTzs] of [['Brakes', 1], [' BREKI', '45,000/='], ['Wheel alignment']]) {
    await operator.create(`${url}/services`, { name, priceFromTzs });
  }
  const { services, openNow } = await operator.must('GET', url);
  assert.equal(openNow, true);
  assert.deepEqual(
    services.map(({ name, priceFromTzs }) => `${name} ${priceFromTzs}`),
    ['service null', 'brakes 45000', 'repairs null', 'Wheel alignment null'],
  );
  for (const q of ['breki sinza', 'ALIGN'])
    assert.deepEqual(idsOf(await search(operator, { ...SINZA, q })), [id]);
  assert.deepEqual(idsOf(await search(operator, { ...SINZA, q: 'gearbox' })), []);

  const removals = await Promise.all(
    services.map((s) => operator.delete(`${url}/services/${s.id}`)),
  );
  assert.deepEqual(removals.map(({ status }) => status).sort(), [204, 204, 204, 409]);

  const hours = Array(7).fill({ opens: '8', closes: '8:30' });
  assert.equal(
    (await operator.patch(url, { hours })).body.fields.slotMinutes,
    'slot_longer_than_day',
  );
  const closed = await operator.must('PATCH', url, { closedDays: ['6/1/2027', '2026-12-25'] });
  assert.deepEqual([closed.closedDays, closed.openNow], [['2027-01-06'], false]);
});
