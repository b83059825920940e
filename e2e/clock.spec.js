import { DAY, later } from '../domain/time.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { shown } from './support/page.js';
import { expect, test } from './support/test.js';

test('a device a year ahead goes by the server’s time, with no server too, and says so', async ({
  server,
  openAs,
}) => {
  const owner = await server.signUp();
  const vehicleId = (await addVehicle(owner)).id;
  await owner.create('/documents', { vehicleId, type: 'insurance', expiryDate: '2027-01-15' });
  const page = await openAs(owner, `/vehicles/${vehicleId}/reminders`);
  const warning = shown(page, 'This device’s date or time is wrong');
  const daysLeft = shown(page, '9 days');
  await expect(daysLeft).toBeVisible();

  await page.clock.setSystemTime(later(server.clock.now(), 365 * DAY));
  await page.reload();
  await expect(warning).toBeVisible();
  await expect(daysLeft).toBeVisible();

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort('internetdisconnected'),
  );
  await page.reload();
  await expect(warning).toBeVisible();
  await expect(daysLeft).toBeVisible();

  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await expect(daysLeft).toBeVisible();
  await expect(warning).toBeHidden();
});
