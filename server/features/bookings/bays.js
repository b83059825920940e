// What holds a garage's bays. Writes run under the lock on its `providers` row.
import { randomUUID } from 'node:crypto';
import { MAX_BLOCK_DAYS } from '../../../domain/bookings/fields.js';
import { freeBays, slotAt, slotObstacle, slotsOn } from '../../../domain/bookings/slots.js';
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

async function holdsDuring(db, garageId, { start, end }) {
  const bookings = await openBookingsOf(db, garageId)
    .select(['id', 'slotStart as start', 'slotEnd as end'])
    .where('slotStart', '<', end)
    .where('slotEnd', '>', start)
    .execute();
  const blocks = await blocksAfter(db, garageId, start).where('start', '<', end).execute();
  return [...bookings, ...blocks.map(({ start, end }) => ({ start, end }))];
}

export async function listSlots(db, garageId, date, now) {
  const start = instantInTanzania(date, '00:00');
  const holds = await holdsDuring(db, garageId, { start, end: later(start, DAY) });
  return slotsOn(await loadSchedule(db, garageId), holds, date, now);
}

/** The columns of a slot with a free bay. A booking that moves does not stand in its own way. */
export async function takeSlot(tx, { id, garageId }, slotStart, now) {
  const schedule = await loadSchedule(tx, garageId);
  const slot = slotAt(schedule, slotStart);
  const obstacle = slotObstacle(schedule, slotStart, now);
  if (obstacle) throw invalid({ slotStart: obstacle });
  const others = (await holdsDuring(tx, garageId, slot)).filter((hold) => hold.id !== id);
  if (freeBays(schedule, others, slot) === 0) {
    throw conflict('slot_taken', { fields: { slotStart: 'slot_taken' } });
  }
  return { slotStart, slotEnd: slot.end };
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
