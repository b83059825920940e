import { createBookingWorld } from '../../samples/bookings.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const { operator, walkIn } = await createBookingWorld(server);
  await walkIn({ customerName: SECRET }, 'in_progress', 'completed');
  const url = `/customers/${(await operator.must('GET', '/customers')).items[0].id}`;
  return [
    { route: 'GET /customers', stranger: 403 },
    { route: 'GET /customers/due-back', stranger: 403 },
    { route: 'GET /customers/:id', url, stranger: 403 },
    { route: 'GET /customers/:id/jobs', url: `${url}/jobs`, stranger: 403 },
    { route: 'DELETE /customers/:id', url, stranger: 403 },
  ];
};
