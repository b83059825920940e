import { addDriver } from '../../samples/drivers.js';
import { sampleHire } from '../../samples/hires.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server, owner, vehicle }) => {
  const driver = await addDriver(server.app, await server.signUp());
  const body = sampleHire(server.app, driver, vehicle, { pickup: SECRET });
  const url = `/hires/${(await owner.create('/hires', body)).id}`;
  return [
    { route: 'GET /hires', stranger: 200 },
    { route: 'GET /hires', url: '/hires?as=driver', stranger: 403 },
    { route: 'GET /hires/:id', url, stranger: 404 },
    { route: 'POST /hires', body, stranger: 404 },
    {
      route: 'POST /hires/:id/undo',
      url: `${url}/undo`,
      body: { status: 'accepted' },
      stranger: 404,
      manager: 403,
    },
    { route: 'PATCH /hires/:id', url, body: { status: 'cancelled' }, stranger: 404 },
    { route: 'PATCH /hires/:id', url, body: { sharePapers: true }, stranger: 404 },
  ];
};
