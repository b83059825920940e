import { createBookingWorld } from '../server/samples/bookings.js';
import { dialog, field, press } from './support/page.js';
import { expect, test } from './support/test.js';

test('a garage corrects its record, and an offline owner’s figure shows beside it', async ({
  server,
  openAs,
}) => {
  const { owner, operator, book } = await createBookingWorld(server);
  const { id, recordId } = await book({}, 'accepted', 'in_progress', 'completed');
  const desk = await openAs(operator, `/garage/bookings/${id}`);
  await press(desk, 'Correct the record');
  await field(desk, 'Odometer').fill('128050');
  await field(desk, 'Reason (optional)').fill('Misread');
  await press(dialog(desk), 'Save');
  await expect(desk.getByText(/Before: 128,500.km/)).toBeVisible();

  const phone = await openAs(owner, `/service-records/${recordId}`);
  await expect(phone.getByText(/Before: 128,500.km\s+Reason: Misread/)).toBeVisible();
  await expect(phone.getByText('Confirmed by garage')).toBeVisible();
  await press(phone, 'Edit service');
  await expect(field(phone, 'Odometer')).toBeVisible();
  await phone.context().setOffline(true);
  await field(phone, 'Odometer').fill('128040');
  await press(phone, 'Save');
  await expect(phone.getByText(/Sample garage recorded: 128,050.km/)).toBeVisible();
  await expect(phone.getByText('Confirmed by garage')).toBeHidden();
});
