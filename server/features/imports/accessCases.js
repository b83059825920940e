import { fileForm } from '../../samples/localClient.js';

export default async function accessCases({ owner, vehicle }) {
  const history = () => fileForm('Date,Description\n2026-03-05,Oil\n', 'history.csv');
  const { importId } = await owner.create(`/vehicles/${vehicle.id}/import`, history());
  const fleet = `?managedFor=${owner.user.id}`;
  return [
    ['POST /vehicles/:id/import', `/vehicles/${vehicle.id}/import`, history()],
    [
      'POST /vehicles/import',
      `/vehicles/import${fleet}`,
      fileForm('Plate\nT777AAA\n', 'fleet.csv'),
    ],
    [
      'POST /money/import',
      `/money/import?vehicleId=${vehicle.id}`,
      fileForm('Date,Income\n2026-03-05,30000\n', 'money.csv'),
    ],
    ['GET /vehicles/export.xlsx', `/vehicles/export.xlsx${fleet}`],
    ['GET /imports', `/imports${fleet}`],
    ['POST /imports/:id/undo', `/imports/${importId}/undo`],
  ].map(([route, url, body]) => ({ route, url, body, stranger: 404 }));
}
