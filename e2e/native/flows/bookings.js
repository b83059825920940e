import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { confirm } from '../../../context/dialogs';
import { openLink } from '../../../utils/links';
import { renderApp, server } from '../support/app';
import { press, type } from '../support/user';

const { importServer } = globalThis.outside;

test('an owner books, approves a quote, reviews and finds the confirmed record', async () => {
  const { createBookingWorld, moveBooking } = await importServer('samples/bookings.js');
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

test('a garage accepts a request, starts the work and completes it', async () => {
  const { createBookingWorld } = await importServer('samples/bookings.js');
  const { owner, operator, garage, book } = await createBookingWorld(server);
  const { id } = await book();
  operator.user = await operator.must('GET', '/me');
  await renderApp({ account: operator, path: '/garage' });
  await press('Accept');
  await screen.findByText('No requests are waiting');

  await act(async () => openLink(`garage/bookings/${id}`));
  await press('Start work');
  await press('Complete');
  await type('Bill', '95,000/=');
  await type('Odometer', '128500');
  await type('Work done', 'Oil and filter');
  await press('Finish and record');
  await screen.findAllByText('TSh 95,000');
  expect((await owner.must('GET', '/service-records')).items).toMatchObject([
    { costTzs: 95_000, odometerKm: 128_500, garageId: garage.id },
  ]);
});

test('a quote that comes while a dialog is open loses neither', async () => {
  const { createBookingWorld } = await importServer('samples/bookings.js');
  const { owner, operator, book } = await createBookingWorld(server);
  const { id } = await book({}, 'accepted', 'in_progress');
  await renderApp({ account: owner, path: `/bookings/${id}` });
  await screen.findByText('The garage is working on your vehicle.');
  await act(async () => void confirm({ title: 'Sample question' }));
  await screen.findByText('Sample question');

  const items = [{ description: 'Oil and filter', amountTzs: 95_000 }];
  await operator.create(`/bookings/${id}/quotes`, { items });
  await screen.findAllByText('TSh 95,000', { includeHiddenElements: true });
  const isWaiting =
    screen.queryByText('Approve this quote?', { includeHiddenElements: true }) === null;
  expect(isWaiting).toBe(Platform.OS === 'ios');
  await press('Confirm');
  expect(await screen.findByText('Approve this quote?')).toBeOnTheScreen();
});
