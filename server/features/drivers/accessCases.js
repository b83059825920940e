import { addDriver, SAMPLE_PROFILE } from '../../samples/drivers.js';
import { decideAsAdmin } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const add = async (fields) => addDriver(server.app, await server.signUp(), fields);
  const url = `/drivers/${(await add()).id}`;
  const withdrawn = await add({ businessName: SECRET });
  await decideAsAdmin(server.app, withdrawn, 'Withdrawn, so the profile is private');
  return [
    { route: 'GET /drivers', stranger: 200 },
    { route: 'GET /drivers/:id', url, stranger: 200 },
    { route: 'GET /drivers/:id', url: `/drivers/${withdrawn.id}`, stranger: 404 },
    { route: 'PATCH /drivers/:id', url, body: SAMPLE_PROFILE, stranger: 404 },
  ];
};
