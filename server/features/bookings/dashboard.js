// A garage's lists. New is all that waits for its answer, so an accepted booking can be there as well
// as under its day.
import { STARTED_STATUSES } from '../../../domain/bookings/statuses.js';
import { dateInTanzania, DAY, instantInTanzania, later } from '../../../domain/time.js';
import { countOf } from '../../database/portable.js';
import { loadSchedule } from '../garages/schedule.js';
import { listBlocks, openBookingsOf } from './bays.js';

export const VIEWS = ['new', 'today', 'upcoming', 'done'];
const MAX_PAST_WORK = 50;
// A badge says "99+" from here.
const MAX_COUNTED = 100;

const isStarted = (eb) => eb('status', 'in', STARTED_STATUSES);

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
  if (view === 'today') return eb.or([isStarted(eb), accepted('<')]);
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
  const blocked = (await listBlocks(db, garageId, now)).filter(({ start }) => start <= now);
  const inWork = await open.where(isStarted).select('vehicleId').distinct().execute();
  return {
    new: await countView('new'),
    today: await countView('today'),
    upcoming: await countView('upcoming'),
    done: await countOf(db.selectFrom(ended.select('id').limit(MAX_COUNTED).as('ended'))),
    baysBusy: Math.min(bays, blocked.length + inWork.length),
    bays,
  };
}

/** This garage's other completed bookings on the vehicle, as it wrote them. A mechanic sees their own. */
export async function listPastWork(db, { id, garageId, vehicleId, mechanicId, parties }) {
  if (!vehicleId) return [];
  const isMechanicOnly = parties.every((party) => party === 'mechanic');
  const same = { garageId, vehicleId, status: 'completed', ...(isMechanicOnly && { mechanicId }) };
  const rows = await db
    .selectFrom('bookings')
    .select(['id', 'endedAt', 'serviceName', 'description', 'costTzs', 'odometerKm'])
    .where((eb) => eb.and(same))
    .where('id', '!=', id)
    .orderBy('endedAt', 'desc')
    .limit(MAX_PAST_WORK)
    .execute();
  return rows.map(({ endedAt, ...work }) => ({ ...work, date: dateInTanzania(endedAt) }));
}
