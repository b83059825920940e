import { conflict } from '../../../domain/refusal.js';
import { findOpen } from './queries.js';

/** An owner has one open request, and a responder one job or offer. */
export async function undoResponderStep(tx, { job }) {
  if (!job.endedAt) return;
  const held = { ownerId: job.ownerId, responderId: job.responderId, offeredId: job.responderId };
  for (const [column, id] of Object.entries(held)) {
    if (await findOpen(tx, column, id)) throw conflict('undo_taken');
  }
}
