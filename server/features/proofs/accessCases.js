import { uploadPhoto } from '../../samples/vehicles.js';

export default async function accessCases({ owner, vehicle }) {
  const url = `/vehicles/${vehicle.id}/proofs`;
  const link = await owner.create(url, { costs: true });
  const service = await owner.create('/service-records', {
    vehicleId: vehicle.id,
    date: '2026-12-01',
    description: 'Oil',
  });
  const receipt = await owner.create('/receipts', {
    vehicleId: vehicle.id,
    serviceRecordId: service.id,
    fileUrl: await uploadPhoto(owner),
  });
  const ownerOnly = { stranger: 404, manager: 404 };
  return [
    { route: 'POST /vehicles/:id/proofs', url, body: { costs: false }, ...ownerOnly },
    { route: 'GET /vehicles/:id/proofs', url, ...ownerOnly },
    { route: 'DELETE /proofs/:id', url: `/proofs/${link.id}`, ...ownerOnly },
    { route: 'GET /p/history/:token', url: link.url, public: true },
    {
      route: 'GET /p/history/:token/receipts/:id',
      url: `${link.url}/receipts/${receipt.id}`,
      public: true,
    },
  ];
}
