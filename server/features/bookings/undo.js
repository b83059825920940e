import { mayQuote } from '../../../domain/bookings/quotes.js';
import { hasLapsed } from '../../../domain/bookings/statuses.js';
import { conflict } from '../../../domain/refusal.js';
import { tombstoneFor } from '../records/rows.js';
import { withRowWriter } from '../records/rowWriter.js';
import { assertBayStillFree } from './bays.js';

/** The record goes from the owner's history, unless they have added to it. */
const removeRecord = (app, tx, { recordId: id, ownerId }) =>
  withRowWriter(app, tx, async ({ lockOwner, write }) => {
    await lockOwner(ownerId);
    const rows = tx.selectFrom('records').selectAll();
    const row = await rows
      .where((eb) => eb.and({ id, resource: 'service-records' }))
      .executeTakeFirst();
    if (!row?.body) return;
    const { createdBy, createdAt, updatedAt } = JSON.parse(row.body);
    if (updatedAt !== createdAt || row.ownerId !== ownerId) throw conflict('undo_record_changed');
    await write(ownerId, [tombstoneFor(row, createdBy)], -1);
  });

export async function undoBookingStep(app, tx, { job, restored, now }) {
  if (hasLapsed(restored, now)) throw conflict('undo_too_late');
  const isQuoted = JSON.parse(job.quotes).length > 0;
  if (isQuoted && !mayQuote(restored.status) && !job.endedAt) throw conflict('undo_quoted');
  await assertBayStillFree(tx, job, restored, now);
  if (job.recordId) await removeRecord(app, tx, job);
}
