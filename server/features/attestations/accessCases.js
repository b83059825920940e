import { createBookingWorld } from '../../samples/bookings.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const { operator, book } = await createBookingWorld(server);
  const { id } = await book({}, 'accepted', 'in_progress', 'completed');
  const url = `/bookings/${id}/attestation`;
  await operator.must('PATCH', url, { description: SECRET });
  return [
    { route: 'GET /bookings/:id/attestation', url, stranger: 404 },
    { route: 'PATCH /bookings/:id/attestation', url, body: { odometerKm: 1 }, stranger: 404 },
  ];
};
