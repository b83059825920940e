import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, server } from './support/app';

const { importServer } = globalThis.outside;
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('an owner books, approves a quote, reviews and finds the confirmed record', async () => {
  const { createBookingWorld, moveBooking } = await importServer('features/bookings/samples.js');
  const { owner, operator, garage } = await createBookingWorld(server);
  await renderApp({ account: owner, path: `/garages/${garage.id}/book?service=service` });
  await press('14:00', 'radio');
  await press('Request booking');
  await screen.findByText(/^Waiting for the garage/);

  const [booking] = (await owner.must('GET', '/bookings')).items;
  expect(booking.slotStart).toBe('2027-01-06T11:00:00.000Z');
  await moveBooking(operator, booking, 'accepted', 'in_progress');
  const items = [{ description: 'Oil and filter', amountTzs: 95_000 }];
  await operator.create(`/bookings/${booking.id}/quotes`, { items });
  await press('Approve');
  await waitFor(() => expect(screen.queryByText('Approve this quote?')).not.toBeOnTheScreen());

  await moveBooking(operator, booking, 'completed');
  await press('5 stars', 'radio');
  await press('Send review');
  await waitFor(() => expect(screen.queryByText('Send review')).not.toBeOnTheScreen());
  await press('See the service record');
  expect(await screen.findByText('Confirmed by garage')).toBeOnTheScreen();
});
