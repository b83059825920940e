import { addMechanic } from '../../samples/mechanics.js';
import { addProvider } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const operator = await server.signUp();
  const garage = await addProvider(server.app, operator, 'garage');
  const { id } = await addMechanic(
    operator,
    garage.id,
    await server.signUp({ displayName: SECRET }),
  );
  return [
    { route: 'GET /mechanics', stranger: 403 },
    { route: 'GET /mechanics', url: '/mechanics?as=mechanic', stranger: 200 },
    { route: 'DELETE /mechanics/:id', url: `/mechanics/${id}`, stranger: 404 },
  ];
};
