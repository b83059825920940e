import { readFileSync } from 'node:fs';
import { addProvider } from '../server/features/providers/samples.js';
import { addVehicle, samplePhoto } from '../server/testing/samples.js';
import { expect, expectAccessible, shot, test } from './support/test.js';

const button = (page, name) => page.getByRole('button', { name });
const box = (page, name) => page.getByRole('textbox', { name });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function ownerWithService(server, fields) {
  const owner = await server.signUp();
  const { id: vehicleId } = await addVehicle(owner, fields);
  const record = await owner.create('/service-records', {
    vehicleId,
    date: '2026-09-02',
    odometerKm: 126000,
    description: 'Brake pads',
    costTzs: 110000,
    kinds: ['brakes'],
  });
  const stored = async () => (await owner.must('GET', '/service-records')).items;
  return { owner, vehicleId, record, stored };
}

async function pick(page, name, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(file);
}

test('acceptance check 9: offline editing', async ({ server, openAs }) => {
  const { owner, record, stored } = await ownerWithService(server);
  const page = await openAs(owner, `/service-records/${record.id}`, { serviceWorkers: 'allow' });
  await expect(shown(page, 'TSh 110,000')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();

  await button(page, 'Edit service').click();
  await box(page, 'Cost').fill('120,000/=');
  await button(page, /^Save$/).click();
  await page.waitForURL(`/app/service-records/${record.id}`);
  await page.reload();
  await expect(shown(page, 'TSh 120,000')).toBeVisible();
  await expect(shown(page, 'Not sent yet')).toBeVisible();
  expect((await stored())[0].costTzs).toBe(110000);

  await page.context().setOffline(false);
  await expect.poll(async () => (await stored())[0].costTzs).toBe(120000);
  await expect(page.getByText('Not sent yet')).toBeHidden();
});

test('an oil change is entered, questioned, found and deleted', async ({ server, openAs }) => {
  const { owner, stored } = await ownerWithService(server);
  const garage = await addProvider(server.app, await server.signUp(), 'garage', {
    businessName: 'Sample Motors',
  });
  const page = await openAs(owner, '/history');
  await button(page, 'Add service').click();
  await page.getByRole('checkbox', { name: 'Oil change' }).click();
  await box(page, 'Odometer').fill('12,800');
  await box(page, 'Cost').fill('95k');
  await shot(page, 'history-form');
  await box(page, 'Garage').fill('motors');
  await button(page, 'Sample Motors').click();
  await pick(page, 'Gallery', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: await samplePhoto(),
  });
  await expect(button(page, /^Remove/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Save$/).click();
  await expect(shown(page, 'It is lower than the 126,000 km')).toBeVisible();
  await button(page, 'Change it').click();
  await box(page, 'Odometer').fill('128,000');
  await button(page, /^Save$/).click();

  await expect(shown(page, 'TSh 205,000')).toBeVisible();
  await expect.poll(async () => (await owner.must('GET', '/receipts')).items).toHaveLength(1);
  expect((await stored())[0]).toMatchObject({ description: 'Oil change', garageId: garage.id });
  await button(page, 'Search and filter').click();
  await page.getByRole('searchbox').fill('motors');
  await expect(shown(page, '1 record · TSh 95,000')).toBeVisible();
  await expectAccessible(page);
  await shot(page, 'history-search');
  await button(page, /^Oil change/).click();
  await expect(button(page, 'Book this garage again')).toBeVisible();
  await shot(page, 'history-record');
  await button(page, 'Delete record').click();
  await button(page, /^Delete$/).click();
  await expect.poll(stored).toHaveLength(1);
});

test('correcting a mistyped reading corrects the vehicle and its cost per km', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId } = await ownerWithService(server, { odometerKm: 301464 });
  await owner.create('/odometer-readings', { vehicleId, date: '2026-08-01', odometerKm: 125146 });
  const page = await openAs(owner, `/vehicles/${vehicleId}/history`);
  await expect(shown(page, 'TSh 1 / km')).toBeVisible();
  await button(page, /odometer/i).click();
  await shot(page, 'history-odometer');
  await button(page, 'Correct 301,464 km').click();
  await box(page, 'Right reading').fill('130146');
  await button(page, /^Save$/).click();
  await expect(shown(page, 'TSh 22 / km')).toBeVisible();
  const vehicle = () => owner.must('GET', `/vehicles/${vehicleId}`);
  await expect.poll(vehicle).toMatchObject({ odometerKm: 130146 });
  await shot(page, 'history-tab');
  await button(page, /^Costs/).click();
  await expect(shown(page, 'By kind of work')).toBeVisible();
  await shot(page, 'history-costs');
});

test('a file is previewed, imported and exported in Swahili', async ({ server, openAs }) => {
  const { owner, stored } = await ownerWithService(server);
  const viewport = { width: 320, height: 740 };
  const page = await openAs(owner, '/history', { language: 'sw', viewport });
  await button(page, 'Pakua au ingiza').click();
  await button(page, /Ingiza kutoka faili/).click();
  await pick(page, 'Chagua faili', 'server/features/history/cases/two-bad-rows.csv');
  await expect(shown(page, 'Mstari wa 4 · Cost · $20')).toBeVisible();
  await shot(page, 'history-import-sw');
  expect(await stored()).toHaveLength(1);
  await button(page, 'Ingiza rekodi 1').click();
  await expect(shown(page, 'TSh 205,000')).toBeVisible();
  await shot(page, 'history-all-sw');

  await button(page, 'Pakua au ingiza').click();
  const download = page.waitForEvent('download');
  await button(page, 'Pakua CSV').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Oil and filter,95000');
  await shot(page, 'history-export-sw');
});
