import { randomUUID } from 'node:crypto';
import { SECRET } from '../../testing/accessWorld.js';
import { addProvider, decideAsAdmin } from '../providers/samples.js';

export default async ({ server, owner }) => {
  const supplier = await server.signUp();
  const provider = await addProvider(server.app, supplier, 'supplier', { businessName: SECRET });
  const job = { ownerId: owner.user.id, providerId: provider.id, amountTzs: 500, payable: true };
  server.app.payments.subject('sample', () => job);
  const body = { subjectType: 'sample', subjectId: randomUUID(), method: 'cash' };
  const { id } = await supplier.create('/payments', body);
  await decideAsAdmin(server.app, provider, 'Withdrawn, so its name is private');
  return [
    { route: 'GET /payments', stranger: 200 },
    { route: 'GET /payments', url: '/payments?as=supplier', stranger: 403 },
    { route: 'GET /payments/:id', url: `/payments/${id}`, stranger: 404 },
    { route: 'POST /payments', body, stranger: 404 },
  ];
};
