import { shareVehicle } from '../server/samples/sharing.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { addDays } from '../domain/dates.js';
import { dateInTanzania } from '../domain/time.js';
import { button, field, press, radio, shown } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

test('owner and driver see one balance, and a hand-in by both counts once', async ({
  server,
  openAs,
}) => {
  const [owner, driver] = [await server.signUp(), await server.signUp()];
  const vehicle = await addVehicle(owner, { use: 'commercial' });
  const vehicleId = vehicle.id;
  await shareVehicle(owner, driver, vehicle);
  const since = addDays(dateInTanzania(server.app.clock.now()), -4);
  await owner.create('/assignments', {
    vehicleId,
    name: 'Juma',
    since,
    driverUserId: driver.user.id,
  });
  const page = await openAs(owner, `/history/costs?vehicleId=${vehicleId}`);
  await press(page, 'Set what Juma hands in');
  await field(page, 'Amount').fill('10000');
  await field(page, 'First day').fill(since);
  await field(page, /^Mkataba/).fill('3,000,000');
  await press(page, 'Save');
  await expect(button(page, /Juma owes.*5 days behind.*50,000/)).toBeVisible();

  const phone = await openAs(driver, '/home');
  await expect(button(phone, /You owe.*5 days behind.*50,000/)).toBeVisible();
  await press(phone, /^Hand-in$/);
  await expect(field(phone, 'Amount')).toBeVisible();
  await phone.context().setOffline(true);
  await press(page, 'Add: Hand-in');
  for (const one of [phone, page]) {
    await field(one, 'Amount').fill('20000');
    await press(one, 'Save');
  }
  await phone.context().setOffline(false);
  await expect(button(page, 'The same')).toBeVisible();
  await press(page, 'The same');
  await expect(button(phone, /You owe.*3 days behind.*30,000/)).toBeVisible();
  await expect(button(phone, /^Hand-in · /)).toHaveText([/20,000.*Received/]);

  await press(page, /Juma owes.*30,000/);
  await press(page, 'Excuse days');
  await press(page, 'Save');
  await expect(shown(page, /2 days behind/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Statement');
  await radio(page, 'Kiswahili').click();
  await expect(shown(page, /Deni: TSh.20,000/)).toBeVisible();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(page, 'Share as text');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Deni: TSh.20,000/);

  await owner.create('/hand-ins', { vehicleId, date: addDays(since, 4), amountTzs: 5000 });
  const desk = await openAs(owner, `/assignments/form?vehicleId=${vehicleId}`);
  await field(desk, 'Name').fill('Asha');
  await press(desk, 'Save');
  await expect(shown(desk, /^Who handed in TSh.5,000/)).toBeVisible();
  await press(desk, /^Juma$/);
  await expect(shown(desk, 'End Juma’s access?')).toBeVisible();
  await press(desk, 'End access');
  await expect.poll(async () => (await driver.must('GET', '/vehicles')).items).toEqual([]);
  await expect
    .poll(async () => (await owner.must('GET', '/hand-ins')).items.map((one) => one.driverUserId))
    .toEqual(Array(3).fill(driver.user.id));
});

test('Home leads the owner to a hand-in that waits', async ({ server, openAs }) => {
  const [owner, driver] = [await server.signUp(), await server.signUp()];
  const vehicle = await addVehicle(owner, { use: 'commercial' });
  await shareVehicle(owner, driver, vehicle);
  await driver.create('/hand-ins', { vehicleId: vehicle.id, date: '2027-01-05', amountTzs: 5000 });
  const page = await openAs(owner, '/home');
  await press(page, /^1 hand-in to confirm/);
  await press(page, /^Received: /);
  await page.goBack();
  await expect(button(page, 'Show papers')).toBeVisible();
  await expect(button(page, /to confirm/)).toHaveCount(0);
});
