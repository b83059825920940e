// What holds a garage's bays. Writes run under the lock on its `providers` row.
import { randomUUID } from 'node:crypto';
import { MAX_BLOCK_DAYS } from '../../../domain/bookings/fields.js';
import { holdOf } from '../../../domain/bookings/hold.js';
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

export const holdOfRow = (row) => holdOf({ ...row, steps: JSON.parse(row.steps) });

/** The holds of these open bookings that meet the window. A started one may lie before its slot. */
async function bookedDuring(open, window) {
  const rows = await open
    .select(['id', 'status', 'steps', 'slotStart', 'slotEnd', 'vehicleId'])
    .where('slotEnd', '>', window.start)
    .where((eb) => eb('slotStart', '<', window.end).or('status', 'in', STARTED_STATUSES))
    .execute();
  return rows
    .map((row) => ({ id: row.id, ...holdOfRow(row) }))
    .filter((hold) => overlaps(hold, window));
}

async function holdsDuring(db, garageId, { start, end }) {
  const bookings = await bookedDuring(openBookingsOf(db, garageId), { start, end });
  const blocks = await blocksAfter(db, garageId, start).where('start', '<', end).execute();
  return [...bookings, ...blocks.map(({ start, end }) => ({ start, end }))];
}

const refuseSlot = (reason) => conflict(reason, { fields: { slotStart: reason } });

export async function listSlots(db, garageId, date, now) {
  const start = instantInTanzania(date, '00:00');
  const holds = await holdsDuring(db, garageId, { start, end: later(start, DAY) });
  return slotsOn(await loadSchedule(db, garageId), holds, date, now);
}

/** Why a booking cannot hold this time, or null. */
async function roomObstacle(tx, schedule, { id, garageId, ownerId, vehicleId }, slot) {
  const isOther = (hold) => hold.id !== id;
  const others = (await holdsDuring(tx, garageId, slot)).filter(isOther);
  if (freeBays(schedule, others, slot) === 0) return 'slot_taken';
  const ofVehicle = tx
    .selectFrom('bookings')
    .where((eb) => eb.and({ ownerId, endedAt: null, vehicleId }));
  return (await bookedDuring(ofVehicle, slot)).some(isOther) ? 'vehicle_booked' : null;
}

/**
 * The columns of a slot with a free bay, at a time when the vehicle is booked nowhere else; the
 * owner's lock keeps that true. A booking that moves does not stand in its own way.
 */
export async function takeSlot(tx, booking, slotStart, now) {
  const schedule = await loadSchedule(tx, booking.garageId);
  const slot = slotAt(schedule, slotStart);
  const obstacle = slotObstacle(schedule, slotStart, now);
  if (obstacle) throw invalid({ slotStart: obstacle });
  const taken = await roomObstacle(tx, schedule, booking, slot);
  if (taken) throw refuseSlot(taken);
  return { slotStart, slotEnd: slot.end };
}

/** For a step that is taken back: whatever time the booking has let go of must still be free. */
export async function assertBayStillFree(tx, booking, restored, now) {
  const hold = holdOfRow(restored);
  const isHeld = !booking.endedAt && holdOfRow(booking).start === hold.start;
  if (isHeld || hold.end <= now) return;
  const schedule = await loadSchedule(tx, booking.garageId);
  if (await roomObstacle(tx, schedule, booking, hold)) throw conflict('undo_taken');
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
  const holds = await holdsDuring(tx, garageId, { start, end });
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
