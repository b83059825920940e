// What the API works out on each read, with the same rules as the app.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { may } from '../../../domain/records/access.js';
import { compare } from '../../../domain/records/cover.js';
import { currentOdometerKm } from '../../../domain/records/odometer.js';
import { remindersOf } from '../../../domain/records/reminders.js';
import { reopenedFrom } from '../../../domain/records/repeats.js';
import { latestHiddenReading } from './hiddenReading.js';
import { loadVehicleEntry } from './queries.js';
import { loadForOdometer, loadForReminders } from './ruleInputs.js';

/** Here and below, a vehicle is a row from access.js. */
export async function odometerKmOf(db, vehicle) {
  const record = await loadForOdometer(db, vehicle);
  const hidden = !may(vehicle.access, 'keep') && (await latestHiddenReading(db, vehicle.id));
  if (hidden) record.odometerReadings.push(hidden);
  return currentOdometerKm(record);
}

export async function describeVehicles(db, vehicles) {
  const described = [];
  for (const vehicle of vehicles) {
    if (described.length > 0) await letOthersRun();
    const entry = await loadVehicleEntry(db, vehicle.id);
    if (entry) described.push({ ...entry, odometerKm: await odometerKmOf(db, vehicle) });
  }
  return described;
}

/** The `most` soonest of the vehicles' reminders that `matches` accepts. */
export async function listReminders(db, { userId, now }, vehicles, options = {}) {
  const { most = Infinity, matches = () => true } = options;
  const { leadDays } = await db
    .selectFrom('users')
    .select('reminderLeadDays as leadDays')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  let soonest = [];
  for (const vehicle of vehicles) {
    if (vehicle !== vehicles[0]) await letOthersRun();
    const record = await loadForReminders(db, vehicle);
    const own = record.vehicle ? remindersOf(record, { leadDays, now }).filter(matches) : [];
    soonest = [...soonest, ...own].sort((a, b) => compare(a.dueDate, b.dueDate)).slice(0, most);
  }
  return soonest;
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
