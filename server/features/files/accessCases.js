import { fileForm } from '../../samples/localClient.js';
import { samplePhoto, uploadPhoto } from '../../samples/vehicles.js';

export default async ({ owner, document }) => [
  { route: 'POST /files', body: fileForm(await samplePhoto(), 'a.jpg'), stranger: 201 },
  { route: 'POST /files/sizes', body: { urls: [document.fileUrl] }, stranger: 200 },
  { route: 'GET /files/:id', url: document.fileUrl, stranger: 404, driver: 200 },
  { route: 'GET /files/:id', url: await uploadPhoto(owner), stranger: 404 },
  {
    route: 'GET /files/:id/pages/:page',
    url: `${document.fileUrl}/pages/1`,
    stranger: 404,
    manager: 404,
  },
];
