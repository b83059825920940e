import { randomUUID } from 'node:crypto';
import { RESOURCE_NAMES } from '../../../domain/records/resources.js';
import { SAMPLE_VEHICLE, uploadPhoto } from '../../samples/vehicles.js';
import { SECRET } from '../../testing/accessWorld.js';

/** One record of each kind that drivers must not see, each with the fields that made it. */
async function addPrivateRecords(owner, vehicleId) {
  const records = [];
  async function add(resource, fields) {
    const body = { vehicleId, ...fields };
    const record = await owner.create(`/${resource}`, body);
    records.push({ resource, body, ...record });
    return record.id;
  }
  const photo = async () => ({ fileUrl: await uploadPhoto(owner) });
  const licence = { type: 'licence', title: SECRET, expiryDate: '2030-01-01', ...(await photo()) };
  await add('document-pages', { documentId: await add('documents', licence), ...(await photo()) });
  const serviceRecordId = await add('service-records', { date: '2026-12-01', description: SECRET });
  await add('receipts', { serviceRecordId, ...(await photo()) });
  await add('reminders', { title: SECRET, dueDate: '2027-05-01' });
  const assignmentId = await add('assignments', {
    name: SECRET,
    since: '2026-12-01',
    ...(await photo()),
  });
  await add('rates', { assignmentId, date: '2026-12-01', amountTzs: 10_000, per: 'day' });
  await add('excused-days', { assignmentId, date: '2026-12-02', note: SECRET });
  await add('faults', { date: '2026-12-01', description: SECRET, closedOn: '2026-12-02' });
  await add('offered-papers', { status: 'declined', ...(await photo()) });
  const paid = { date: '2026-12-01', amountTzs: 1000, note: SECRET };
  await add('expenses', {
    ...paid,
    kind: 'licence',
    documentId: randomUUID(),
    ...(await photo()),
  });
  await add('hand-ins', { ...paid, received: true, ...(await photo()) });
  return records;
}

function oneRecord(resource, id, { read = 404, write = 404, managerDeletes } = {}) {
  const target = { url: `/${resource}/${id}`, stranger: 404 };
  return [
    { ...target, route: `GET /${resource}/:id`, driver: read },
    { ...target, route: `PATCH /${resource}/:id`, body: {}, driver: write },
    { ...target, route: `DELETE /${resource}/:id`, driver: write, manager: managerDeletes },
  ];
}

export default async function accessCases({ owner, vehicle, document }) {
  const vehicleId = vehicle.id;
  const hidden = await addPrivateRecords(owner, vehicleId);
  const [reading] = (await owner.must('GET', '/odometer-readings')).items;
  const readOnly = { read: 200, write: 403 };
  const targets = [
    ...hidden,
    { resource: 'vehicles', id: vehicleId },
    { resource: 'documents', id: document.id },
  ];
  const edits = targets.flatMap(({ resource, id, body = SAMPLE_VEHICLE }) =>
    ['create', 'update', 'delete', 'restore'].map((action) => ({
      id: `${action}-${id}`,
      resource,
      action,
      recordId: id,
      fields: { ...body, title: 'changed', description: 'changed', make: 'changed' },
    })),
  );

  return [
    { route: 'POST /me/sync', body: { edits }, stranger: 200 },
    {
      route: 'POST /vehicles',
      body: { ...SAMPLE_VEHICLE, id: vehicleId },
      stranger: 409,
      driver: 200,
    },
    {
      route: 'POST /vehicles/:id/restore',
      url: `/vehicles/${vehicleId}/restore`,
      stranger: 404,
      manager: 403,
      driver: 403,
    },
    {
      route: 'POST /odometer-readings',
      body: { ...reading, date: '2099-01-01', id: undefined },
      stranger: 404,
      driver: 400,
    },
    { route: 'POST /me/sync/known', body: { ids: [vehicleId] }, stranger: 200 },
    ...oneRecord('vehicles', vehicleId, { ...readOnly, managerDeletes: 403 }),
    ...oneRecord('documents', document.id, readOnly),
    ...oneRecord('odometer-readings', reading.id, readOnly),
    ...oneRecord('reminders', document.id, readOnly),
    ...oneRecord('reminders', hidden[0].id),
    ...hidden.flatMap(({ resource, id, body, fileUrl }) => [
      ...oneRecord(resource, id),
      // The licence's photo is not a manager's to use.
      {
        route: `POST /${resource}`,
        body,
        stranger: 404,
        driver: 403,
        manager: resource === 'documents' ? 400 : undefined,
      },
      ...(fileUrl ? [{ route: 'GET /files/:id', url: fileUrl, stranger: 404 }] : []),
    ]),
    ...RESOURCE_NAMES.map((resource) => ({ route: `GET /${resource}`, stranger: 200 })),
    ...RESOURCE_NAMES.filter((resource) => resource !== 'vehicles').map((resource) => ({
      route: `GET /${resource}`,
      url: `/${resource}?vehicleId=${vehicleId}`,
      stranger: 404,
      driver: 200,
    })),
  ];
}
