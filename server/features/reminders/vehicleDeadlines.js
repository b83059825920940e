// Who is told of what about a vehicle: a source of deadlines, as plugin.js describes them.
import { groupBy } from '../../../domain/groupBy.js';
import {
  deadlinesOf,
  nextNoticeAt,
  remindersToTell,
} from '../../../domain/records/reminderNotices.js';
import { HOUR, later } from '../../../domain/time.js';
import { isUnavailable } from '../../database/portable.js';
import { loadForReminders } from '../records/ruleInputs.js';
import { loadViewers } from './queries.js';

async function standingOf(tx, viewers, now) {
  const [deadlines, times] = [[], []];
  for (const viewer of viewers) {
    const { userId, leadDays } = viewer;
    const record = await loadForReminders(tx, { id: viewer.vehicleId, access: viewer });
    for (const reminder of remindersToTell(record, { leadDays, now })) {
      deadlines.push(...deadlinesOf(reminder, now).map((deadline) => ({ ...deadline, userId })));
      times.push(nextNoticeAt(reminder, now));
    }
  }
  return { deadlines, nextAt: times.filter(Boolean).sort()[0] ?? null };
}

export const vehicleDeadlines = (app) => ({
  table: 'vehicles',
  idColumn: 'id',
  // So that a batch writes its rows to a few pages and not hundreds.
  orderColumn: 'ownerId',
  async load(tx, ids, now, hasTime = () => true) {
    const viewers = groupBy(await loadViewers(tx, ids, now), ({ vehicleId }) => vehicleId);
    const standing = async (vehicleId) => {
      // A manager may also drive, and the wider role comes first.
      const people = new Map(
        viewers
          .get(vehicleId)
          ?.map((viewer) => [viewer.userId, viewer])
          .reverse(),
      );
      try {
        return await standingOf(tx, people.values(), now);
      } catch (error) {
        if (isUnavailable(error)) throw error;
        // One damaged record must not hold up everyone else's reminders.
        app.log.error({ err: error, vehicleId }, 'could not work out reminders');
        return { nextAt: later(now, HOUR) };
      }
    };
    const loaded = new Map();
    for (const id of ids) {
      loaded.set(id, await standing(id));
      if (!hasTime()) break;
    }
    return loaded;
  },
});
