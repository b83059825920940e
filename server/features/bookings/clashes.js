// Bookings that new hours, closed days or fewer bays have hit. All runs under the garage's lock.
import { findClashes } from '../../../domain/bookings/clashes.js';
import { awaitsWork } from '../../../domain/bookings/statuses.js';
import { loadSchedule } from '../garages/schedule.js';
import { holdOfRow, isStartedRow, listBlocks, openBookingsOf } from './bays.js';

export function bookingClashes(app, jobs) {
  /** Sets or clears a clash, and tells the owner whether they can count on the time. */
  async function mark(tx, before, clash, columns) {
    const booking = await jobs.update(tx, before, { clash, ...columns });
    if (clash && before.clash) return;
    const type = clash ? 'bookingInDoubt' : 'bookingStands';
    const restsOn = ['clash', 'slotStart', 'endedAt'];
    await jobs.tell(tx, booking, [{ to: ['owner'], type, about: booking.updatedAt, restsOn }]);
  }

  /** Each booking still to come, with the clash that it has now. */
  async function survey(tx, garageId) {
    const now = app.clock.now();
    const open = openBookingsOf(tx, garageId)
      .selectAll()
      .where((eb) => eb.or([eb('slotEnd', '>', now), isStartedRow(eb)]));
    const rows = await open.orderBy('createdAt').orderBy('id').execute();
    const held = rows
      .map((row) => ({ ...row, hold: holdOfRow(row, now) }))
      .filter(({ hold }) => hold);
    const started = held.filter((row) => !awaitsWork(row)).map(({ hold }) => hold);
    const waiting = held.filter(awaitsWork);
    const fixed = [...started, ...(await listBlocks(tx, garageId, now))];
    const clashes = findClashes(await loadSchedule(tx, garageId), fixed, waiting);
    return waiting.map((booking, index) => ({ booking, clash: clashes[index] }));
  }

  /** After a change of schedule. Gives how many bookings are hit. */
  async function follow(tx, garageId) {
    const surveyed = await survey(tx, garageId);
    for (const { booking, clash } of surveyed) {
      if (clash !== booking.clash) await mark(tx, booking, clash);
    }
    return surveyed.filter(({ clash }) => clash).length;
  }

  /** After a bay has come free, which may make room for one that had none. */
  async function relieve(tx, garageId) {
    const crowded = openBookingsOf(tx, garageId).select('id').where('clash', '=', 'no_bay');
    if (!(await crowded.executeTakeFirst())) return;
    for (const { booking, clash } of await survey(tx, garageId)) {
      if (booking.clash && !clash) await mark(tx, booking, null);
    }
  }

  async function keep(tx, booking) {
    if (booking.clash) await mark(tx, booking, null, { keptClash: booking.clash });
  }

  return { follow, relieve, keep };
}
