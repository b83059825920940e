import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { flag, id } from '../../../domain/fields.js';
import { isAmong } from '../../../domain/records/access.js';
import { RESOURCES } from '../../../domain/records/resources.js';
import { notFound } from '../../../domain/refusal.js';
import { NO_CONTENT, pageOf } from '../../answers.js';
import { neededFor, pageQuery, slicePage } from '../../database/paging.js';
import { refuseChangedCreate } from '../../database/repeats.js';
import { listVehiclesFor, requireReadableVehicle } from './access.js';
import { recordAnswer } from './answers.js';
import { describeVehicles, findReminder, listReminders } from './derived.js';
import { listRecordsJson } from './listRecords.js';
import { findRows } from './queries.js';
import { recordIn } from './rows.js';
import { withRowWriter } from './rowWriter.js';
import { odometerInput, storeEdit } from './storeEdit.js';

const params = z.object({ id });

/** The same five routes for each part of a vehicle's record. */
export default async function restRoutes(app, { resource }) {
  const { db } = app;
  const isVehicles = resource === 'vehicles';
  const viewerOf = ({ userId }) => ({ userId, now: app.clock.now() });

  async function present(viewer, vehicle, record) {
    if (isVehicles) return (await describeVehicles(db, [vehicle]))[0];
    return resource === 'reminders' ? findReminder(db, viewer, vehicle, record.id) : record;
  }

  async function read(viewer, recordId) {
    // A derived reminder is found through its source, which has the same id.
    const rows = await findRows(db, [recordId]);
    const row = rows.find((found) => resource === 'reminders' || found.resource === resource);
    const vehicle = row?.body && (await requireReadableVehicle(db, viewer, row.vehicleId));
    const isVisible = vehicle && (resource === 'reminders' || isAmong(vehicle.access, row));
    const record = isVisible && (await present(viewer, vehicle, recordIn(row)));
    if (!record) throw notFound();
    return record;
  }

  async function list(request, reply) {
    const { query } = request;
    const viewer = viewerOf(request);
    const vehicles = query.vehicleId
      ? [await requireReadableVehicle(db, viewer, query.vehicleId)]
      : await listVehiclesFor(db, viewer, query);
    if (resource === 'reminders')
      return slicePage(
        await listReminders(db, viewer, vehicles, { most: neededFor(query) }),
        query,
      );
    if (isVehicles) {
      const page = slicePage(vehicles, query);
      return { ...page, items: await describeVehicles(db, page.items) };
    }
    reply.type('application/json');
    return listRecordsJson(db, vehicles, resource, query);
  }

  async function write(request, action, recordId) {
    const viewer = viewerOf(request);
    const edit = { resource, action, recordId, fields: request.body };
    const { vehicle, record } = await app.transaction(async (tx) => {
      if (action === 'create') await refuseChangedCreate(tx, viewer.userId, resource, edit.fields);
      return withRowWriter(app, tx, (writer) => storeEdit(writer, viewer, edit));
    });
    return action === 'delete' ? null : present(viewer, vehicle, record);
  }

  async function create(request, reply) {
    const recordId = request.body.id ?? randomUUID();
    try {
      const record = await write(request, 'create', recordId);
      return reply.code(201).send(record);
    } catch (error) {
      // A repeated create gives the record that the first one made.
      if (error.reason !== 'id_taken') throw error;
      return read(viewerOf(request), recordId).catch(() => Promise.reject(error));
    }
  }

  async function update(request) {
    // A derived reminder has its document's or vehicle's id. If that has no deadline, this is a
    // 404.
    if (resource === 'reminders') await read(viewerOf(request), request.params.id);
    return write(request, 'update', request.params.id);
  }

  async function remove(request, reply) {
    await write(request, 'delete', request.params.id);
    return reply.code(204).send();
  }

  const { createSchema, updateSchema } = RESOURCES[resource];
  const extra = isVehicles ? odometerInput.shape : {};
  const filter = isVehicles
    ? { deleted: flag.optional(), sold: flag.optional() }
    : { vehicleId: id.optional() };
  const answer = recordAnswer(resource);
  const route = (verb, schema, response = { 200: answer }) => ({
    schema: { summary: `${verb} ${resource}`, ...schema, response },
  });
  const [all, one] = [`/${resource}`, `/${resource}/:id`];
  const newRecord = createSchema.extend({ id: id.optional(), ...extra });

  app.get(
    all,
    route('List', { querystring: pageQuery.extend(filter) }, { 200: pageOf(answer) }),
    list,
  );
  app.post(all, route('Add to', { body: newRecord }, { 200: answer, 201: answer }), create);
  app.get(one, route('Read one of', { params }), (request) =>
    read(viewerOf(request), request.params.id),
  );
  app.patch(one, route('Change one of', { params, body: updateSchema.extend(extra) }), update);
  app.delete(one, route('Delete one of', { params }, NO_CONTENT), remove);
  if (isVehicles) {
    app.post(`${one}/restore`, route('Restore one of the deleted', { params }), (request) =>
      write(request, 'restore', request.params.id),
    );
  }
}
