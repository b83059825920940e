// Keeps `toldDeadlines` equal to the deadlines that stand: adds what has come due, and lets go of
// what is renewed, corrected or closed, so that it would be told again if it came back.
import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '../../../domain/groupBy.js';
import { asOneNotice } from '../../../domain/noticeGroups.js';
import { SETTLING_TIME } from '../../../domain/noticeHours.js';
import { wordedAt } from '../../../domain/records/reminderNotices.js';
import { dateInTanzania, later } from '../../../domain/time.js';
import * as told from './told.js';

function isRepeat({ key, stage, at }, row, now) {
  if (row.key === key) return true;
  // A paper entered after its end has just been called expired.
  if (stage === 'lapsed') return row.createdAt >= at;
  // Changed lead days bring a new notice on its own day, but no late repeat of one already sent.
  return stage === 'lead' && row.stage === 'lead' && dateInTanzania(at) < dateInTanzania(now);
}

function newRow({ userId, topic, said, due }, subject, now) {
  // Its time had passed already when the record was last written, so a write brought it.
  const wasJustEntered = due.at < subject.noticeAt;
  return {
    ...{ userId, topic, key: due.key, stage: due.stage, subjectId: subject.id },
    said: JSON.stringify(said),
    createdAt: now,
    sendAt: wasJustEntered ? later(now, SETTLING_TIME) : now,
    dueAt: now,
  };
}

/** The bell's entries say what is left of them, or are settled. */
async function reviseEntries(app, tx, changed) {
  const shown = changed.filter(({ noticeKey }) => noticeKey);
  for (const [, [{ userId, noticeKey: key }]] of [...groupBy(shown, told.entryOf)].sort()) {
    await app.notices.revise(tx, { userId, key }, async ({ createdAt }) => {
      const left = await told.rowsOfEntries(tx, userId, [key]);
      const items = left.map((row) => wordedAt(told.itemOf(row), createdAt));
      if (items.length === 0) return null;
      const entry = asOneNotice(items);
      // The phone knows by the item's key that it has been told.
      return items.length > 1 || entry.key === key
        ? entry
        : { ...entry, params: { ...entry.params, items } };
    });
  }
}

/** `subjects` are `{ id, noticeAt, deadlines }`, of one source: see plugin.js. */
export async function noteDeadlines(app, tx, { source, subjects, now }) {
  const ids = subjects.map(({ id }) => id);
  const earlier = groupBy(await told.rowsOfSubjects(tx, source, ids), told.topicOf);
  const [fresh, changed] = [[], []];
  for (const subject of subjects) {
    for (const deadline of subject.deadlines) {
      const rows = earlier.get(told.topicOf(deadline)) ?? [];
      earlier.delete(told.topicOf(deadline));
      if (deadline.due && !rows.some((row) => isRepeat(deadline.due, row, now))) {
        fresh.push({ ...newRow(deadline, subject, now), source });
      }
      // A corrected plate or name is put right in what was said, still in the words of that day.
      for (const row of deadline.said.params.days === undefined ? [] : rows) {
        const said = wordedAt(deadline.said, row.createdAt);
        if (isDeepStrictEqual(said, JSON.parse(row.said))) continue;
        changed.push(...(await told.reword(tx, row, said)));
      }
    }
  }
  const gone = await told.forget(tx, [...earlier.values()].flat());
  await told.add(tx, fresh);
  await reviseEntries(app, tx, [...changed, ...gone]);
}
