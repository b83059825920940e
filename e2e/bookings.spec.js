import { HOUR, instantInTanzania } from '../domain/time.js';
import { createBookingWorld, moveBooking } from '../server/samples/bookings.js';
import { addVehicle } from '../server/samples/vehicles.js';
import { SMALL_IN_SWAHILI } from './support/devices.js';
import { button, dialog, press, radio } from './support/page.js';
import { expect, expectAccessible, test } from './support/test.js';

const thursday = (time) => instantInTanzania('2027-01-07', time);
const bookingsOf = async (owner) => (await owner.must('GET', '/bookings')).items;

test('losing the last bay keeps the form and shows fresh slots', async ({ server, openAs }) => {
  const { owner, operator, garage, request } = await createBookingWorld(server);
  await operator.must('PATCH', `/garages/${garage.id}`, { bays: 1 });
  const page = await openAs(owner, `/garages/${garage.id}`, { timezoneId: 'America/New_York' });
  await press(page, /^Routine service/);
  await expect(radio(page, '11:00')).toBeVisible();
  await expect(radio(page, '10:00')).toBeHidden();
  await expect(radio(page, 'Sunday 10 January')).toBeDisabled();
  await radio(page, 'Thursday 7 January').click();
  await radio(page, '08:00').click();
  await page.getByLabel('Notes (optional)').fill('Noise when braking');

  const rival = await server.signUp();
  await rival.create('/bookings', { ...request, vehicleId: (await addVehicle(rival)).id });
  await press(page, 'Request booking');
  await expect(page.getByText('That time has just been taken.')).toBeVisible();
  await expect(radio(page, '08:00')).toBeHidden();
  await radio(page, '09:00').click();
  await press(page, 'Request booking');

  await expect(page.getByText('Waiting for the garage to answer.')).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([
    { slotStart: thursday('09:00'), serviceName: 'service', notes: 'Noise when braking' },
  ]);
});

test('an owner moves a request, is offered Call, and cancels', async ({ server, openAs }) => {
  const { owner, book } = await createBookingWorld(server);
  await book();
  const page = await openAs(owner, '/', SMALL_IN_SWAHILI);
  await press(page, /Imeombwa/);
  await press(page, 'Badilisha muda');
  await radio(page, 'saa 7:00 mchana (13:00)').click();
  await press(page, 'Hifadhi');
  await expect(button(page, 'Ghairi miadi')).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([{ slotStart: thursday('13:00') }]);

  await expect(button(page, 'Pigia gereji')).toBeHidden();
  await server.clock.advance(HOUR);
  await page.clock.fastForward(10_000);
  await expect(button(page, 'Pigia gereji')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /saa 4:00\sasubuhi\s\(10:00\)/ })).toBeVisible();
  await press(page, 'Ghairi miadi');
  await press(dialog(page), 'Ghairi miadi');
  await expect(button(page, 'Weka miadi tena')).toBeVisible();
  expect(await bookingsOf(owner)).toMatchObject([{ status: 'cancelled' }]);
});

test('acceptance check 11: after a quoted job, one review and a confirmed record', async ({
  server,
  openAs,
}) => {
  const { owner, operator, garage, book } = await createBookingWorld(server);
  const booking = await book({}, 'accepted', 'in_progress');
  const page = await openAs(owner, `/bookings/${booking.id}`);
  await expect(page.getByText('The garage is working on your vehicle.')).toBeVisible();
  await operator.create(`/bookings/${booking.id}/quotes`, {
    items: [
      { description: 'Oil, 4 litres, and filter', amountTzs: 85_000 },
      { description: 'Labour', amountTzs: 25_000 },
    ],
  });
  await expect(button(page, 'Approve')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Approve');
  await expect(page.getByText('The bill cannot be more than TSh 110,000.')).toBeVisible();
  await expect(dialog(page)).toBeHidden();

  await moveBooking(operator, booking, 'completed');
  await radio(page, '4 stars').click();
  await press(page, 'Send review');
  await expect(button(page, 'Edit your review')).toBeVisible();
  const second = { subjectType: 'booking', subjectId: booking.id, stars: 1 };
  expect((await owner.post('/reviews', second)).body.reason).toBe('already_reviewed');
  const rating = { ratingAvg: 4, ratingCount: 1 };
  expect(await owner.must('GET', `/garages/${garage.id}`)).toMatchObject(rating);
  await expect(dialog(page)).toBeHidden();

  await press(page, 'See the service record');
  await expect(page.getByText('Confirmed by garage')).toBeVisible();
  await press(page, 'Book this garage again');
  await expect(radio(page, 'Routine service')).toBeChecked();
});

test('a service reminder opens the form of the usual garage', async ({ server, openAs }) => {
  const { owner, book } = await createBookingWorld(server);
  await book({}, 'accepted', 'in_progress', 'completed');
  await book({ serviceName: 'repairs' }, 'accepted');
  const page = await openAs(owner, '/');
  await expect(page.getByText('Active bookings')).toBeVisible();
  await press(page, /^Service due/);
  await expect(radio(page, 'Routine service')).toBeChecked();
  await expect(radio(page, 'T 123 ABC · IST')).toBeChecked();
  await expect(page.getByText('This vehicle already has a booking')).toBeVisible();
});

test('deleting a vehicle says which of its jobs are open', async ({ server, openAs }) => {
  const { owner, vehicle, book } = await createBookingWorld(server);
  await book({}, 'accepted');
  const page = await openAs(owner, `/vehicles/form?vehicleId=${vehicle.id}`);
  await press(page, 'Delete vehicle');
  await expect(
    dialog(page).getByText('Still open for this vehicle: 1 garage booking.'),
  ).toBeVisible();
});
