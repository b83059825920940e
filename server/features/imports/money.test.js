import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { fileForm } from '../../samples/localClient.js';
import { addVehicle } from '../../samples/vehicles.js';
import { startTestServer } from '../../testing/server.js';

const server = await startTestServer();
after(server.close);

const sample = (name) => readFileSync(new URL(`cases/${name}.csv`, import.meta.url), 'utf8');
const factsOf = ({ entries }) =>
  entries.map(({ date, kind, amountTzs }) => `${date.slice(5)} ${kind} ${amountTzs}`).sort();
const reasonsOf = ({ problems }) => [...new Set(problems.map(({ reason }) => reason))].sort();
const CLEAN = [
  '03-14 fuel 12000',
  '03-14 hand_in 30000',
  '03-15 hand_in 30000',
  '03-15 parking 2000',
];

async function newVehicle() {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner, { plate: 'T123ABC' });
  const send = async (file, query = `vehicleId=${id}`) =>
    (await owner.post(`/money/import?${query}`, fileForm(file, 'money'))).body;
  async function sums() {
    const { incomeTzs, costTzs } = await owner.must('GET', `/vehicles/${id}/money`);
    return [incomeTzs, costTzs];
  }
  const preview = (file, query = '') => send(file, `vehicleId=${id}&dryRun=true${query}`);
  return { owner, id, send, preview, sums };
}

const LAYOUTS = {
  'a column each': sample('mapato'),
  Drivvo: sample('drivvo-money'),
  Fuelio: sample('fuelio'),
  'a column of kinds':
    'Tarehe;Aina;Kiasi\n14/03/2026;Hesabu;30.000\n;Mafuta;12000/=\n15/03/2026;Mapato;elfu 30\n15/03/2026;parking;2000',
  'a column for each kind, and their total':
    'Date,Income,Fuel,Parking,Total costs,Net\n2026-03-14,30000,12000,-,12000,18000\n2026-03-15,30000,0,2000,2000,28000',
  'kinds, and costs that sum them':
    'Tarehe,Hesabu,Mafuta,Maegesho,Matumizi\n2026-03-14,30000,12000,,12000\n2026-03-15,30000,,2000,2000',
  'dates across':
    'Gari,Aina,14/03/2026,15/03/2026,Jumla\nT123ABC,Mapato,30000,30000,60000\n,Mafuta,12000,,12000\n,Maegesho,,2000,2000\nJumla,,18000,28000,46000',
  'days across':
    'Machi 2026\nMaelezo,13,14,15\nHesabu,,30000,30000\nMafuta,,12000,\nMaegesho,-,,2000',
  'income above costs':
    'MAPATO\nTarehe,Maelezo,Kiasi\n14/03/2026,Juma,30000\n15/03/2026,Juma,30000\nMATUMIZI\nTarehe,Maelezo,Kiasi\n14/03/2026,Petroli,12000\n15/03/2026,Parking,2000',
};

for (const [name, file] of Object.entries(LAYOUTS)) {
  test(`${name} imports once, and is undone`, async () => {
    const { owner, send, sums } = await newVehicle();
    const answer = await send(file);
    assert.deepEqual([answer.problems, factsOf(answer)], [[], CLEAN]);
    assert.equal((await send(file)).alreadyStored, 4);
    assert.equal((await send(sample('mapato'))).alreadyStored, 4);
    assert.deepEqual(await sums(), [60000, 14000]);
    await owner.must('POST', `/imports/${answer.importId}/undo`);
    assert.deepEqual(await sums(), [0, 0]);
  });
}

test('a fill keeps its litres, reading and full tank', async () => {
  const lubeLogger =
    'Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp,Notes,Tags\n3/14/2026,120000,4.125,12000.00,0,True,False,,';
  for (const file of [sample('drivvo-money'), sample('fuelio'), lubeLogger]) {
    const { owner, send } = await newVehicle();
    await send(file);
    const { items } = await owner.must('GET', '/expenses');
    const { litres, odometerKm, fullTank, missedFill } = items.find(({ kind }) => kind === 'fuel');
    assert.deepEqual([litres, odometerKm, fullTank, missedFill], [4.125, 120000, true, false]);
  }
});

test('what cannot be read is named', async () => {
  const { preview } = await newVehicle();
  const cases = [
    [sample('fuelio').replace('Odo (km)', 'Odo (mi)'), ['km_miles'], 3],
    [sample('fuelio').replace('(litres)', '(us gallons)'), ['litres_gallons'], 3],
    [sample('drivvo-money').replaceAll('Price / L', 'Price / gal'), ['litres_gallons'], 3],
    [sample('drivvo-money').replace('11999.625', '600'), ['money_currency'], 0],
    [sample('drivvo-money').replace('11999.625', '7.43'), ['money_currency'], 0],
    ['Date,Description,Notes,Cost\n3/14/2026,Road tax,,$120.00', ['money_currency'], 0],
    [sample('drivvo-money').replace('11999.625', '47000'), ['import_fuel_price'], 3],
    [
      'Date,Income,Costs\n2026-03-14,off,500\n2026-03-15,off,\n2026-03-16,3.0000E+04,',
      ['money_unclear'],
      2,
    ],
    ['Date,Income (USD)\n2026-03-14,300', ['money_currency'], 0],
    ['Date,Income\n2026-03-14,30', ['import_tiny_amount'], 0],
    ['Date,Notes,Amount\n2026-03-14,Moshi,30000', ['import_in_or_out'], 0],
    ['Date,Income,Notes\n2026-03-14,30,000', ['import_extra_cells'], 0],
    ['Date,Income\n2026-03-14,30000\n,30000', ['required'], 1],
    ['Date,Income\n2026-03-14,30000\nDate,Costs\n2026-03-14,5000', ['import_second_table'], 1],
    [
      'Mapato\nGari,01/03/2026,02/03/2026\nT123ABC,500,600\nGari,01/04/2026,02/04/2026\nT123ABC,500,600',
      ['import_second_table'],
      2,
    ],
    ['Date,Plate,Income\n2026-03-14,T999ZZZ,30000', ['import_other_vehicle'], 0],
  ];
  for (const [file, reasons, count] of cases) {
    const answer = await preview(file);
    assert.deepEqual([reasonsOf(answer), answer.entries.length], [reasons, count], file);
  }
  assert.equal((await preview('Gari,1,2,3\nT123ABC,500,500,500')).reason, 'import_which_month');
});

test("a fleet's sheet goes to each plate, and one amount of a line can be left out", async () => {
  const { owner, send, sums } = await newVehicle();
  await addVehicle(owner, { plate: 'T456DEF' });
  const file = 'Mapato\nTarehe,T 123 ABC,T 456 DEF,Jumla\n14/03/2026,30000,25000,55000';
  const { entries } = await send(file, 'dryRun=true');
  assert.deepEqual(
    entries.map(({ plate, amountTzs }) => [plate, amountTzs]),
    [
      ['T123ABC', 30000],
      ['T456DEF', 25000],
    ],
  );
  assert.deepEqual(factsOf(await send(file, `skip=${entries[1].place}`)), ['03-14 hand_in 30000']);
  assert.deepEqual(await sums(), [30000, 0]);
  assert.deepEqual(reasonsOf(await send('Date,Income\n2026-03-14,30000', '')), ['import_no_plate']);
});

for (const language of ['en', 'sw']) {
  test(`the export in ${language} imports back`, async () => {
    const { owner, id: vehicleId, send, sums } = await newVehicle();
    await send(sample('fuelio'));
    const shared = { vehicleId, date: '2026-03-16' };
    await owner.create('/service-records', { ...shared, description: 'Oil', costTzs: 95000 });
    await owner.create('/expenses', { ...shared, kind: 'other', amountTzs: 500, note: 'Bima' });
    await owner.create('/expenses', {
      ...shared,
      kind: 'fuel',
      amountTzs: 9300,
      litres: 6,
      fuelUnit: 'kg',
      note: 'Total',
    });
    const { bytes: body } = await owner.get(
      `/vehicles/${vehicleId}/money.xlsx?language=${language}`,
    );
    const again = await send(body);
    assert.deepEqual([again.problems, again.entries, again.alreadyStored], [[], [], 7]);
    const other = await newVehicle();
    const { entries } = await other.send(body);
    assert.deepEqual(
      entries.flatMap(({ litres, fuelUnit }) => (litres ? [litres, fuelUnit] : [])),
      [4.125, 'litre', 6, 'kg'],
    );
    assert.deepEqual(await other.sums(), await sums());
  });
}
