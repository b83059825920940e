import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { extractText } from 'unpdf';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { fileForm } from '../../samples/localClient.js';
import { addVehicle } from '../../samples/vehicles.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const HEADER = 'Date,Odometer,Description,Cost';

async function newVehicle() {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner);
  const send = async (file, query = '') =>
    (await owner.post(`/vehicles/${id}/import${query}`, fileForm(file, 'history'))).body;
  return {
    send,
    add: (fields) => owner.create('/service-records', { vehicleId: id, ...fields }),
    stored: async () => (await owner.must('GET', '/service-records?limit=100')).items,
    download: async (name) => (await owner.get(`/vehicles/${id}/${name}`)).bytes,
  };
}

for (const language of ['en', 'sw']) {
  test(`the CSV export in ${language} imports back unchanged, with no live formula`, async () => {
    const pieces = ['=1+1', '+', '-', '@', "'", '"', ',', ';', 'a\nb', 'é', 'Jumla', '##Service'];
    const words = fc
      .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 3 })
      .map((parts) => parts.join(''));
    const anyRecord = fc.record({
      date: fc.constantFrom('2026-03-05', '2025-12-31'),
      odometerKm: fc.option(fc.nat(5_000_000)),
      description: words,
      costTzs: fc.option(fc.nat()).map((cost) => cost && cost % 2e9),
      kinds: fc.subarray(WORK_KINDS),
      garageId: fc.option(fc.uuid({ version: 4 })),
      garageName: fc.option(words),
    });
    const records = fc.sample(anyRecord, { seed: 2027, numRuns: 60 });
    const [source, copy] = [await newVehicle(), await newVehicle()];
    for (const record of records) await source.add(record);
    const csv = await source.download(`history.csv?language=${language}`);
    assert.match(String(csv), /^\ufeff/);
    assert.doesNotMatch(String(csv), /\d,"?[=+@-]/);
    assert.deepEqual((await copy.send(csv)).problems, []);
    const comparable = (list) =>
      list.map((one) => JSON.stringify(one, Object.keys(records[0]))).sort();
    assert.deepEqual(comparable(await copy.stored()), comparable(records));
    assert.deepEqual((await source.send(csv)).records, []);
  });
}

test('the PDF keeps each record on one page, in either language, with or without costs', async () => {
  const { send, download } = await newVehicle();
  const row = (_, n) => `2026-03-05,${n},Start${n}x ${'long words '.repeat(n * 3)}End${n}x,95000`;
  await send([HEADER, ...Array.from({ length: 30 }, row)].join('\n'));
  const pagesOf = async (query) =>
    (await extractText(new Uint8Array(await download(`history.pdf${query}`)))).text;
  const pages = await pagesOf('');
  assert.match(pages[0], /T 123 ABC · Toyota IST[^]*TSh 2,850,000/);
  assert.ok(pages.length > 2);
  for (let n = 0; n < 30; n += 1) {
    assert.ok(pages.find((page) => page.includes(`Start${n}x`)).includes(`End${n}x`));
  }
  const swahili = (await pagesOf('?language=sw&costs=false')).join();
  assert.match(swahili, /Historia ya matengenezo[^]*Ukurasa 2/);
  assert.doesNotMatch(swahili, /TSh/);
});
