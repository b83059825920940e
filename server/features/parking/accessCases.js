import { usualStay, windowOf } from '../../../domain/parking/window.js';
import { addSampleYard } from '../../samples/parking.js';
import { SINZA } from '../../samples/providers.js';
import { addVehicle } from '../../samples/vehicles.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server, vehicle }) => {
  const [operator, owner] = [await server.signUp(), await server.signUp({ displayName: SECRET })];
  const { id: yardId, spaces } = await addSampleYard(server.app, operator, { rates: [500, 500] });
  const stay = { yardId, ...windowOf(usualStay(server.clock.now())) };
  const vehicleId = (await addVehicle(owner)).id;
  const { id, code } = await owner.create('/reservations', { ...stay, vehicleId });
  const url = `/reservations/${id}`;
  const space = { url: `/parking-spaces/${spaces[1].id}`, stranger: 403 };
  return [
    { route: 'GET /yards', url: `/yards?${new URLSearchParams(SINZA)}`, stranger: 200 },
    { route: 'GET /yards/:id', url: `/yards/${yardId}`, stranger: 200 },
    { route: 'GET /occupancy', stranger: 403 },
    { route: 'GET /parking-spaces', stranger: 403 },
    { route: 'POST /parking-spaces', body: { label: 'B', hourlyRateTzs: 1 }, stranger: 403 },
    { route: 'GET /parking-spaces/:id', ...space },
    { route: 'PATCH /parking-spaces/:id', ...space, body: { label: 'B' } },
    { route: 'DELETE /parking-spaces/:id', ...space },
    { route: 'GET /reservations', stranger: 200 },
    { route: 'GET /reservations', url: '/reservations?as=yard', stranger: 403 },
    { route: 'GET /reservations/inside', stranger: 403 },
    {
      route: 'GET /reservations/by-code',
      url: `/reservations/by-code?code=${code}`,
      stranger: 403,
    },
    { route: 'GET /reservations/:id', url, stranger: 404 },
    {
      route: 'POST /reservations/:id/undo',
      url: `${url}/undo`,
      body: { status: 'checked_in' },
      stranger: 404,
    },
    {
      route: 'PATCH /reservations/:id/check-out',
      url: `${url}/check-out`,
      body: { checkedOutAt: server.clock.now() },
      stranger: 404,
    },
    { route: 'PATCH /reservations/:id', url, body: { status: 'checked_in', code }, stranger: 404 },
    { route: 'POST /reservations', body: { ...stay, vehicleId: vehicle.id }, stranger: 404 },
  ];
};
