import { firstFreeSlot, moveBooking, SAMPLE_WALK_IN } from '../../samples/bookings.js';
import { addProvider } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const [customer, operator] = [await server.signUp(), await server.signUp()];
  const { id: garageId } = await addProvider(server.app, operator, 'garage');
  const vehicle = await addVehicle(customer);
  const slotStart = await firstFreeSlot(server.app, customer, garageId);
  const request = { garageId, vehicleId: vehicle.id, serviceName: 'service', slotStart };
  const booking = await customer.create('/bookings', request);
  const { id, billUrl } = await moveBooking(
    operator,
    booking,
    'accepted',
    'in_progress',
    'completed',
  );
  const payment = { bookingId: id, amountTzs: 1000, method: 'cash' };
  const paid = await operator.create('/payments', payment);

  const card = await operator.create('/job-cards', { ...SAMPLE_WALK_IN, customerName: SECRET });
  const items = [{ description: SECRET, amountTzs: 5000 }];
  const { quotes } = await operator.create(`/bookings/${card.id}/quotes`, { items });

  const hidden = [
    ['GET /bookings/:id/bill', `/bookings/${id}/bill`],
    ['PATCH /bookings/:id/bill', `/bookings/${id}/bill`, { version: 1, items }],
    ['POST /payments', '/payments', payment],
    ['PATCH /payments/:id', `/payments/${paid.id}`, { amountTzs: 500 }],
  ];
  const byLink = [
    ['GET /p/job/:token', billUrl],
    ['GET /p/job/:token/bill.txt', `${billUrl}/bill.txt`],
    ['GET /p/job/:token/bill.pdf', `${billUrl}/bill.pdf`],
    [
      'POST /p/job/:token/quotes/:quoteId',
      `${card.pageUrl}/quotes/${quotes[0].id}`,
      { status: 'approved' },
    ],
  ];
  return [
    { route: 'GET /debts', stranger: 403 },
    { route: 'GET /bills.xlsx', url: '/bills.xlsx?from=2027-01-01&to=2027-01-31', stranger: 403 },
    ...hidden.map(([route, url, body]) => ({ route, url, body, stranger: 404 })),
    ...byLink.map(([route, url, body]) => ({ route, url, body, public: true })),
  ];
};
