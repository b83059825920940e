// Every write to a vehicle's record sets its `noticeAt` to now. This task sends what is due for
// such vehicles, and moves `noticeAt` on to their next notice.
import {
  noticeDue,
  noticesAhead,
  remindersToTell,
} from '../../../domain/records/reminderNotices.js';
import { dateInTanzania, DAY, HOUR, later } from '../../../domain/time.js';
import * as queries from './queries.js';

const BATCH = 200;
const LONGEST_LEAD = 91 * DAY;

const earlier = (a, b) => (a && (!b || a < b) ? a : b);

function workOut(record, { userId, leadDays }, now) {
  const reminders = remindersToTell(record, { leadDays, now });
  return {
    due: reminders
      .map((reminder) => noticeDue(reminder, now))
      .filter(Boolean)
      .map((notice) => ({ ...notice, userId, switch: 'reminders' })),
    nextAt: reminders.map((reminder) => noticesAhead(reminder, now)[0]?.at).reduce(earlier, null),
  };
}

/** Changed lead days bring a new notice on its own day, but no late repeat of one already sent. */
async function withoutLateRepeats(tx, notices, now) {
  const today = dateInTanzania(now);
  const isLate = ({ stage, at }) => stage === 'lead' && dateInTanzania(at) < today;
  const userIds = new Set(notices.filter(isLate).map(({ userId }) => userId));
  if (userIds.size === 0) return notices;
  const sent = await queries.leadNoticesSince(tx, [...userIds], later(now, -LONGEST_LEAD));
  const told = new Set(
    sent.map(({ userId, key }) => `${userId} ${key.replace(/\/lead-\d+$/, '')}`),
  );
  return notices.filter(
    (notice) => !isLate(notice) || !told.has(`${notice.userId} ${notice.topic}`),
  );
}

async function tellOf(app, tx, ids, now) {
  const { ofOwner, ofDriver } = await queries.loadForReminders(tx, ids);
  const times = new Map(ids.map((id) => [id, null]));
  const notices = [];
  for (const viewer of await queries.loadViewers(tx, ids, now)) {
    const { vehicleId, isOwner } = viewer;
    let nextAt;
    try {
      const outcome = workOut((isOwner ? ofOwner : ofDriver).get(vehicleId), viewer, now);
      for (const notice of outcome.due) notices.push(notice);
      nextAt = outcome.nextAt ?? null;
    } catch (error) {
      // One damaged record must not hold up everyone else's reminders.
      app.log.error({ err: error, vehicleId }, 'could not work out reminders');
      nextAt = later(now, HOUR);
    }
    times.set(vehicleId, earlier(nextAt, times.get(vehicleId)));
  }
  await app.notices.send(tx, await withoutLateRepeats(tx, notices, now));
  await queries.storeNextNotices(tx, times);
}

/** One batch. True while more may be due. */
export async function tellDueReminders(app, now) {
  if (!(await queries.dueVehicles(app.db, now).limit(1).executeTakeFirst())) return false;
  return app.transaction(async (tx) => {
    const isPostgres = Boolean(app.config.databaseUrl);
    const claimed = await queries.claimDueVehicles(tx, { now, limit: BATCH, isPostgres });
    const ids = claimed.map(({ id }) => id);
    if (ids.length > 0) await tellOf(app, tx, ids, now);
    return ids.length === BATCH;
  });
}
