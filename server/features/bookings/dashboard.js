// A garage's lists. New is all that waits for its answer, so an accepted booking can be there as well
// as under its day.
import { STARTED_STATUSES } from '../../../domain/bookings/statuses.js';
import { dateInTanzania, DAY, instantInTanzania, later } from '../../../domain/time.js';
import { countOf } from '../../database/portable.js';
import { loadSchedule } from '../garages/schedule.js';
import { countBusyBays, isStartedRow, openBookingsOf } from './bays.js';

export const VIEWS = ['new', 'today', 'upcoming', 'done'];
const MAX_PAST_WORK = 50;
// A badge says "99+" from here.
const MAX_COUNTED = 100;

/** A request, a wish to cancel, a clash or an owner's proposal. The garage's own proposal is an answer. */
function waitsForGarage(eb, now) {
  const awaitsWork = eb('status', 'not in', STARTED_STATUSES);
  const proposedBy = (side) =>
    eb(eb.fn.coalesce('proposedStart', eb.val('')), '>', now).and('proposedBy', '=', side);
  const isUnsettled = eb('status', '=', 'requested').or('clash', 'is not', null);
  return eb.or([
    eb('cancelAskedAt', 'is not', null),
    eb.and([awaitsWork, proposedBy('owner')]),
    eb.and([awaitsWork, isUnsettled, eb.not(proposedBy('provider'))]),
  ]);
}

export function inView(eb, view, now) {
  const midnight = later(instantInTanzania(dateInTanzania(now), '00:00'), DAY);
  const accepted = (comparison) =>
    eb('status', '=', 'accepted').and('slotStart', comparison, midnight);
  if (view === 'new') return eb.and([eb('endedAt', 'is', null), waitsForGarage(eb, now)]);
  if (view === 'today') return eb.or([isStartedRow(eb), accepted('<')]);
  return view === 'upcoming' ? accepted('>=') : undefined;
}

export async function countBookings(db, garageId, now) {
  const open = openBookingsOf(db, garageId);
  const countView = (view) => countOf(open.where((eb) => inView(eb, view, now)));
  const ended = db
    .selectFrom('bookings')
    .where('garageId', '=', garageId)
    .where('endedAt', '>', '');
  const { bays } = await loadSchedule(db, garageId);
  return {
    new: await countView('new'),
    today: await countView('today'),
    upcoming: await countView('upcoming'),
    done: await countOf(db.selectFrom(ended.select('id').limit(MAX_COUNTED).as('ended'))),
    baysBusy: Math.min(bays, await countBusyBays(db, garageId, now)),
    bays,
  };
}

/** This garage's completed jobs that have these columns, as it wrote them, latest first. */
export async function listWork(db, columns, exceptId = '') {
  const rows = await db
    .selectFrom('bookings')
    .select(['id', 'endedAt', 'serviceName', 'description', 'costTzs', 'odometerKm'])
    .where((eb) => eb.and({ ...columns, status: 'completed' }))
    .where('id', '!=', exceptId)
    // By the index's order first: sorting by `endedAt` would walk all of the garage's jobs.
    .orderBy('createdAt', 'desc')
    .limit(MAX_PAST_WORK)
    .execute();
  return rows
    .sort((a, b) => b.endedAt.localeCompare(a.endedAt))
    .map(({ endedAt, ...work }) => ({ ...work, date: dateInTanzania(endedAt) }));
}

/**
 * The other work on a job's vehicle. The garage knows it by its plate, and a mechanic sees their own.
 * An owner sees only what was done for them, since a plate alone gives nobody anything.
 */
export async function listPastWork(db, job) {
  const { id, garageId, ownerId, vehicleId, plate, mechanicId, parties } = job;
  if (parties.includes('provider')) return listWork(db, { garageId, plate }, id);
  if (!parties.includes('owner')) return listWork(db, { garageId, plate, mechanicId }, id);
  return vehicleId ? listWork(db, { garageId, ownerId, vehicleId }, id) : [];
}
