// Looks at each vehicle or licence whose `noticeAt` has come, notes what is due, and moves `noticeAt`
// on. Only when none is left does it gather, so that a person hears of a morning's deadlines once.
import { later, MINUTE } from '../../../domain/time.js';
import { gatherDeadlines } from './gather.js';
import { noteDeadlines } from './note.js';
import { claimDueSubjects, dueSubjects, storeNextNotices } from './queries.js';

const BATCH = 200;
// On SQLite nobody else is served during a batch.
const BATCH_MS = 40;
// A server that is never without a vehicle to look at must still tell.
const LONGEST_WAIT_FOR_OTHERS = 5 * MINUTE;

const hasDue = async (db, source, now) =>
  Boolean(await dueSubjects(db, source, now).limit(1).executeTakeFirst());

async function followBatch(app, tx, source, now) {
  const isPostgres = Boolean(app.config.databaseUrl);
  const claimed = await claimDueSubjects(tx, source, { now, limit: BATCH, isPostgres });
  if (claimed.length === 0) return false;
  const ids = claimed.map(({ id }) => id);
  const end = performance.now() + BATCH_MS;
  const standing = await source.load(tx, ids, now, () => performance.now() < end);
  const subjects = claimed
    .filter(({ id }) => standing.has(id))
    .map((subject) => ({ ...subject, ...standing.get(subject.id) }));
  const understood = subjects.filter(({ deadlines }) => deadlines);
  await noteDeadlines(app, tx, { source: source.table, subjects: understood, now });
  await storeNextNotices(tx, source, subjects);
  return claimed.length === BATCH || subjects.length < claimed.length;
}

/** One batch. True while more may be due. */
export async function tellDueReminders(app, now) {
  let othersAtWork = false;
  for (const source of app.deadlines.sources.values()) {
    if (!(await hasDue(app.db, source, now))) continue;
    if (await app.transaction((tx) => followBatch(app, tx, source, now))) return true;
    // What another process has claimed looks due until it commits.
    othersAtWork ||= await hasDue(app.db, source, now);
  }
  const dueBy = othersAtWork ? later(now, -LONGEST_WAIT_FOR_OTHERS) : now;
  return gatherDeadlines(app, { dueBy, now });
}
