import { DAY, HOUR, later } from '../domain/time.js';
import { createBookingWorld } from '../server/samples/bookings.js';
import { addResponder, askForHelp } from '../server/samples/emergencies.js';
import { inviteAccount } from '../server/samples/invitations.js';
import { addSampleYard } from '../server/samples/parking.js';
import { button, field, heading, press, radio, shown, tab } from './support/page.js';
import { expect, test } from './support/test.js';

test('Activity shows open jobs live, with the parking code', async ({ server, openAs }) => {
  const { owner, operator, vehicle, book } = await createBookingWorld(server);
  const booking = await book();
  const yard = await addSampleYard(server.app, operator);
  const start = later(server.clock.now(), DAY);
  const stay = { yardId: yard.id, vehicleId: vehicle.id, start, end: later(start, HOUR) };
  const { code } = await owner.create('/reservations', stay);

  const page = await openAs(owner, '/activity');
  await expect(shown(page, new RegExp(code))).toBeVisible();
  await expect(shown(page, 'Requested')).toBeVisible();
  await operator.must('PATCH', `/bookings/${booking.id}`, { status: 'accepted' });
  await shown(page, 'Accepted').click();
  await expect(heading(page, 'Routine service')).toBeVisible();
});

test('Home shows an emergency until it ends', async ({ server, openAs }) => {
  await addResponder(server, 2);
  const { owner, url, move } = await askForHelp(server);
  const page = await openAs(owner, url);
  await expect(button(page, 'Cancel request')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /emergency request is open/)).toBeVisible();
  await move(owner, 'cancelled');
  await expect(button(page, /emergency request is open/)).toBeHidden();
});

test('Home leads an invited newcomer to the shared vehicle', async ({ server, openAs }) => {
  const { owner, vehicle } = await createBookingWorld(server);
  const relative = await server.signUp();
  await inviteAccount(owner, relative, { kind: 'vehicle', subjectId: vehicle.id });

  const page = await openAs(relative, '/');
  await press(page, /An invitation is waiting/);
  await press(page, 'Accept');
  await expect(button(page, 'Show papers')).toBeVisible();
  await expect(tab(page, 'Home')).toBeVisible();
  await expect(button(page, /An invitation is waiting/)).toBeHidden();
});

test('a vehicle added from Booking Form comes back to it, chosen', async ({ server, openAs }) => {
  const { garage } = await createBookingWorld(server);
  const page = await openAs(await server.signUp(), `/garages/${garage.id}/book`);
  await field(page, /^Notes/).fill('Squeals');
  await press(page, 'Add vehicle');
  for (const [name, text] of Object.entries({ Make: 'Toyota', Model: 'IST', Year: '2012' })) {
    await field(page, name).fill(text);
  }
  await field(page, /plate/i).fill('t 9 abc');
  await press(page, 'Save');
  await expect(radio(page, 'T 9 ABC · IST')).toBeChecked();
  await expect(field(page, /^Notes/)).toHaveValue('Squeals');
});
