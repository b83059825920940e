import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { extractText } from 'unpdf';
import writeExcelFile from 'write-excel-file/node';
import { WORK_KINDS } from '../../../domain/workKinds.js';
import { fileForm } from '../../samples/localClient.js';
import { addVehicle } from '../../samples/vehicles.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const HEADER = 'Date,Odometer,Description,Cost';
const CLEAN = [
  ['2026-03-05', 118200, 'Oil and filter', 95000],
  ['2026-07-18', 124150, 'Shock absorbers, front', 380000],
  ['2026-09-02', 126000, 'Brake pads', 110000],
];
const sample = (name) => readFileSync(new URL(`cases/${name}.csv`, import.meta.url));
const factsOf = (records) =>
  records.map((one) => [one.date, one.odometerKm, one.description, one.costTzs]).sort();
const causes = ({ problems }) => problems.map(({ line, column, reason }) => [line, column, reason]);
const workbook = (rows) => writeExcelFile(rows).toBuffer();

async function newVehicle() {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner);
  const send = async (file, query = '') =>
    (await owner.post(`/vehicles/${id}/import${query}`, fileForm(file, 'history'))).body;
  return {
    owner,
    send,
    preview: (file, query = '') => send(file, `?dryRun=true${query}`),
    add: (fields) => owner.create('/service-records', { vehicleId: id, ...fields }),
    stored: async () => (await owner.must('GET', '/service-records?limit=100')).items,
    download: async (name) => (await owner.get(`/vehicles/${id}/${name}`)).bytes,
  };
}

for (const name of ['clean', 'swahili-spreadsheet', 'lubelogger-month-first', 'drivvo']) {
  test(`${name}.csv imports as the three clean records, once`, async () => {
    const { send, preview, stored } = await newVehicle();
    assert.deepEqual((await preview(sample(name))).problems, []);
    assert.deepEqual(await stored(), []);
    await Promise.all([send(sample(name)), send(sample(name))]);
    assert.deepEqual(factsOf(await stored()), CLEAN);
    assert.equal((await send(sample('clean'))).alreadyStored, 3);
  });
}

test('each problem names its line, column and cause', async () => {
  const { preview } = await newVehicle();
  const read = await preview(sample('two-bad-rows'));
  assert.equal(read.records.length, 1);
  assert.deepEqual(causes(read), [
    [3, 'Date', 'date_impossible'],
    [4, 'Cost', 'money_currency'],
  ]);
  for (const [file, column, reason] of [
    [`${HEADER}\n2026-03-05,1,Oil,"9,99"`, 'Cost', 'money_unclear'],
    [`${HEADER}\n2026-03-05,1,Oil,95,000`, undefined, 'import_extra_cells'],
    [`${HEADER}\n2026-03-05,1.18200E+05,Oil,1.18E+05`, 'Cost', 'money_unclear'],
    [`${HEADER}\n,1,Total engine oil,9000`, 'Date', 'required'],
    [`${HEADER}\n2030-03-05,1,Oil,9000`, 'Date', 'date_in_future'],
    [`${HEADER} (USD)\n2026-03-05,1,Oil,20`, 'Cost (USD)', 'money_currency'],
    [`${HEADER} ('000)\n2026-03-05,1,Oil,20`, "Cost ('000)", 'import_scaled_amounts'],
    ['Date,Odometer (mi),Work\n2026-03-05,80000,Oil', 'Odometer (mi)', 'km_miles'],
    ['Date,Plate,Work\n2026-03-05,T 999 ZZZ,Oil', 'Plate', 'import_other_vehicle'],
  ]) {
    assert.deepEqual(causes(await preview(file)), [[2, column, reason]], file);
  }
});

test('an unproven date order is declared, and can be turned round', async () => {
  const { preview } = await newVehicle();
  const file = `${HEADER}\n3/5/2026,1,Oil,9000`;
  const { records, assumedDateOrder } = await preview(file);
  assert.deepEqual([records[0].date, assumedDateOrder], ['2026-05-03', 'dayFirst']);
  assert.equal((await preview(file, '&monthFirst=true')).records[0].date, '2026-03-05');
});

test('equal rows are both kept, and an imported wash does not move the reminder', async () => {
  const { owner, send, stored } = await newVehicle();
  const file = `${HEADER}\n2026-03-05,,Kumwaga oili,\n${'2026-12-01,,Kuosha gari,9000\n'.repeat(2)}`;
  await send(file);
  await send(file);
  assert.equal((await stored()).length, 3);
  assert.equal((await owner.must('GET', '/reminders')).items[0].dueDate, '2026-09-05');
});

test('a workbook is read as Excel shows it', async () => {
  const { preview } = await newVehicle();
  const day = (date) => ({ value: new Date(date), format: 'dd/mm/yyyy' });
  const read = await preview(
    await workbook([
      HEADER.split(','),
      ...CLEAN.map(([date, ...rest]) => [day(date), ...rest]),
      [day('2026-10-01'), 127000, 'Wipers', { value: 20, format: '"$"#,##0' }],
      [day('2026-10-02'), 127000, 'Bulb', 95.125],
    ]),
  );
  assert.deepEqual(factsOf(read.records), CLEAN);
  assert.deepEqual(causes(read), [
    [5, 'Cost', 'money_currency'],
    [6, 'Cost', 'money_unclear'],
  ]);
});

test('a file past a limit, or unreadable, is refused with its cause', async () => {
  const { send, stored } = await newVehicle();
  const huge = Array.from({ length: 1100 }, (_, row) => [`${row}${'a'.repeat(30_000)}`]);
  for (const [file, reason] of [
    [`${HEADER}\n${'2026-03-05,1,Oil,9000\n'.repeat(5001)}`, 'import_too_many_rows'],
    [Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'file_too_large'],
    [await workbook(huge), 'import_workbook_too_large'],
    [(await workbook([['Date']])).subarray(0, 200), 'import_workbook_unreadable'],
    [Buffer.from(`${HEADER}\n2026-03-05,1,Café,1`, 'latin1'), 'import_not_text'],
    [`${HEADER}\n2026-03-05,1,"Oil,1`, 'import_open_quote'],
    ['2026-03-05,1,Oil,1', 'import_no_headings'],
    ['Date,Work,Parts cost,Labour cost', 'import_rival_columns'],
  ]) {
    assert.equal((await send(file)).reason, reason);
  }
  assert.deepEqual(await stored(), []);
});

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
