import { addVehicle } from '../server/samples/vehicles.js';
import { SMALL_IN_SWAHILI } from './support/devices.js';
import { pickFile, press, shown } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const platesOf = async (owner) =>
  (await owner.must('GET', '/vehicles')).items.map(({ plate }) => plate).sort();

test('a fleet is imported without one row, and the import undone', async ({ server, openAs }) => {
  const owner = await server.signUp();
  const page = await openAs(owner, '/');
  await press(page, 'Add vehicle');
  await press(page, 'Many vehicles? Import a sheet');
  await pickFile(page, 'Choose a file', 'server/features/imports/cases/fleet.csv');
  await expect(shown(page, 'Line 8 · Bima inaisha · imeisha')).toBeVisible();
  await page.getByRole('checkbox', { name: /Boxer/ }).click();
  await expectAccessible(page);
  await press(page, 'Import 3 vehicles');
  await expect(shown(page, '3 vehicles imported')).toBeVisible();
  await expect(shown(page, 'Add your first vehicle')).toHaveCount(0);
  expect(await platesOf(owner)).toEqual(['T101DAA', 'T262DXA', 'T330DZB']);

  await page.goto('/app/import');
  await press(page, 'Undo the import of fleet.csv');
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await expect(shown(page, 'Import undone')).toBeVisible();
  expect(await platesOf(owner)).toEqual([]);
});

test('an unknown heading is asked about', async ({ server, openAs }) => {
  const owner = await server.signUp();
  const page = await openAs(owner, '/import', SMALL_IN_SWAHILI);
  const buffer = Buffer.from('Kitu,Rangi,Bima\nT 101 DAA,Nyeupe,05/03/2027\n');
  await pickFile(page, 'Chagua faili', { name: 'a.csv', mimeType: 'text/csv', buffer });
  await expect(shown(page, 'Gusa safu yenye: Namba ya gari')).toBeVisible();
  await press(page, 'Kitu: Haisomwi');
  await page.getByRole('radio', { name: 'Namba ya gari' }).click();
  await press(page, 'Ingiza gari 1');
  await expect.poll(() => platesOf(owner)).toEqual(['T101DAA']);
});

test('income and costs come in from the Money tab, without one amount', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  const { id } = await addVehicle(owner, { plate: 'T123ABC' });
  const page = await openAs(owner, `/vehicles/${id}/money`);
  await press(page, 'Import costs');
  await pickFile(page, 'Choose a file', 'server/features/imports/cases/mapato.csv');
  await page.getByRole('checkbox', { name: /^Fuel/ }).click();
  await press(page, 'Import 3 entries');
  await expect(shown(page, '3 entries imported')).toBeVisible();
  const { incomeTzs, costTzs } = await owner.must('GET', `/vehicles/${id}/money`);
  expect([incomeTzs, costTzs]).toEqual([60000, 2000]);
});
