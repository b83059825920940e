import { useRecordsStatus, useVehicleRecord } from '../useVehicleRecords';
import { useReminders } from './useReminders';

/** What the Reminder Form is about. A vehicle's id names its service reminder, with or without one. */
export function useReminderTarget({ reminderId, vehicleId }) {
  const reminder = useReminders().find(({ id }) => id === reminderId);
  const record = useVehicleRecord(reminder?.vehicleId ?? reminderId ?? vehicleId);
  const { isLoading, hasHistory, syncing } = useRecordsStatus();
  const vehicle = record?.vehicle.deletedAt ? undefined : record?.vehicle;
  return {
    isLoading: isLoading || !hasHistory || (!vehicle && syncing),
    reminder,
    vehicle,
    stored: record?.reminders.find(({ id }) => id === reminderId),
    source: reminder?.source ?? (reminderId ? 'service' : 'custom'),
    access: vehicle && record.access,
  };
}
