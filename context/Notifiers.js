import { useMemo } from 'react';
import { remindersToTell } from '../domain/records/reminderNotices.js';
import { instantInTanzania } from '../domain/time.js';
import { useLeadDays } from '../hooks/owner/useReminders';
import { useInAppNotifier } from '../hooks/useInAppNotifier';
import { useToday } from '../hooks/useToday';
import { useSystemNotifier } from '../hooks/useSystemNotifier';
import { useRecordsStatus, useVehicleRecords } from '../hooks/useVehicleRecords';
import { perRecord } from '../utils/perRecord.js';

const toTell = perRecord((record, leadDays, today) =>
  remindersToTell(record, { leadDays, now: instantInTanzania(today, '00:00') }),
);

/** Hands the open reminders to both Notifiers while someone is signed in. */
export default function Notifiers() {
  const records = useVehicleRecords();
  const { hasHistory, caughtUp } = useRecordsStatus();
  const leadDays = useLeadDays();
  const today = useToday();
  // A record that is only partly loaded would cancel good notifications.
  const isLoaded = hasHistory && (records.length > 0 || caughtUp);

  const reminders = useMemo(() => {
    return isLoaded ? records.flatMap((record) => toTell(record, leadDays, today)) : null;
  }, [isLoaded, records, leadDays, today]);

  useSystemNotifier(reminders);
  useInAppNotifier(reminders);
  return null;
}
