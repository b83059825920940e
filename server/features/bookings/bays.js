// What holds a garage's bays. Writes run under the lock on its `providers` row.
import { randomUUID } from 'node:crypto';
import { MAX_BLOCK_DAYS } from '../../../domain/bookings/fields.js';
import { endOfDay, holdOf, vehicleOf } from '../../../domain/bookings/hold.js';
import {
  freeBays,
  overlaps,
  slotAt,
  slotObstacle,
  slotsOn,
} from '../../../domain/bookings/slots.js';
import { STARTED_STATUSES } from '../../../domain/bookings/statuses.js';
import { conflict, invalid, notFound } from '../../../domain/refusal.js';
import { DAY, instantInTanzania, later } from '../../../domain/time.js';
import { findRepeatedCreate } from '../../database/repeatedCreate.js';
import { loadSchedule } from '../garages/schedule.js';
import { slotsOfService } from '../garages/services.js';

const MAX_BLOCKS = 500;

export const openBookingsOf = (db, garageId) =>
  db.selectFrom('bookings').where('garageId', '=', garageId).where('endedAt', 'is', null);

const blocksAfter = (db, garageId, instant) =>
  db
    .selectFrom('bayBlocks')
    .selectAll()
    .where('garageId', '=', garageId)
    .where('end', '>', instant);

export const listBlocks = (db, garageId, now) =>
  blocksAfter(db, garageId, now).orderBy('start').orderBy('id').execute();

export const holdOfRow = (row, now) => holdOf({ ...row, steps: JSON.parse(row.steps) }, now);

const HOLD_COLUMNS = [
  ...['id', 'status', 'steps', 'origin', 'vehicleId', 'plate'],
  ...['slotStart', 'slotEnd', 'outOfBay', 'bayUntil'],
];

export const isStartedRow = (eb) => eb('status', 'in', STARTED_STATUSES);

/** The holds of these open bookings that meet the window. A started one may lie anywhere. */
async function bookedDuring(open, window, now) {
  const inSlot = (eb) => eb('slotEnd', '>', window.start).and('slotStart', '<', window.end);
  const rows = await open
    .select(HOLD_COLUMNS)
    .where((eb) => eb.or([inSlot(eb), isStartedRow(eb)]))
    .execute();
  return rows.flatMap((row) => {
    const hold = holdOfRow(row, now);
    return hold && overlaps(hold, window) ? [{ id: row.id, ...hold }] : [];
  });
}

async function holdsDuring(db, garageId, { start, end }, now) {
  const bookings = await bookedDuring(openBookingsOf(db, garageId), { start, end }, now);
  const blocks = await blocksAfter(db, garageId, start).where('start', '<', end).execute();
  return [...bookings, ...blocks.map(({ start, end }) => ({ start, end }))];
}

/** How many bays have a vehicle in them now, or are blocked, were `entering` to go in as well. */
export async function countBusyBays(db, garageId, now, entering) {
  const inBays = await openBookingsOf(db, garageId)
    .select(['vehicleId', 'plate'])
    .where(isStartedRow)
    .where('outOfBay', '=', 0)
    .execute();
  const blocked = await blocksAfter(db, garageId, now).where('start', '<=', now).execute();
  return new Set(inBays.concat(entering ?? []).map(vehicleOf)).size + blocked.length;
}

/** Whether the job's vehicle can go into a bay now. */
export async function hasBayFor(tx, job, now) {
  const { bays } = await loadSchedule(tx, job.garageId);
  return (await countBusyBays(tx, job.garageId, now, job)) <= bays;
}

const refuseSlot = (reason) => conflict(reason, { fields: { slotStart: reason } });

export async function listSlots(db, garageId, { date, slots }, now) {
  const day = { start: instantInTanzania(date, '00:00'), end: endOfDay(date) };
  const holds = await holdsDuring(db, garageId, day, now);
  return slotsOn(await loadSchedule(db, garageId), holds, date, now, slots);
}

/** Why a booking cannot hold this time, or null. */
async function roomObstacle(tx, schedule, { id, garageId, ownerId, vehicleId }, slot, now) {
  const isOther = (hold) => hold.id !== id;
  const others = (await holdsDuring(tx, garageId, slot, now)).filter(isOther);
  if (freeBays(schedule, others, slot) === 0) return 'slot_taken';
  if (!vehicleId) return null;
  const ofVehicle = tx
    .selectFrom('bookings')
    .where((eb) => eb.and({ ownerId, endedAt: null, vehicleId }));
  return (await bookedDuring(ofVehicle, slot, now)).some(isOther) ? 'vehicle_booked' : null;
}

/**
 * The columns of a time with a free bay for as long as the service takes, when the vehicle is booked
 * nowhere else; the owner's lock keeps that true. A booking that moves does not stand in its own way.
 */
export async function takeSlot(tx, booking, slotStart, now) {
  const schedule = await loadSchedule(tx, booking.garageId);
  const slots = await slotsOfService(tx, booking.garageId, booking.serviceName);
  const obstacle = slotObstacle(schedule, slotStart, now, slots);
  if (obstacle) throw invalid({ slotStart: obstacle });
  const slot = slotAt(schedule, slotStart, slots);
  const taken = await roomObstacle(tx, schedule, booking, slot, now);
  if (taken) throw refuseSlot(taken);
  return { slotStart, slotEnd: slot.end };
}

/** For a step that is taken back: whatever time the booking has let go of must still be free. */
export async function assertBayStillFree(tx, booking, restored, now) {
  const hold = holdOfRow(restored, now);
  if (!hold || hold.end <= now) return;
  const rest = { start: hold.start > now ? hold.start : now, end: hold.end };
  const held = !booking.endedAt && holdOfRow(booking, now);
  if (held && held.start <= rest.start && held.end >= rest.end) return;
  const schedule = await loadSchedule(tx, booking.garageId);
  if (await roomObstacle(tx, schedule, booking, rest, now)) throw conflict('undo_taken');
}

export async function addBlock(tx, garageId, { id, end, note, ...asked }, now) {
  const repeated = await findRepeatedCreate(tx, 'bayBlocks', id, ['garageId', garageId]);
  if (repeated) return repeated;
  const start = asked.start > now ? asked.start : now;
  if (end <= start) throw invalid({ end: 'block_ends_too_early' });
  if (end > later(start, MAX_BLOCK_DAYS * DAY)) throw invalid({ end: 'block_too_long' });

  await tx
    .deleteFrom('bayBlocks')
    .where('garageId', '=', garageId)
    .where('end', '<=', now)
    .execute();
  if ((await listBlocks(tx, garageId, now)).length >= MAX_BLOCKS) throw conflict('too_many_blocks');
  const holds = await holdsDuring(tx, garageId, { start, end }, now);
  if (freeBays(await loadSchedule(tx, garageId), holds, { start, end }) === 0) {
    throw conflict('no_bay_free');
  }
  const block = { id: id ?? randomUUID(), garageId, start, end, note };
  return tx.insertInto('bayBlocks').values(block).returningAll().executeTakeFirst();
}

export async function removeBlock(tx, garageId, id) {
  const removal = tx.deleteFrom('bayBlocks').where((eb) => eb.and({ id, garageId }));
  if (!(await removal.returning('id').executeTakeFirst())) throw notFound();
}

export const eraseBlocks = (tx, garageId) =>
  tx.deleteFrom('bayBlocks').where('garageId', '=', garageId).execute();
