// What the API works out on each read, with the same rules as the app.
import { currentOdometerKm } from '../../../domain/records/odometer.js';
import { remindersOf } from '../../../domain/records/reminders.js';
import { loadVehicleRecords, ODOMETER_SOURCES, REMINDER_SOURCES } from './queries.js';

/** `vehicles` are rows from access.js. */
export async function describeVehicles(db, vehicles) {
  const records = await loadVehicleRecords(db, vehicles, ODOMETER_SOURCES);
  return records.map((record) => ({ ...record.vehicle, odometerKm: currentOdometerKm(record) }));
}

export async function listReminders(db, { userId, now }, vehicles) {
  const { leadDays } = await db
    .selectFrom('users')
    .select('reminderLeadDays as leadDays')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const records = await loadVehicleRecords(db, vehicles, REMINDER_SOURCES);
  return records
    .flatMap((record) => remindersOf(record, { leadDays, now }))
    .sort((a, b) => Date.parse(a.dueDate) - Date.parse(b.dueDate));
}

export const findReminder = async (db, viewer, vehicle, id) =>
  (await listReminders(db, viewer, [vehicle])).find((reminder) => reminder.id === id);
