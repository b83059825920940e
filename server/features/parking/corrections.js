// A yard's mistakes at the gate: a step taken back, and a check-out that was pressed late.
import { chargeFor } from '../../../domain/parking/charge.js';
import { conflict, forbidden, invalid } from '../../../domain/refusal.js';
import { findAbout } from '../jobs/subjects.js';
import { correctPayment, removePayment } from '../payments/corrections.js';
import { findFreeSpace, isVehicleInside, isVehicleParked } from './availability.js';

const subjectOf = ({ id }) => ({ subjectType: 'reservation', subjectId: id });

/** A vehicle that is inside after all needs its own space back; for a reservation any will do. */
export async function undoGateStep(app, tx, { job, restored, now }) {
  const { id: exceptId, yardId, spaceId, status, start, end } = restored;
  const isInside = status === 'checked_in';
  const stay = { yardId, exceptId, start: isInside ? now : start, end: end > now ? end : now };
  const space =
    (await findFreeSpace(tx, { ...stay, spaceId }, now)) ??
    (!isInside && (await findFreeSpace(tx, stay, now)));
  const isElsewhere =
    job.endedAt &&
    (isInside ? await isVehicleInside(tx, job) : await isVehicleParked(tx, job.vehicleId, stay));
  if (!space || isElsewhere) throw conflict('undo_taken');
  if (isInside) await removePayment(app, tx, subjectOf(job));
  return { spaceId: space.id, spaceLabel: space.label };
}

/** The payment follows the new time. */
export async function correctCheckOut({ app, jobs }, tx, { job, parties }, { body }) {
  if (!parties.includes('provider')) throw forbidden();
  if (job.status !== 'completed') throw conflict('move_not_allowed');
  const { checkedOutAt } = body;
  if (checkedOutAt === job.checkedOutAt) return;
  if (checkedOutAt < job.checkedInAt || checkedOutAt > job.endedAt) {
    throw invalid({ checkedOutAt: 'check_out_time_range' });
  }
  const { amountTzs } = chargeFor(job.checkedInAt, checkedOutAt, job.hourlyRateTzs);
  const payment = await findAbout(tx, 'payments', subjectOf(job));
  await correctPayment(app, tx, payment, { amountTzs }, { checkedOutAt: job.checkedOutAt });
  await jobs.update(tx, job, { checkedOutAt });
}
