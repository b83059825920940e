import { addProvider, decideAsAdmin } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';
import { addSampleJob } from '../../testing/sampleJob.js';

export default async ({ server, owner }) => {
  const { app } = server;
  const provider = await addProvider(app, await server.signUp(), 'garage');
  const body = { ...addSampleJob(app, owner, provider), stars: 4, comment: SECRET };
  const url = `/reviews/${(await owner.create('/reviews', body)).id}`;
  await decideAsAdmin(app, provider, 'Withdrawn, so its reviews are no longer public');
  const why = { reason: 'Sample reason' };
  return [
    { route: 'GET /reviews', stranger: 200 },
    { route: 'GET /reviews', url: `/reviews?providerId=${provider.id}`, stranger: 200 },
    { route: 'GET /reviews/:id', url, stranger: 404 },
    { route: 'POST /reviews', body, stranger: 404 },
    { route: 'PATCH /reviews/:id', url, body: { stars: 1 }, stranger: 404 },
    { route: 'PATCH /reviews/:id', url, body: { reply: 'Thanks' }, stranger: 404 },
    { route: 'POST /reviews/:id/report', url: `${url}/report`, body: why, stranger: 404 },
    { route: 'GET /admin/reviews', stranger: 403 },
    { route: 'POST /admin/reviews/:id/hide', url: `/admin${url}/hide`, body: why, stranger: 403 },
    { route: 'POST /admin/reviews/:id/keep', url: `/admin${url}/keep`, body: why, stranger: 403 },
  ];
};
