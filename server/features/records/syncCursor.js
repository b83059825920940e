// A cursor holds, for each stream, how far each tier has come: `{ papers, history, heldAfter }`. The
// phone holds nothing that was deleted up to `heldAfter`, so those deletions need not be sent.
import { z } from 'zod';
import { Refusal } from '../../../domain/refusal.js';
import { decodeCursor, encodeCursor } from '../../database/paging.js';

const version = z.number().int().min(0).max(Number.MAX_SAFE_INTEGER);
// One number stands for a stream that has caught up.
const position = z
  .union([version.transform((at) => [at, at, at]), z.tuple([version, version, version])])
  .transform(([papers, history, heldAfter]) => ({ papers, history, heldAfter }));
const positions = z.record(position);

/** Null for no cursor. One from before a restore is refused: its numbers mean other things now. */
export function readSyncCursor(app, cursor) {
  if (!cursor) return null;
  const seen = decodeCursor(cursor, positions);
  if (Object.keys(seen).some((key) => key.startsWith(app.settings.syncEpoch))) return seen;
  throw new Refusal(400, 'bad_cursor');
}

export function writeSyncCursor(reached) {
  const short = ({ papers, history, heldAfter }) =>
    papers === history && heldAfter <= history ? history : [papers, history, heldAfter];
  return encodeCursor(Object.fromEntries([...reached].map(([key, at]) => [key, short(at)])));
}

/** Where a stream goes on from. With `fromStart`, its living records are all sent again. */
export function startOf({ key, latest }, seen, fromStart) {
  if (!seen) return { papers: 0, history: 0, heldAfter: latest };
  const at = seen[key];
  if (!at || Math.max(at.papers, at.history) > latest)
    return { papers: 0, history: 0, heldAfter: 0 };
  if (!fromStart) return at;
  return {
    papers: 0,
    history: 0,
    heldAfter: Math.max(at.heldAfter, Math.min(at.papers, at.history)),
  };
}
