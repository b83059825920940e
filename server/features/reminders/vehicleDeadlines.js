// Who is told of what about a vehicle: a source of deadlines, as plugin.js describes them.
import { groupBy } from '../../../domain/groupBy.js';
import {
  deadlinesOf,
  nextNoticeAt,
  remindersToTell,
} from '../../../domain/records/reminderNotices.js';
import { HOUR, later } from '../../../domain/time.js';
import { loadForReminders, loadViewers } from './queries.js';

function standingOf(viewers, recordFor, now) {
  const [deadlines, times] = [[], []];
  for (const viewer of viewers) {
    const { userId, leadDays } = viewer;
    for (const reminder of remindersToTell(recordFor(viewer), { leadDays, now })) {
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
  async load(tx, ids, now) {
    const recordOf = await loadForReminders(tx, ids);
    const recordFor = (viewer) => recordOf(viewer.vehicleId, viewer);
    const viewers = groupBy(await loadViewers(tx, ids, now), ({ vehicleId }) => vehicleId);
    const standing = (vehicleId) => {
      // A manager may also drive, and the wider role comes first.
      const people = new Map(
        viewers
          .get(vehicleId)
          ?.map((viewer) => [viewer.userId, viewer])
          .reverse(),
      );
      try {
        return standingOf(people.values(), recordFor, now);
      } catch (error) {
        // One damaged record must not hold up everyone else's reminders.
        app.log.error({ err: error, vehicleId }, 'could not work out reminders');
        return { nextAt: later(now, HOUR) };
      }
    };
    return new Map(ids.map((id) => [id, standing(id)]));
  },
});
