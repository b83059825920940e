// Taking back a provider's last step. The step's columns get their old values again and the kind's
// `moved` runs as for any move; whatever else the step did is for the kind's `undo` to reverse or refuse.
import { z } from 'zod';
import { choice } from '../../../domain/fields.js';
import { conflict, forbidden } from '../../../domain/refusal.js';
import { SERVING_PARTIES, undoOf } from '../../../domain/undo.js';
import { retractNoticesOfStep } from './notices.js';
import { findAbout } from './subjects.js';

export const undoSchema = ({ statuses }) => ({
  summary: 'Take back my last step as the provider, named by the status that it led to',
  body: z.object({ status: choice(statuses.statuses) }),
});

async function assertNothingRestsOnIt(tx, kind, job, restored) {
  const subject = { subjectType: kind.type, subjectId: job.id };
  if (await findAbout(tx, 'reviews', subject)) throw conflict('undo_reviewed');
  const isPaid = kind.bill && (await findAbout(tx, 'payments', subject));
  if (isPaid && !kind.bill(restored).payable) throw conflict('undo_paid');
}

export async function undoStep({ app, kind, writes }, tx, { job, provider, parties }, status) {
  if (!parties.some((party) => SERVING_PARTIES.includes(party))) throw forbidden();
  const steps = JSON.parse(job.steps);
  const last = steps.at(-1);
  // A repeat, after a lost reply.
  if (last.undone?.status === status) return;
  const now = app.clock.now();
  const owner = tx.selectFrom('users').select('deletedAt').where('id', '=', job.ownerId);
  const undo = job.status === status && undoOf(steps, parties, now);
  if (!undo || (await owner.executeTakeFirst())?.deletedAt) throw conflict('undo_too_late');
  // A sold vehicle has no open jobs, and a hire opened again would share its papers.
  const vehicle = tx
    .selectFrom('vehicles')
    .select('soldOn')
    .where('id', '=', job.vehicleId ?? '');
  if ((await vehicle.executeTakeFirst())?.soldOn) throw conflict('undo_too_late');

  const earlier = { ...steps.at(-2), undone: { status, at: now } };
  const columns = {
    ...last.replaced,
    ...{ status: undo.status, endedAt: null, updatedAt: now },
    steps: JSON.stringify([...steps.slice(0, -2), earlier]),
  };
  const restored = { ...job, ...columns };
  const own = await kind.undo?.(tx, { job, restored, provider, now });
  await assertNothingRestsOnIt(tx, kind, job, restored);

  const saved = await writes.update(tx, job, { ...columns, ...own });
  await kind.moved?.(tx, saved, job, last.by);
  await retractNoticesOfStep(app, tx, kind, job);
  const textOf = (name) => `${kind.texts ?? kind.table}.status.${name}`;
  const params = {
    business: provider.businessName,
    undoneKey: textOf(status),
    statusKey: textOf(undo.status),
  };
  await writes.tell(tx, saved, [
    { to: ['owner'], type: 'stepUndone', about: `${status}@${now}`, params },
  ]);
}
