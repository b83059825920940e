import { createBookingWorld, SAMPLE_WALK_IN } from '../../samples/bookings.js';
import { offersTo, tokenOf } from '../../samples/claims.js';
import { addVehicle } from '../../samples/vehicles.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const { walkIn } = await createBookingWorld(server);
  const customer = await server.signUp({ phone: '+255754000918' });
  await addVehicle(customer, { plate: SAMPLE_WALK_IN.plate });
  const fields = { customerName: SECRET, customerPhone: customer.user.phone };
  await walkIn(fields, 'in_progress', 'completed');
  const [url] = await offersTo(server.app, customer);
  // Whoever holds a link may keep its job, but not before it is finished.
  const body = { token: tokenOf(await walkIn({ customerName: SECRET })) };
  return [
    { route: 'POST /job-claims/preview', body, stranger: 409 },
    { route: 'POST /job-claims', body, stranger: 409 },
    { route: 'GET /record-offers/:id', url, stranger: 404 },
    { route: 'POST /record-offers/:id/accept', url: `${url}/accept`, body: {}, stranger: 404 },
    { route: 'DELETE /record-offers/:id', url, stranger: 404 },
  ];
};
