import { DAY, later } from '../../../domain/time.js';
import { createBookingWorld, SAMPLE_WALK_IN } from '../../samples/bookings.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const { operator, garage, request, book, walkIn } = await createBookingWorld(server);
  const booking = `/bookings/${(await book({ notes: SECRET }, 'accepted')).id}`;
  const quote = { items: [{ description: SECRET, amountTzs: 1000 }] };
  const { quotes } = await operator.create(`${booking}/quotes`, quote);
  const site = `/garages/${garage.id}`;
  const block = { end: later(server.clock.now(), DAY), note: SECRET };
  const { id: blockId } = await operator.create(`${site}/blocks`, block);
  const slotStart = later(request.slotStart, DAY);

  const card = `/job-cards/${(await walkIn({ customerName: SECRET })).id}`;

  const hidden = [
    ['GET /job-cards/:id', card],
    ['PATCH /job-cards/:id', card, { status: 'in_progress' }],
    ['POST /bookings', '/bookings', request],
    ['GET /bookings/:id', booking],
    ['POST /bookings/:id/undo', `${booking}/undo`, { status: 'accepted' }],
    ['PATCH /bookings/:id', booking, { status: 'in_progress' }],
    ['POST /bookings/:id/cancel-request', `${booking}/cancel-request`, {}],
    ['PATCH /bookings/:id/cancel-request', `${booking}/cancel-request`, { status: 'withdrawn' }],
    ['POST /bookings/:id/proposal', `${booking}/proposal`, { slotStart }],
    ['PATCH /bookings/:id/proposal', `${booking}/proposal`, { slotStart, status: 'declined' }],
    ['POST /bookings/:id/keep', `${booking}/keep`],
    ['POST /bookings/:id/quotes', `${booking}/quotes`, quote],
    [
      'PATCH /bookings/:id/quotes/:quoteId',
      `${booking}/quotes/${quotes[0].id}`,
      { status: 'approved' },
    ],
    ['GET /bookings/:id/past-work', `${booking}/past-work`],
    ['GET /garages/:id/bookings', `${site}/bookings?view=upcoming`],
    ['GET /garages/:id/bookings/counts', `${site}/bookings/counts`],
    ['GET /garages/:id/bookings/search', `${site}/bookings/search?plate=907`],
    ['GET /garages/:id/known-plate', `${site}/known-plate?plate=T907CBA`],
    ['GET /garages/:id/blocks', `${site}/blocks`],
    ['POST /garages/:id/blocks', `${site}/blocks`, block],
    ['DELETE /garages/:id/blocks/:blockId', `${site}/blocks/${blockId}`],
  ];
  return [
    { route: 'GET /job-cards', stranger: 403 },
    { route: 'POST /job-cards', body: SAMPLE_WALK_IN, stranger: 403 },
    { route: 'GET /bookings', stranger: 200 },
    { route: 'GET /bookings', url: '/bookings?as=mechanic', stranger: 200 },
    { route: 'GET /bookings', url: '/bookings?as=garage', stranger: 403 },
    { route: 'GET /garages/:id/slots', url: `${site}/slots?date=2027-01-07`, stranger: 200 },
    ...hidden.map(([route, url, body]) => ({ route, url, body, stranger: 404 })),
  ];
};
