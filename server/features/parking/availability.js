// Whatever takes or changes a space first locks its yard's `providers` row.
import { sql } from 'kysely';
import { occupancyOf } from '../../../domain/parking/charge.js';
import { OPEN_STATUSES } from '../../../domain/parking/reservations.js';
import { countRows } from '../../database/portable.js';

/**
 * A reservation holds its space for its window. A vehicle inside holds it from its arrival, however
 * early, and once past its end for every window, since nobody knows when it will leave.
 */
const holds = ({ start, end }, now) =>
  sql`(("status" = 'reserved' and "start" < ${end} and "end" > ${start})
    or ("status" = 'checked_in' and ("end" > ${start} or "end" <= ${now})))`;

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
