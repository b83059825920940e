import { z } from 'zod';
import { optional, text } from '../../../domain/fields.js';
import { editSchema, MAX_EDITS_PER_SYNC } from '../../../domain/records/applyEdit.js';
import { parseOrRefuse, Refusal } from '../../../domain/refusal.js';
import { syncAnswer } from './answers.js';
import { rememberResults } from './editResults.js';
import { pull, readSyncCursor } from './pull.js';
import { withRowWriter } from './rowWriter.js';
import { storeEdit } from './storeEdit.js';

const body = z.object({
  cursor: optional(text(20_000)),
  // Only the id is checked here: one malformed edit must not hold up the queue behind it.
  edits: z
    .array(editSchema.pick({ id: true }).passthrough())
    .max(MAX_EDITS_PER_SYNC)
    .default([])
    .describe('Each is { id, resource, action, recordId, fields }'),
});

async function refusalOf(writer, viewer, edit) {
  try {
    await storeEdit(writer, viewer, parseOrRefuse(editSchema, edit));
    return null;
  } catch (error) {
    if (!(error instanceof Refusal) || error.status === 401) throw error;
    const { reason, fields, params } = error;
    return JSON.stringify({ reason, fields, params });
  }
}

/** Refusals are remembered too: a batch sent again must not apply an edit after those that followed it. */
async function push(writer, viewer, edits) {
  const { tx } = writer;
  const { userId } = viewer;
  await writer.lockOwner(userId);
  const ids = edits.map(({ id }) => id);
  const remembered = tx
    .selectFrom('editResults')
    .select(['id', 'refusal'])
    .where('userId', '=', userId);
  const known = await remembered.where('id', 'in', ids).execute();
  const refusals = new Map(known.map(({ id, refusal }) => [id, refusal]));
  const fresh = [];
  for (const edit of edits) {
    if (refusals.has(edit.id)) continue;
    const refusal = await refusalOf(writer, viewer, edit);
    refusals.set(edit.id, refusal);
    fresh.push({ id: edit.id, refusal });
  }
  await rememberResults(tx, userId, fresh);
  return ids.map((id) => {
    const refusal = JSON.parse(refusals.get(id));
    return { id, status: refusal ? 'refused' : 'applied', ...refusal };
  });
}

export default async function syncRoute(app) {
  const schema = {
    summary: 'Send queued edits in order, and take what has changed',
    body,
    response: { 200: syncAnswer },
  };
  app.post('/me/sync', { schema }, async ({ userId, body: { cursor, edits } }, reply) => {
    const viewer = { userId, now: app.clock.now() };
    const seen = readSyncCursor(app, cursor);
    const pushAll = (tx) => withRowWriter(app, tx, (writer) => push(writer, viewer, edits));
    const results = edits.length > 0 ? await app.transaction(pushAll) : [];
    const { changes, ...rest } = await pull(app, viewer, seen);
    reply.type('application/json');
    return `{"changes":[${changes}],${JSON.stringify({ results, ...rest }).slice(1)}`;
  });
}
