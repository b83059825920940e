// A booking's time changes in two ways: the owner moves a request, or one side proposes and the
// other agrees. A proposal holds no bay, and the booked time stands until it is agreed.
import { isJobCard } from '../../../domain/bookings/jobCards.js';
import { awaitsWork, mayChangeSlot, proposalOf } from '../../../domain/bookings/statuses.js';
import { conflict, forbidden, invalid } from '../../../domain/refusal.js';
import { takeSlot } from './bays.js';
import { NO_WISH } from './cancelWishes.js';
import { assertParty } from './checks.js';

const SIDES = ['owner', 'provider'];
const NO_PROPOSAL = { proposedStart: null, proposedBy: null };

const otherSide = (side) => SIDES.find((other) => other !== side);

export function bookingTimes(app, jobs, clashes) {
  const now = () => app.clock.now();

  const tell = (tx, booking, to, type, proposedStart) =>
    jobs.tell(tx, booking, [
      {
        to,
        type,
        about: proposedStart + now(),
        params: { proposedStart },
        expiresAt: proposedStart,
        restsOn: ['status', 'slotStart', 'proposedStart'],
      },
    ]);

  /** A new time settles all that was asked about the old one. */
  async function moveTo(tx, before, slotStart, columns) {
    const slot = await takeSlot(tx, before, slotStart, now());
    const settled = { ...NO_PROPOSAL, ...NO_WISH, clash: null, keptClash: null };
    const booking = await jobs.update(tx, before, { ...slot, ...settled, ...columns });
    await clashes.relieve(tx, booking.garageId);
    return booking;
  }

  /** The garage has agreed a job card's time with the customer itself. */
  async function giveSlot(tx, found, slotStart) {
    assertParty(found, 'provider');
    if (!awaitsWork(found.job)) throw conflict('move_not_allowed');
    if (slotStart === found.job.slotStart) return found.job;
    return moveTo(tx, found.job, slotStart, { origin: 'call' });
  }

  async function changeSlot(tx, found, slotStart) {
    if (isJobCard(found.job)) return giveSlot(tx, found, slotStart);
    assertParty(found, 'owner');
    if (found.job.status !== 'requested') throw conflict('move_not_allowed');
    if (slotStart === found.job.slotStart) return found.job;
    if (!mayChangeSlot(found.job, now())) throw conflict('too_late_to_move');
    const booking = await moveTo(tx, found.job, slotStart);
    await tell(tx, booking, ['provider'], 'bookingMoved', slotStart);
    return booking;
  }

  /** Takes the place of either side's earlier proposal. */
  async function propose(tx, { job, parties }, { slotStart }) {
    const side = SIDES.find((party) => parties.includes(party));
    if (!side) throw forbidden();
    if (!awaitsWork(job) || isJobCard(job)) throw conflict('move_not_allowed');
    if (slotStart === job.slotStart) throw invalid({ slotStart: 'slot_unchanged' });
    if (slotStart === job.proposedStart && side === job.proposedBy) return;
    await takeSlot(tx, job, slotStart, now());
    const booking = await jobs.update(tx, job, { proposedStart: slotStart, proposedBy: side });
    await tell(tx, booking, [otherSide(side)], `timeProposed_${side}`, slotStart);
  }

  async function agree(tx, before, { slotStart, by }) {
    const booking = await moveTo(tx, before, slotStart);
    // A garage that offers or agrees a time for a request has accepted it, which tells the owner.
    const isRequest = booking.status === 'requested';
    const agreed = isRequest ? await jobs.force(tx, booking, 'accepted', {}, 'provider') : booking;
    const to = isRequest && by === 'owner' ? ['mechanic'] : [by, 'mechanic'];
    await tell(tx, agreed, to, 'timeAgreed', slotStart);
  }

  /** An answer names its time, so that nobody agrees to one that they have not seen. */
  async function answer(tx, found, { slotStart, status }) {
    const { job } = found;
    if (!SIDES.some((party) => found.parties.includes(party))) throw forbidden();
    const proposal = proposalOf(job, now());
    if (proposal?.slotStart !== slotStart) {
      const isBookedTime = slotStart === job.slotStart;
      const isDone = status === 'agreed' ? isBookedTime : !isBookedTime && !proposal;
      if (isDone && awaitsWork(job)) return;
      throw conflict('proposal_changed');
    }
    const other = otherSide(proposal.by);
    assertParty(found, status === 'withdrawn' ? proposal.by : other);
    if (status === 'agreed') return agree(tx, job, proposal);
    const booking = await jobs.update(tx, job, NO_PROPOSAL);
    if (status === 'declined') await tell(tx, booking, [proposal.by], 'timeDeclined', slotStart);
    else await tell(tx, booking, [other], 'timeWithdrawn', slotStart);
  }

  return { changeSlot, propose, answer };
}
