// The SMS and e-mail about deadlines. A waiting one holds only the keys of its entries in the bell,
// and is worded from the records themselves at the moment that it is sent.
import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../domain/groupBy.js';
import { asOneNotice, itemsOf } from '../../../domain/noticeGroups.js';
import { noticeText } from '../../../domain/noticeText.js';
import { DAY, later } from '../../../domain/time.js';
import { inChunks } from '../../database/portable.js';
import { textsIn } from '../../texts.js';
import { fitsOneSms } from '../messages/smsText.js';
import { addressesOf, isStillWanted, loadRecipients } from '../notices/recipients.js';
import * as told from './told.js';

export const DEADLINES = 'deadlines';
const SWITCH = 'reminders';
const WORTH_SENDING_FOR = 7 * DAY;

/** A message that an outage or a cap has held back joins the new one. */
export async function queueDeadlines(app, tx, entries, now) {
  const users = await loadRecipients(tx, entries);
  const wanted = entries.flatMap(({ userId, noticeKey }) =>
    addressesOf(app, users.get(userId), SWITCH).map((to) => ({ ...to, userId, noticeKey })),
  );
  if (wanted.length === 0) return;
  const addressOf = ({ userId, channel }) => `${userId} ${channel}`;
  const held = groupBy(await app.messages.takeBack(tx, DEADLINES, [...users.keys()]), addressOf);
  const messages = wanted.map(({ noticeKey, ...address }) => ({
    ...address,
    key: `${address.userId}/${randomUUID()}`,
    kind: DEADLINES,
    cause: [noticeKey, ...(held.get(addressOf(address)) ?? []).flatMap(({ cause }) => cause)],
    expiresAt: later(now, WORTH_SENDING_FOR),
  }));
  await app.messages.queue(tx, messages);
}

/** By person and topic, the deadlines of these rows' vehicles and licences as they stand now. */
async function standingFor(app, tx, rows, now) {
  const standing = new Map();
  for (const [name, ofSource] of groupBy(rows, ({ source }) => source)) {
    for (const ids of inChunks([...new Set(ofSource.map(({ subjectId }) => subjectId))])) {
      const subjects = await app.deadlines.sources.get(name).load(tx, ids, now);
      for (const { deadlines = [] } of subjects.values()) {
        for (const deadline of deadlines) standing.set(told.topicOf(deadline), deadline);
      }
    }
  }
  return standing;
}

function wordsOf(notice, channel, language) {
  const t = textsIn(language);
  const summary = noticeText(notice, t, language);
  // An SMS has no room for more than three.
  const listed = channel === 'sms' ? itemsOf(notice).slice(0, 4) : itemsOf(notice);
  const text = listed.map((item) => noticeText(item, t, language)).join('\n');
  const isWhole = listed.length === itemsOf(notice).length;
  const fits = channel !== 'sms' || (isWhole && fitsOneSms(text));
  return { subject: summary, text: fits ? text : summary };
}

export async function wordDeadlines(app, tx, messages, now) {
  const users = await loadRecipients(tx, messages);
  const rowsOfMessages = [];
  for (const { userId, cause } of messages) {
    rowsOfMessages.push(await told.rowsOfEntries(tx, userId, cause));
  }
  const standing = await standingFor(app, tx, rowsOfMessages.flat(), now);
  return messages.map((message, index) => {
    const user = users.get(message.userId);
    const stillDue = rowsOfMessages[index].flatMap((row) => {
      const deadline = standing.get(told.topicOf(row));
      // One that has reached a later stage has a later message.
      return deadline?.due?.stage === row.stage ? [deadline] : [];
    });
    if (stillDue.length === 0 || !isStillWanted(message, user, SWITCH)) return null;
    const items = [...new Set(stillDue)].map(({ due, said }) => ({ key: due.key, ...said }));
    return wordsOf(asOneNotice(items), message.channel, user.language);
  });
}
