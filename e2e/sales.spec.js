import { addVehicle } from '../server/samples/vehicles.js';
import { button, field, press, shown, tab } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

test('a vehicle is sold, and its record passes to the buyer’s phone', async ({
  server,
  openAs,
}) => {
  const seller = await server.signUp({ displayName: 'Muuzaji' });
  const buyer = await server.signUp({ email: 'mnunuzi@example.com' });
  const { id: vehicleId } = await addVehicle(seller);
  const work = { date: '2026-11-01', description: 'Oil change', odometerKm: 90_000 };
  await seller.create('/service-records', { vehicleId, ...work, costTzs: 85_000 });
  await seller.create('/documents', { vehicleId, type: 'insurance', expiryDate: '2027-09-01' });

  const page = await openAs(seller, `/vehicles/form?vehicleId=${vehicleId}`);
  await press(page, 'I have sold it');
  await field(page, 'Odometer at the sale').fill('91000');
  await press(page, 'Mark as sold');
  await expect(shown(page, /^Sold on .*91,000/)).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Pass the record to the buyer');
  await tab(page, 'By e-mail').click();
  await page.getByRole('textbox').fill('mnunuzi@example.com');
  await press(page, 'Invite');
  const link = (await shown(page, /to answer: http/).innerText()).split('/app').at(-1);

  const other = await openAs(buyer, link);
  await press(other, 'Accept');
  await shown(other, 'Toyota IST').click();
  await tab(other, /History/).click();
  await expect(shown(other, 'Oil change')).toBeVisible();
  await expect(shown(other, /85,000|Muuzaji/)).toHaveCount(0);

  await expect(shown(page, /The buyer has taken over the record/)).toBeVisible();
  await expect(button(page, 'Undo the sale')).toHaveCount(0);
  await page.context().setOffline(true);
  await tab(page, 'Documents').click();
  await expect(shown(page, 'Insurance')).toBeVisible();
  await press(page, 'Back');
  await expect(shown(page, 'Add your first vehicle')).toBeVisible();
});
