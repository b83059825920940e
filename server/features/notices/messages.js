// A notice's SMS, worded when it is sent and only while the notice is still true.
import { noticeText } from '../../../domain/noticeText.js';
import { textsIn } from '../../texts.js';
import { describeNotice, noticesOfUser } from './queries.js';
import { addressesOf, isStillWanted, loadRecipients } from './recipients.js';

export const NOTICE = 'notice';

export const messagesFor = (app, notice, user) =>
  addressesOf(app, user, notice.switch).map((address) => ({
    ...address,
    key: `${user.id}/notice:${notice.id}`,
    userId: user.id,
    kind: NOTICE,
    cause: { key: notice.key, switch: notice.switch, trueWhile: notice.trueWhile },
    expiresAt: notice.expiresAt,
  }));

async function isStillTrue(tx, trueWhile) {
  if (!trueWhile) return true;
  const row = tx.selectFrom(trueWhile.table).select('id');
  return Boolean(await row.where((eb) => eb.and(trueWhile.row)).executeTakeFirst());
}

async function wordsOf(tx, message, user) {
  const { key, switch: switchName, trueWhile } = message.cause;
  if (!isStillWanted(message, user, switchName)) return null;
  const notice = await noticesOfUser(tx, user.id).where('key', '=', key).executeTakeFirst();
  if (!notice || !(await isStillTrue(tx, trueWhile))) return null;
  const text = noticeText(describeNotice(notice), textsIn(user.language), user.language);
  return { subject: text, text };
}

export async function wordNotices(tx, messages) {
  const users = await loadRecipients(tx, messages);
  const words = [];
  for (const message of messages) words.push(await wordsOf(tx, message, users.get(message.userId)));
  return words;
}
