import { moveBooking, createBookingWorld } from '../server/samples/bookings.js';
import { LAPTOP } from './support/devices.js';
import { button, dialog, press, tab } from './support/page.js';
import { expect, test } from './support/test.js';

test('a sheet keeps the focus and shows its error, which outlasts it', async ({
  server,
  openAs,
}) => {
  const { owner, operator, book } = await createBookingWorld(server);
  const { id } = await moveBooking(operator, await book(), 'accepted', 'in_progress');
  await operator.create(`/bookings/${id}/quotes`, {
    items: [{ description: 'Pads', amountTzs: 85_000 }],
  });
  const page = await openAs(owner, `/bookings/${id}`, LAPTOP);
  await expect(button(dialog(page), 'Approve')).toBeVisible();

  for (let presses = 0; presses < 5; presses++) {
    await page.keyboard.press('Tab');
    await expect(dialog(page).locator(':focus')).toHaveCount(1);
  }

  await page.route('**/quotes/**', (route) => route.abort());
  await press(dialog(page), 'Approve');
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toHaveCount(0);
  await expect(page.getByRole('alert')).toBeVisible();
});

test('the space bar works a control that is not a button', async ({ server, openAs }) => {
  const page = await openAs(await server.signUp(), '/services', LAPTOP);
  await tab(page, 'Activity').press('Space');
  await expect(page).toHaveURL(/\/app\/activity$/);
});
