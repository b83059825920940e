import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { fileForm } from '../../samples/localClient.js';
import { addVehicle, uploadPhoto } from '../../samples/vehicles.js';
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
const shapes = JSON.parse(readFileSync(new URL('cases/shapes.json', import.meta.url))).cases;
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
    stored: async () => (await owner.must('GET', '/service-records?limit=100')).items,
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
    ['Date,Work,Cost,Gharama', 'import_rival_columns'],
  ]) {
    assert.equal((await send(file)).reason, reason);
  }
  assert.deepEqual(await stored(), []);
});

for (const { case: name, csv, records, problems, garageName } of shapes.filter(
  (one) => one.records,
)) {
  test(`a sheet with ${name}`, async () => {
    const read = await (await newVehicle()).preview(csv);
    const facts = read.records.map((one) => [
      one.date,
      one.odometerKm,
      one.costTzs,
      one.description,
    ]);
    assert.deepEqual(facts, records);
    assert.deepEqual(
      read.problems.map(({ line }) => `line ${line}`),
      problems?.match(/line \d+/g) ?? [],
    );
    if (garageName === null) assert.equal(read.records[0].garageName, null);
  });
}

test('one slip among day-first dates is declared, and can be turned round', async () => {
  const { preview } = await newVehicle();
  const { csv } = shapes.find((one) => one.preview);
  assert.equal((await preview(csv)).assumedDateOrder, 'monthFirst');
  const turned = await preview(csv, '&monthFirst=false');
  assert.deepEqual(
    turned.records.map(({ date }) => date),
    ['2026-03-05', '2026-04-07'],
  );
  assert.deepEqual(causes(turned), [[3, 'Date', 'date_impossible']]);
});

test('costs, totals and mechanics are told apart by what the cells hold', async () => {
  const { preview } = await newVehicle();
  for (const [file, costs, reasons = []] of [
    ['Date,Work,Cost,Labour\n2026-03-05,Pads,85000,25000', [110000]],
    ['Date,Item,Qty,Price,Amount\n2026-03-05,Tyre,4,180000,700000', [700000]],
    ['Tarehe,Kazi,Idadi,Bei,Ufundi\n2026-03-05,Oili,4.5 L,12000,5000', [59000]],
    ['Tarehe,Kazi,Gharama,Fundi\n2026-03-05,Oili,60000,Juma', [60000]],
    ['Date,Work,Cost,Garage\n2026-03-05,Oil,60000,Total\n,Filter,60000,Total', [60000, 60000]],
    ['Date,Work,Cost\n2026-03-05,Oil,60000\n,Filter,15000\n,,75000', [60000, 15000]],
    ['Date,Work,Cost\n2026-03-05,Oil,60000\n2026-12-31,Total,99000', [60000], ['import_total']],
    ['Date,Km,Work,Cost\n2026-03-05,100,Oil,60000\n,9000,Tyre,15000', [60000], ['required']],
    ['Date,Item,Qty,Price\n2026-03-05,Tyre,some,180000', [], ['import_quantity']],
  ]) {
    const { records, problems } = await preview(file);
    assert.deepEqual(
      records.map(({ costTzs }) => costTzs),
      costs,
      file,
    );
    assert.deepEqual(
      problems.map(({ reason }) => reason),
      reasons,
      file,
    );
  }
});

test('unknown headings are a question, whose answer is remembered', async () => {
  const { preview, send } = await newVehicle();
  const file = 'Lini;Nini;Ngapi\n15/03/2026;Oili;60,000\n16/03/2026;Breki;90,000';
  const asked = await preview(file);
  assert.deepEqual(asked.missing, ['date', 'description']);
  assert.deepEqual(asked.columns[1], { index: 1, heading: 'Nini', sample: 'Oili', field: null });
  assert.equal((await send(file)).reason, 'import_no_headings');
  assert.equal((await preview(file, '&columns=0:insurance')).reason, 'invalid');
  const { records } = await send(file, '?columns=0:date,1:description,2:costTzs&skip=3');
  assert.deepEqual(factsOf(records), [['2026-03-15', null, 'Oili', 60000]]);
  assert.deepEqual(factsOf((await preview(file)).records), [['2026-03-16', null, 'Breki', 90000]]);
});

test('importing again brings back nothing corrected or deleted, and keeps the date order', async () => {
  const { owner, send, preview, stored } = await newVehicle();
  const file = `${HEADER}\n3/5/2026,1,Oil,9000\n4/6/2026,2,Tyre,8000`;
  const [oil, tyre] = (await send(file, '?monthFirst=true')).records;
  await owner.must('PATCH', `/service-records/${oil.id}`, { costTzs: 90000 });
  await owner.must('DELETE', `/service-records/${tyre.id}`);
  await send(`${file}\n5/7/2026,3,Bulb,100`);
  assert.deepEqual(factsOf(await stored()), [
    ['2026-03-05', 1, 'Oil', 90000],
    ['2026-05-07', 3, 'Bulb', 100],
  ]);
  assert.equal((await preview(`${HEADER}\n1/2/2026,1,Wash,5`)).assumedDateOrder, 'dayFirst');
});

test('a plate column fills each of the owner’s vehicles', async () => {
  const { owner, send } = await newVehicle();
  const other = await addVehicle(owner, { plate: 'T888YYY' });
  const file =
    'Date,Reg No,Work\n2026-03-05,T123ABC,Oil\n2026-03-05,t 888 yyy,Oil\n,,Filter\n2026-03-06,,Wash';
  assert.deepEqual(causes(await send(file)), [[5, 'Reg No', 'import_which_vehicle']]);
  const { items } = await owner.must('GET', `/service-records?vehicleId=${other.id}`);
  assert.deepEqual(items.map(({ description }) => description).sort(), ['Filter', 'Oil']);
});

test('undoing keeps what was corrected or given a receipt, and says how many', async () => {
  const { owner, send, stored } = await newVehicle();
  const { importId, records } = await send(sample('clean'));
  const [{ id, vehicleId }, second] = records;
  await owner.must('PATCH', `/service-records/${second.id}`, { costTzs: 1 });
  await owner.create('/receipts', {
    vehicleId,
    serviceRecordId: id,
    fileUrl: await uploadPhoto(owner),
  });
  const undo = () => owner.must('POST', `/imports/${importId}/undo`);
  for (const result of await Promise.all([undo(), undo()])) {
    assert.deepEqual(result, { undone: 1, kept: 2 });
  }
  assert.equal((await stored()).length, 2);
  assert.deepEqual(factsOf((await send(sample('clean'))).records), CLEAN.slice(2));
});
