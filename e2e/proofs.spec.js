import { DAY } from '../domain/time.js';
import { createBookingWorld } from '../server/samples/bookings.js';
import { dialog, field, press } from './support/page.js';
import { expect, test } from './support/test.js';

test('a seller is warned of a late change, shows the page to a buyer, and withdraws it', async ({
  server,
  openAs,
  browser,
}) => {
  const { owner, vehicle, book } = await createBookingWorld(server);
  await book({}, 'accepted', 'in_progress', 'completed');
  const tyres = { date: '2026-01-11', odometerKm: 119_000, description: 'Tyres' };
  const { id } = await owner.create('/service-records', { vehicleId: vehicle.id, ...tyres });
  await server.clock.advance(8 * DAY);

  const phone = await openAs(owner, `/service-records/${id}`);
  await press(phone, 'Edit service');
  await expect(field(phone, 'Odometer')).toBeVisible();
  await phone.context().setOffline(true);
  await field(phone, 'Odometer').fill('109000');
  await press(phone, 'Save');
  await expect(dialog(phone)).toContainText(/the reading was 119,000.km/);
  await press(dialog(phone), 'Change it');
  await phone.context().setOffline(false);
  await expect
    .poll(async () => (await owner.must('GET', `/service-records/${id}`)).odometerKm)
    .toBe(109_000);

  await phone.goto(`/app/vehicles/${vehicle.id}`);
  await press(phone, 'Edit vehicle');
  await field(phone, 'Make').fill('Nissan');
  await press(phone, 'Save');
  await expect(dialog(phone)).toContainText('what was here before: Toyota');
  await press(dialog(phone), 'Cancel');
  await field(phone, 'Make').fill('Toyota');

  await phone.goto(`/app/history/export?vehicleId=${vehicle.id}`);
  await phone.getByText('Page for a buyer').click();
  await press(phone, 'Make a link');
  await expect(phone.getByText('See the page first.')).toBeVisible();
  const opening = phone.context().waitForEvent('page');
  await press(phone, 'See the page');
  const preview = await opening;
  await expect(preview.getByText('Confirmed by Sample garage')).toBeVisible();
  await expect(phone.getByRole('img', { name: 'QR code of the link' })).toBeVisible();

  const buyer = await browser.newPage({ javaScriptEnabled: false });
  await buyer.goto(preview.url());
  await expect(buyer.getByText(/Lowered on .* 119,000.km/)).toBeVisible();
  await buyer.getByRole('link', { name: 'Kiswahili' }).click();
  await expect(buyer.getByText('Imethibitishwa na Sample garage')).toBeVisible();

  await press(phone, 'Withdraw');
  await press(dialog(phone), 'Withdraw');
  await expect(phone.getByText('Link withdrawn')).toBeVisible();
  await buyer.reload();
  await expect(buyer.getByText('This link does not open anything.')).toBeVisible();
  await buyer.close();
});
