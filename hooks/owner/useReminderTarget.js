import { isInUse } from '../../domain/records/resources/vehicles.js';
import { useRecordsStatus, useVehicleRecord } from '../useVehicleRecords';
import { useReminders } from './useReminders';

/** What the Reminder Form is about. A vehicle's id names its service reminder, with or without one. */
export function useReminderTarget({ reminderId, vehicleId }) {
  const reminder = useReminders().find(({ id }) => id === reminderId);
  const record = useVehicleRecord(reminder?.vehicleId ?? reminderId ?? vehicleId);
  const { isLoading, hasHistory, syncing } = useRecordsStatus();
  const vehicle = record && isInUse(record.vehicle) ? record.vehicle : undefined;
  return {
    isLoading: isLoading || !hasHistory || (!vehicle && syncing),
    reminder,
    vehicle,
    stored: record?.reminders.find(({ id }) => id === reminderId),
    source: reminder?.source ?? (reminderId ? 'service' : 'custom'),
    access: vehicle && record.access,
  };
}
