// How each gateway has been doing, in the database so that every process gives the same answer.
import { DAY, later } from '../../../domain/time.js';
import { SENT, wasAnswered } from './outcomes.js';

const hourOf = (instant) => instant.slice(0, 13);

/** Counts `results`, each `{ outcome, detail }`. A recipient that is refused is no fault of the gateway. */
export function noteTries(tx, channel, results, now) {
  const sent = results.filter(({ outcome }) => outcome === SENT).length;
  const failed = results.length - sent;
  const { outcome, detail } = results.at(-1);
  const last = { problem: results.some(wasAnswered) ? null : `${detail ?? outcome}`, lastAt: now };
  return tx
    .insertInto('sendTries')
    .values({ channel, hour: hourOf(now), sent, failed, ...last })
    .onConflict((conflict) =>
      conflict.columns(['channel', 'hour']).doUpdateSet((eb) => ({
        sent: eb('sendTries.sent', '+', sent),
        failed: eb('sendTries.failed', '+', failed),
        ...last,
      })),
    )
    .execute();
}

const triesOf = (db, channel) =>
  db.selectFrom('sendTries').selectAll().where('channel', '=', channel).orderBy('hour', 'desc');

export const lastTry = (db, channel) => triesOf(db, channel).limit(1).executeTakeFirst();

/** Sent and failed in the last day, and waiting now. */
export async function countMessages(db, channel, now) {
  const hours = await triesOf(db, channel)
    .where('hour', '>', hourOf(later(now, -DAY)))
    .execute();
  const { waiting } = await db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll().as('waiting'))
    .where('channel', '=', channel)
    .where('dueAt', 'is not', null)
    .executeTakeFirst();
  const total = (column) => hours.reduce((sum, hour) => sum + hour[column], 0);
  return { sent: total('sent'), failed: total('failed'), waiting };
}

export const forgetOldTries = (db, now) =>
  db
    .deleteFrom('sendTries')
    .where('hour', '<', hourOf(later(now, -30 * DAY)))
    .execute();
