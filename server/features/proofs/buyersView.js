// What the page tells of a vehicle, before it is put into words.
import { groupBy } from '../../../domain/groupBy.js';
import { isAttestedVehicle, standingOf } from '../../../domain/history/attestation.js';
import { backwardSteps, isReplacement, readingsOf } from '../../../domain/records/odometer.js';
import { READING_RESOURCES, RESOURCES } from '../../../domain/records/resources.js';
import { emptyVehicleRecord } from '../../../domain/records/vehicleRecord.js';
import { notFound } from '../../../domain/refusal.js';
import { dateInTanzania } from '../../../domain/time.js';
import { attestationsOfVehicle } from '../attestations/queries.js';
import { loadVehicleEntry, pagesOf } from '../records/queries.js';
import { recordIn } from '../records/rows.js';
import { trailOf } from './trail.js';

async function loadAll(db, vehicleId, resource) {
  const records = [];
  for await (const rows of pagesOf(db, vehicleId, resource)) records.push(...rows.map(recordIn));
  return records;
}

const isForThisVehicle = (attestation, vehicle) =>
  isAttestedVehicle(attestation, vehicle) &&
  [vehicle.chassisNumber, null].includes(attestation.chassisNumber);

/** The garage's own figures, whatever became of the owner's copy. */
function attestedItem(attestation, record, vehicle) {
  const { bookingId, recordId, date, odometerKm, description, earlier } = attestation;
  const attestedAt = [...earlier, attestation].findLast(({ action }) => action === 'attested').at;
  const isOtherVehicle = !isForThisVehicle(attestation, vehicle);
  const differs = Boolean(record) && standingOf(record, attestation) === 'changed';
  return {
    ...{ id: recordId ?? bookingId, date, odometerKm, description, attestation, record },
    // The copy's stamp puts a day's readings in the order that the owner sees.
    ...{ attestedAt, createdAt: record?.createdAt ?? attestedAt, isOtherVehicle, differs },
    isMarked: isOtherVehicle || differs,
  };
}

/** A garage's own correction is told from its versions, so it is not told from the trail too. */
function unattested(changes, { attestation }) {
  const versions = attestation ? [attestation, ...attestation.earlier] : [];
  return changes.filter(
    ({ was }) =>
      !versions.some((one) => one.date === was.date && one.odometerKm === was.odometerKm),
  );
}

const newestFirst = (a, b) =>
  (a.date < b.date) - (a.date > b.date) || (b.odometerKm ?? 0) - (a.odometerKm ?? 0);

/**
 * Gives `{ vehicle, readings, items }`. The items, newest first, are each service, and each other
 * reading or change that `isMarked` as worth a buyer's question.
 */
export async function buyersView(db, { vehicleId, costs }) {
  const vehicle = await loadVehicleEntry(db, vehicleId);
  if (!vehicle || vehicle.deletedAt) throw notFound();
  const lists = {};
  for (const resource of READING_RESOURCES) {
    lists[RESOURCES[resource].list] = await loadAll(db, vehicleId, resource);
  }
  const copies = new Map(lists.serviceRecords.map((record) => [record.id, record]));
  const attested = (await attestationsOfVehicle(db, vehicleId))
    .filter(({ action }) => action !== 'withdrawn')
    .map((one) => attestedItem(one, copies.get(one.recordId), vehicle));
  for (const { id } of attested) copies.delete(id);
  const own = [...copies.values()].map((record) => {
    const { id, date, odometerKm, description, createdAt } = record;
    return { id, date, odometerKm, description, createdAt, record };
  });
  const services = [...attested, ...own];
  const readings = readingsOf({
    ...emptyVehicleRecord(vehicle),
    ...lists,
    serviceRecords: services,
  });

  const trail = groupBy(await trailOf(db, vehicleId), (change) =>
    change.field === 'odometerKm' ? change.recordId : vehicleId,
  );
  const lowerThan = new Map(backwardSteps(readings).map(([earlier, { id }]) => [id, earlier]));
  const receipts = groupBy(
    costs ? await loadAll(db, vehicleId, 'receipts') : [],
    ({ serviceRecordId }) => serviceRecordId,
  );
  function withMarks(item) {
    const changes = unattested(trail.get(item.id) ?? [], item);
    trail.delete(item.id);
    const marks = { changes, lowerThan: lowerThan.get(item.id), receipts: receipts.get(item.id) };
    const isMarked = item.isMarked || changes.length > 0 || marks.lowerThan || isReplacement(item);
    return { ...item, ...marks, isMarked: Boolean(isMarked) };
  }

  // A fill of fuel is a reading here, and nothing more.
  const otherReadings = readings
    .filter((reading) => !reading.record && !reading.attestation)
    .map((record) => {
      const { id, date, odometerKm, oldOdometerKm, createdAt } = record;
      return withMarks({ id, date, odometerKm, oldOdometerKm, createdAt });
    });
  const standing = [...services.map(withMarks), ...otherReadings.filter((one) => one.isMarked)];
  // What is left of the trail is of entries that are gone, and of the vehicle itself.
  const gone = [...trail].flatMap(([id, changes]) =>
    id === vehicleId
      ? changes.map((change) => ({ date: dateInTanzania(change.at), identity: change }))
      : { ...changes.at(-1).was, changes, isRemoved: true },
  );
  const items = [...standing, ...gone.map((item) => ({ ...item, isMarked: true }))];
  return { vehicle, readings, items: items.sort(newestFirst) };
}
