import { addProvider } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const operator = await server.signUp();
  const garage = await addProvider(server.app, operator, 'garage');
  const subject = { kind: 'mechanic', subjectId: garage.id };
  const body = { ...subject, email: `${SECRET}@example.com` };
  const url = `/invitations/${(await operator.create('/invitations', body)).id}`;
  const sent = `/invitations/sent?${new URLSearchParams(subject)}`;
  return [
    { route: 'POST /invitations', body, stranger: 404 },
    { route: 'GET /invitations', stranger: 200 },
    { route: 'GET /invitations/sent', url: sent, stranger: 200 },
    { route: 'GET /invitations/:id', url, stranger: 404 },
    { route: 'PATCH /invitations/:id', url, body: { status: 'accepted' }, stranger: 404 },
    { route: 'DELETE /invitations/:id', url, stranger: 404 },
  ];
};
