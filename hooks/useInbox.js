import { groupedByTime, itemsOf } from '../domain/noticeGroups.js';
import { noticeDue, remindersToTell } from '../domain/records/reminderNotices.js';
import { useConnection } from '../store/connection';
import { useLeadDays } from './owner/useReminders';
import { useNotices } from './useNotices';
import { useNow } from './useNow';
import { useVehicleRecords } from './useVehicleRecords';

/** The server's notices and, while offline, the reminders that it has had no way to tell of. */
export function useInbox() {
  const query = useNotices();
  const online = useConnection((connection) => connection.online);
  const records = useVehicleRecords();
  const leadDays = useLeadDays();
  const now = useNow();
  if (online) return { query, online, items: query.items };

  const known = new Set(
    query.items
      .filter(({ settledAt }) => !settledAt)
      .flatMap(itemsOf)
      .map(({ key }) => key),
  );
  const knownSince = query.hasNextPage ? query.items.at(-1).createdAt : '';
  const untold = records
    .flatMap((record) => remindersToTell(record, { leadDays, now }))
    .map((reminder) => noticeDue(reminder, now))
    .filter((notice) => notice && !known.has(notice.key) && notice.at > knownSince);
  const own = groupedByTime(untold)
    .map((notice) => ({ ...notice, createdAt: notice.at }))
    .reverse();
  return { query, online, items: [...own, ...query.items] };
}
