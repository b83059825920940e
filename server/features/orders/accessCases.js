import { addSupplier, orderOf } from '../../samples/parts.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server, owner }) => {
  const supplier = await addSupplier(server.app, await server.signUp());
  const body = { ...orderOf([await supplier.addPart(), 1]), delivery: 'delivery', address: SECRET };
  const { id } = await owner.create('/orders', body);
  const url = `/orders/${id}`;
  return [
    { route: 'GET /orders', stranger: 200 },
    { route: 'GET /orders', url: '/orders?as=supplier', stranger: 403 },
    { route: 'GET /orders/:id', url, stranger: 404 },
    { route: 'POST /orders', body: { ...body, id }, stranger: 409 },
    {
      route: 'POST /orders/:id/undo',
      url: `${url}/undo`,
      body: { status: 'confirmed' },
      stranger: 404,
    },
    { route: 'PATCH /orders/:id', url, body: { status: 'cancelled' }, stranger: 404 },
  ];
};
