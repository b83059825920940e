// One edit, from a REST write or from a sync alike. It refuses before it writes anything,
// so a refused edit needs no rollback and the rest of its batch goes on.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { kilometres, optional } from '../../../domain/fields.js';
import * as edits from '../../../domain/records/applyEdit.js';
import { readingToOverwrite } from '../../../domain/records/odometer.js';
import { reopenedFrom } from '../../../domain/records/repeats.js';
import { RESOURCES } from '../../../domain/records/resources.js';
import { conflict, notFound, parseOrRefuse } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { describeFile, findOwnFile } from '../files/files.js';
import { assertMayEdit, audienceOf, findVehicleFor } from './access.js';
import { entryTimeOf, readingsOnDay } from './dayReadings.js';
import { findReminder } from './derived.js';
import { paperEntryTime } from './paperOrder.js';
import { findRows, livingRecords } from './queries.js';
import { rowFor, tombstoneFor } from './rowWriter.js';
import { assertVehicleFits, saveVehicleRow } from './vehicleRows.js';

/** A vehicle's `odometerKm` is derived; setting it records a reading for today. */
export const odometerInput = z.object({ odometerKm: optional(kilometres) });

const DELETED_WITH = {
  documents: ['document-pages', 'reminders'],
  'service-records': ['receipts'],
};

/** The edit's vehicle and the rows that it depends on, read under the owner's lock. */
async function loadTarget(writer, viewer, edit) {
  const { tx, lockOwner } = writer;
  if (edit.resource === 'vehicles' && edit.action === 'create') {
    await lockOwner(viewer.userId);
    const vehicle = { id: edit.recordId, ownerId: viewer.userId, isOwner: true };
    return { vehicle, rows: await findRows(tx, [edit.recordId]) };
  }
  const vehicleId = edit.fields.vehicleId ?? (await findRows(tx, [edit.recordId]))[0]?.vehicleId;
  const vehicle = vehicleId && (await findVehicleFor(tx, viewer, vehicleId));
  if (!vehicle) throw notFound();
  await lockOwner(vehicle.ownerId);
  return { vehicle, rows: await findRows(tx, [...edits.referencedIds(edit), vehicleId]) };
}

async function fileFields(tx, userId, fileUrl) {
  if (!fileUrl) return { fileType: null, previews: [], previewProblem: null };
  const { url, type, ...previews } = describeFile(await findOwnFile(tx, userId, fileUrl));
  return { fileUrl: url, fileType: type, ...previews };
}

async function serverOwnedFields(tx, viewer, vehicle, { resource, action, recordId, fields }, row) {
  if (resource === 'documents' && action === 'create') {
    const createdAt = await paperEntryTime(tx, vehicle.id, viewer.now);
    return { createdAt, ...(await fileFields(tx, viewer.userId, fields.fileUrl)) };
  }
  const isNewFile =
    action === 'create'
      ? 'fileUrl' in RESOURCES[resource].defaults
      : 'fileUrl' in fields && fields.fileUrl !== JSON.parse(row.body).fileUrl;
  if (isNewFile) return fileFields(tx, viewer.userId, fields.fileUrl);
  if (resource === 'odometer-readings' && action === 'create') {
    const createdAt = await entryTimeOf(tx, fields, viewer.now);
    return { createdAt, ...(!vehicle.isOwner && { enteredBy: viewer.userId }) };
  }
  if (resource !== 'reminders' || !fields.status || fields.closedFor) return {};
  const reminder = await findReminder(tx, viewer, vehicle, recordId);
  if (fields.status !== 'scheduled') return { closedFor: reminder?.cycle ?? null };
  const goesOn = reminder?.repeatMonths && !fields.dueDate;
  return { closedFor: goesOn ? reopenedFrom(reminder, JSON.parse(row.body)) : null };
}

/** The rows that go with a deleted record, or that follow a paper in and out of drivers' sight. */
async function dependentRows(tx, before, after) {
  const resources = DELETED_WITH[after.resource];
  if (!resources || !before || (after.body && after.audience === before.audience)) return [];
  const candidates = await livingRecords(tx)
    .selectAll()
    .where('vehicleId', '=', after.vehicleId)
    .where('resource', 'in', resources)
    .execute();
  const rows = candidates.filter(({ resource, body }) =>
    edits.isDeletedWith(after.resource, after.id, resource, JSON.parse(body)),
  );
  if (!after.body) return rows.map(tombstoneFor);
  return rows.map((row) => ({
    ...row,
    audience: audienceOf(row.resource, {}, { parentRow: after, previousRow: row }),
  }));
}

async function setTodaysReading(writer, viewer, vehicleId, odometerKm) {
  const date = dateInTanzania(viewer.now);
  const existing = readingToOverwrite(await readingsOnDay(writer.tx, vehicleId, date), { date });
  await storeEdit(writer, viewer, {
    resource: 'odometer-readings',
    action: existing ? 'update' : 'create',
    recordId: existing?.id ?? randomUUID(),
    fields: { vehicleId, date, odometerKm },
  });
}

/** Gives `{ vehicle, record }`, the record being null when deleted. Throws a Refusal. */
export async function storeEdit(writer, viewer, given) {
  const { tx } = writer;
  const edit = { ...given, fields: edits.parseEditFields(given) };
  const { resource, action, recordId } = edit;
  const { odometerKm = null } =
    resource === 'vehicles' ? parseOrRefuse(odometerInput, given.fields ?? {}) : {};

  const { vehicle, rows } = await loadTarget(writer, viewer, edit);
  const findRow = (name, id) =>
    rows.find((row) => row.resource === name && row.id === id && row.vehicleId === vehicle.id);
  const previousRow = findRow(resource, recordId);
  assertMayEdit(vehicle, viewer.userId, edit, previousRow);
  // An id is taken across resources, because derived reminders borrow their sources' ids.
  if (action === 'create' && !previousRow && rows.some(({ id }) => id === recordId)) {
    throw conflict('id_taken');
  }

  const find = (name, id) => findRow(name, id) && JSON.parse(findRow(name, id).body);
  const record = edits.applyEdit(edit, { ...viewer, find });
  if (record) {
    Object.assign(record, await serverOwnedFields(tx, viewer, vehicle, edit, previousRow));
  }
  if (resource === 'vehicles') await assertVehicleFits(tx, record);

  const { parent } = RESOURCES[resource];
  const parentId = record && parent && record[parent.field];
  const parentRows = parentId ? await findRows(tx, [parentId]) : [];
  const parentRow = parentRows.find((candidate) => candidate.resource === parent.resource);
  const row = record
    ? rowFor(resource, record, { parentRow, previousRow })
    : tombstoneFor(previousRow);
  const dependents = await dependentRows(tx, previousRow, row);
  const added = record
    ? Number(!previousRow)
    : -Number(Boolean(previousRow.body)) - dependents.length;
  await writer.write(vehicle.ownerId, [row, ...dependents], added);

  if (resource === 'vehicles') await saveVehicleRow(tx, record);
  if (odometerKm !== null && !record.deletedAt) {
    await setTodaysReading(writer, viewer, recordId, odometerKm);
  }
  return { vehicle, record };
}
