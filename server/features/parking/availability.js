// Whatever takes or changes a space first locks its yard's `providers` row.
import { sql } from 'kysely';
import { occupancyOf } from '../../../domain/parking/charge.js';
import { OPEN_STATUSES, OVERSTAY_HOLDS } from '../../../domain/parking/reservations.js';
import { later } from '../../../domain/time.js';
import { countRows, lockRow } from '../../database/portable.js';

/** A reservation lasts for its window, or from its vehicle's arrival, however early. */
const overlaps = ({ start, end }) =>
  sql`("end" > ${start} and ("status" = 'checked_in' or "start" < ${end}))`;

/** A vehicle past its end also holds its space for the windows that start soon. */
const holds = (window, now) =>
  window.start < later(now, OVERSTAY_HOLDS)
    ? sql`(${overlaps(window)} or ("status" = 'checked_in' and "end" <= ${now}))`
    : overlaps(window);

const openReservationsIn = (db, spaceId) =>
  db
    .selectFrom('reservations')
    .select('reservations.id')
    .where('spaceId', '=', spaceId)
    .where('status', 'in', OPEN_STATUSES);

export const isSpaceReserved = async (db, spaceId) =>
  Boolean(await openReservationsIn(db, spaceId).limit(1).executeTakeFirst());

/** The spaces in use that nothing holds, other than the reservation `exceptId`. */
function freeSpaces(db, window, now, exceptId = '') {
  const holders = openReservationsIn(db, sql.ref('parkingSpaces.id'))
    .where(holds(window, now))
    .where('reservations.id', '<>', exceptId);
  return db
    .selectFrom('parkingSpaces')
    .where('active', '=', 1)
    .where(({ not, exists }) => not(exists(holders)));
}

/** The cheapest free space of a yard, or that space if it is named and free. */
export function findFreeSpace(tx, { yardId, spaceId, exceptId, ...window }, now) {
  return freeSpaces(tx, window, now, exceptId)
    .selectAll()
    .where((eb) => eb.and({ yardId, ...(spaceId && { id: spaceId }) }))
    .orderBy('hourlyRateTzs')
    .orderBy('labelKey')
    .limit(1)
    .executeTakeFirst();
}

/** Whether some space has been free for this reservation from its start until now. */
export async function hadSpaceAllAlong(tx, job, now) {
  const leftSince = tx
    .selectFrom('reservations')
    .select('reservations.id')
    .whereRef('spaceId', '=', 'parkingSpaces.id')
    .where('endedAt', '>', job.start)
    .where((eb) => eb.or([eb('checkedOutAt', '>', job.start), overlaps(job)]));
  const free = freeSpaces(tx, job, now, job.id)
    .select('id')
    .where('yardId', '=', job.yardId)
    .where(({ not, exists }) => not(exists(leftSince)));
  return Boolean(await free.limit(1).executeTakeFirst());
}

const reservationsOfVehicle = (tx, vehicleId) =>
  tx.selectFrom('reservations').select('id').where('vehicleId', '=', vehicleId).limit(1);

/** Whether the vehicle has a space, in any yard, for some of this window. */
export async function isVehicleParked(tx, vehicleId, window) {
  // Its owner and a manager may reserve in two yards at once.
  await lockRow(tx, 'vehicles', vehicleId);
  const open = reservationsOfVehicle(tx, vehicleId).where('status', 'in', OPEN_STATUSES);
  return Boolean(await open.where(overlaps(window)).executeTakeFirst());
}

/** Only in this yard: another's forgotten check-out must not shut out a vehicle at the gate. */
export async function isVehicleInside(tx, { vehicleId, yardId }) {
  const inside = reservationsOfVehicle(tx, vehicleId).where((eb) =>
    eb.and({ yardId, status: 'checked_in' }),
  );
  return Boolean(await inside.executeTakeFirst());
}

/** For each of these yards that has room: `{ freeSpaces, hourlyRateTzs }`, at its lowest rate. */
export async function vacanciesOf(db, yardIds, window, now) {
  if (yardIds.length === 0) return new Map();
  const rows = await freeSpaces(db, window, now)
    .select(({ fn }) => [
      'yardId',
      fn.countAll().as('freeSpaces'),
      fn.min('hourlyRateTzs').as('hourlyRateTzs'),
    ])
    .where('yardId', 'in', yardIds)
    .groupBy('yardId')
    .execute();
  return new Map(rows.map(({ yardId, ...vacancy }) => [yardId, vacancy]));
}

export const vehiclesInside = (db, yardId) =>
  db
    .selectFrom('reservations')
    .select(['id', 'plate', 'spaceLabel', 'code'])
    .where((eb) => eb.and({ yardId, status: 'checked_in' }))
    .orderBy('checkedInAt')
    .execute();

export async function readOccupancy(db, yardId) {
  const counts = {
    checkedIn: await countRows(db, 'reservations', { yardId, status: 'checked_in' }),
    activeSpaces: await countRows(db, 'parkingSpaces', { yardId, active: 1 }),
  };
  return { yardId, ...counts, occupancy: occupancyOf(counts) };
}

export async function publishOccupancy(app, tx, yard) {
  app.events.publish(tx, [yard.userId], 'occupancy.changed', await readOccupancy(tx, yard.id));
}
