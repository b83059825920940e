import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PARTS_PER_SUPPLIER } from '../../../domain/parts/catalogue.js';
import { DAY } from '../../../domain/time.js';
import { addSupplier, SAMPLE_PART } from '../../samples/parts.js';
import { decideAsAdmin } from '../../samples/providers.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { addSampleCatalogue } from '../../testing/sampleCatalogue.js';
import { serverFor } from '../../testing/server.js';

async function openShop(t) {
  const server = await serverFor(t);
  const [owner, supplier] = [await server.signUp(), await server.signUp()];
  await addSupplier(server.app, supplier);
  const search = (query) => owner.must('GET', `/parts?${new URLSearchParams(query)}`);
  const namesFor = async (query) => (await search(query)).items.map(({ name }) => name).sort();
  return { server, owner, supplier, search, namesFor };
}

test('a category may be named in either language, or be the supplier’s own', async (t) => {
  const { supplier, namesFor } = await openShop(t);
  assert.equal((await supplier.addPart({ name: 'Disc', category: 'BREKI' })).category, 'brakes');
  assert.equal((await supplier.addPart({ name: 'Blade', category: 'Wipers' })).category, 'Wipers');
  assert.deepEqual(await namesFor({ category: 'Brakes' }), ['Disc']);
  assert.deepEqual(await namesFor({ category: 'wipers' }), ['Blade']);
  assert.deepEqual(await namesFor({ q: 'wiper' }), ['Blade']);
});

test('a part is found by name, number, make, and its category in either language', async (t) => {
  const { supplier, namesFor } = await openShop(t);
  const [PAD, PLUG, N50] = ['Front pad 04465-52260', 'Glow plug', 'N50 12 V'];
  await supplier.addPart({ name: PAD });
  await supplier.addPart({ name: PLUG, category: 'engine', compatibleMakes: ['land rover'] });
  await supplier.addPart({ name: N50, category: 'batteries', compatibleMakes: [] });
  const cases = [
    [{ q: 'PADS front' }, [PAD]],
    [{ q: '0446552260' }, [PAD]],
    [{ q: '04465 52260' }, [PAD]],
    [{ q: 'breki toyota' }, [PAD]],
    [{ q: 'brake' }, [PAD]],
    [{ q: 'betri' }, [N50]],
    [{ q: 'battery' }, [N50]],
    [{ q: 'injini pad' }, []],
    [{ q: 'front%plug' }, []],
    [{ q: '', category: 'engine' }, [PLUG]],
    [{ make: 'LAND-ROVER' }, [PLUG, N50]],
    [{ make: 'Rover' }, [N50]],
    [{ make: 'toyota', category: 'brakes', q: 'plug' }, []],
  ];
  for (const [query, names] of cases) {
    assert.deepEqual(await namesFor(query), names, JSON.stringify(query));
  }
});

test('a full catalogue takes no more parts, and its pages give each match once', async (t) => {
  const { server, supplier, search } = await openShop(t);
  await addSampleCatalogue(server.app, supplier.profile.id, MAX_PARTS_PER_SUPPLIER);
  assert.equal((await supplier.post('/parts', SAMPLE_PART)).body.reason, 'too_many_parts');

  const walked = [];
  for (let cursor; cursor !== null;) {
    const page = await search({ category: 'oils', limit: 100, ...(cursor && { cursor }) });
    walked.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  const oils = server.app.db.selectFrom('parts').select('id').where('category', '=', 'oils');
  assert.deepEqual(walked.sort(), (await oils.execute()).map(({ id }) => id).sort());
});

test('a repeated create makes one part, and an edit changes only what it names', async (t) => {
  const { supplier, namesFor } = await openShop(t);
  const id = randomUUID();
  const [part] = await Promise.all([supplier.addPart({ id }), supplier.addPart({ id })]);
  const edited = await supplier.must('PATCH', `/parts/${id}`, { name: 'Rear shoes' });
  assert.deepEqual(edited, { ...part, name: 'Rear shoes' });
  assert.deepEqual(await namesFor({ q: 'shoes toyota' }), ['Rear shoes']);
  assert.deepEqual(await namesFor({ q: 'front' }), []);
});

test('parts are on sale only while their supplier is approved', async (t) => {
  const { server, supplier, namesFor } = await openShop(t);
  const { id } = await supplier.addPart();
  await supplier.must('PATCH', `/providers/${supplier.profile.id}`, { businessName: 'Sample new' });
  assert.deepEqual(await namesFor({}), [SAMPLE_PART.name]);
  await decideAsAdmin(server.app, supplier.profile);
  await decideAsAdmin(server.app, supplier.profile, 'Licence expired');
  assert.deepEqual(await namesFor({}), []);
  assert.equal((await supplier.post('/parts', SAMPLE_PART)).status, 403);
  assert.equal((await supplier.patch(`/parts/${id}`, { stock: 9 })).status, 403);
  await decideAsAdmin(server.app, supplier.profile);
  assert.deepEqual(await namesFor({}), [SAMPLE_PART.name]);
});

test('a photo gets a small copy for lists, and both go with the part', async (t) => {
  const { server, owner, supplier } = await openShop(t);
  const notMine = { ...SAMPLE_PART, photoUrl: await uploadPhoto(owner) };
  assert.equal((await supplier.post('/parts', notMine)).body.reason, 'file_missing');

  const part = await supplier.addPart({ photoUrl: await uploadPhoto(supplier) });
  await server.clock.advance(2 * DAY);
  assert.equal((await sharp((await owner.get(part.thumbnailUrl)).bytes).metadata()).width, 240);
  assert.equal((await owner.get(part.photoUrl)).status, 200);

  await supplier.must('DELETE', `/parts/${part.id}`);
  assert.equal((await owner.get(part.photoUrl)).status, 404);
  await server.clock.advance(DAY);
  assert.equal((await supplier.get(part.thumbnailUrl)).status, 404);
});

test(
  'common words that never meet find a part as soon as one has them all',
  { timeout: 60_000 },
  async (t) => {
    const { server, supplier, namesFor } = await openShop(t);
    const { id, supplierId } = await supplier.addPart({ name: 'Front bush' });
    await addSampleCatalogue(server.app, supplierId, 4000);
    const q = 'front rear';
    assert.deepEqual(await namesFor({ q }), []);
    await supplier.must('PATCH', `/parts/${id}`, { name: 'Front and rear bush' });
    // On PostgreSQL the event follows the commit by a moment.
    while ((await namesFor({ q })).length === 0) t.signal.throwIfAborted();
    assert.deepEqual(await namesFor({ q }), ['Front and rear bush']);
    await supplier.must('PATCH', `/parts/${id}`, { name: 'Rear bush' });
    assert.deepEqual(await namesFor({ q }), []);
  },
);
