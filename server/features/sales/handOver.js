// The buyer gets copies under new ids, so nothing that the seller's phone still holds can reach them.
import { randomUUID } from 'node:crypto';
import { newRecord } from '../../../domain/records/applyEdit.js';
import { RESOURCES, resourcesWhere } from '../../../domain/records/resources.js';
import { emptyVehicleRecord } from '../../../domain/records/vehicleRecord.js';
import { entriesForBuyer, typedTwins, vehicleForBuyer } from '../../../domain/sales.js';
import { moveAttestations } from '../attestations/queries.js';
import { copyFiles, describeFile, fileIdOf } from '../files/files.js';
import { moveTrail } from '../proofs/trail.js';
import { livingRecords, vehicleRecordOf } from '../records/queries.js';
import { BODY, rowFor } from '../records/rows.js';
import { saveVehicle } from './markSold.js';

const MAY_GO = resourcesWhere(({ goesWithSale, hasReading }) => goesWithSale || hasReading);

async function loadRecord(tx, vehicleId, resources) {
  const rows = livingRecords(tx).select(BODY).where('vehicleId', '=', vehicleId);
  return vehicleRecordOf(await rows.where('resource', 'in', ['vehicles', ...resources]).execute());
}

async function loadWithPlate(tx, ownerId, plate) {
  const own = await tx
    .selectFrom('vehicles')
    .select('id')
    .where((eb) => eb.and({ ownerId, plate }))
    .where('deletedAt', 'is', null)
    .where('soldOn', 'is', null)
    .executeTakeFirst();
  return own ? loadRecord(tx, own.id, ['documents', 'service-records']) : emptyVehicleRecord();
}

/** The same entries, each naming the buyer's own copy of its file. One whose file is lost stays behind. */
async function withOwnFiles({ app, tx }, entries, ownerId) {
  const fileIds = entries.flatMap(({ record }) => fileIdOf(record.fileUrl) ?? []);
  const copies = await copyFiles(app, tx, fileIds, ownerId);
  return entries.flatMap((entry) => {
    if (!entry.record.fileUrl) return entry;
    const copy = copies.get(fileIdOf(entry.record.fileUrl));
    if (!copy) return [];
    const { url, type, ...previews } = describeFile(copy);
    return { ...entry, record: { ...entry.record, fileUrl: url, fileType: type, ...previews } };
  });
}

function rowsOf(entries) {
  const rows = new Map();
  // A parent's kind is declared before its children's.
  for (const { resource, record } of entries) {
    const parentRow = rows.get(record[RESOURCES[resource].parent?.field]);
    rows.set(record.id, rowFor(resource, record, { parentRow }));
  }
  return [...rows.values()];
}

/** Gives the buyer a sold vehicle's record. Call it under the seller's lock. */
export async function handOver(writer, vehicle, buyerId, { costs, receipts }) {
  const { app, tx } = writer;
  await writer.lockOwner(buyerId);
  const sold = await loadRecord(tx, vehicle.id, MAY_GO);
  const held = await loadWithPlate(tx, buyerId, vehicle.plate);
  const own = held.vehicle;
  const making = { access: { userId: buyerId }, now: app.clock.now() };
  const start = own ?? newRecord('vehicles', { id: randomUUID(), ownerId: buyerId }, making);
  await saveVehicle(writer, { ...start, ...vehicleForBuyer(sold, own) }, { isNew: !own });

  const recordIds = new Map([[vehicle.id, start.id]]);
  // The original takes the place of what the buyer typed, so their receipts stay with it.
  const twins = typedTwins(sold, held);
  for (const [id, typed] of twins) recordIds.set(id, typed.id);
  function idFor(id) {
    if (!recordIds.has(id)) recordIds.set(id, randomUUID());
    return recordIds.get(id);
  }
  const entries = entriesForBuyer({
    sold,
    held,
    twins,
    vehicleId: start.id,
    costs,
    receipts,
    idFor,
  });
  const rows = rowsOf(await withOwnFiles(writer, entries, buyerId));
  await writer.write(buyerId, rows, rows.length - twins.size);

  const move = { fromVehicleId: vehicle.id, toVehicleId: start.id, recordIds };
  await moveAttestations(tx, move);
  await moveTrail(tx, move);
  await saveVehicle(writer, { ...vehicle, handedOver: true });
}
