import { addApplication, sampleApplication } from '../../samples/providers.js';
import { SECRET } from '../../testing/accessWorld.js';

export default async ({ server }) => {
  const applicant = await server.signUp();
  const body = await sampleApplication(server.app, applicant, 'garage', { address: SECRET });
  const { id } = await addApplication(server.app, applicant, 'garage', body);
  const admin = `/admin/providers/${id}`;
  return [
    { route: 'GET /providers', stranger: 200 },
    // The licence photo is someone else's.
    { route: 'POST /providers', body, stranger: 400 },
    { route: 'PATCH /providers/:id', url: `/providers/${id}`, body, stranger: 404 },
    { route: 'GET /files/:id', url: body.licencePhotoUrl, stranger: 404 },
    { route: 'GET /admin/providers', stranger: 403 },
    { route: 'GET /admin/providers/:id', url: admin, stranger: 403 },
    { route: 'POST /admin/providers/:id/approve', url: `${admin}/approve`, stranger: 403 },
    { route: 'POST /admin/providers/:id/reject', url: `${admin}/reject`, stranger: 403 },
  ];
};
