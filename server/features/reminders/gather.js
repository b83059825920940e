// Makes one entry in the bell of all that a person has not been sent. It shows at once, and grows
// until its newest part has settled and it is day. Then one SMS and one e-mail are queued for it.
import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../domain/groupBy.js';
import { asOneNotice } from '../../../domain/noticeGroups.js';
import { byDay } from '../../../domain/noticeHours.js';
import { wordedAt } from '../../../domain/records/reminderNotices.js';
import { queueDeadlines } from './messages.js';
import * as told from './told.js';

const BATCH = 500;

const keysOf = (rows) => rows.map(({ key }) => key);

/** Last night's "tomorrow" gives way to this morning's "today". */
function latestOfEachTopic(rows) {
  const oldestFirst = rows.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt));
  return [...new Map(oldestFirst.map((row) => [row.topic, row])).values()];
}

function entryFor(userId, rows, now) {
  const items = rows.map((row) => wordedAt(told.itemOf(row), now));
  return { userId, key: `deadlines/${randomUUID()}`, ...asOneNotice(items) };
}

/** Gives the key of each person's entry: a new one, in place of any that lacks some of `rows`. */
async function showInBell(app, tx, people, now) {
  const grown = people.filter(({ rows }) => rows.some(({ noticeKey }) => noticeKey === null));
  const entries = grown.map(({ userId, rows }) => entryFor(userId, rows, now));
  const singles = [];
  for (const [index, { userId, rows, passed }] of grown.entries()) {
    const shown = new Set([...rows, ...passed].map(({ noticeKey }) => noticeKey).filter(Boolean));
    for (const key of shown) await app.notices.retract(tx, [userId], key);
    await told.forget(tx, passed);
    // Most people have one deadline on a morning, and one statement serves them all.
    if (rows.length === 1) singles.push(userId);
    else await told.change(tx, userId, keysOf(rows), { noticeKey: entries[index].key });
  }
  await told.showSingly(tx, singles);
  await app.notices.send(tx, entries);
  const shownBefore = people.map(({ userId, rows }) => [userId, rows[0].noticeKey]);
  return new Map([...shownBefore, ...entries.map(({ userId, key }) => [userId, key])]);
}

async function gatherFor(app, tx, userIds, now) {
  const unsent = groupBy(await told.claimUnsent(tx, userIds), ({ userId }) => userId);
  const people = [...unsent].map(([userId, all]) => {
    const latest = new Set(latestOfEachTopic(all));
    return { userId, rows: [...latest], passed: all.filter((row) => !latest.has(row)) };
  });
  const noticeKeys = await showInBell(app, tx, people, now);
  const toSend = [];
  for (const { userId, rows } of people) {
    const dueAt = byDay(rows.reduce((last, { sendAt }) => (sendAt > last ? sendAt : last), now));
    if (dueAt > now) await told.change(tx, userId, keysOf(rows), { dueAt });
    else toSend.push({ userId, noticeKey: noticeKeys.get(userId) });
  }
  await queueDeadlines(app, tx, toSend, now);
}

/** One batch of the people who have something waiting since `dueBy`. True while there may be more. */
export async function gatherDeadlines(app, { dueBy, now }) {
  const due = await told.dueRows(app.db, dueBy).limit(BATCH).execute();
  const userIds = [...new Set(due.map(({ userId }) => userId))];
  if (userIds.length > 0) await app.transaction((tx) => gatherFor(app, tx, userIds, now));
  return due.length === BATCH;
}
