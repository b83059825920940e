// An owner who can no longer cancel asks the garage to. It agrees by cancelling, or declines here.
import { invalid } from '../../../domain/refusal.js';
import { assertOpen, assertParty } from './checks.js';

export const NO_WISH = { cancelAskedAt: null, cancelAskReason: null, cancelRefusal: null };

export function cancelWishes(app, jobs) {
  async function save(tx, before, columns, notice) {
    const booking = await jobs.update(tx, before, { ...NO_WISH, ...columns });
    const restsOn = ['cancelAskedAt', 'endedAt'];
    await jobs.tell(tx, booking, [{ ...notice, about: booking.updatedAt, restsOn }]);
  }

  async function ask(tx, found, { reason }) {
    assertParty(found, 'owner');
    assertOpen(found.job);
    if (found.job.cancelAskedAt) return;
    const wish = { cancelAskedAt: app.clock.now(), cancelAskReason: reason };
    await save(tx, found.job, wish, { to: ['provider'], type: 'bookingCancelAsked' });
  }

  /** The garage declines the wish, or the owner withdraws it. */
  async function close(tx, found, { status, reason }) {
    const isDeclined = status === 'declined';
    assertParty(found, isDeclined ? 'provider' : 'owner');
    assertOpen(found.job);
    if (isDeclined && !reason) throw invalid({ reason: 'required' });
    if (!found.job.cancelAskedAt) return;
    const notice = isDeclined
      ? { to: ['owner'], type: 'bookingCancelRefused', params: { reason } }
      : { to: ['provider'], type: 'bookingWantedAgain' };
    await save(tx, found.job, isDeclined && { cancelRefusal: reason }, notice);
  }

  return { ask, close };
}
