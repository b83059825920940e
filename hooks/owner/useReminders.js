import { useCallback, useMemo } from 'react';
import { NOTICE_TIME } from '../../domain/noticeHours.js';
import { bySoonest, remindersOf } from '../../domain/records/reminders.js';
import { dateInTanzania, instantInTanzania, timeInTanzania } from '../../domain/time.js';
import { useSession } from '../../store/session';
import { perRecord } from '../../utils/perRecord.js';
import { useClock } from '../useNow';
import { useHasHistory, useVehicleRecords } from '../useVehicleRecords';

export const useLeadDays = () => useSession(({ user }) => user?.reminderLeadDays);

// Time changes a reminder only at midnight, and when the day's notices go out.
function lastTurn(millis) {
  const time = timeInTanzania(millis) < NOTICE_TIME ? '00:00' : NOTICE_TIME;
  return instantInTanzania(dateInTanzania(millis), time);
}

const shownRemindersOf = perRecord((record, leadDays, now, hasHistory) =>
  remindersOf(record, { leadDays, now })
    .filter(({ source }) => hasHistory || source !== 'service')
    .map((reminder) => ({ ...reminder, vehicle: record.vehicle, access: record.access })),
);

/** Gives a VehicleRecord's reminders, each with its `vehicle` and the viewer's `access`. */
export function useRemindersOf() {
  const leadDays = useLeadDays();
  const now = useClock(lastTurn);
  const hasHistory = useHasHistory();
  return useCallback(
    (record) => shownRemindersOf(record, leadDays, now, hasHistory),
    [leadDays, now, hasHistory],
  );
}

/** The reminders of one vehicle, or of all, soonest first. */
export function useReminders(vehicleId) {
  const records = useVehicleRecords();
  const remindersOfOne = useRemindersOf();
  return useMemo(
    () =>
      records
        .filter(({ vehicle }) => !vehicleId || vehicle.id === vehicleId)
        .flatMap(remindersOfOne)
        .sort(bySoonest),
    [records, vehicleId, remindersOfOne],
  );
}
