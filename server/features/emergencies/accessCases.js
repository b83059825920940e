import { askForHelp } from '../../samples/emergencies.js';
import { SINZA } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server, vehicle }) => {
  const { url } = await askForHelp(server, { ...SINZA, landmark: SECRET });
  const cancel = { status: 'cancelled' };
  return [
    { route: 'GET /emergencies', stranger: 200 },
    { route: 'GET /emergencies/:id', url, stranger: 404 },
    {
      route: 'POST /emergencies',
      body: { ...SINZA, vehicleId: vehicle.id },
      stranger: 404,
      driver: 201,
    },
    {
      route: 'POST /emergencies/:id/undo',
      url: `${url}/undo`,
      body: { status: 'en_route' },
      stranger: 404,
    },
    { route: 'PATCH /emergencies/:id', url, body: cancel, stranger: 404 },
    { route: 'PATCH /emergencies/:id', url, body: { status: 'assigned' }, stranger: 403 },
    {
      route: 'PATCH /emergencies/:id/details',
      url: `${url}/details`,
      body: { landmark: 'Sinza' },
      stranger: 404,
    },
    { route: 'POST /emergencies/:id/decline', url: `${url}/decline`, stranger: 403 },
    { route: 'POST /emergencies/:id/pings', url: `${url}/pings`, body: SINZA, stranger: 404 },
    { route: 'GET /responder', stranger: 403 },
    { route: 'PATCH /responder', body: { onDuty: true, ...SINZA }, stranger: 403 },
  ];
};
