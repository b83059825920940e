// What the API works out on each read, with the same rules as the app.
import { may } from '../../../domain/records/access.js';
import { currentOdometerKm } from '../../../domain/records/odometer.js';
import { remindersOf } from '../../../domain/records/reminders.js';
import { reopenedFrom } from '../../../domain/records/repeats.js';
import { READING_RESOURCES } from '../../../domain/records/resources.js';
import { latestHiddenReading } from './hiddenReading.js';
import { loadVehicleRecords } from './queries.js';

const REMINDER_SOURCES = ['documents', 'reminders', ...READING_RESOURCES];

/** `vehicles` are rows from access.js. */
export async function describeVehicles(db, vehicles) {
  const records = await loadVehicleRecords(db, vehicles, READING_RESOURCES);
  const driven = new Set(vehicles.filter(({ access }) => !may(access, 'keep')).map(({ id }) => id));
  for (const { vehicle, odometerReadings } of records) {
    const reading = driven.has(vehicle.id) && (await latestHiddenReading(db, vehicle.id));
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

/** A program may give a reminder a status alone; the app also says which deadline it meant. */
export async function closingFields(db, viewer, vehicle, { recordId, fields }, stored) {
  if (!fields.status || fields.closedFor) return {};
  const reminder = await findReminder(db, viewer, vehicle, recordId);
  if (fields.status !== 'scheduled') return { closedFor: reminder?.cycle ?? null };
  const goesOn = reminder?.repeatMonths && !fields.dueDate;
  return { closedFor: goesOn ? reopenedFrom(reminder, stored) : null };
}
