import { useMemo } from 'react';
import { bySoonest, remindersOf } from '../../domain/records/reminders.js';
import { useSession } from '../../store/session';
import { useNow } from '../useNow';
import { useHasHistory, useVehicleRecords } from '../useVehicleRecords';

export const useLeadDays = () => useSession(({ user }) => user?.reminderLeadDays);

/** The reminders of one vehicle, or of all, soonest first, each with its `vehicle` and the viewer's `access`. */
export function useReminders(vehicleId) {
  const records = useVehicleRecords();
  const leadDays = useLeadDays();
  const now = useNow();
  const hasHistory = useHasHistory();
  return useMemo(
    () =>
      records
        .filter(({ vehicle }) => !vehicleId || vehicle.id === vehicleId)
        .flatMap((record) =>
          remindersOf(record, { leadDays, now }).map((reminder) => ({
            ...reminder,
            vehicle: record.vehicle,
            access: record.access,
          })),
        )
        .filter(({ source }) => hasHistory || source !== 'service')
        .sort(bySoonest),
    [records, vehicleId, leadDays, now, hasHistory],
  );
}
