// What the API works out on each read, with the same rules as the app.
import { currentOdometerKm } from '../../../domain/records/odometer.js';
import { remindersOf } from '../../../domain/records/reminders.js';
import { loadVehicleRecords, ODOMETER_SOURCES, REMINDER_SOURCES } from './queries.js';
import { latestServiceReading } from './serviceReading.js';

/** `vehicles` are rows from access.js. */
export async function describeVehicles(db, vehicles) {
  const records = await loadVehicleRecords(db, vehicles, ODOMETER_SOURCES);
  const driven = new Set(vehicles.filter(({ isOwner }) => !isOwner).map(({ id }) => id));
  for (const { vehicle, odometerReadings } of records) {
    const reading = driven.has(vehicle.id) && (await latestServiceReading(db, vehicle.id));
    if (reading) odometerReadings.push(reading);
  }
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
