// One edit, from a REST write or from a sync alike.
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { kilometres, optional } from '../../../domain/fields.js';
import { isAmong } from '../../../domain/records/access.js';
import { applyEdit, parseEditFields, referencedIds } from '../../../domain/records/applyEdit.js';
import { readingsOf, readingToOverwrite } from '../../../domain/records/odometer.js';
import { childResourcesOf, parentIdOf, RESOURCES } from '../../../domain/records/resources.js';
import { childrenOf } from '../../../domain/records/vehicleRecord.js';
import { conflict, notFound, parseOrRefuse } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { accessToFleet, findVehicleFor } from './access.js';
import { attachFile } from './attachFile.js';
import { closingFields } from './derived.js';
import { accountOfDriver } from './driverLink.js';
import { findRows, livingRecords, vehicleRecordOf } from './queries.js';
import { editsFollowingPaper } from './replacedPapers.js';
import { recordIn, rowFor, tombstoneFor } from './rows.js';
import { loadReadingsOn } from './ruleInputs.js';
import { assertNotPurged } from './tombstones.js';
import { assertEntryFits, assertVehicleFits, saveVehicleRow } from './vehicleRows.js';

/** A vehicle's `odometerKm` is derived; setting it records a reading for today. */
export const odometerInput = z.object({ odometerKm: optional(kilometres) });

async function findTargetVehicle(tx, viewer, { resource, action, recordId, fields }) {
  if (resource === 'vehicles' && action === 'create') {
    const ownerId = fields.managedFor ?? viewer.userId;
    const access = await accessToFleet(tx, viewer.userId, ownerId);
    return access && { id: recordId, ownerId, access };
  }
  const vehicleId = fields.vehicleId ?? (await findRows(tx, [recordId]))[0]?.vehicleId;
  return vehicleId && findVehicleFor(tx, viewer, vehicleId);
}

/** The edit's vehicle and the rows that it depends on, read under the owner's lock. */
async function loadTarget({ tx, lockOwner }, viewer, edit) {
  const vehicle = await findTargetVehicle(tx, viewer, edit);
  if (!vehicle) throw notFound();
  await lockOwner(vehicle.ownerId);
  const rows = await findRows(tx, [...referencedIds(edit), vehicle.id]);
  // A change does not name its record's parent.
  const own = rows.find(({ resource, id }) => resource === edit.resource && id === edit.recordId);
  const parentId = own?.body && parentIdOf(edit.resource, recordIn(own));
  return { vehicle, rows: parentId ? [...rows, ...(await findRows(tx, [parentId]))] : rows };
}

/** The rows that go with a deleted record, or that follow it in and out of someone's sight. */
async function childRows(tx, before, after) {
  const resources = childResourcesOf(after.resource);
  if (!before || resources.length === 0) return [];
  const hasSameReaders = after.audience === before.audience && after.driverId === before.driverId;
  if (after.body && hasSameReaders) return [];
  const candidates = await livingRecords(tx)
    .selectAll()
    .where('vehicleId', '=', after.vehicleId)
    .where('resource', 'in', resources)
    .where('body', 'like', `%${after.id}%`)
    .execute();
  const children = childrenOf(vehicleRecordOf(candidates), after.resource, after.id);
  return children.map(({ resource, record }) => {
    const previousRow = candidates.find((row) => row.resource === resource && row.id === record.id);
    if (!after.body) return tombstoneFor(previousRow);
    return rowFor(resource, record, { parentRow: after, previousRow });
  });
}

async function setTodaysReading(writer, viewer, vehicleId, odometerKm) {
  const date = dateInTanzania(viewer.now);
  const readings = readingsOf(await loadReadingsOn(writer.tx, vehicleId, date));
  const existing = readingToOverwrite(readings, { ...viewer, date });
  await storeEdit(writer, viewer, {
    resource: 'odometer-readings',
    action: existing ? 'update' : 'create',
    recordId: existing?.id ?? randomUUID(),
    fields: { vehicleId, date, odometerKm },
  });
}

/**
 * Gives `{ vehicle, record }`, the record being null when deleted. Throws a Refusal before it writes
 * any record, so a refused edit needs no rollback and the rest of its batch goes on.
 */
export async function storeEdit(writer, viewer, given, { isFollowing = false } = {}) {
  const { tx } = writer;
  const edit = { ...given, fields: parseEditFields(given) };
  const { resource, action, recordId } = edit;
  const { odometerKm = null } =
    resource === 'vehicles' ? parseOrRefuse(odometerInput, given.fields ?? {}) : {};

  const { vehicle, rows } = await loadTarget(writer, viewer, edit);
  const { access, ownerId } = vehicle;
  const seen = rows.filter((row) => row.vehicleId === vehicle.id && isAmong(access, row));
  const findRow = (name, id) => seen.find((row) => row.resource === name && row.id === id);
  const find = (name, id) => findRow(name, id) && recordIn(findRow(name, id));
  const previousRow = findRow(resource, recordId);
  const before = find(resource, recordId);

  const now = action === 'delete' ? viewer.now : await writer.nextInstant(ownerId, viewer.now);
  const record = applyEdit(edit, { access, find, now });
  // An id is taken across resources, because derived reminders borrow their sources' ids.
  if (action === 'create' && rows.some(({ id }) => id === recordId)) throw conflict('id_taken');
  if (action === 'create') {
    await assertNotPurged(writer, ownerId, recordId);
    await assertEntryFits(tx, vehicle.id, resource);
  }
  if (resource === 'vehicles') await assertVehicleFits(tx, record);
  if (record && resource === 'reminders') {
    Object.assign(record, await closingFields(tx, viewer, vehicle, edit, before));
  }
  if (record && resource === 'assignments') {
    record.driverUserId = await accountOfDriver(tx, before, record);
  }
  const following =
    resource === 'documents' && !isFollowing
      ? await editsFollowingPaper(tx, vehicle, before, record)
      : [];
  if (record && RESOURCES[resource].hasFile && record.fileUrl !== before?.fileUrl) {
    Object.assign(record, await attachFile(writer, viewer, vehicle, record.fileUrl));
  }

  const parentRow =
    record && findRow(RESOURCES[resource].parent?.resource, parentIdOf(resource, record));
  const row = record
    ? rowFor(resource, record, { parentRow, previousRow })
    : tombstoneFor(previousRow, viewer.userId);
  const children = await childRows(tx, previousRow, row);
  const added = record ? Number(!previousRow) : -Number(Boolean(before)) - children.length;
  await writer.write(ownerId, [row, ...children], added);

  if (resource === 'vehicles') await saveVehicleRow(tx, record);
  if (odometerKm !== null && !record.deletedAt) {
    await setTodaysReading(writer, viewer, recordId, odometerKm);
  }
  for (const next of following) {
    const stored = await storeEdit(writer, viewer, next, { isFollowing: true });
    if (next.recordId === recordId) Object.assign(record, stored.record);
  }
  return { vehicle, record };
}
