import { addProvider } from '../server/samples/providers.js';
import { addVehicle, samplePhoto } from '../server/samples/vehicles.js';
import { SMALL_IN_SWAHILI } from './support/devices.js';
import {
  button,
  checkbox,
  download,
  field,
  pickFile,
  pickPhoto,
  press,
  shown,
} from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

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

test('acceptance check 9: offline editing', async ({ server, openAs }) => {
  const { owner, record, stored } = await ownerWithService(server);
  const page = await openAs(owner, `/service-records/${record.id}`, { serviceWorkers: 'allow' });
  await expect(shown(page, 'TSh 110,000')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();

  await press(page, 'Edit service');
  await field(page, 'Cost').fill('120,000/=');
  await press(page, 'Save');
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
  await press(page, 'Add service');
  await checkbox(page, 'Oil change').click();
  await field(page, 'Odometer').fill('12,800');
  await field(page, 'Cost').fill('95k');
  // The form outlives the arrival of a second vehicle.
  const synced = page.waitForResponse(
    async (response) =>
      response.url().includes('/me/sync') && (await response.text()).includes('T456DEF'),
  );
  await addVehicle(owner, { plate: 'T456DEF' });
  await synced;
  await field(page, 'Garage').fill('motors');
  await press(page, 'Sample Motors');
  await pickPhoto(page, await samplePhoto());
  await expect(button(page, /^Remove/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(shown(page, /It is lower than the 126,000 km/)).toBeVisible();
  await press(page, 'Change it');
  await field(page, 'Odometer').fill('128,000');
  await press(page, 'Save');

  await expect(shown(page, 'TSh 205,000')).toBeVisible();
  await expect.poll(async () => (await owner.must('GET', '/receipts')).items).toHaveLength(1);
  expect((await stored())[0]).toMatchObject({ description: 'Oil change', garageId: garage.id });
  await press(page, 'Search and filter');
  await page.getByRole('searchbox').fill('motors');
  await expect(shown(page, '1 record · TSh 95,000')).toBeVisible();
  await press(page, /^Oil change/);
  await expect(button(page, 'Book this garage again')).toBeVisible();
  await press(page, 'Delete record');
  await press(page, 'Delete');
  await expect.poll(stored).toHaveLength(1);
});

test('correcting a mistyped reading corrects the vehicle and its cost per km', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId } = await ownerWithService(server, { odometerKm: 301464 });
  await owner.create('/odometer-readings', { vehicleId, date: '2026-08-01', odometerKm: 125146 });
  const page = await openAs(owner, `/vehicles/${vehicleId}/history`);
  await press(page, /^Costs/);
  await expect(shown(page, 'TSh 1 / km')).toBeVisible();
  await press(page, /odometer/i);
  await press(page, 'Correct 301,464 km');
  await field(page, 'Right reading').fill('130146');
  await press(page, 'Save');
  await expect(shown(page, 'TSh 22 / km')).toBeVisible();
  const vehicle = () => owner.must('GET', `/vehicles/${vehicleId}`);
  await expect.poll(vehicle).toMatchObject({ odometerKm: 130146 });
  await press(page, 'Costs of all years');
  await expect(shown(page, 'By kind of work')).toBeVisible();
});

test('the form says what a record does to the reminder, also on a new odometer', async ({
  server,
  openAs,
}) => {
  const { owner, vehicleId, record } = await ownerWithService(server, { serviceEveryKm: 5000 });
  await owner.must('PATCH', `/service-records/${record.id}`, { kinds: ['service'] });
  const page = await openAs(owner, `/vehicles/${vehicleId}/history`);
  await press(page, /odometer/i);
  await page.getByRole('switch', { name: 'The odometer was replaced' }).click();
  await field(page, 'New odometer when fitted').fill('0');
  await expect(field(page, 'Old odometer when removed')).toHaveValue('126,000');
  await field(page, 'Old odometer when removed').fill('126,300');
  await press(page, 'Save');

  await press(page, 'Add service');
  await field(page, 'Description').fill('Radiator service');
  await expect(shown(page, /stays at 2 Mar 2027 or 4,700 km/)).toBeVisible();
  await page.getByRole('switch', { name: 'Counts as a routine service' }).click();
  await expect(shown(page, /moves to 6 Jul 2027 or 5,000 km/)).toBeVisible();
  await press(page, 'Save');
  await expect
    .poll(async () => (await owner.must('GET', '/reminders')).items)
    .toMatchObject([{ dueDate: '2027-07-06', dueKm: 5000 }]);
});

test('a file is previewed, imported and exported in Swahili', async ({ server, openAs }) => {
  const { owner, stored } = await ownerWithService(server);
  const page = await openAs(owner, '/history', SMALL_IN_SWAHILI);
  await press(page, 'Pakua au ingiza');
  await press(page, /Ingiza kutoka faili/);
  await pickFile(page, 'Chagua faili', 'server/features/imports/cases/two-bad-rows.csv');
  await expect(shown(page, 'Mstari wa 4 · Cost · $20')).toBeVisible();
  expect(await stored()).toHaveLength(1);
  await press(page, 'Ingiza rekodi 1');
  await expect(shown(page, 'TSh 205,000')).toBeVisible();

  await press(page, 'Pakua au ingiza');
  expect(String((await download(page, 'Pakua CSV')).bytes)).toContain('Oil and filter,95000');
});
