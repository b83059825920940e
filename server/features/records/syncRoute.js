import { z } from 'zod';
import { optional, text } from '../../../domain/fields.js';
import { editSchema, MAX_EDITS_PER_SYNC } from '../../../domain/records/applyEdit.js';
import { syncAnswer } from './answers.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { withRowWriter } from './rowWriter.js';
import { readSyncCursor } from './syncCursor.js';

const body = z.object({
  cursor: optional(text(20_000)),
  fromStart: z.boolean().optional().describe('Also send again all that the cursor has passed'),
  // Only id and group are checked here: one malformed edit must not hold up the queue behind it.
  edits: z
    .array(
      editSchema
        .pick({ id: true })
        .extend({ group: optional(text(64)) })
        .passthrough(),
    )
    .max(MAX_EDITS_PER_SYNC)
    .default([])
    .describe('Each is { id, resource, action, recordId, fields, group? }'),
});

export default async function syncRoute(app) {
  const schema = {
    summary: 'Send queued edits in order, and take what has changed',
    body,
    response: { 200: syncAnswer },
  };
  app.post(
    '/me/sync',
    { schema },
    async ({ userId, body: { cursor, fromStart, edits } }, reply) => {
      const viewer = { userId, now: app.clock.now() };
      const seen = readSyncCursor(app, cursor);
      const pushAll = (tx) => withRowWriter(app, tx, (writer) => push(writer, viewer, edits));
      const results = edits.length > 0 ? await app.transaction(pushAll) : [];
      const { changes, ...rest } = await pull(app, viewer, seen, { fromStart });
      reply.type('application/json');
      return `{"changes":[${changes}],${JSON.stringify({ results, ...rest }).slice(1)}`;
    },
  );
}
