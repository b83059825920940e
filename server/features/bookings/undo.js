import { mayQuote } from '../../../domain/bookings/quotes.js';
import { hasLapsed, isStarted } from '../../../domain/bookings/statuses.js';
import { conflict } from '../../../domain/refusal.js';
import { withdrawAttestation } from '../attestations/attest.js';
import { withdrawBill } from '../bills/bills.js';
import { assertBayStillFree, hasBayFor } from './bays.js';

export async function undoBookingStep(app, tx, { job, restored, now }) {
  if (hasLapsed(restored, now)) throw conflict('undo_too_late');
  const isQuoted = JSON.parse(job.quotes).length > 0;
  if (isQuoted && !mayQuote(restored.status) && !job.endedAt) throw conflict('undo_quoted');
  // The next vehicle may have gone in since, which must not keep a wrong step from being taken back.
  const hadLeftBay = job.endedAt || job.outOfBay;
  const lostBay = hadLeftBay && isStarted(restored) && !(await hasBayFor(tx, restored, now));
  if (!lostBay) await assertBayStillFree(tx, job, restored, now);
  if (job.status === 'completed') {
    await withdrawBill(app, tx, job);
    await withdrawAttestation(app, tx, { job });
  }
  return lostBay ? { outOfBay: 1 } : {};
}
