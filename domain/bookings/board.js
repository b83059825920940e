import { dateInTanzania } from '../time.js';
import { timeOf } from './hold.js';
import { isStarted } from './statuses.js';

export const COLUMNS = ['new', 'waiting', 'bays', 'done'];

/** A request, a wish to cancel, a clash or an owner's proposal. The garage's own proposal is an answer. */
function waitsForAnswer({ status, cancelAskedAt, clash, proposal }) {
  if (cancelAskedAt || proposal?.by === 'owner') return true;
  return !proposal && (status === 'requested' || Boolean(clash));
}

/**
 * Where a garage's open jobs stand, soonest first. One with a question is also where its work is.
 * `later` is what waits for another day, or for its owner to agree a time.
 */
export function arrangeBoard(open, today) {
  const jobs = [...open].sort((a, b) => a.slotStart.localeCompare(b.slotStart));
  const isToday = (job) => job.status === 'accepted' && dateInTanzania(job.slotStart) <= today;
  const unstarted = jobs.filter((job) => !isStarted(job));
  return {
    new: jobs.filter(waitsForAnswer),
    waiting: unstarted.filter(isToday),
    later: unstarted.filter((job) => !isToday(job) && !waitsForAnswer(job)),
    bays: jobs
      .filter(isStarted)
      .sort((a, b) => a.outOfBay - b.outOfBay || timeOf(a).localeCompare(timeOf(b))),
  };
}

/** Where a phone opens the board: a garage of walk-ins has no requests to look at. */
export const openingColumn = (board) =>
  COLUMNS.find((column) => board[column]?.length > 0) ?? COLUMNS[0];
