// A request that is sent again, after a double tap or a lost reply, gives its first result. With
// other content it is refused, since that result would pass for the new content.
import { createHash } from 'node:crypto';
import { conflict } from '../../domain/refusal.js';

const withoutNulls = (name, value) => value ?? undefined;
const digestOf = (value) =>
  createHash('sha256').update(JSON.stringify(value, withoutNulls)).digest('base64url');

/** Digests only, so that the table holds nobody's id or words. */
const rowOf = (name, body) => ({ id: digestOf(name), digest: digestOf([name, body]) });

export const alreadyReceived = (id) => conflict('already_received', { params: { id } });

async function assertSame(tx, row, resultId) {
  const stored = tx.selectFrom('requestDigests').select('digest').where('id', '=', row.id);
  const first = await stored.executeTakeFirst();
  if (first && first.digest !== row.digest) throw alreadyReceived(resultId);
}

/** Call it in the transaction of each create whose `body` may bring an `id`. */
export async function refuseChangedCreate(tx, userId, resource, body) {
  if (!body.id) return;
  const row = rowOf([userId, resource, body.id], body);
  const added = await tx
    .insertInto('requestDigests')
    .values(row)
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) await assertSame(tx, row, body.id);
}

/** The same for a move of a locked `job` to `status`. A repeat may leave out all the `values`. */
export async function refuseChangedMove(tx, userId, job, { status, ...values }) {
  const row = rowOf([userId, job.id, status], values);
  if (job.status !== status) {
    await tx
      .insertInto('requestDigests')
      .values(row)
      .onConflict((clash) => clash.column('id').doUpdateSet({ digest: row.digest }))
      .execute();
  } else if (digestOf(values) !== digestOf({})) {
    await assertSame(tx, row, job.id);
  }
}
