import { HOUR } from '../domain/time.js';
import { addDriver } from '../server/samples/drivers.js';
import { moveHire, sampleHire } from '../server/samples/hires.js';
import { addProvider, SINZA } from '../server/samples/providers.js';
import { shareVehicle } from '../server/samples/sharing.js';
import { addVehicle, uploadPhoto } from '../server/samples/vehicles.js';
import { waitUntilStoredOffline } from './support/offline.js';
import { button, checkbox, dialog, field, picture, press, radio } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const holdsOwnLicence = () =>
  new Promise((resolve) => {
    indexedDB.open('garage-data').onsuccess = ({ target: { result: database } }) => {
      const request = database.transaction('entries').objectStore('entries').getAllKeys();
      request.onsuccess = () => resolve(request.result.some((key) => key.endsWith('ownLicence')));
    };
  });

async function ownerWithPapers(server) {
  const owner = await server.signUp({ displayName: 'Sample Owner' });
  const vehicle = await addVehicle(owner, { odometerKm: 1000 });
  for (const paper of [{ type: 'insurance' }, { type: 'licence', preset: 'driving_licence' }]) {
    const fileUrl = await uploadPhoto(owner);
    await owner.create('/documents', {
      ...paper,
      vehicleId: vehicle.id,
      fileUrl,
      expiryDate: '2027-09-01',
    });
  }
  const account = await server.signUp({ displayName: 'Sample Driver', phone: '+255754123456' });
  return { owner, vehicle, account };
}

test('a hire from request to review', async ({ server, openAs }) => {
  const { owner, account } = await ownerWithPapers(server);
  await addProvider(server.app, account, 'driver', { businessName: 'Sample Driver' });
  const driver = await openAs(account, '/driver');
  await press(driver, 'Set up my profile');
  await checkbox(driver, 'English').click();
  await field(driver, 'Years of experience').fill('8');
  await field(driver, 'Daily rate').fill('40000');
  await press(driver, 'Publish');
  await expect(driver.getByText('Profile published')).toBeVisible();

  const geolocation = { latitude: SINZA.lat, longitude: SINZA.lng };
  const page = await openAs(owner, '/drivers', { geolocation });
  await expect(page.getByText('TSh 40,000 a day')).toBeVisible();
  await page.getByText('Sample Driver').click();
  await expect(page.getByText('Swahili, English')).toBeVisible();
  await press(page, 'Request this driver');
  await field(page, 'End: date').fill('7/1/2027');
  await field(page, 'Pickup point').fill('Mlimani City');
  await field(page, 'Your phone').fill('0713 000 111');
  await page.getByRole('switch', { name: /Share the vehicle’s papers/ }).click();
  await expect(page.getByText('TSh 80,000')).toBeVisible();
  await press(page, 'Send request');
  await expect(button(page, 'Cancel hire')).toBeVisible();
  await expect(button(page, 'Call')).toBeHidden();

  await press(driver, 'Accept');
  await expect(button(page, 'Call')).toBeVisible();
  await press(driver, /Mlimani City/);
  await press(driver, 'Start hire');
  await expect(button(driver, 'Show papers')).toBeVisible();
  await expect(button(driver, 'Call')).toBeVisible();
  await expectAccessible(driver);
  await press(driver, 'Complete hire');
  await press(dialog(driver), 'Complete hire');
  await expect(dialog(driver)).toBeHidden();
  await press(driver, 'Record payment');
  await radio(driver, 'Mobile money').click();
  await press(dialog(driver), 'Record payment');

  await expect(page.getByText('Mobile money')).toBeVisible();
  await radio(page, '4 stars').click();
  await press(page, 'Send review');
  await expect(button(page, 'Edit your review')).toBeVisible();
  const [listed] = (await owner.must('GET', '/drivers')).items;
  expect(listed).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});

test('a shared driver shows papers offline, then loses access', async ({ server, openAs }) => {
  const { owner, vehicle, account } = await ownerWithPapers(server);
  await addDriver(server.app, account);
  const page = await openAs(owner, `/vehicles/${vehicle.id}`);
  await press(page, 'Sharing');
  await press(page, 'Share this vehicle');
  await dialog(page).getByRole('textbox').fill('0754 123 456');
  await press(page, 'Invite');
  await press(page.getByRole('dialog', { name: 'Send the link' }), 'Close');
  await expect(page.getByText('Waiting for an answer')).toBeVisible();

  const first = await openAs(account, '/invitations', { serviceWorkers: 'allow', language: 'sw' });
  await press(first, 'Kubali');
  await expect(button(page, 'Remove: Sample Driver')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
  // The insurance and the driver's own licence, but not the owner's.
  await waitUntilStoredOffline(first, { files: 2 });
  await expect.poll(() => first.evaluate(holdsOwnLicence)).toBe(true);

  const context = first.context();
  await context.setOffline(true);
  await first.close();
  const phone = await context.newPage();
  await phone.goto('/app/driver/papers');
  await press(phone, 'Onyesha nyaraka');
  await expect(picture(phone, /^Bima/)).toHaveJSProperty('naturalWidth', 300);
  await expect(phone.getByRole('radio')).toHaveText([/Bima/, /Leseni yangu/]);
  await radio(phone, 'Leseni yangu').click();
  await expect(picture(phone, /^Leseni yangu/)).toHaveJSProperty('naturalWidth', 300);

  await press(page, 'Remove: Sample Driver');
  await press(dialog(page), 'End access');
  await expect(page.getByText(/^Only you\./)).toBeVisible();
  await context.setOffline(false);
  await expect(phone.getByRole('radio')).toHaveCount(0);
  await waitUntilStoredOffline(phone, { files: 1 });
});

test("a hire's papers leave an offline phone at its end", async ({ server, openAs }) => {
  const { owner, vehicle, account } = await ownerWithPapers(server);
  const body = sampleHire(server.app, await addDriver(server.app, account), vehicle);
  const hire = await owner.create('/hires', { ...body, sharePapers: true });
  await moveHire(account, hire, 'accepted', 'active');
  const phone = await openAs(account, '/driver/papers');
  await expect(button(phone, 'Show papers')).toBeVisible();
  await phone.context().setOffline(true);
  await server.clock.advance(9 * HOUR);
  await phone.clock.fastForward('01:01');
  await expect(phone.getByText('No vehicle is shared with you')).toBeVisible();
});

test('a family member updates the odometer, then leaves', async ({ server, openAs }) => {
  const { owner, vehicle, account } = await ownerWithPapers(server);
  await shareVehicle(owner, account, vehicle);
  const page = await openAs(account, `/vehicles/${vehicle.id}`);
  await expect(page.getByText(/^2012 · Petrol · 1,000 km/)).toBeVisible();
  const service = { vehicleId: vehicle.id, date: '2027-01-06', description: 'Oil' };
  await owner.create('/service-records', { ...service, odometerKm: 1200 });
  await expect(page.getByText(/^2012 · Petrol · 1,200 km/)).toBeVisible();

  await press(page, 'Update odometer');
  await dialog(page).getByRole('textbox').fill('1500');
  await press(dialog(page), 'Save');
  const odometer = async () => (await owner.must('GET', `/vehicles/${vehicle.id}`)).odometerKm;
  await expect.poll(odometer).toBe(1500);

  await press(page, 'Sharing');
  await expect(page.getByText('Shared by Sample Owner')).toBeVisible();
  await press(page, 'Leave this vehicle');
  await press(dialog(page), 'Leave');
  await expect(page.getByText('Add your first vehicle')).toBeVisible();
});
