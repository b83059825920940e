import { addSupplier, SAMPLE_PART } from '../../samples/parts.js';
import { decideAsAdmin } from '../../samples/providers.js';
import { uploadPhoto } from '../../samples/vehicles.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const supplier = await addSupplier(server.app, await server.signUp());
  const url = `/parts/${(await supplier.addPart()).id}`;
  const withdrawn = await addSupplier(server.app, await server.signUp());
  const hidden = await withdrawn.addPart({ name: SECRET, photoUrl: await uploadPhoto(withdrawn) });
  await decideAsAdmin(server.app, withdrawn.profile, 'Withdrawn, so its parts are private');
  return [
    { route: 'GET /parts', stranger: 200 },
    { route: 'GET /parts', url: `/parts?ids=${hidden.id}`, stranger: 200 },
    { route: 'GET /parts', url: `/parts?supplierId=${hidden.supplierId}`, stranger: 200 },
    { route: 'GET /parts', url: '/parts?as=supplier', stranger: 403 },
    { route: 'GET /parts/:id', url, stranger: 200 },
    { route: 'GET /parts/:id', url: `/parts/${hidden.id}`, stranger: 404 },
    { route: 'GET /files/:id', url: hidden.thumbnailUrl, stranger: 404 },
    { route: 'POST /parts', body: SAMPLE_PART, stranger: 403 },
    { route: 'PATCH /parts/:id', url, body: { priceTzs: 1 }, stranger: 404 },
    { route: 'DELETE /parts/:id', url, stranger: 404 },
  ];
};
