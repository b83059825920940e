import { shareVehicle } from '../../samples/sharing.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server, owner, vehicle }) => {
  const relative = await server.signUp({ displayName: SECRET });
  await shareVehicle(owner, relative, vehicle);
  const url = `/vehicles/${vehicle.id}/access`;
  const invitation = { kind: 'vehicle', subjectId: vehicle.id, phone: '0700 000 009' };
  return [
    { route: 'GET /vehicles/:id/access', url, stranger: 404, driver: 200 },
    {
      route: 'DELETE /vehicles/:id/access/:userId',
      url: `${url}/${relative.user.id}`,
      stranger: 404,
    },
    { route: 'POST /invitations', body: invitation, stranger: 404 },
  ];
};
