import { addProvider, decideAsAdmin } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';
import { addSampleJob } from '../../testing/sampleJob.js';

export default async ({ server, owner }) => {
  const supplier = await server.signUp();
  const provider = await addProvider(server.app, supplier, 'supplier', { businessName: SECRET });
  const body = { ...addSampleJob(server.app, owner, provider), method: 'cash' };
  const { id } = await supplier.create('/payments', body);
  await decideAsAdmin(server.app, provider, 'Withdrawn, so its name is private');
  return [
    { route: 'GET /payments', stranger: 200 },
    { route: 'GET /payments', url: '/payments?as=supplier', stranger: 403 },
    {
      route: 'GET /payments/takings',
      url: '/payments/takings?as=yard&date=2027-01-06',
      stranger: 403,
    },
    { route: 'GET /payments/:id', url: `/payments/${id}`, stranger: 404 },
    {
      route: 'PATCH /payments/:id',
      url: `/payments/${id}`,
      body: { method: 'card' },
      stranger: 404,
    },
    { route: 'POST /payments', body, stranger: 404 },
  ];
};
