import { addApplication, addProvider, SINZA } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const operator = await server.signUp();
  const url = `/garages/${(await addProvider(server.app, operator, 'garage')).id}`;
  const [service] = (await operator.must('GET', url)).services;
  const fields = { businessName: SECRET };
  const pending = await addApplication(server.app, await server.signUp(), 'garage', fields);
  return [
    { route: 'GET /garages', url: `/garages?${new URLSearchParams(SINZA)}`, stranger: 200 },
    { route: 'GET /garages/:id', url, stranger: 200 },
    { route: 'GET /garages/:id', url: `/garages/${pending.id}`, stranger: 404 },
    { route: 'PATCH /garages/:id', url, body: { bays: 9 }, stranger: 404 },
    { route: 'POST /garages/:id/services', url: `${url}/services`, body: service, stranger: 404 },
    {
      route: 'DELETE /garages/:id/services/:serviceId',
      url: `${url}/services/${service.id}`,
      stranger: 404,
    },
  ];
};
